import { z } from 'zod';

/** The URL parameters of the dev entry. docs/development.md describes them. */
const scenarioSchema = z.object({
  data: z.enum(['empty', 'sample', 'limits', 'benchmark']).default('empty'),
  seed: z.coerce.number().int().positive().default(1),
  table: z.enum(['stand-in', 'production']).default('stand-in'),
  update: z
    .enum(['newer', 'invalid', 'timedOut', 'unreachable', 'refused', 'notConfigured'])
    .default('newer'),
  location: z
    .enum(['accurate', 'inaccurate', 'timeout', 'denied', 'servicesOff'])
    .default('accurate'),
  camera: z.enum(['granted', 'denied']).default('granted'),
  storage: z.enum(['available', 'full']).default('available'),
  map: z.enum(['available', 'failed']).default('available'),
  database: z.enum(['available', 'failed']).default('available'),
});

export type Scenario = z.infer<typeof scenarioSchema>;

export function parseScenario(queryString: string): Scenario {
  return scenarioSchema.parse(Object.fromEntries(new URLSearchParams(queryString)));
}

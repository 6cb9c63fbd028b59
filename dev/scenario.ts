import { z } from 'zod';

/** The URL parameters of the dev entry. docs/development.md describes them. */
const scenarioSchema = z.object({
  table: z.enum(['stand-in', 'production']).default('stand-in'),
  update: z
    .enum(['newer', 'invalid', 'timedOut', 'unreachable', 'refused', 'notConfigured'])
    .default('newer'),
});

export type Scenario = z.infer<typeof scenarioSchema>;

export function parseScenario(queryString: string): Scenario {
  return scenarioSchema.parse(Object.fromEntries(new URLSearchParams(queryString)));
}

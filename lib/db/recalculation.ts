import { eq, sql } from 'drizzle-orm';

import { calculateStump, type CalculationParameters } from '@/lib/calculation/calculate-stump';

import type { Orm } from './database';
import { stumps } from './schema';
import { toFigureColumns } from './stump-row';

const RECALCULATED_COLUMNS = [
  'volumeM3',
  'valueAmount',
  'treeDamageAmount',
  'lostFunctionsAmount',
  'legalDamageAmount',
] as const;

/** Calculates every stump of an inventory with `parameters`, and writes nothing. */
export async function calculateInventoryStumps(
  orm: Orm,
  inventoryId: string,
  parameters: CalculationParameters,
) {
  const { id, speciesGroup, d1Cm, d2Cm, overBark, qualityClass } = stumps;
  const rows = await orm
    .select({ id, speciesGroup, d1Cm, d2Cm, overBark, qualityClass })
    .from(stumps)
    .where(eq(stumps.inventoryId, inventoryId));
  return rows.map((row) => ({ id: row.id, ...toFigureColumns(calculateStump(row, parameters)) }));
}

/**
 * Stores the recalculated figures with one UPDATE, because each statement is a round trip to the
 * native module. Its parameter is a JSON object from stump id to the RECALCULATED_COLUMNS values.
 */
export async function recalculateInventoryStumps(
  orm: Orm,
  inventoryId: string,
  parameters: CalculationParameters,
): Promise<void> {
  const valuesByStumpId: Record<string, unknown[]> = {};
  for (const row of await calculateInventoryStumps(orm, inventoryId, parameters)) {
    valuesByStumpId[row.id] = RECALCULATED_COLUMNS.map((name) =>
      row[name] === null ? null : stumps[name].mapToDriverValue(row[name]),
    );
  }

  const assignments = Object.fromEntries(
    RECALCULATED_COLUMNS.map((name, index) => [name, sql.raw(`figures.value ->> ${index}`)]),
  );
  await orm
    .update(stumps)
    .set(assignments)
    .from(sql`json_each(${JSON.stringify(valuesByStumpId)}) as figures`)
    .where(eq(stumps.id, sql`figures.key`));
}

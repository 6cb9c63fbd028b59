import {
  CoefficientSourceError,
  type CoefficientSource,
  type CoefficientSourceFailure,
} from '@/lib/coefficients/coefficient-source';
import { parseCoefficientTable } from '@/lib/coefficients/coefficient-table';

import tableJson from '@/dev/stand-in-table.json';

export const standInTable = parseCoefficientTable(tableJson);

/** A later version of the stand-in table, in which group RA has a = 0.00015. */
export const updatedStandInTable = parseCoefficientTable({
  ...tableJson,
  version: 'stand-in-2',
  effectiveFrom: '2026-07-01',
  speciesGroups: tableJson.speciesGroups.map((group) =>
    group.code === 'RA' ? { ...group, a: 0.00015 } : group,
  ),
});

/** Returns a newer table, returns an invalid table, or throws. */
export function createStandInCoefficientSource(
  behavior: 'newer' | 'invalid' | CoefficientSourceFailure,
): CoefficientSource {
  function getTable() {
    if (behavior === 'newer') return updatedStandInTable;
    if (behavior === 'invalid') return parseCoefficientTable({ ...tableJson, speciesGroups: [] });
    throw new CoefficientSourceError(behavior, `Simulated failure "${behavior}"`);
  }
  return { fetchLatest: () => Promise.resolve().then(getTable) };
}

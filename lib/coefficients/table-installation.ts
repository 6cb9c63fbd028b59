import type { IsoDate } from '@/lib/model/iso-date';

import type { CoefficientTable } from './coefficient-table';

export type InstallationOutcome =
  /** Stored and made the table for new inventories. */
  | 'activated'
  /** Stored only, because it takes effect before the active table. */
  | 'storedInactive'
  | 'alreadyStored'
  /** Rejected: a stored version is immutable. */
  | 'versionConflict'
  /** Not stored. Offered again on or after its effective date, it is installed. */
  | 'notYetEffective';

interface InstallationState {
  /** The stored table that has the candidate's version. */
  storedTable: CoefficientTable | undefined;
  /** Undefined on the first launch. */
  activeEffectiveFrom: IsoDate | undefined;
  today: IsoDate;
}

/** Decides what happens to a fetched or bundled table. */
export function decideInstallation(
  candidate: CoefficientTable,
  { storedTable, activeEffectiveFrom, today }: InstallationState,
): InstallationOutcome {
  // The first table ignores the clock, which may be wrong on a new device.
  if (activeEffectiveFrom === undefined) return 'activated';
  if (storedTable) {
    const isIdentical = serializeWithoutLabels(storedTable) === serializeWithoutLabels(candidate);
    return isIdentical ? 'alreadyStored' : 'versionConflict';
  }
  if (candidate.effectiveFrom > today) return 'notYetEffective';
  return candidate.effectiveFrom < activeEffectiveFrom ? 'storedInactive' : 'activated';
}

/** Parsed tables have one key order, so equal content gives equal JSON. */
export function serializeWithoutLabels(table: CoefficientTable): string {
  return JSON.stringify(table, (key, value: unknown) =>
    key === 'label' || key === 'labelRo' ? undefined : value,
  );
}

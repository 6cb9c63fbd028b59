import type {
  CoefficientTable,
  FunctionalType,
  QualityClass,
  SpeciesGroup,
} from './coefficient-table';

export function getSpeciesGroup(table: CoefficientTable, code: string): SpeciesGroup {
  return getEntry(table.speciesGroups, 'speciesGroup', code, table.version);
}

export function getFunctionalType(table: CoefficientTable, code: string): FunctionalType {
  return getEntry(table.functionalTypes, 'functionalType', code, table.version);
}

export function getQualityClass(table: CoefficientTable, code: string): QualityClass {
  return getEntry(table.qualityClasses, 'qualityClass', code, table.version);
}

export function getFirstSpeciesCode(table: CoefficientTable): string {
  return getFirstCode(table.speciesGroups);
}

/** Returns `preferredCode` if the table has it, otherwise the table's own default. */
export function resolveFunctionalType(
  table: CoefficientTable,
  preferredCode: string | null,
): string {
  const preferredType = table.functionalTypes.find(({ code }) => code === preferredCode);
  return preferredType?.code ?? table.defaultFunctionalType ?? getFirstCode(table.functionalTypes);
}

export function hasQualityCorrection(table: CoefficientTable): boolean {
  return table.qualityClasses.some(({ valueMultiplier }) => valueMultiplier !== 1);
}

function getEntry<Entry extends { code: string }>(
  entries: Entry[],
  fieldName: string,
  code: string,
  tableVersion: string,
): Entry {
  const entry = entries.find((candidate) => candidate.code === code);
  if (!entry) {
    throw new Error(`Unknown ${fieldName} "${code}" in coefficient table "${tableVersion}"`);
  }
  return entry;
}

function getFirstCode([firstEntry]: { code: string }[]): string {
  if (!firstEntry) throw new Error('Expected at least one coefficient table entry');
  return firstEntry.code;
}

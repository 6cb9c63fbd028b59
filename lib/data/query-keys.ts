export const queryKeys = {
  startup: ['startup'],
  /** The prefix of every query that a write invalidates. */
  records: ['records'],
  inventories: ['records', 'inventories'],
  inventoryDetail: (inventoryId: string) => ['records', 'inventoryDetail', inventoryId],
  stumpSummaries: (inventoryId: string) => ['records', 'stumpSummaries', inventoryId],
  settings: ['records', 'settings'],
  coefficientTables: ['records', 'coefficientTables'],
  coefficientTable: (version: string) => ['records', 'coefficientTable', version],
  snapshot: (componentId: string) => ['snapshot', componentId],
};

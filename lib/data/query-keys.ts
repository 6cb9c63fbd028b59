export const queryKeys = {
  startup: ['startup'],
  baseMap: ['baseMap'],
  /** The prefix of every query that a write invalidates. */
  records: ['records'],
  inventories: ['records', 'inventories'],
  inventoryDetail: (inventoryId: string) => ['records', 'inventoryDetail', inventoryId],
  stumpSummaries: (inventoryId: string) => ['records', 'stumpSummaries', inventoryId],
  photos: (inventoryId: string) => ['records', 'photos', inventoryId],
  drafts: ['records', 'drafts'],
  settings: ['records', 'settings'],
  coefficientTables: ['records', 'coefficientTables'],
  coefficientTable: (version: string) => ['records', 'coefficientTable', version],
  snapshot: (componentId: string) => ['snapshot', componentId],
};

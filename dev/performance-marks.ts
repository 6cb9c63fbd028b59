/** The dev entry sets these marks for the benchmark. */
export const PERFORMANCE_MARKS = {
  databaseOpened: 'database-opened',
  /** The content of an exported file is complete. */
  exportReady: 'export-ready',
};

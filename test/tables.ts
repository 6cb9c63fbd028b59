import { standInTable } from '@/dev/stand-ins/coefficient-source';
import { bundledTable } from '@/lib/coefficients/bundled-table';

export const BOTH_TABLES = [
  { tableName: 'stand-in table', table: standInTable },
  { tableName: 'production table', table: bundledTable },
];

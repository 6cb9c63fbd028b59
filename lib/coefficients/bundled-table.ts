import tableJson from '@/assets/coefficient-table.json';

import { parseCoefficientTable } from './coefficient-table';

export const bundledTable = parseCoefficientTable(tableJson);

import type { Inventory } from '@/lib/model/inventory';

import type { ExportFormat } from './report';

/** File systems allow 255 bytes, and the rest of the file name takes 25. */
const MAX_NAME_BYTES = 200;

/** Keeps the letters and digits of the inventory's name, with a hyphen for each run of the rest. */
export function buildExportFileName(
  { name, date }: Pick<Inventory, 'name' | 'date'>,
  format: ExportFormat,
): string {
  const codePoints = [...name];
  while (new TextEncoder().encode(codePoints.join('')).length > MAX_NAME_BYTES) codePoints.pop();
  const words = codePoints.join('').match(/[\p{L}\p{N}]+/gu) ?? [];
  return `${['inventory', ...words, date].join('-')}.${format}`;
}

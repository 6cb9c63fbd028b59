import {
  InvalidCoefficientTableError,
  parseCoefficientTable,
  type CoefficientTable,
} from './coefficient-table';

export const MAX_TABLE_FILE_BYTES = 1_000_000;

/** Parses a UTF-8 JSON file, with or without a byte order mark. */
export function parseCoefficientTableFile(bytes: Uint8Array): CoefficientTable {
  if (bytes.byteLength > MAX_TABLE_FILE_BYTES) {
    throw new InvalidCoefficientTableError(`the file exceeds ${MAX_TABLE_FILE_BYTES} bytes`);
  }
  return parseCoefficientTable(decodeJson(bytes));
}

function decodeJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch (error) {
    throw new InvalidCoefficientTableError(`the file is not UTF-8 JSON (${String(error)})`);
  }
}

import { MAX_STUMPS_PER_INVENTORY } from '@/constants/limits';

export class NewerDatabaseError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`Database user_version ${storedVersion} exceeds supported version ${supportedVersion}`);
  }
}

export class DuplicateStumpNumberError extends Error {
  constructor(stumpNumber: number, inventoryId: string) {
    super(`Stump number ${stumpNumber} already exists in inventory "${inventoryId}"`);
  }
}

export class StumpLimitError extends Error {
  constructor(inventoryId: string) {
    super(`Inventory "${inventoryId}" already has ${MAX_STUMPS_PER_INVENTORY} stumps`);
  }
}

/** Matches SQLite's message anywhere in the cause chain, because Android garbles the error code. */
export function isDiskFullError(error: unknown): boolean {
  return (
    error instanceof Error &&
    (error.message.includes('database or disk is full') || isDiskFullError(error.cause))
  );
}

import { Paths, type Directory, type File } from 'expo-file-system';

import { StorageFullError } from '@/lib/services/storage-full-error';

/** Covers one printed batch, and leaves room for the database. */
const MIN_AVAILABLE_BYTES = 5_000_000;
/** A full-size picture and its resized copies. */
export const PHOTO_CAPTURE_BYTES = 25_000_000;

/**
 * Runs `writeFiles` and rejects with StorageFullError if space is low before it or after it fails.
 * The modules have no error code for a full disk, and Android can report a truncated file as saved.
 */
export async function runWithDiskSpaceCheck<Result>(
  writeFiles: () => Result | Promise<Result>,
  expectedBytes = 0,
): Promise<Result> {
  function checkDiskSpace() {
    const availableBytes = Paths.availableDiskSpace;
    if (availableBytes < MIN_AVAILABLE_BYTES + expectedBytes) {
      throw new StorageFullError(availableBytes);
    }
  }

  checkDiskSpace();
  try {
    return await writeFiles();
  } catch (error) {
    checkDiskSpace();
    throw error;
  }
}

export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

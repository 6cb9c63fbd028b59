/** A file is deleted only after the commit that removes its last reference. */
import { useMutation } from '@tanstack/react-query';

import type { PhotoRepo } from '@/lib/db/photo-repo';
import { listPhotoPaths, type PhotoPaths } from '@/lib/model/photo';
import type { PhotoStorage } from '@/lib/services/photo-services';
import { useServices } from '@/lib/services/services-context';

/** A mutation that runs `commitChange`, then deletes the files of the photos that it removed. */
export function useMutationWithFileCleanup<Input>(
  commitChange: (input: Input) => Promise<PhotoPaths[]>,
) {
  const { photoStorage } = useServices();
  return useMutation({
    mutationFn: async (input: Input) => {
      await deleteFiles(photoStorage, listPhotoPaths(await commitChange(input)));
    },
  });
}

/** Deletes the files that neither a photo nor a draft refers to. */
export async function deleteOrphanedFiles(photoRepo: PhotoRepo, photoStorage: PhotoStorage) {
  const referencedPaths = new Set(listPhotoPaths(await photoRepo.listReferencedPhotos()));
  const orphanedPaths = photoStorage.listPaths().filter((path) => !referencedPaths.has(path));
  await deleteFiles(photoStorage, orphanedPaths);
}

/** Never rejects. A file that cannot be deleted is an orphan, which the next launch deletes. */
async function deleteFiles(photoStorage: PhotoStorage, paths: string[]): Promise<void> {
  await Promise.allSettled(paths.map(async (path) => photoStorage.deleteFile(path)));
}

import { eq, type SQL } from 'drizzle-orm';

import type { PhotoPaths } from '@/lib/model/photo';

import type { Orm } from './database';
import { photos, stumpDrafts, stumps } from './schema';

export const photoPathSelection = {
  filePath: photos.filePath,
  thumbnailPath: photos.thumbnailPath,
};

/** Selects the photos of the stumps and the drafts that match the filters, or of all of them. */
export async function selectReferencedPhotos(
  orm: Orm,
  filters?: { stumpFilter: SQL; draftFilter: SQL },
): Promise<PhotoPaths[]> {
  const savedPhotos = await orm
    .select(photoPathSelection)
    .from(photos)
    .innerJoin(stumps, eq(stumps.id, photos.stumpId))
    .where(filters?.stumpFilter);
  const drafts = await orm.select().from(stumpDrafts).where(filters?.draftFilter);
  return [...savedPhotos, ...drafts.flatMap(({ values }) => values.photoChanges.addedPhotos)];
}

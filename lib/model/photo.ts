/** Relative to the document directory, whose absolute path changes when iOS updates the app. */
export interface PhotoPaths {
  filePath: string;
  /** A small copy for lists and grids. */
  thumbnailPath: string;
}

export interface Photo extends PhotoPaths {
  id: string;
  stumpId: string;
  width: number;
  height: number;
  caption: string | null;
  /** Milliseconds since the Unix epoch. */
  takenAt: number;
  latitude: number | null;
  longitude: number | null;
}

export interface InventoryPhoto extends Photo {
  stumpNumber: number;
}

export const PHOTO_DIRECTORY = 'photos';

export function createPhotoPaths(photoId: string): PhotoPaths {
  return {
    filePath: `${PHOTO_DIRECTORY}/${photoId}.jpg`,
    thumbnailPath: `${PHOTO_DIRECTORY}/${photoId}-thumbnail.jpg`,
  };
}

export function listPhotoPaths(photos: PhotoPaths[]): string[] {
  return photos.flatMap(({ filePath, thumbnailPath }) => [filePath, thumbnailPath]);
}

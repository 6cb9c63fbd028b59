import {
  createJpegCopy,
  createPrintCopy,
  PHOTO_FORMAT,
  THUMBNAIL_FORMAT,
} from '@/lib/services/expo/jpeg-copies';
import type { PhotoStorage } from '@/lib/services/photo-services';
import { createStore, del, entries, set } from 'idb-keyval';

/** Keeps the photo files in IndexedDB. They are resized by the same code as on a phone. */
export async function openBrowserPhotoStorage(databaseName: string): Promise<PhotoStorage> {
  const store = createStore(databaseName, 'photos');
  const storedFiles = await entries<string, Blob>(store);
  const urisByPath = new Map(storedFiles.map(([path, blob]) => [path, URL.createObjectURL(blob)]));

  async function storeFile(path: string, uri: string) {
    await set(path, await (await fetch(uri)).blob(), store);
    urisByPath.set(path, uri);
  }

  return {
    async savePhoto(sourceUri, { filePath, thumbnailPath }) {
      const { uri, width, height } = await createJpegCopy(sourceUri, PHOTO_FORMAT);
      await storeFile(filePath, uri);
      await storeFile(thumbnailPath, (await createJpegCopy(uri, THUMBNAIL_FORMAT)).uri);
      return { width, height };
    },
    getUri: (path) => urisByPath.get(path) ?? 'data:,',
    async readPrintCopy(path) {
      const uri = urisByPath.get(path);
      return uri ? createPrintCopy(uri, (copyUri) => URL.revokeObjectURL(copyUri)) : null;
    },
    listPaths: () => [...urisByPath.keys()],
    async deleteFile(path) {
      await del(path, store);
      urisByPath.delete(path);
    },
  };
}

import { Directory, File, Paths } from 'expo-file-system';

import { listPhotoPaths, PHOTO_DIRECTORY, type PhotoPaths } from '@/lib/model/photo';
import type { PhotoStorage } from '@/lib/services/photo-services';

import { deleteIfExists, runWithDiskSpaceCheck } from './files';
import { createJpegCopy, createPrintCopy, PHOTO_FORMAT, THUMBNAIL_FORMAT } from './jpeg-copies';

export const expoPhotoStorage: PhotoStorage = {
  savePhoto,

  getUri: (path) => getStoredFile(path).uri,

  async readPrintCopy(path) {
    const file = getStoredFile(path);
    return file.exists ? createPrintCopy(file.uri, deleteTemporaryFile) : null;
  },

  listPaths() {
    const directory = new Directory(Paths.document, PHOTO_DIRECTORY);
    // `info` returns plain names, whereas `list` creates a native object for each file.
    const fileNames = directory.exists ? (directory.info().files ?? []) : [];
    return fileNames.map((fileName) => `${PHOTO_DIRECTORY}/${fileName}`);
  },

  deleteFile: deleteStoredFile,
};

async function savePhoto(sourceUri: string, paths: PhotoPaths) {
  const temporaryUris = [sourceUri];
  try {
    return await runWithDiskSpaceCheck(async () => {
      const photo = await createJpegCopy(sourceUri, PHOTO_FORMAT);
      temporaryUris.push(photo.uri);
      const thumbnail = await createJpegCopy(photo.uri, THUMBNAIL_FORMAT);
      temporaryUris.push(thumbnail.uri);

      new Directory(Paths.document, PHOTO_DIRECTORY).create({ idempotent: true });
      await new File(photo.uri).move(getStoredFile(paths.filePath));
      await new File(thumbnail.uri).move(getStoredFile(paths.thumbnailPath));
      return { width: photo.width, height: photo.height };
    });
  } catch (error) {
    listPhotoPaths([paths]).forEach(deleteStoredFile);
    throw error;
  } finally {
    temporaryUris.forEach(deleteTemporaryFile);
  }
}

function getStoredFile(path: string): File {
  return new File(Paths.document, path);
}

function deleteStoredFile(path: string): void {
  deleteIfExists(getStoredFile(path));
}

/** Takes a URI and not a File, because `move` points a File at its destination. */
function deleteTemporaryFile(uri: string): void {
  deleteIfExists(new File(uri));
}

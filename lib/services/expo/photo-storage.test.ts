import { createPhotoPaths } from '@/lib/model/photo';
import { StorageFullError } from '@/lib/services/storage-full-error';
import {
  contentsByUri,
  File,
  listFileUris,
  Paths,
  resetFileSystem,
} from '@/test/fakes/expo-file-system';
import { unreleasedObjects } from '@/test/fakes/expo-image-manipulator';

import { expoPhotoStorage } from './photo-storage';

jest.mock('expo-file-system', () => jest.requireActual('@/test/fakes/expo-file-system'));
jest.mock('expo-image-manipulator', () =>
  jest.requireActual('@/test/fakes/expo-image-manipulator'),
);

const PATHS = createPhotoPaths('a');

function savePicture(size = { width: 3000, height: 4000 }) {
  contentsByUri.set('file:///cache/picture.jpg', size);
  return expoPhotoStorage.savePhoto('file:///cache/picture.jpg', PATHS);
}

beforeEach(resetFileSystem);

test.each([
  [4000, 3000, { width: 2000, height: 1500 }],
  [3000, 4000, { width: 1500, height: 2000 }],
  [800, 600, { width: 800, height: 600 }],
])(
  'stores a %d × %d picture as a JPEG of quality 0.8 and size %j',
  async (width, height, expectedSize) => {
    expect(await savePicture({ width, height })).toEqual(expectedSize);
    expect(contentsByUri.get(expoPhotoStorage.getUri(PATHS.filePath))).toEqual({
      ...expectedSize,
      format: 'jpeg',
      compress: 0.8,
    });
  },
);

test('leaves only the photo and its thumbnail', async () => {
  await savePicture();
  expect(listFileUris()).toEqual([
    'file:///documents/photos/a.jpg',
    'file:///documents/photos/a-thumbnail.jpg',
  ]);
});

test('releases every native image', async () => {
  await savePicture();
  expect(unreleasedObjects.size).toBe(0);
});

test('rejects with StorageFullError and leaves no file when space is low', async () => {
  Paths.availableDiskSpace = 1e6;
  await expect(savePicture()).rejects.toThrow(StorageFullError);
  expect(listFileUris()).toEqual([]);
});

test('leaves no file when the disk fills between the photo and its thumbnail', async () => {
  const { move } = File.prototype;
  jest
    .spyOn(File.prototype, 'move')
    .mockImplementationOnce(move)
    .mockImplementationOnce(async () => {
      Paths.availableDiskSpace = 0;
      throw new Error('I/O error');
    });
  await expect(savePicture()).rejects.toThrow(StorageFullError);
  expect(listFileUris()).toEqual([]);
});

test('lists paths relative to the document directory', async () => {
  await savePicture();
  expect(expoPhotoStorage.listPaths()).toEqual([PATHS.filePath, PATHS.thumbnailPath]);
});

test('ignores the deletion of a missing file', () => {
  expect(() => expoPhotoStorage.deleteFile(PATHS.filePath)).not.toThrow();
});

describe('readPrintCopy', () => {
  test('shrinks a detailed photo to at most 100 KB', async () => {
    await savePicture();
    const [, base64] = (await expoPhotoStorage.readPrintCopy(PATHS.filePath)).split(',');
    expect(base64.length * 0.75).toBeGreaterThan(80_000);
    expect(base64.length * 0.75).toBeLessThanOrEqual(100_000);
  });

  test('leaves no temporary file', async () => {
    await savePicture();
    await expoPhotoStorage.readPrintCopy(PATHS.filePath);
    expect(listFileUris()).toHaveLength(2);
  });

  test('resolves with null for a missing file', async () => {
    expect(await expoPhotoStorage.readPrintCopy(PATHS.filePath)).toBeNull();
  });
});

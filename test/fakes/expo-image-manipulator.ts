/** A mock of expo-image-manipulator. The content of an image file is `{ width, height }`. */
import { randomUUID } from 'node:crypto';

import { contentsByUri } from './expo-file-system';

const BASE64_CHARACTERS_PER_PIXEL = 0.4;

export const SaveFormat = { JPEG: 'jpeg' };
export const unreleasedObjects = new Set();

function createSharedObject(members) {
  const sharedObject = { ...members, release: () => unreleasedObjects.delete(sharedObject) };
  unreleasedObjects.add(sharedObject);
  return sharedObject;
}

function createImage(size) {
  async function saveAsync({ format, compress }) {
    const uri = `file:///cache/ImageManipulator/${randomUUID()}.jpg`;
    contentsByUri.set(uri, { ...size, format, compress });
    return {
      ...size,
      uri,
      base64: 'A'.repeat(size.width * size.height * BASE64_CHARACTERS_PER_PIXEL),
    };
  }
  return createSharedObject({ ...size, saveAsync });
}

export const ImageManipulator = {
  manipulate(uri) {
    const { width, height } = contentsByUri.get(uri);
    let scale = 1;
    return createSharedObject({
      resize(target) {
        scale = target.width ? target.width / width : target.height / height;
      },
      renderAsync: async () =>
        createImage({ width: Math.round(width * scale), height: Math.round(height * scale) }),
    });
  },
};

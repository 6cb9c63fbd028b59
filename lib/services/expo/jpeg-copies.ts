import {
  ImageManipulator,
  SaveFormat,
  type ImageRef,
  type ImageResult,
} from 'expo-image-manipulator';

interface JpegFormat {
  maxEdgePx: number;
  quality: number;
  includesBase64?: boolean;
}

export const PHOTO_FORMAT: JpegFormat = { maxEdgePx: 2000, quality: 0.8 };
export const THUMBNAIL_FORMAT: JpegFormat = { maxEdgePx: 480, quality: 0.7 };
const PRINT_FORMAT: JpegFormat = { maxEdgePx: 900, quality: 0.6, includesBase64: true };
/** Keeps a report with 450 photos under 50 MB. */
const MAX_PRINT_COPY_BYTES = 100_000;

/** Writes an upright copy without EXIF data to a temporary file. It never upscales. */
export async function createJpegCopy(sourceUri: string, format: JpegFormat): Promise<ImageResult> {
  const { maxEdgePx, quality, includesBase64 = false } = format;
  const context = ImageManipulator.manipulate(sourceUri);
  let original: ImageRef | undefined;
  let resized: ImageRef | undefined;
  try {
    original = await context.renderAsync();
    if (Math.max(original.width, original.height) > maxEdgePx) {
      context.resize(
        original.width > original.height ? { width: maxEdgePx } : { height: maxEdgePx },
      );
      resized = await context.renderAsync();
    }
    return await (resized ?? original).saveAsync({
      format: SaveFormat.JPEG,
      compress: quality,
      base64: includesBase64,
    });
  } finally {
    resized?.release();
    original?.release();
    context.release();
  }
}

/** Returns a data URI of at most MAX_PRINT_COPY_BYTES. A detailed photo gets fewer pixels. */
export async function createPrintCopy(
  sourceUri: string,
  deleteTemporaryFile: (uri: string) => void,
): Promise<string> {
  let { maxEdgePx } = PRINT_FORMAT;
  while (true) {
    const { uri, base64 = '' } = await createJpegCopy(sourceUri, { ...PRINT_FORMAT, maxEdgePx });
    deleteTemporaryFile(uri);
    const byteCount = (base64.length * 3) / 4;
    if (byteCount <= MAX_PRINT_COPY_BYTES) return `data:image/jpeg;base64,${base64}`;
    // The size of a JPEG is roughly proportional to its area.
    maxEdgePx = Math.floor(0.95 * maxEdgePx * Math.sqrt(MAX_PRINT_COPY_BYTES / byteCount));
  }
}

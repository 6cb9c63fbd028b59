import type { ComponentType, Ref } from 'react';

import type { Size } from '@/lib/drawing/geometry';
import type { PhotoPaths } from '@/lib/model/photo';

export interface CameraHandle {
  /** Resolves with the URI of a temporary image. Rejects with StorageFullError on a full disk. */
  takePicture: () => Promise<string>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  isFlashOn: boolean;
  /** No picture may be taken before this is called. */
  onReady: () => void;
  onError: () => void;
}

export interface CameraService {
  /** Resolves with whether the permission is granted. */
  requestPermission: () => Promise<boolean>;
  /** Fills its parent. */
  Preview: ComponentType<CameraPreviewProps>;
}

/** Every path is relative to the document directory. */
export interface PhotoStorage {
  /**
   * Stores a resized copy and a thumbnail of the temporary image at `sourceUri`, and deletes it.
   * Resolves with the size of the copy. A failure leaves no file, and is a StorageFullError if the
   * disk is full.
   */
  savePhoto: (sourceUri: string, paths: PhotoPaths) => Promise<Size>;
  getUri: (path: string) => string;
  /** Resolves with a small copy as a data URI, or with null if the file is missing. */
  readPrintCopy: (path: string) => Promise<string | null>;
  listPaths: () => string[];
  /** Does nothing if the file is missing. */
  deleteFile: (path: string) => void | Promise<void>;
}

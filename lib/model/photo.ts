export interface Photo {
  id: string;
  stumpId: string;
  /** Relative to the document directory, whose absolute path changes when iOS updates the app. */
  filePath: string;
  /** A small copy for lists and grids, relative to the document directory. */
  thumbnailPath: string;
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

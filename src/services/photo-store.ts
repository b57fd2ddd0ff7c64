export const MAX_PHOTO_EDGE_PIXELS = 1024;

/** Row-major RGBA with 8 bits for each channel and unpremultiplied alpha. */
export interface PixelBuffer {
  width: number;
  height: number;
  data: Uint8Array | Uint8ClampedArray;
}

/** The app's photo directory. Files are immutable and a `fileName` is never reused. */
export interface PhotoStore {
  /**
   * Stores the image upright, without metadata and within MAX_PHOTO_EDGE_PIXELS, and returns its
   * `fileName`: `.png` when it has transparent pixels, else `.jpg`. Deletes the temporary source.
   * Transparent margins are trimmed. Rejects when the image cannot be decoded or written.
   */
  importPhoto: (sourceUri: string) => Promise<string>;
  /** Writes a copy rotated 90° clockwise and returns the copy's `fileName`. */
  rotatePhoto: (fileName: string) => Promise<string>;
  /** Returns a URI to display. Loading it fails when the file is missing. */
  getPhotoUri: (fileName: string) => string;
  /** Decodes the photo, scaled so that its longer edge is at most `maxEdgePixels`. */
  readPixels: (fileName: string, maxEdgePixels: number) => Promise<PixelBuffer>;
  readBytes: (fileName: string) => Promise<Uint8Array>;
  /** Writes a complete file or, on failure, no file under `fileName`. Rejects a name in use. */
  writeBytes: (fileName: string, bytes: Uint8Array) => Promise<void>;
  /** Like `writeBytes`, but decodes outside the JavaScript thread. */
  writeBase64: (fileName: string, base64: string) => Promise<void>;
  listFileNames: () => Promise<string[]>;
  deletePhoto: (fileName: string) => Promise<void>;
  /** Clears decoded images and the picker's and manipulator's temporary files. */
  clearCaches: () => Promise<void>;
}

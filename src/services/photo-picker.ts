/** `sourceUris` are temporary files for `PhotoStore.importPhoto`. */
export type PhotoPickResult =
  { status: 'picked'; sourceUris: string[] } | { status: 'cancelled' } | { status: 'denied' };

export interface PhotoPicker {
  takePhoto: () => Promise<PhotoPickResult>;
  pickLibraryPhotos: (maxPhotoCount: number) => Promise<PhotoPickResult>;
  /** Returns the result of a pick during which Android destroyed the activity, else `cancelled`. */
  getPendingResult: () => Promise<PhotoPickResult>;
}

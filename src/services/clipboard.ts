export interface Clipboard {
  /**
   * Returns a `sourceUri` for `PhotoStore.importPhoto`, with transparency kept. Returns null when
   * the clipboard has no image or the user denies the paste.
   */
  readImageUri: () => Promise<string | null>;
}

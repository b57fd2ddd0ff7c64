import type { ViewInstance } from 'react-native';

export interface ViewCapture {
  /** Encodes a mounted view as PNG, at the pixel density of the screen. */
  capturePng: (view: ViewInstance) => Promise<Uint8Array>;
}

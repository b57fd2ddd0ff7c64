import type { ComponentType } from 'react';

/** Ends the session. The next `segmentImage` call opens a new one. */
export type SessionFailureCause = 'timeout' | 'rendererTerminated' | 'runtimeError' | 'released';

export type SegmentationResult =
  | { status: 'segmented'; pngBase64: string; isConfident: boolean }
  | { status: 'imageFailed'; cause: 'undecodableImage' | 'noForeground' }
  | { status: 'sessionFailed'; cause: SessionFailureCause };

export interface ImageSegmenter {
  isSupported: () => boolean;
  /**
   * Cuts the garment out of a stored JPEG, opening a session if there is none. It never rejects.
   * Await each call before the next.
   */
  segmentImage: (photoUri: string) => Promise<SegmentationResult>;
  /** Frees the model's memory. A running `segmentImage` call fails with the cause `released`. */
  releaseSession: () => void;
  /** Renders the view in which the model runs, and nothing while there is no session. */
  Host: ComponentType;
}

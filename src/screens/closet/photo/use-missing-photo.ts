import { useState } from 'react';

export interface MissingPhotoState {
  isPhotoMissing: boolean;
  onLoadError: (fileName: string) => void;
}

/** Tracks whether `photoFileName` failed to load. Pass the result to `ItemPreview`. */
export function useMissingPhoto(photoFileName: string | null): MissingPhotoState {
  const [failedFileName, setFailedFileName] = useState<string>();
  return { isPhotoMissing: failedFileName === photoFileName, onLoadError: setFailedFileName };
}

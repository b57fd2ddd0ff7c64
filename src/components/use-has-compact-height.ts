import { useWindowDimensions } from 'react-native';

import { useHasLargeText } from './use-has-large-text';

const MIN_REGULAR_HEIGHT = 700;

/** Returns whether a short window or large text leaves little room for content that does not scroll. */
export function useHasCompactHeight(): boolean {
  const { height } = useWindowDimensions();
  return useHasLargeText() || height < MIN_REGULAR_HEIGHT;
}

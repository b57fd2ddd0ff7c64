import { useWindowDimensions } from 'react-native';

import { useHasLargeText } from './use-has-large-text';

const MIN_REGULAR_HEIGHT = 700;

/** Returns whether the window height or the font scale limits the space for fixed content. */
export function useHasCompactHeight(): boolean {
  const { height } = useWindowDimensions();
  return useHasLargeText() || height < MIN_REGULAR_HEIGHT;
}

import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { TextVariant } from '../../components/theme/tokens';
import { useIsNarrowWindow } from '../../components/use-is-narrow-window';

const MIN_PICTURE_HEIGHT = 150;

interface TutorialLayout {
  pictureHeight: number;
  titleVariant: TextVariant;
}

/** Gives the picture the height that remains after `reservedHeight`, which grows with the text size. */
export function useTutorialLayout(reservedHeight: number): TutorialLayout {
  const { height, fontScale } = useWindowDimensions();
  const isNarrowWindow = useIsNarrowWindow();
  const insets = useSafeAreaInsets();
  const freeHeight = height - insets.top - insets.bottom - reservedHeight * Math.max(fontScale, 1);
  return {
    pictureHeight: Math.max(freeHeight, MIN_PICTURE_HEIGHT),
    titleVariant: isNarrowWindow ? 'title' : 'display',
  };
}

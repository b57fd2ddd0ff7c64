import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { TextVariant } from '../../components/theme/tokens';

const MIN_PICTURE_HEIGHT = 150;
const MIN_WIDTH_FOR_DISPLAY_TITLE = 360;

interface TutorialLayout {
  pictureHeight: number;
  titleVariant: TextVariant;
}

/** Gives the picture the height that remains after `reservedHeight`, which grows with the text size. */
export function useTutorialLayout(reservedHeight: number): TutorialLayout {
  const { width, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const freeHeight = height - insets.top - insets.bottom - reservedHeight * Math.max(fontScale, 1);
  return {
    pictureHeight: Math.max(freeHeight, MIN_PICTURE_HEIGHT),
    titleVariant: width >= MIN_WIDTH_FOR_DISPLAY_TITLE ? 'display' : 'title',
  };
}

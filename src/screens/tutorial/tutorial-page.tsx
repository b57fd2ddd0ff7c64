import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { createThemedStyles, useTheme } from '../../components/theme/theme';
import { RADII, SCREEN_MARGIN } from '../../components/theme/tokens';
import { useHasCompactHeight } from '../../components/use-has-compact-height';
import { ScaledPicture } from './pictures/scaled-picture';
import type { TutorialCard } from './tutorial-cards';
import { TutorialText } from './tutorial-text';

/** Keeps the text in a picture at 11 points or more. */
const MIN_PICTURE_HEIGHT = 244;

interface TutorialPageProps {
  card: TutorialCard;
  isCurrent: boolean;
  /** Bounds the page, so that large text scrolls. Undefined until the pager is measured. */
  height: number | undefined;
}

export function TutorialPage({ card, isCurrent, height }: TutorialPageProps): ReactNode {
  const styles = useStyles();
  const { isDark } = useTheme();
  const { width } = useWindowDimensions();
  const gap = useHasCompactHeight() ? 14 : 28;
  return (
    <View aria-hidden={!isCurrent} style={{ width, height }}>
      <ScrollView contentContainerStyle={[styles.content, { gap, paddingBottom: gap / 2 }]}>
        <ScaledPicture style={[styles.picture, isDark && styles.darkPicture]}>
          <card.Picture />
        </ScaledPicture>
        <TutorialText title={card.title} text={card.text} />
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN },
  picture: {
    minHeight: MIN_PICTURE_HEIGHT,
    overflow: 'hidden',
    borderRadius: RADII.sheet,
    backgroundColor: colors.accentBackground,
  },
  // The dark `accentBackground` has almost the luminance of the cards in the picture.
  darkPicture: { backgroundColor: `${colors.accent}4D` },
}));

import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/app-text';
import { useColumnWidth } from '../../components/layout/use-column-width';
import { createThemedStyles, useTheme } from '../../components/theme/theme';
import { RADII, SCREEN_MARGIN } from '../../components/theme/tokens';
import { ScaledPicture } from './pictures/picture-parts';
import type { TutorialCard } from './tutorial-cards';
import { useTutorialLayout } from './use-tutorial-layout';

/** The height of the header, the texts and the footer. */
const RESERVED_HEIGHT = 364;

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
  const contentWidth = useColumnWidth(1);
  const { pictureHeight, titleVariant } = useTutorialLayout(RESERVED_HEIGHT);
  return (
    <View aria-hidden={!isCurrent} style={{ width, height }}>
      <ScrollView contentContainerStyle={styles.content}>
        <View
          style={[
            styles.pictureFrame,
            isDark && styles.darkPictureFrame,
            { height: pictureHeight },
          ]}
        >
          <ScaledPicture maxSize={Math.min(contentWidth, pictureHeight)}>
            <card.Picture />
          </ScaledPicture>
        </View>
        <AppText variant="smallStrong" color="accent" align="center">
          {card.tabLabel}
        </AppText>
        <AppText role="heading" variant={titleVariant} align="center" maxFontSizeMultiplier={1.25}>
          {card.title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {card.text}
        </AppText>
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 4, gap: 6 },
  pictureFrame: {
    marginBottom: 18,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.sheet,
    backgroundColor: colors.accentBackground,
  },
  // The dark `accentBackground` has almost the luminance of the cards in the picture.
  darkPictureFrame: { backgroundColor: `${colors.accent}4D` },
}));

import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from '../../../components/app-text';
import { useColumnWidth } from '../../../components/layout/use-column-width';
import { createThemedStyles } from '../../../components/theme/theme';
import { RADII, SCREEN_MARGIN } from '../../../components/theme/tokens';
import { useHasLargeText } from '../../../components/use-has-large-text';
import type { Item } from '../../../domain/items/item';
import type { SuggestedOutfit } from '../../shared/suggestions/use-suggested-outfit';
import { SuggestionFlatLay } from './suggestion-flat-lay';

const MIN_FLAT_LAY_HEIGHT = 152;
/** Below this viewport height, the description is beside the flat lay instead of below it. */
const MIN_STACKED_HEIGHT = 300;
const SIDE_DESCRIPTION_WIDTH = 122;

interface SuggestionCardProps {
  outfit: SuggestedOutfit;
  reason: string;
  pinnedItemIds: readonly string[];
  /** The content of the row at the top of the card. */
  controls: ReactNode;
  onItemPress: (item: Item) => void;
}

/** The flat lay, name and reason of a suggestion. It fills a parent that has no side padding. */
export function SuggestionCard({
  outfit,
  reason,
  pinnedItemIds,
  controls,
  onItemPress,
}: SuggestionCardProps): ReactNode {
  const styles = useStyles();
  const cardWidth = useColumnWidth(1);
  const hasLargeText = useHasLargeText();
  const [viewportHeight, setViewportHeight] = useState(MIN_STACKED_HEIGHT);
  const [flatLayHeight, setFlatLayHeight] = useState(MIN_FLAT_LAY_HEIGHT);
  const [isHintVisible, setIsHintVisible] = useState(true);
  const isStacked = hasLargeText || viewportHeight >= MIN_STACKED_HEIGHT;

  const description = (
    <View style={isStacked ? styles.stackedDescription : styles.sideDescription}>
      <AppText
        role="heading"
        variant="heading"
        numberOfLines={isStacked ? 2 : 3}
        maxFontSizeMultiplier={1.5}
        style={!isStacked && styles.sideName}
      >
        {outfit.name}
      </AppText>
      <AppText variant={isStacked ? 'small' : 'caption'} color="textSecondary">
        {reason}
      </AppText>
    </View>
  );
  return (
    <ScrollView
      alwaysBounceVertical={false}
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
      contentContainerStyle={styles.content}
    >
      <View style={styles.card}>
        <View style={styles.controls}>{controls}</View>
        <View style={styles.body}>
          <View
            style={styles.flatLay}
            onLayout={({ nativeEvent }) => setFlatLayHeight(nativeEvent.layout.height)}
          >
            <SuggestionFlatLay
              items={outfit.items}
              pinnedItemIds={pinnedItemIds}
              width={isStacked ? cardWidth : cardWidth - SIDE_DESCRIPTION_WIDTH}
              height={Math.max(flatLayHeight, MIN_FLAT_LAY_HEIGHT)}
              onItemPress={(item) => {
                onItemPress(item);
                setIsHintVisible(false);
              }}
            />
          </View>
          {!isStacked && description}
        </View>
        {isHintVisible && (
          <AppText
            variant="caption"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={1.2}
            style={styles.hint}
          >
            Tap an item to pin or swap it
          </AppText>
        )}
      </View>
      {isStacked && description}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, paddingTop: 10 },
  card: { flexGrow: 1, borderRadius: RADII.card, backgroundColor: colors.imageBackground },
  controls: { zIndex: 1, flexDirection: 'row', paddingTop: 2, paddingLeft: 8, paddingRight: 2 },
  body: { flexGrow: 1, flexDirection: 'row', marginBottom: 20 },
  // The flat lay's own padding may overlap the controls.
  flatLay: { flex: 1, minHeight: MIN_FLAT_LAY_HEIGHT, marginTop: -10 },
  hint: { position: 'absolute', left: 0, right: 0, bottom: 8, pointerEvents: 'none' },
  stackedDescription: { gap: 2, paddingTop: 14 },
  sideDescription: {
    width: SIDE_DESCRIPTION_WIDTH,
    justifyContent: 'center',
    gap: 4,
    paddingRight: 14,
    paddingBottom: 6,
  },
  sideName: { fontSize: 15, lineHeight: 19 },
}));

import { useRouter } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Heart from 'lucide-react-native/icons/heart';
import Pencil from 'lucide-react-native/icons/pencil';
import Scissors from 'lucide-react-native/icons/scissors';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../../components/app-text';
import { Button } from '../../../components/controls/button';
import { IconButton } from '../../../components/controls/icon-button';
import { createThemedStyles, useTheme } from '../../../components/theme/theme';
import { SCREEN_MARGIN } from '../../../components/theme/tokens';
import { useGoBack } from '../../../components/use-go-back';
import { needsCutoutReview } from '../../../domain/cutouts/cutout-status';
import type { Item } from '../../../domain/items/item';
import { CutoutBadge } from '../cutouts/cutout-badge';
import { useFavoriteToggle } from '../use-favorite-toggle';

interface ItemDetailHeaderProps {
  item: Item;
  /** Shows a background and the item's name, for content that has scrolled behind the buttons. */
  isOpaque: boolean;
}

/** The buttons that overlay `ItemDetailImage`. */
export function ItemDetailHeader({ item, isOpaque }: ItemDetailHeaderProps): ReactNode {
  const styles = useStyles();
  const { animationDuration } = useTheme();
  const insets = useSafeAreaInsets();
  const router = useRouter();
  const goBack = useGoBack();
  const toggleFavorite = useFavoriteToggle(item.id);
  const fadeStyle = {
    opacity: isOpaque ? 1 : 0,
    transitionProperty: 'opacity',
    transitionDuration: animationDuration,
  } as const;
  const cutoutStatus = needsCutoutReview(item) ? (
    <Button
      icon={Scissors}
      label="Review"
      variant="accent"
      isCompact
      onPress={() => router.navigate(`/items/${item.id}/photo`)}
      style={styles.reviewButton}
    />
  ) : (
    <CutoutBadge item={item} hasLabel />
  );
  return (
    <View style={[styles.header, { paddingTop: insets.top + 4 }]}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.background, fadeStyle]} />
      <IconButton icon={ChevronLeft} label="Back" variant="surface" onPress={goBack} />
      <View style={styles.title}>
        {!isOpaque && cutoutStatus}
        <Animated.View aria-hidden style={fadeStyle}>
          {isOpaque && (
            <AppText variant="bodyStrong" numberOfLines={1} maxFontSizeMultiplier={1.4}>
              {item.name}
            </AppText>
          )}
        </Animated.View>
      </View>
      <IconButton
        icon={Heart}
        label="Favorite"
        variant="surface"
        isChecked={item.favorite}
        onPress={toggleFavorite}
      />
      <IconButton
        icon={Pencil}
        label="Edit item"
        variant="surface"
        onPress={() => router.navigate(`/items/${item.id}/edit`)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    position: 'absolute',
    zIndex: 1,
    top: 0,
    left: 0,
    right: 0,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  background: { backgroundColor: colors.imageBackground },
  reviewButton: { alignSelf: 'flex-end', paddingVertical: 0, backgroundColor: colors.surface },
  title: { flex: 1, minHeight: 40, justifyContent: 'center', paddingLeft: 4 },
}));

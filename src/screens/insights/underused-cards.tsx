import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { joinLabelParts } from '../../components/accessibility-label';
import { AppText } from '../../components/app-text';
import { TextButton } from '../../components/controls/text-button';
import { Touchable } from '../../components/controls/touchable';
import { ItemThumbnail } from '../../components/item-thumbnail';
import { useColumnWidth } from '../../components/layout/use-column-width';
import { createThemedStyles } from '../../components/theme/theme';
import { MIN_TOUCH_SIZE, RADII, type TextVariant } from '../../components/theme/tokens';
import { formatDuration } from '../../domain/dates/format-date';
import { isNeverWorn, type ItemUsage } from '../../domain/insights/item-usage';
import { formatWearCount } from '../../domain/items/format-item';
import type { Item } from '../../domain/items/item';

export const UNDERUSED_COLUMN_COUNT = 2;
const MAX_FONT_SCALE = 1.5;
const BUTTON_INSET = 8;
const BUTTON_AREA_HEIGHT = MIN_TOUCH_SIZE + BUTTON_INSET;

function describeUsage(usage: ItemUsage): string {
  if (isNeverWorn(usage)) return `Never worn\nAdded ${formatDuration(usage.unwornDayCount)} ago`;
  const lastWearText = `Unworn for ${formatDuration(usage.unwornDayCount)}`;
  // A spreadsheet can supply a last worn date without a count.
  if (usage.wearCount === 0) return lastWearText;
  return `${formatWearCount(usage.wearCount)}\n${lastWearText}`;
}

/** One column wide: the image and its button, above the text. */
export function UnderusedTile({ usage }: { usage: ItemUsage }): ReactNode {
  const styles = useStyles();
  const width = useColumnWidth(UNDERUSED_COLUMN_COUNT);
  return (
    <View style={{ width }}>
      <ItemLink usage={usage} style={styles.tile}>
        <View style={styles.tileImage}>
          <ItemThumbnail item={usage.item} size={width} />
        </View>
        <UsageText usage={usage} nameVariant="smallMedium" />
      </ItemLink>
      <SuggestionsButton item={usage.item} style={{ top: width, left: BUTTON_INSET }} />
    </View>
  );
}

/** Full width: the image, beside the text and its button. */
export function UnderusedBanner({ usage }: { usage: ItemUsage }): ReactNode {
  const styles = useStyles();
  const imageSize = useColumnWidth(UNDERUSED_COLUMN_COUNT);
  return (
    <View>
      <ItemLink usage={usage} style={styles.banner}>
        <ItemThumbnail item={usage.item} size={imageSize} />
        <View style={styles.bannerText}>
          <UsageText usage={usage} nameVariant="heading" />
        </View>
      </ItemLink>
      <SuggestionsButton
        item={usage.item}
        style={{ bottom: BUTTON_INSET, left: imageSize + BUTTON_INSET }}
      />
    </View>
  );
}

interface ItemLinkProps {
  usage: ItemUsage;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

function ItemLink({ usage, ...touchableProps }: ItemLinkProps): ReactNode {
  const router = useRouter();
  return (
    <Touchable
      {...touchableProps}
      aria-label={joinLabelParts(usage.item.name, describeUsage(usage))}
      onPress={() => router.navigate(`/items/${usage.item.id}`)}
    />
  );
}

function UsageText({
  usage,
  nameVariant,
}: {
  usage: ItemUsage;
  nameVariant: TextVariant;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.text}>
      <AppText variant={nameVariant} numberOfLines={3} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {usage.item.name}
      </AppText>
      <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {describeUsage(usage)}
      </AppText>
    </View>
  );
}

/** Positioned over its `ItemLink`, because a screen reader cannot focus a nested control. */
function SuggestionsButton({ item, style }: { item: Item; style: ViewStyle }): ReactNode {
  const styles = useStyles();
  const router = useRouter();
  return (
    <View style={[styles.button, style]}>
      <TextButton
        label="Style this"
        accessibilityLabel={`Style this: ${item.name}`}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onPress={() => router.navigate(`/items/${item.id}/suggestions`)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: { gap: 8 },
  tileImage: {
    paddingBottom: BUTTON_AREA_HEIGHT,
    borderRadius: RADII.image,
    backgroundColor: colors.imageBackground,
  },
  banner: {
    paddingVertical: 14,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.image,
    backgroundColor: colors.imageBackground,
  },
  bannerText: { flex: 1, paddingHorizontal: BUTTON_INSET, paddingBottom: BUTTON_AREA_HEIGHT },
  text: { gap: 2 },
  button: {
    position: 'absolute',
    right: BUTTON_INSET,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
}));

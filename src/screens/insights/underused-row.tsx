import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/app-text';
import { TextButton } from '../../components/controls/text-button';
import { Touchable } from '../../components/controls/touchable';
import { ItemThumbnail } from '../../components/item-thumbnail';
import { createThemedStyles } from '../../components/theme/theme';
import { GRID_GAP } from '../../components/theme/tokens';
import { formatDuration } from '../../domain/dates/format-date';
import { formatLastWear, isNeverWorn, type ItemUsage } from '../../domain/insights/item-usage';
import { formatWearCount } from '../../domain/items/format-item';

const THUMBNAIL_SIZE = 76;

function describeUsage(usage: ItemUsage): string {
  if (isNeverWorn(usage)) return `Never worn\nAdded ${formatDuration(usage.unwornDayCount)} ago`;
  const lastWearText = `Last worn ${formatLastWear(usage).toLowerCase()}`;
  // A spreadsheet can supply a last worn date without a count.
  if (usage.wearCount === 0) return lastWearText;
  return `${formatWearCount(usage.wearCount)}\n${lastWearText}`;
}

export function UnderusedRow({ usage }: { usage: ItemUsage }): ReactNode {
  const styles = useStyles();
  const router = useRouter();
  const { item } = usage;
  const description = describeUsage(usage);
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={`${item.name}, ${description}`}
        onPress={() => router.navigate(`/items/${item.id}`)}
        style={styles.item}
      >
        <ItemThumbnail item={item} size={THUMBNAIL_SIZE} />
        <View style={styles.text}>
          <AppText variant="bodyMedium" numberOfLines={2}>
            {item.name}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        </View>
      </Touchable>
      <TextButton
        label="Style this"
        accessibilityLabel={`Style this: ${item.name}`}
        onPress={() => router.navigate(`/items/${item.id}/suggestions`)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // With large text, the button wraps below the item.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: GRID_GAP,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  item: {
    flexGrow: 1,
    flexBasis: '70%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: GRID_GAP,
  },
  text: { flex: 1, gap: 2 },
}));

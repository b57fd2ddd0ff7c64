import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/app-text';
import { TextButton } from '../../components/controls/text-button';
import { ItemThumbnail } from '../../components/item-thumbnail';
import { Card, CARD_INSET } from '../../components/layout/card';
import { useColumnWidth } from '../../components/layout/use-column-width';
import type { PastImport } from '../../domain/csv/past-imports';
import { formatDate } from '../../domain/dates/format-date';
import { toLocalDate } from '../../domain/dates/local-date';
import { formatCount } from '../../domain/text/format-count';

const THUMBNAIL_COUNT = 5;
const THUMBNAIL_GAP = 8;

interface PastImportCardProps {
  pastImport: PastImport;
  onUndoPress: () => void;
}

export function PastImportCard({ pastImport, onUndoPress }: PastImportCardProps): ReactNode {
  const { batch, items } = pastImport;
  const thumbnailSize =
    useColumnWidth(THUMBNAIL_COUNT, THUMBNAIL_GAP) - (2 * CARD_INSET) / THUMBNAIL_COUNT;
  return (
    <Card>
      <View style={styles.header}>
        <View style={styles.text}>
          <AppText variant="bodyMedium" numberOfLines={2}>
            {batch.fileName}
          </AppText>
          <AppText variant="small" color="textSecondary">
            {formatCount(items.length, 'item')} · {formatDate(toLocalDate(batch.createdAt))}
          </AppText>
        </View>
        <TextButton
          label="Undo"
          accessibilityLabel={`Undo import of ${batch.fileName}`}
          onPress={onUndoPress}
        />
      </View>
      <View style={styles.thumbnails}>
        {items.slice(0, THUMBNAIL_COUNT).map((item) => (
          <ItemThumbnail key={item.id} item={item} size={thumbnailSize} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
  thumbnails: { flexDirection: 'row', gap: THUMBNAIL_GAP },
});

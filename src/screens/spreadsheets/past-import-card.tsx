import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/app-text';
import { TextButton } from '../../components/controls/text-button';
import { ItemThumbnailRow } from '../../components/item-thumbnail-row';
import { Card, CARD_INSET } from '../../components/layout/card';
import type { PastImport } from '../../domain/csv/past-imports';
import { formatDate } from '../../domain/dates/format-date';
import { toLocalDate } from '../../domain/dates/local-date';
import { formatCount } from '../../domain/text/format-count';

interface PastImportCardProps {
  pastImport: PastImport;
  onUndoPress: () => void;
}

export function PastImportCard({ pastImport, onUndoPress }: PastImportCardProps): ReactNode {
  const { batch, items } = pastImport;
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
      <ItemThumbnailRow items={items} horizontalInset={CARD_INSET} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: 12 },
  text: { flex: 1 },
});

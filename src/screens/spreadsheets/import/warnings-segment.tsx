import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import ListX from 'lucide-react-native/icons/list-x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/app-text';
import { Icon } from '../../../components/icon';
import { ItemThumbnail } from '../../../components/item-thumbnail';
import { Card } from '../../../components/layout/card';
import { ScrollingEmptyState } from '../../../components/layout/empty-state';
import { createThemedStyles } from '../../../components/theme/theme';
import { RADII } from '../../../components/theme/tokens';
import type { ImportPreview } from '../../../domain/csv/conversion/convert-table';
import { groupWarningsByRow } from '../../../domain/csv/conversion/group-warnings';
import type { ItemFields } from '../../../domain/items/item';
import { formatCount } from '../../../domain/text/format-count';
import { CardList } from '../card-list';
import { SpreadsheetArtwork } from '../spreadsheet-artwork';
import { SegmentHeader } from './segment-header';

const THUMBNAIL_SIZE = 52;

export function WarningsSegment({ preview }: { preview: ImportPreview }): ReactNode {
  const { items, warnings } = preview;
  if (warnings.length === 0) {
    return (
      <ScrollingEmptyState
        artwork={<SpreadsheetArtwork />}
        title="Nothing to check"
        message="Every row was read, and nothing was cut or skipped."
      />
    );
  }

  const fieldsByRow = new Map<number | null, ItemFields>(
    items.map((item) => [item.rowNumber, item.fields]),
  );
  return (
    <CardList
      entries={[...groupWarningsByRow(warnings)]}
      getKey={([rowNumber]) => String(rowNumber)}
      renderCard={([rowNumber, messages]) => (
        <WarningCard
          rowNumber={rowNumber}
          fields={fieldsByRow.get(rowNumber)}
          messages={messages}
        />
      )}
      header={
        <SegmentHeader
          title={`${formatCount(warnings.length, 'thing')} to check`}
          subtitle={
            items.length > 0 ? 'You can import now and edit items later.' : 'Every row was skipped.'
          }
        />
      }
    />
  );
}

interface WarningCardProps {
  rowNumber: number | null;
  /** Undefined for a skipped row and for the whole file. */
  fields: ItemFields | undefined;
  messages: readonly string[];
}

function WarningCard({ rowNumber, fields, messages }: WarningCardProps): ReactNode {
  const styles = useStyles();
  const location = rowNumber === null ? 'Whole file' : `Row ${rowNumber}`;
  return (
    <Card accessible tabIndex={0} style={styles.card}>
      {fields ? (
        <ItemThumbnail item={fields} size={THUMBNAIL_SIZE} />
      ) : (
        <View style={styles.iconFrame}>
          <Icon icon={rowNumber === null ? FileSpreadsheet : ListX} color="textSecondary" />
        </View>
      )}
      <View style={styles.text}>
        <AppText variant="smallStrong">
          {fields ? `${location} · ${fields.name}` : location}
        </AppText>
        {messages.map((message, index) => (
          <AppText key={index} variant="small" color="textSecondary">
            {message}
          </AppText>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flexDirection: 'row', padding: 12 },
  iconFrame: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.thumbnail,
    backgroundColor: colors.imageBackground,
  },
  text: { flex: 1, gap: 4 },
}));

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/app-text';
import { Button } from '../../../components/controls/button';
import { ItemThumbnail } from '../../../components/item-thumbnail';
import { Banner } from '../../../components/layout/banner';
import { ListCard } from '../../../components/layout/card';
import { Sheet } from '../../../components/overlays/sheet';
import type { PreviewItem } from '../../../domain/csv/conversion/convert-table';
import {
  IMPORT_FIELD_LABELS,
  IMPORT_FIELDS,
  type ImportField,
} from '../../../domain/csv/mapping/import-field';
import { formatDate } from '../../../domain/dates/format-date';
import { CATEGORY_LABELS } from '../../../domain/items/category';
import type { ItemFields } from '../../../domain/items/item';
import {
  FORMALITY_LABELS,
  PATTERN_LABELS,
  WARMTH_LABELS,
} from '../../../domain/items/item-attributes';
import {
  formatAvailabilityHint,
  formatColors,
  formatSeasons,
} from '../../../domain/items/format-item';
import { findTemplate } from '../../../domain/templates/templates';
import { useMoneyFormatter } from '../../shared/use-money-formatter';

const THUMBNAIL_SIZE = 124;

/** A field is null or undefined when it has its default value. */
function formatDetails(
  fields: ItemFields,
  formatAmount: (amount: number) => string,
): Partial<Record<ImportField, string | null>> {
  return {
    pattern: fields.pattern === 'solid' ? null : PATTERN_LABELS[fields.pattern],
    seasons: formatSeasons(fields.seasons),
    material: fields.material,
    brand: fields.brand,
    size: fields.size,
    price: fields.price === null ? null : formatAmount(fields.price),
    purchasedOn: fields.purchasedOn && formatDate(fields.purchasedOn),
    wearCount: fields.importedWearCount === 0 ? null : String(fields.importedWearCount),
    lastWornOn: fields.importedLastWornOn && formatDate(fields.importedLastWornOn),
    favorite: fields.favorite ? 'Yes' : null,
    tags: fields.tags.join(', '),
    availabilityStatus: formatAvailabilityHint(fields.availabilityStatus),
    warmthLevel: fields.warmthLevel && WARMTH_LABELS[fields.warmthLevel],
    formalityLevel: fields.formalityLevel && FORMALITY_LABELS[fields.formalityLevel],
  };
}

interface PreviewItemSheetProps {
  item: PreviewItem;
  warningMessages: readonly string[];
  isIncluded: boolean;
  onToggle: () => void;
  onClose: () => void;
}

export function PreviewItemSheet({
  item,
  warningMessages,
  isIncluded,
  onToggle,
  onClose,
}: PreviewItemSheetProps): ReactNode {
  const { fields, rowNumber } = item;
  const details = formatDetails(fields, useMoneyFormatter());
  const categoryLabel = CATEGORY_LABELS[fields.category];
  return (
    <Sheet
      title={fields.name}
      onClose={onClose}
      footer={
        <Button
          label={isIncluded ? 'Leave this item out' : 'Include this item'}
          variant="secondary"
          onPress={onToggle}
        />
      }
    >
      <View style={styles.summary}>
        <ItemThumbnail item={fields} size={THUMBNAIL_SIZE} />
        <View style={styles.summaryText}>
          <AppText variant="caption" color="textSecondary">
            Row {rowNumber} · {categoryLabel}
          </AppText>
          <AppText variant="heading">
            {findTemplate(fields.templateId)?.defaultName ?? categoryLabel}
          </AppText>
          <AppText variant="small" color="textSecondary">
            {formatColors(fields.colors) || 'No color'}
          </AppText>
        </View>
      </View>
      {warningMessages.map((message, index) => (
        <Banner key={index} icon={CircleAlert} tone="error" message={message} />
      ))}
      <ListCard>
        {IMPORT_FIELDS.filter((field) => details[field]).map((field) => (
          <View key={field} style={styles.detailRow}>
            <AppText variant="small" color="textSecondary">
              {IMPORT_FIELD_LABELS[field]}
            </AppText>
            <AppText variant="smallMedium" align="right" style={styles.detailValue}>
              {details[field]}
            </AppText>
          </View>
        ))}
        {fields.notes !== '' && (
          <View style={styles.notes}>
            <AppText variant="small" color="textSecondary">
              {IMPORT_FIELD_LABELS.notes}
            </AppText>
            <AppText variant="small">{fields.notes}</AppText>
          </View>
        )}
      </ListCard>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  summaryText: { flex: 1, gap: 2 },
  detailRow: { flexDirection: 'row', flexWrap: 'wrap', paddingVertical: 12, columnGap: 16 },
  notes: { paddingVertical: 12, gap: 2 },
  detailValue: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/app-text';
import { ListCard } from '../../../components/layout/card';
import { SectionHeader } from '../../../components/layout/section-header';
import { formatDate } from '../../../domain/dates/format-date';
import { toLocalDate } from '../../../domain/dates/local-date';
import { CATEGORY_LABELS } from '../../../domain/items/category';
import type { Item } from '../../../domain/items/item';
import {
  FORMALITY_LABELS,
  PATTERN_LABELS,
  WARMTH_LABELS,
} from '../../../domain/items/item-attributes';
import { findItemTemplate, getItemTraits } from '../../../domain/templates/item-traits';
import { useMoneyFormatter } from '../../shared/use-money-formatter';

/** Every field that `ItemSummary` does not show. An empty field has no row. */
export function ItemDetailsSection({ item }: { item: Item }): ReactNode {
  const formatMoney = useMoneyFormatter();
  const { warmthLevel, formalityLevel } = getItemTraits(item);
  const details = [
    { label: 'Brand', value: item.brand },
    { label: 'Size', value: item.size },
    { label: 'Price', value: item.price === null ? null : formatMoney(item.price) },
    { label: 'Purchased', value: item.purchasedOn && formatDate(item.purchasedOn) },
    { label: 'Tags', value: item.tags.join(', ') },
    { label: 'Category', value: CATEGORY_LABELS[item.category] },
    { label: 'Garment type', value: findItemTemplate(item)?.defaultName },
    { label: 'Pattern', value: PATTERN_LABELS[item.pattern] },
    { label: 'Warmth', value: WARMTH_LABELS[warmthLevel] },
    { label: 'Formality', value: FORMALITY_LABELS[formalityLevel] },
    { label: 'Added', value: formatDate(toLocalDate(item.createdAt)) },
  ].filter(({ value }) => value);

  return (
    <>
      {item.notes !== '' && (
        <View>
          <SectionHeader title="Notes" />
          <AppText selectable>{item.notes}</AppText>
        </View>
      )}
      <View>
        <SectionHeader title="Details" />
        <ListCard>
          {details.map(({ label, value }) => (
            <View
              key={label}
              accessible
              role="group"
              aria-label={`${label}, ${value}`}
              style={styles.row}
            >
              <AppText variant="small" color="textSecondary" style={styles.label}>
                {label}
              </AppText>
              <AppText variant="smallMedium" align="right" style={styles.value}>
                {value}
              </AppText>
            </View>
          ))}
        </ListCard>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 16, paddingVertical: 12 },
  label: { maxWidth: '55%' },
  value: { flex: 1 },
});

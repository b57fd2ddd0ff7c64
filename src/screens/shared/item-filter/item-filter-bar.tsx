import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipRow } from '../../../components/controls/chip';
import { IconButton } from '../../../components/controls/icon-button';
import { RemovableChip } from '../../../components/controls/removable-chip';
import { SearchField } from '../../../components/controls/search-field';
import { TextButton } from '../../../components/controls/text-button';
import { SCREEN_MARGIN } from '../../../components/theme/tokens';
import { CATEGORIES, type Category } from '../../../domain/items/category';
import { listFilterCriteria } from '../../../domain/items/filter-criteria';
import type { Item } from '../../../domain/items/item';
import { EMPTY_ITEM_FILTER, type ItemFilter } from '../../../domain/items/item-filter';
import { CategoryChips } from './category-chips';
import { ItemFilterSheet } from './item-filter-sheet';

interface ItemFilterBarProps {
  /** The unfiltered items, which supply the options. */
  items: readonly Item[];
  filter: ItemFilter;
  onChange: (filter: ItemFilter) => void;
  /** The number of selected items. After it grows, the next search or category replaces the query. */
  selectedCount: number;
}

/** Search, category chips, the filter sheet and the active filters, for the Closet and pickers. */
export function ItemFilterBar({
  items,
  filter,
  onChange,
  selectedCount,
}: ItemFilterBarProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [selectedCountAtLastInput, setSelectedCountAtLastInput] = useState(selectedCount);
  const isQueryReplaceable = filter.query !== '' && selectedCount > selectedCountAtLastInput;
  const usedCategories = new Set([...items.map((item) => item.category), ...filter.categories]);
  const categoryOptions = CATEGORIES.filter((category) => usedCategories.has(category));
  // The category chips already show the selected categories.
  const criteria = listFilterCriteria(filter).filter(({ fieldName }) => fieldName !== 'categories');

  function handleQueryChange(query: string): void {
    setSelectedCountAtLastInput(selectedCount);
    onChange({ ...filter, query });
  }

  function handleCategoriesChange(categories: Category[]): void {
    onChange({ ...filter, categories, query: isQueryReplaceable ? '' : filter.query });
  }

  return (
    <View style={styles.bar}>
      <View style={styles.searchRow}>
        <SearchField
          label="Search name or brand"
          value={filter.query}
          onChange={handleQueryChange}
          isTextSelected={isQueryReplaceable}
          onCaretMove={() => setSelectedCountAtLastInput(selectedCount)}
          style={styles.searchField}
        />
        <IconButton
          icon={SlidersHorizontal}
          label={criteria.length === 0 ? 'Filters' : `Filters, ${criteria.length} active`}
          badgeCount={criteria.length}
          onPress={() => setIsSheetOpen(true)}
        />
      </View>
      <CategoryChips
        options={categoryOptions}
        values={filter.categories}
        onChange={handleCategoriesChange}
      />
      {criteria.length > 0 && (
        <ChipRow>
          {criteria.map(({ fieldName, label, remainingFilter }) => (
            <RemovableChip
              key={`${fieldName} ${label}`}
              label={label}
              accessibilityLabel={`Remove filter ${label}`}
              onRemove={() => onChange(remainingFilter)}
            />
          ))}
          <TextButton label="Clear all" onPress={() => onChange(EMPTY_ITEM_FILTER)} />
        </ChipRow>
      )}
      {isSheetOpen && (
        <ItemFilterSheet
          items={items}
          categoryOptions={categoryOptions}
          filter={filter}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingBottom: 10 },
  searchRow: { flexDirection: 'row', gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 10 },
  searchField: { flex: 1 },
});

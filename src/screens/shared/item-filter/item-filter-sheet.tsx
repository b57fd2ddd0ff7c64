import Heart from 'lucide-react-native/icons/heart';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/controls/button';
import { Chip, ChipGroup } from '../../../components/controls/chip';
import { MultipleChoiceField } from '../../../components/forms/choice-fields';
import { ColorField } from '../../../components/forms/color-field';
import { Sheet } from '../../../components/overlays/sheet';
import { SEASON_LABELS, SEASONS } from '../../../domain/dates/season';
import { CATEGORY_LABELS, type Category } from '../../../domain/items/category';
import { FILTER_FLAG_LABELS, FILTER_FLAGS } from '../../../domain/items/filter-criteria';
import { isArchived, type Item } from '../../../domain/items/item';
import { AVAILABILITY_LABELS, AVAILABILITY_STATUSES } from '../../../domain/items/item-attributes';
import { EMPTY_ITEM_FILTER, filterItems, type ItemFilter } from '../../../domain/items/item-filter';
import { listFibers, listTags } from '../../../domain/items/item-values';
import { formatCount } from '../../../domain/text/format-count';
import { UsedValueFilterField } from './used-value-filter-field';

const FLAG_ICONS = { isFavoriteOnly: Heart, isWithoutPhotoOnly: ImageOff };

interface ItemFilterSheetProps {
  items: readonly Item[];
  categoryOptions: readonly Category[];
  filter: ItemFilter;
  onChange: (filter: ItemFilter) => void;
  onClose: () => void;
}

/** Every change applies at once; the primary button reports the match count and closes the sheet. */
export function ItemFilterSheet({
  items,
  categoryOptions,
  filter,
  onChange,
  onClose,
}: ItemFilterSheetProps): ReactNode {
  const matchCount = filterItems(items, filter).length;
  const statusOptions = AVAILABILITY_STATUSES.filter(
    (status) => status !== 'archived' || items.some(isArchived),
  );
  const footer = (
    <View style={styles.buttons}>
      <Button
        label="Clear"
        variant="secondary"
        onPress={() => onChange({ ...EMPTY_ITEM_FILTER, query: filter.query })}
      />
      <Button
        label={matchCount === 0 ? 'No matches' : `Show ${formatCount(matchCount, 'item')}`}
        onPress={onClose}
        style={styles.primaryButton}
      />
    </View>
  );

  return (
    <Sheet title="Filters" onClose={onClose} footer={footer}>
      <ChipGroup>
        {FILTER_FLAGS.map((flag) => (
          <Chip
            key={flag}
            role="checkbox"
            icon={FLAG_ICONS[flag]}
            label={FILTER_FLAG_LABELS[flag]}
            isSelected={filter[flag]}
            onPress={() => onChange({ ...filter, [flag]: !filter[flag] })}
          />
        ))}
      </ChipGroup>
      <ColorField
        label="Color"
        hint="Any color"
        values={filter.colors}
        onChange={(colors) => onChange({ ...filter, colors })}
      />
      <MultipleChoiceField
        label="Season"
        options={SEASONS}
        optionLabels={SEASON_LABELS}
        values={filter.seasons}
        onChange={(seasons) => onChange({ ...filter, seasons })}
      />
      <MultipleChoiceField
        label="Availability"
        options={statusOptions}
        optionLabels={AVAILABILITY_LABELS}
        values={filter.availabilityStatuses}
        onChange={(availabilityStatuses) => onChange({ ...filter, availabilityStatuses })}
      />
      <UsedValueFilterField
        label="Tag"
        searchLabel="Find a tag"
        usedValues={listTags(items)}
        values={filter.tags}
        onChange={(tags) => onChange({ ...filter, tags })}
      />
      <UsedValueFilterField
        label="Material"
        searchLabel="Find a material"
        usedValues={listFibers(items)}
        values={filter.materials}
        onChange={(materials) => onChange({ ...filter, materials })}
      />
      <MultipleChoiceField
        label="Category"
        options={categoryOptions}
        optionLabels={CATEGORY_LABELS}
        values={filter.categories}
        onChange={(categories) => onChange({ ...filter, categories })}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: 8 },
  primaryButton: { flex: 1 },
});

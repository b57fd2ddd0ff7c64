import { PALETTE } from '../colors/palette';
import { SEASON_LABELS } from '../dates/season';
import { CATEGORY_LABELS } from './category';
import { AVAILABILITY_LABELS } from './item-attributes';
import type { ItemFilter } from './item-filter';

export const FILTER_FLAGS = ['isFavoriteOnly', 'isWithoutPhotoOnly'] as const;
type FilterFlag = (typeof FILTER_FLAGS)[number];
type ListFieldName = Exclude<keyof ItemFilter, FilterFlag | 'query'>;

export const FILTER_FLAG_LABELS: Record<FilterFlag, string> = {
  isFavoriteOnly: 'Favorites',
  isWithoutPhotoOnly: 'No photo',
};

/** One selected value of an `ItemFilter`. */
interface FilterCriterion {
  fieldName: keyof ItemFilter;
  label: string;
  /** The filter without this value. */
  remainingFilter: ItemFilter;
}

/** Lists every selected value of `filter`, except its `query`. */
export function listFilterCriteria(filter: ItemFilter): FilterCriterion[] {
  function listFieldCriteria<Name extends ListFieldName>(
    fieldName: Name,
    getLabel: (value: ItemFilter[Name][number]) => string,
  ): FilterCriterion[] {
    const values: readonly ItemFilter[Name][number][] = filter[fieldName];
    return values.map((value) => ({
      fieldName,
      label: getLabel(value),
      remainingFilter: { ...filter, [fieldName]: values.filter((other) => other !== value) },
    }));
  }

  return [
    ...FILTER_FLAGS.filter((flag) => filter[flag]).map((flag) => ({
      fieldName: flag,
      label: FILTER_FLAG_LABELS[flag],
      remainingFilter: { ...filter, [flag]: false },
    })),
    ...listFieldCriteria('categories', (category) => CATEGORY_LABELS[category]),
    ...listFieldCriteria('colors', (colorKey) => PALETTE[colorKey].label),
    ...listFieldCriteria('seasons', (season) => SEASON_LABELS[season]),
    ...listFieldCriteria('availabilityStatuses', (status) => AVAILABILITY_LABELS[status]),
    ...listFieldCriteria('materials', (material) => material),
    ...listFieldCriteria('tags', (tag) => tag),
  ];
}

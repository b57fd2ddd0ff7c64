import { useState, type ReactNode } from 'react';

import { Chip, ChipGroup } from '../../../components/controls/chip';
import { SearchField } from '../../../components/controls/search-field';
import { FormField } from '../../../components/forms/form-field';
import { searchUsedValues, type UsedValue } from '../../../domain/items/item-values';
import { toggleValue } from '../../../domain/wardrobe/toggle-value';

const MAX_OPTION_COUNT = 16;

interface UsedValueFilterFieldProps {
  label: string;
  searchLabel: string;
  usedValues: readonly UsedValue[];
  values: readonly string[];
  onChange: (values: string[]) => void;
}

/** Offers the most used of the user's own values, and a search for the others. */
export function UsedValueFilterField({
  label,
  searchLabel,
  usedValues,
  values,
  onChange,
}: UsedValueFilterFieldProps): ReactNode {
  const [query, setQuery] = useState('');
  if (usedValues.length === 0) return null;

  const matches = searchUsedValues(usedValues, query).slice(0, MAX_OPTION_COUNT);
  return (
    <FormField label={label} hint={matches.length === 0 ? 'Nothing matches' : undefined}>
      {usedValues.length > MAX_OPTION_COUNT && (
        <SearchField label={searchLabel} value={query} onChange={setQuery} />
      )}
      <ChipGroup>
        {[...new Set([...matches, ...values])].map((text) => (
          <Chip
            key={text}
            role="checkbox"
            label={text}
            isSelected={values.includes(text)}
            onPress={() => onChange(toggleValue(values, text))}
          />
        ))}
      </ChipGroup>
    </FormField>
  );
}

import type { ReactNode } from 'react';

import { toggleValue } from '../../domain/wardrobe/toggle-value';
import { Chip, ChipGroup } from '../controls/chip';
import { FormField, type FormFieldProps } from './form-field';

export interface ChoiceProps<Option extends string | number> extends FormFieldProps {
  options: readonly Option[];
  optionLabels: Record<Option, string>;
}

interface SingleChoiceFieldProps<Option extends string | number> extends ChoiceProps<Option> {
  value: Option | null;
  onChange: (value: Option) => void;
  /** Adds a first chip that selects null, such as "All year". */
  nullOption?: { label: string; onSelect: () => void };
}

export function SingleChoiceField<Option extends string | number>({
  options,
  optionLabels,
  value,
  onChange,
  nullOption,
  ...fieldProps
}: SingleChoiceFieldProps<Option>): ReactNode {
  return (
    <FormField {...fieldProps}>
      <ChipGroup>
        {nullOption && (
          <Chip
            role="radio"
            label={nullOption.label}
            isSelected={value === null}
            onPress={nullOption.onSelect}
          />
        )}
        {options.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={optionLabels[option]}
            isSelected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </ChipGroup>
    </FormField>
  );
}

interface MultipleChoiceFieldProps<Option extends string> extends ChoiceProps<Option> {
  values: readonly Option[];
  onChange: (values: Option[]) => void;
}

export function MultipleChoiceField<Option extends string>({
  options,
  optionLabels,
  values,
  onChange,
  ...fieldProps
}: MultipleChoiceFieldProps<Option>): ReactNode {
  return (
    <FormField {...fieldProps}>
      <ChipGroup>
        {options.map((option) => (
          <Chip
            key={option}
            role="checkbox"
            label={optionLabels[option]}
            isSelected={values.includes(option)}
            onPress={() => onChange(toggleValue(values, option))}
          />
        ))}
      </ChipGroup>
    </FormField>
  );
}

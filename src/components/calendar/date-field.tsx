import { useState, type ReactNode } from 'react';

import type { LocalDate } from '../../domain/dates/local-date';
import { FormField } from '../forms/form-field';
import { DateButton } from './date-button';
import { DatePickerSheet, type SingleDateProps } from './date-picker-sheet';

interface DateFieldProps extends SingleDateProps {
  label: string;
  onChange: (date: LocalDate) => void;
  /** Makes the date optional. */
  onClear?: () => void;
}

/** A form field that opens a `DatePickerSheet`. */
export function DateField({ label, onChange, ...sheetProps }: DateFieldProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <FormField label={label}>
      <DateButton
        label={label}
        value={sheetProps.value}
        isActive={isOpen}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePickerSheet
          {...sheetProps}
          title={label}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FormField>
  );
}

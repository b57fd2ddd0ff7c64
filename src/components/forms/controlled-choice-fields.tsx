import type { ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { SwitchRow, type ListRowProps } from '../layout/list-row';
import { MultipleChoiceField, SingleChoiceField, type ChoiceProps } from './choice-fields';

interface FieldBinding<Values extends FieldValues, Output, Value> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, Value>;
}

/** A `SingleChoiceField` bound to a react-hook-form field. `nullLabel` adds a chip that sets null. */
export function ControlledSingleChoiceField<
  Values extends FieldValues,
  Output,
  Option extends string | number,
>({
  control,
  name,
  nullLabel,
  ...choiceProps
}: ChoiceProps<Option> &
  FieldBinding<Values, Output, Option | null> & { nullLabel?: string }): ReactNode {
  const { value, onChange } = useController({ control, name }).field;
  const nullOption = nullLabel ? { label: nullLabel, onSelect: () => onChange(null) } : undefined;
  return (
    <SingleChoiceField {...choiceProps} value={value} onChange={onChange} nullOption={nullOption} />
  );
}

/** A `MultipleChoiceField` bound to a react-hook-form field. */
export function ControlledMultipleChoiceField<
  Values extends FieldValues,
  Output,
  Option extends string,
>({
  control,
  name,
  ...choiceProps
}: ChoiceProps<Option> & FieldBinding<Values, Output, Option[]>): ReactNode {
  const { value, onChange } = useController({ control, name }).field;
  return <MultipleChoiceField {...choiceProps} values={value} onChange={onChange} />;
}

/** A `SwitchRow` bound to a react-hook-form field. */
export function ControlledSwitchRow<Values extends FieldValues, Output>({
  control,
  name,
  ...rowProps
}: Pick<ListRowProps, 'icon' | 'label'> & FieldBinding<Values, Output, boolean>): ReactNode {
  const { value, onChange } = useController({ control, name }).field;
  return <SwitchRow {...rowProps} value={value} onChange={onChange} />;
}

import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { ControlledTextField } from '../../../components/forms/text-field';
import { getProposedFields } from '../../../domain/items/item-form-changes';
import type { ItemFormControl } from './use-item-editor';

/** Typing replaces a proposed name, but never a name that the user entered. */
export function NameField({ control }: { control: ItemFormControl }): ReactNode {
  const [name, templateId, colors] = useWatch({ control, name: ['name', 'templateId', 'colors'] });
  // Typed text can equal the proposal, and Android applies `selectTextOnFocus` to a focused input.
  const [hasTyped, setHasTyped] = useState(false);
  const isProposedName = name !== '' && name === getProposedFields({ templateId, colors }).name;
  return (
    <ControlledTextField
      control={control}
      name="name"
      label="Name"
      selectTextOnFocus={isProposedName && !hasTyped}
      onChange={() => setHasTyped(true)}
      enterKeyHint="done"
    />
  );
}

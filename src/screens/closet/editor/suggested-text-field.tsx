import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { TextField } from '../../../components/forms/text-field';
import { searchUsedValues, type UsedValue } from '../../../domain/items/item-values';
import { SuggestionChips } from './suggestion-chips';
import type { ItemFormControl } from './use-item-editor';

interface SuggestedTextFieldProps {
  control: ItemFormControl;
  name: 'material' | 'brand';
  label: string;
  usedValues: readonly UsedValue[];
}

export function SuggestedTextField({
  control,
  name,
  label,
  usedValues,
}: SuggestedTextFieldProps): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <View>
      <TextField
        ref={ref}
        label={label}
        value={value}
        onChangeText={onChange}
        errorMessage={error?.message}
        autoCapitalize={name === 'brand' ? 'words' : 'sentences'}
        autoCorrect={false}
        enterKeyHint="done"
      />
      <SuggestionChips texts={searchUsedValues(usedValues, value, [value])} onSelect={onChange} />
    </View>
  );
}

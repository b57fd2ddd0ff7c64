import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipGroup } from '../../../components/controls/chip';
import { RemovableChip } from '../../../components/controls/removable-chip';
import { TextField } from '../../../components/forms/text-field';
import type { TagInput } from '../../../domain/items/item-form';
import { appendTags } from '../../../domain/items/item-tags';
import { listTags, searchUsedValues } from '../../../domain/items/item-values';
import { toggleValue } from '../../../domain/wardrobe/toggle-value';
import { itemsAtom } from '../../../state/wardrobe-atoms';
import { SuggestionChips } from './suggestion-chips';

interface TagsFieldProps {
  value: TagInput;
  onChange: (value: TagInput) => void;
  errorMessage?: string;
  ref?: (input: unknown) => void;
}

export function TagsField({ value, onChange, errorMessage, ref }: TagsFieldProps): ReactNode {
  const usedTags = listTags(useAtomValue(itemsAtom));
  const { addedTags, pendingText } = value;

  function addTags(text: string): void {
    onChange({ addedTags: appendTags(addedTags, text), pendingText: '' });
  }

  return (
    <View>
      <TextField
        ref={ref}
        label="Tags"
        placeholder="Add a tag"
        value={pendingText}
        onChangeText={(text) => onChange({ addedTags, pendingText: text })}
        onSubmitEditing={() => addTags(pendingText)}
        // The keyboard stays open for the next tag.
        submitBehavior={pendingText === '' ? 'blurAndSubmit' : 'submit'}
        errorMessage={errorMessage}
        enterKeyHint="done"
      />
      {addedTags.length > 0 && (
        <View style={styles.addedTags}>
          <ChipGroup>
            {addedTags.map((tag) => (
              <RemovableChip
                key={tag}
                label={tag}
                accessibilityLabel={`Remove tag ${tag}`}
                onRemove={() => onChange({ addedTags: toggleValue(addedTags, tag), pendingText })}
              />
            ))}
          </ChipGroup>
        </View>
      )}
      <SuggestionChips
        texts={searchUsedValues(usedTags, pendingText, addedTags)}
        onSelect={addTags}
      />
    </View>
  );
}

const styles = StyleSheet.create({ addedTags: { marginTop: 6 } });

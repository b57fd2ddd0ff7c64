import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { DateField } from '../../../components/calendar/date-field';
import { ControlledSingleChoiceField } from '../../../components/forms/controlled-choice-fields';
import { ControlledTextField } from '../../../components/forms/text-field';
import { useHasLargeText } from '../../../components/use-has-large-text';
import {
  AVAILABILITY_LABELS,
  AVAILABILITY_STATUSES,
  FORMALITY_LABELS,
  FORMALITY_LEVELS,
  WARMTH_LABELS,
  WARMTH_LEVELS,
} from '../../../domain/items/item-attributes';
import { getItemTraits } from '../../../domain/templates/item-traits';
import { todayAtom } from '../../../state/app-store';
import { settingsAtom } from '../../../state/wardrobe-atoms';
import { PatternField } from './pattern-field';
import { TagsField } from './tags-field';
import { useIllustrationFields } from './use-illustration-fields';
import type { ItemFormControl } from './use-item-editor';

/** The fields behind "More details". */
export function OptionalFields({ control }: { control: ItemFormControl }): ReactNode {
  const { currency } = useAtomValue(settingsAtom);
  const today = useAtomValue(todayAtom);
  const columnStyle = useHasLargeText() ? styles.fullWidthColumn : styles.column;
  const defaultTraits = getItemTraits(useIllustrationFields(control));
  return (
    <>
      <View style={styles.row}>
        <View style={columnStyle}>
          <ControlledTextField
            control={control}
            name="size"
            label="Size"
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </View>
        <View style={columnStyle}>
          <ControlledTextField
            control={control}
            name="price"
            label={`Price (${currency})`}
            inputMode="decimal"
          />
        </View>
      </View>
      <Controller
        control={control}
        name="purchasedOn"
        render={({ field: { value, onChange } }) => (
          <DateField
            label="Purchased on"
            today={today}
            maxDate={today}
            value={value}
            onChange={onChange}
            onClear={() => onChange(null)}
          />
        )}
      />
      <Controller
        control={control}
        name="tags"
        render={({ field, fieldState }) => (
          <TagsField {...field} errorMessage={fieldState.error?.message} />
        )}
      />
      <PatternField control={control} />
      <ControlledSingleChoiceField
        control={control}
        name="availabilityStatus"
        label="Availability"
        options={AVAILABILITY_STATUSES}
        optionLabels={AVAILABILITY_LABELS}
      />
      <ControlledSingleChoiceField
        control={control}
        name="warmthLevel"
        label="Warmth"
        options={WARMTH_LEVELS}
        optionLabels={WARMTH_LABELS}
        nullLabel={`Auto · ${WARMTH_LABELS[defaultTraits.warmthLevel]}`}
      />
      <ControlledSingleChoiceField
        control={control}
        name="formalityLevel"
        label="Formality"
        options={FORMALITY_LEVELS}
        optionLabels={FORMALITY_LABELS}
        nullLabel={`Auto · ${FORMALITY_LABELS[defaultTraits.formalityLevel]}`}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12, rowGap: 20 },
  column: { flex: 1 },
  fullWidthColumn: { width: '100%' },
});

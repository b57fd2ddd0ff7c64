import Check from 'lucide-react-native/icons/check';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { Controller, type Control } from 'react-hook-form';

import {
  ControlledMultipleChoiceField,
  ControlledSingleChoiceField,
} from '../../../components/forms/controlled-choice-fields';
import { ControlledTextField } from '../../../components/forms/text-field';
import { ListCard } from '../../../components/layout/card';
import { SwitchRow } from '../../../components/layout/list-row';
import { SEASON_LABELS, SEASONS } from '../../../domain/dates/season';
import { OCCASION_LABELS, OCCASIONS } from '../../../domain/outfits/outfit';
import type { OutfitFormValues } from '../../../domain/outfits/outfit-form';
import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from '../../../domain/wardrobe/field-schemas';

interface OutfitDetailsFieldsProps {
  control: Control<OutfitFormValues>;
  proposedName: string;
}

export function OutfitDetailsFields({
  control,
  proposedName,
}: OutfitDetailsFieldsProps): ReactNode {
  return (
    <>
      <ControlledTextField
        control={control}
        name="name"
        label="Name"
        placeholder={proposedName}
        hint="Leave it blank to name the outfit after its main items."
        maxLength={MAX_NAME_LENGTH}
        enterKeyHint="done"
      />
      <ControlledMultipleChoiceField
        control={control}
        name="occasions"
        label="Occasions"
        options={OCCASIONS}
        optionLabels={OCCASION_LABELS}
      />
      <ControlledSingleChoiceField
        control={control}
        name="season"
        label="Season"
        options={SEASONS}
        optionLabels={SEASON_LABELS}
        nullLabel="All year"
      />
      <ListCard>
        <Controller
          control={control}
          name="favorite"
          render={({ field: { value, onChange } }) => (
            <SwitchRow icon={Heart} label="Favorite" value={value} onChange={onChange} />
          )}
        />
        <Controller
          control={control}
          name="isWornToday"
          render={({ field: { value, onChange } }) => (
            <SwitchRow icon={Check} label="Wore this today" value={value} onChange={onChange} />
          )}
        />
      </ListCard>
      <ControlledTextField
        control={control}
        name="notes"
        label="Notes"
        multiline
        maxLength={MAX_NOTES_LENGTH}
      />
    </>
  );
}

import Check from 'lucide-react-native/icons/check';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';

import {
  ControlledMultipleChoiceField,
  ControlledSingleChoiceField,
  ControlledSwitchRow,
} from '../../../components/forms/controlled-choice-fields';
import { ControlledTextField } from '../../../components/forms/text-field';
import { ListCard } from '../../../components/layout/card';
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
        hint="Leave it blank to use the suggested name."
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
        <ControlledSwitchRow control={control} name="favorite" icon={Heart} label="Favorite" />
        <ControlledSwitchRow
          control={control}
          name="isWornToday"
          icon={Check}
          label="Wore this today"
        />
      </ListCard>
      <ControlledTextField
        control={control}
        name="notes"
        label="Notes"
        placeholder="Where and how to wear it"
        multiline
        maxLength={MAX_NOTES_LENGTH}
      />
    </>
  );
}

import { valibotResolver } from '@hookform/resolvers/valibot';
import { useRouter } from 'expo-router';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { useController, useForm, useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/controls/button';
import { Chip, ChipGroup } from '../../../components/controls/chip';
import { Stepper } from '../../../components/controls/stepper';
import { ControlledSingleChoiceField } from '../../../components/forms/controlled-choice-fields';
import { FormField } from '../../../components/forms/form-field';
import { ControlledTextField } from '../../../components/forms/text-field';
import { NavigationHeader } from '../../../components/layout/headers';
import { Screen, ScreenScrollView } from '../../../components/layout/screen';
import { useGoBack } from '../../../components/use-go-back';
import {
  MAX_CAPSULE_TARGET_COUNT,
  MIN_CAPSULE_TARGET_COUNT,
  type Capsule,
} from '../../../domain/capsules/capsule';
import { capsuleFieldsSchema, type CapsuleFields } from '../../../domain/capsules/capsule-fields';
import { getPresetTargets } from '../../../domain/capsules/capsule-presets';
import { createCapsule, updateCapsule } from '../../../domain/capsules/capsule-transitions';
import { SEASON_LABELS, SEASONS } from '../../../domain/dates/season';
import { MAX_NAME_LENGTH } from '../../../domain/wardrobe/field-schemas';
import { useAppActions } from '../../../state/use-app-actions';
import { activeItemsAtom, capsulesAtom } from '../../../state/wardrobe-atoms';
import { NotFoundScreen } from '../../shared/not-found-screen';
import { useRouteRecord } from '../../shared/use-route-record';
import { useUnsavedChangesGuard } from '../../shared/use-unsaved-changes-guard';
import { CategoryTargetsField } from './category-targets-field';
import { PresetField } from './preset-field';
import { TargetRemainder } from './target-remainder';

const DEFAULT_TARGET_COUNT = 20;
const COMMON_TARGET_COUNTS = [10, 20, 30];

export function NewCapsuleScreen(): ReactNode {
  const hasDresses = useAtomValue(activeItemsAtom).some((item) => item.category === 'dresses');
  const categoryTargets = getPresetTargets('everyday', hasDresses);
  return (
    <CapsuleEditor
      defaultValues={{ name: '', season: null, targetCount: DEFAULT_TARGET_COUNT, categoryTargets }}
    />
  );
}

export function EditCapsuleScreen(): ReactNode {
  const capsule = useRouteRecord(capsulesAtom);
  if (!capsule) return <NotFoundScreen subject="Capsule" />;
  return <CapsuleEditor capsuleId={capsule.id} defaultValues={capsule} />;
}

interface CapsuleEditorProps {
  capsuleId?: Capsule['id'];
  defaultValues: CapsuleFields;
}

function CapsuleEditor({ capsuleId, defaultValues }: CapsuleEditorProps): ReactNode {
  const router = useRouter();
  const goBack = useGoBack();
  const { commitTransition } = useAppActions();
  const { control, handleSubmit } = useForm({
    defaultValues,
    resolver: valibotResolver(capsuleFieldsSchema),
  });
  const { isDirty } = useFormState({ control });
  const { discardSheet, disableGuard } = useUnsavedChangesGuard(isDirty);
  const { field: targetCount } = useController({ control, name: 'targetCount' });
  const { field: targets, fieldState: targetsState } = useController({
    control,
    name: 'categoryTargets',
  });

  async function saveCapsule(fields: CapsuleFields): Promise<void> {
    const result = await commitTransition<Capsule | undefined>((wardrobe, context) =>
      capsuleId === undefined
        ? createCapsule(wardrobe, fields, context)
        : updateCapsule(wardrobe, capsuleId, fields, context),
    );
    if (result.status !== 'committed') return;
    disableGuard();
    const createdCapsule = result.value;
    if (createdCapsule) router.replace(`/capsules/${createdCapsule.id}`);
    else goBack();
  }

  return (
    <Screen
      footer={
        <>
          <TargetRemainder
            categoryTargets={targets.value}
            errorMessage={targetsState.error?.message}
          />
          <Button label="Save capsule" onPress={handleSubmit(saveCapsule)} />
        </>
      }
    >
      <NavigationHeader
        title={capsuleId === undefined ? 'New capsule' : 'Edit capsule'}
        backButton="close"
      />
      <ScreenScrollView>
        <ControlledTextField
          control={control}
          name="name"
          label="Name"
          placeholder="For example, Spring essentials"
          maxLength={MAX_NAME_LENGTH}
          enterKeyHint="done"
        />
        <ControlledSingleChoiceField
          control={control}
          name="season"
          label="Season"
          options={SEASONS}
          optionLabels={SEASON_LABELS}
          nullLabel="All year"
        />
        <FormField label="Number of pieces">
          <View style={styles.targetCountRow}>
            <ChipGroup>
              {COMMON_TARGET_COUNTS.map((count) => (
                <Chip
                  key={count}
                  role="radio"
                  label={String(count)}
                  accessibilityLabel={`${count} pieces`}
                  isSelected={count === targetCount.value}
                  onPress={() => targetCount.onChange(count)}
                />
              ))}
            </ChipGroup>
            <Stepper
              label="number of pieces"
              value={targetCount.value}
              minValue={MIN_CAPSULE_TARGET_COUNT}
              maxValue={MAX_CAPSULE_TARGET_COUNT}
              onChange={targetCount.onChange}
            />
          </View>
        </FormField>
        <PresetField categoryTargets={targets.value} onChange={targets.onChange} />
        <CategoryTargetsField
          targetCount={targetCount.value}
          categoryTargets={targets.value}
          onChange={targets.onChange}
        />
      </ScreenScrollView>
      {discardSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  targetCountRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: 8,
  },
});

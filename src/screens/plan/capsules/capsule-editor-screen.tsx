import { valibotResolver } from '@hookform/resolvers/valibot';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { useController, useForm, useFormState } from 'react-hook-form';

import { Button } from '../../../components/controls/button';
import { ControlledSingleChoiceField } from '../../../components/forms/controlled-choice-fields';
import { ControlledTextField } from '../../../components/forms/text-field';
import { NavigationHeader } from '../../../components/layout/navigation-header';
import { Screen, ScreenScrollView } from '../../../components/layout/screen';
import { useGoBack } from '../../../components/use-go-back';
import type { Capsule } from '../../../domain/capsules/capsule';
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
import { TargetCountField } from './target-count-field';
import { TargetRemainder } from './target-remainder';

const DEFAULT_TARGET_COUNT = 20;

/** The route parameter `itemIds`, comma-separated, has the items that the capsule starts with. */
export function NewCapsuleScreen(): ReactNode {
  const { itemIds } = useLocalSearchParams<{ itemIds?: string }>();
  const hasDresses = useAtomValue(activeItemsAtom).some((item) => item.category === 'dresses');
  const categoryTargets = getPresetTargets('everyday', hasDresses);
  return (
    <CapsuleEditor
      initialItemIds={itemIds?.split(',')}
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
  initialItemIds?: readonly string[];
  defaultValues: CapsuleFields;
}

function CapsuleEditor({
  capsuleId,
  initialItemIds,
  defaultValues,
}: CapsuleEditorProps): ReactNode {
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
    const result = await commitTransition<Capsule['id'] | undefined>((wardrobe, context) =>
      capsuleId === undefined
        ? createCapsule(wardrobe, { ...fields, itemIds: initialItemIds }, context)
        : updateCapsule(wardrobe, capsuleId, fields, context),
    );
    if (result.status !== 'committed') return;
    disableGuard();
    const createdCapsuleId = result.value;
    if (createdCapsuleId) router.replace(`/capsules/${createdCapsuleId}`);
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
          placeholder="For example, Basics"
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
        <TargetCountField targetCount={targetCount.value} onChange={targetCount.onChange} />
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

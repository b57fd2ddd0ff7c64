import { useIsFocused } from 'expo-router';
import { useAtomValue } from 'jotai';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Shirt from 'lucide-react-native/icons/shirt';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Button } from '../../../components/controls/button';
import { IconButton } from '../../../components/controls/icon-button';
import { FlatLay } from '../../../components/flat-lay';
import { NavigationHeader } from '../../../components/layout/navigation-header';
import { Screen, ScreenScrollView } from '../../../components/layout/screen';
import { useColumnWidth } from '../../../components/layout/use-column-width';
import { useBackButton } from '../../../components/use-back-button';
import { useHasCompactHeight } from '../../../components/use-has-compact-height';
import type { Outfit, OutfitFields } from '../../../domain/outfits/outfit';
import type { OutfitFormValues } from '../../../domain/outfits/outfit-form';
import type { CommitResult } from '../../../state/commit-transition';
import { activeItemsAtom } from '../../../state/wardrobe-atoms';
import { ItemPicker } from '../../shared/item-picker/item-picker';
import { useUnsavedChangesGuard } from '../../shared/use-unsaved-changes-guard';
import { useWearActions } from '../../shared/use-wear-actions';
import { Mixer } from '../mixer/mixer';
import { OutfitDetailsFields } from './outfit-details-fields';
import { OutfitPreview } from './outfit-preview';
import { useOutfitForm } from './use-outfit-form';

type BuilderStep = 'items' | 'details';

interface OutfitBuilderProps {
  title: string;
  initialFields: OutfitFields;
  initialStep: BuilderStep;
  /** Starts the items step in the mixer instead of the grid. */
  startsInMixer?: boolean;
  commitOutfit: (fields: OutfitFields) => Promise<CommitResult<Outfit>>;
  onSaved: (outfit: Outfit) => void;
}

/** One form in two steps: the items with a live flat lay, then the name and other details. */
export function OutfitBuilder({
  title,
  initialFields,
  initialStep,
  startsInMixer = false,
  commitOutfit,
  onSaved,
}: OutfitBuilderProps): ReactNode {
  const { control, handleSubmit, isDirty, items, proposedName, name, toggleItem, setItemIds } =
    useOutfitForm(initialFields);
  const { discardSheet, disableGuard } = useUnsavedChangesGuard(isDirty);
  const { logWear } = useWearActions();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const hasCandidates = useAtomValue(activeItemsAtom).length > 0;
  const contentWidth = useColumnWidth(1);
  const flatLayHeight = useHasCompactHeight() ? 152 : 220;
  const [step, setStep] = useState(initialStep);
  const [isMixerOpen, setIsMixerOpen] = useState(startsInMixer);
  const [pinnedItemIds, setPinnedItemIds] = useState<string[]>([]);

  const canStepBack = step !== initialStep && items.length > 0;
  const showInitialStep = (): void => setStep(initialStep);
  useBackButton(useIsFocused() && canStepBack, showInitialStep);

  async function saveOutfit({ isWornToday, ...fields }: OutfitFormValues): Promise<void> {
    const result = await commitOutfit({ ...fields, name });
    if (result.status !== 'committed') return;
    if (isWornToday) await logWear({ outfitId: result.value.id });
    disableGuard();
    onSaved(result.value);
  }

  const viewAction = isMixerOpen
    ? { icon: LayoutGrid, label: 'Pick from the grid' }
    : { icon: Shuffle, label: 'Use the mixer' };
  const header = (
    <NavigationHeader
      title={title}
      backButton={canStepBack ? 'back' : 'close'}
      onBack={canStepBack ? showInitialStep : undefined}
    >
      {step === 'items' && hasCandidates && (
        <IconButton {...viewAction} onPress={() => setIsMixerOpen(!isMixerOpen)} />
      )}
    </NavigationHeader>
  );
  const primaryAction =
    step === 'items'
      ? { label: 'Next', isDisabled: items.length === 0, onPress: () => setStep('details') }
      : { label: 'Save outfit', onPress: handleSubmit(saveOutfit) };

  if (step === 'items' && isMixerOpen) {
    return (
      <>
        <Mixer
          items={items}
          pinnedItemIds={pinnedItemIds}
          onChange={setItemIds}
          onPinsChange={setPinnedItemIds}
          header={header}
          nextAction={primaryAction}
        />
        {discardSheet}
      </>
    );
  }

  return (
    <Screen footer={(hasCandidates || items.length > 0) && <Button {...primaryAction} />}>
      {header}
      {step === 'items' ? (
        <>
          {hasCandidates && !isKeyboardVisible && (
            <OutfitPreview items={items} name={name} onItemRemove={toggleItem} />
          )}
          <ItemPicker selectedItemIds={items.map((item) => item.id)} onItemPress={toggleItem} />
        </>
      ) : (
        <ScreenScrollView>
          <View style={styles.preview}>
            <FlatLay items={items} width={contentWidth} height={flatLayHeight} />
            <Button
              icon={Shirt}
              label="Change items"
              variant="secondary"
              isCompact
              onPress={() => setStep('items')}
            />
          </View>
          <OutfitDetailsFields control={control} proposedName={proposedName} />
        </ScreenScrollView>
      )}
      {discardSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({ preview: { gap: 8 } });

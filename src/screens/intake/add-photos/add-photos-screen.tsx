import { useAtomValue } from 'jotai';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';

import { IconButton } from '../../../components/controls/icon-button';
import { ScrollingEmptyState } from '../../../components/layout/empty-state';
import { NavigationHeader } from '../../../components/layout/navigation-header';
import { Screen } from '../../../components/layout/screen';
import { useGoBack } from '../../../components/use-go-back';
import { listItemsWithoutPhoto } from '../../../domain/intake/photo-candidates';
import { selectRecords } from '../../../domain/wardrobe/records';
import { itemsAtom } from '../../../state/wardrobe-atoms';
import { SingleItemPickerSheet } from '../../shared/item-picker/item-picker-sheet';
import { PhotoStackArtwork } from '../photo-stack-artwork';
import { PhotoSummary } from '../photo-summary';
import { StepHeader } from '../step-header';
import { PhotoStep } from './photo-step';

const ALL_SKIPPED_TEXTS = {
  title: 'That was the last one',
  message: 'The items you skipped keep their drawings until you add a photo.',
};
const NO_ITEMS_TEXTS = {
  title: 'No photos missing',
  message: 'Items that you add without a photo will wait for one here.',
};

/** The steps are derived from the wardrobe, so undoing a photo returns to its item. */
export function AddPhotosScreen(): ReactNode {
  const goBack = useGoBack();
  const items = useAtomValue(itemsAtom);
  const [skippedIds, setSkippedIds] = useState<ReadonlySet<string>>(new Set());
  const [savedIds, setSavedIds] = useState<ReadonlySet<string>>(new Set());
  const [selectedItemId, setSelectedItemId] = useState<string>();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const itemsWithoutPhoto = listItemsWithoutPhoto(items);
  const remainingItems = itemsWithoutPhoto.filter(
    ({ id }) => !skippedIds.has(id) || id === selectedItemId,
  );
  const savedItems = selectRecords(items, [...savedIds]).filter(
    ({ photoFileName }) => photoFileName !== null,
  );
  const item = remainingItems.find(({ id }) => id === selectedItemId) ?? remainingItems[0];
  const totalCount = savedItems.length + itemsWithoutPhoto.length;

  if (item) {
    const header = (
      <StepHeader
        noun="Item"
        completedCount={totalCount - remainingItems.length}
        totalCount={totalCount}
      >
        <IconButton icon={Search} label="Choose an item" onPress={() => setIsPickerOpen(true)} />
      </StepHeader>
    );
    return (
      <>
        <PhotoStep
          header={header}
          item={item}
          nextItems={remainingItems.filter((nextItem) => nextItem !== item)}
          onSave={() => setSavedIds((itemIds) => new Set(itemIds).add(item.id))}
          onSkip={() => {
            setSkippedIds((itemIds) => new Set(itemIds).add(item.id));
            setSelectedItemId(undefined);
          }}
        />
        {isPickerOpen && (
          <SingleItemPickerSheet
            title="Items without a photo"
            items={itemsWithoutPhoto}
            selectedItemId={item.id}
            onSelect={({ id }) => {
              setSelectedItemId(id);
              setIsPickerOpen(false);
            }}
            onClose={() => setIsPickerOpen(false)}
          />
        )}
      </>
    );
  }

  const hasSkippedItems = itemsWithoutPhoto.length > 0;
  const resetSkippedAction = hasSkippedItems
    ? { label: 'Back to skipped', onPress: () => setSkippedIds(new Set()) }
    : undefined;
  if (savedItems.length > 0) {
    return <PhotoSummary items={savedItems} secondaryAction={resetSkippedAction} />;
  }
  return (
    <Screen>
      <NavigationHeader title="Add photos" backButton="close" />
      <ScrollingEmptyState
        artwork={<PhotoStackArtwork />}
        {...(hasSkippedItems ? ALL_SKIPPED_TEXTS : NO_ITEMS_TEXTS)}
        action={{ label: 'Done', onPress: goBack }}
        secondaryAction={resetSkippedAction}
      />
    </Screen>
  );
}

import { useRouter } from 'expo-router';
import { useAtomValue } from 'jotai';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Heart from 'lucide-react-native/icons/heart';
import HeartOff from 'lucide-react-native/icons/heart-off';
import Layers from 'lucide-react-native/icons/layers';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Luggage from 'lucide-react-native/icons/luggage';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Scissors from 'lucide-react-native/icons/scissors';
import SunSnow from 'lucide-react-native/icons/sun-snow';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import WashingMachine from 'lucide-react-native/icons/washing-machine';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BottomPanel } from '../../../components/layout/bottom-panel';
import { ActionSheet } from '../../../components/overlays/action-sheet';
import { canRemoveBackground } from '../../../domain/cutouts/cutout-status';
import { isArchived, type Item } from '../../../domain/items/item';
import { MAX_OUTFIT_ITEM_COUNT } from '../../../domain/outfits/outfit';
import { TOO_MANY_ITEMS } from '../../../domain/outfits/outfit-transitions';
import { formatCount } from '../../../domain/text/format-count';
import { outfitsAtom } from '../../../state/wardrobe-atoms';
import { useWearActions } from '../../shared/use-wear-actions';
import { AvailabilitySheet } from '../availability-sheet';
import { useBackgroundRemoval } from '../cutouts/use-background-removal';
import { DeleteItemsSheet } from '../delete-items-sheet';
import { useBulkEdit } from '../../shared/use-bulk-edit';
import { AddToCapsuleSheet, AddToOutfitSheet, AddToPackingListSheet } from './add-to-sheets';
import { SeasonsSheet } from './seasons-sheet';
import { TagsSheet } from './tags-sheet';
import { ToolbarButton } from './toolbar-button';

type SheetName =
  | 'editMenu'
  | 'seasons'
  | 'tags'
  | 'status'
  | 'addMenu'
  | 'outfit'
  | 'capsule'
  | 'packingList'
  | 'delete';

interface SelectionActionsProps {
  items: readonly Item[];
  /** Exits selection mode. Seasons, tags and favorite keep the selection for a further edit. */
  onFinish: () => void;
}

/** The toolbar of selection mode and the sheets that it opens. */
export function SelectionActions({ items, onFinish }: SelectionActionsProps): ReactNode {
  const router = useRouter();
  const hasOutfits = useAtomValue(outfitsAtom).length > 0;
  const { logWear } = useWearActions();
  const { isSupported, removeBackgrounds } = useBackgroundRemoval();
  const commitEdit = useBulkEdit(items);
  const [openSheetName, setOpenSheetName] = useState<SheetName | null>(null);
  const onClose = (): void => setOpenSheetName(null);
  const sheetProps = { items, onClose, onFinish };

  const itemIds = items.map(({ id }) => id);
  const isEmpty = items.length === 0;
  const isUnwearable = isEmpty || items.some(isArchived);
  const areAllFavorites = !isEmpty && items.every((item) => item.favorite);
  const exceedsOutfitLimit = items.length > MAX_OUTFIT_ITEM_COUNT;
  const backgroundCount = items.filter(canRemoveBackground).length;

  async function handleRemoveBackgroundsPress(): Promise<void> {
    if (await removeBackgrounds(itemIds)) onFinish();
  }

  async function handleWornPress(): Promise<void> {
    if (await logWear({ itemIds })) onFinish();
  }

  function handleNewOutfitPress(): void {
    onFinish();
    router.navigate(`/outfits/new?itemIds=${itemIds.join()}`);
  }

  const editActions = [
    { icon: SunSnow, label: 'Set seasons', onPress: () => setOpenSheetName('seasons') },
    { icon: Tag, label: 'Set tags', onPress: () => setOpenSheetName('tags') },
    {
      icon: WashingMachine,
      label: 'Set availability',
      description: 'Laundry, storage or archive',
      onPress: () => setOpenSheetName('status'),
    },
    {
      icon: Scissors,
      label: 'Remove backgrounds',
      description: isSupported
        ? `${formatCount(backgroundCount, 'photo')} to cut out`
        : 'Not available on this phone',
      isDisabled: !isSupported || backgroundCount === 0,
      onPress: handleRemoveBackgroundsPress,
    },
  ];
  const addActions = [
    {
      icon: Plus,
      label: 'A new outfit',
      description: exceedsOutfitLimit ? TOO_MANY_ITEMS.message : undefined,
      isDisabled: exceedsOutfitLimit,
      onPress: handleNewOutfitPress,
    },
    {
      icon: Layers,
      label: 'A saved outfit',
      isDisabled: exceedsOutfitLimit || !hasOutfits,
      onPress: () => setOpenSheetName('outfit'),
    },
    { icon: LayoutGrid, label: 'A capsule', onPress: () => setOpenSheetName('capsule') },
    { icon: Luggage, label: 'A trip', onPress: () => setOpenSheetName('packingList') },
  ];
  return (
    <>
      <BottomPanel role="toolbar" style={styles.toolbar}>
        <ToolbarButton
          icon={Pencil}
          label="Edit"
          isDisabled={isEmpty}
          onPress={() => setOpenSheetName('editMenu')}
        />
        <ToolbarButton
          icon={areAllFavorites ? HeartOff : Heart}
          label={areAllFavorites ? 'Unfavorite' : 'Favorite'}
          isDisabled={isEmpty}
          onPress={() => commitEdit({ fieldName: 'favorite', value: !areAllFavorites })}
        />
        <ToolbarButton
          icon={CopyPlus}
          label="Add to"
          isDisabled={isUnwearable}
          onPress={() => setOpenSheetName('addMenu')}
        />
        <ToolbarButton
          icon={CalendarCheck}
          label="Worn today"
          isDisabled={isUnwearable}
          onPress={handleWornPress}
        />
        <ToolbarButton
          icon={Trash}
          label="Delete"
          color="error"
          isDisabled={isEmpty}
          onPress={() => setOpenSheetName('delete')}
        />
      </BottomPanel>
      {openSheetName === 'editMenu' && (
        <ActionSheet title="Edit selected" actions={editActions} onClose={onClose} />
      )}
      {openSheetName === 'seasons' && <SeasonsSheet {...sheetProps} onFinish={onClose} />}
      {openSheetName === 'tags' && <TagsSheet {...sheetProps} onFinish={onClose} />}
      {openSheetName === 'status' && <AvailabilitySheet {...sheetProps} />}
      {openSheetName === 'addMenu' && (
        <ActionSheet title="Add to" actions={addActions} onClose={onClose} />
      )}
      {openSheetName === 'outfit' && <AddToOutfitSheet {...sheetProps} />}
      {openSheetName === 'capsule' && <AddToCapsuleSheet {...sheetProps} />}
      {openSheetName === 'packingList' && <AddToPackingListSheet {...sheetProps} />}
      {openSheetName === 'delete' && <DeleteItemsSheet {...sheetProps} />}
    </>
  );
}

const styles = StyleSheet.create({ toolbar: { flexDirection: 'row', paddingHorizontal: 8 } });

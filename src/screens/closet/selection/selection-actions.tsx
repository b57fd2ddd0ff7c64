import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Heart from 'lucide-react-native/icons/heart';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BottomPanel } from '../../../components/layout/bottom-panel';
import { isArchived, type Item } from '../../../domain/items/item';
import { useBulkEdit } from '../../shared/use-bulk-edit';
import { useWearActions } from '../../shared/use-wear-actions';
import { AvailabilitySheet } from '../availability-sheet';
import { DeleteItemsSheet } from '../delete-items-sheet';
import { ToolbarButton } from '../toolbar-button';
import { AddToMenu, type AddToSheetName } from './add-to-menu';
import { AddToCapsuleSheet, AddToOutfitSheet, AddToPackingListSheet } from './add-to-sheets';
import { EditMenu, type EditSheetName } from './edit-menu';
import { SeasonsSheet } from './seasons-sheet';
import { TagsSheet } from './tags-sheet';

type SheetName = 'editMenu' | EditSheetName | 'addToMenu' | AddToSheetName | 'delete';

interface SelectionActionsProps {
  items: readonly Item[];
  /** Exits selection mode. Seasons, tags and favorite keep the selection for a further edit. */
  onFinish: () => void;
}

/** The toolbar of selection mode and the sheets that it opens. */
export function SelectionActions({ items, onFinish }: SelectionActionsProps): ReactNode {
  const { logWear } = useWearActions();
  const commitEdit = useBulkEdit(items);
  const [openSheetName, setOpenSheetName] = useState<SheetName | null>(null);
  const onClose = (): void => setOpenSheetName(null);
  const sheetProps = { items, onClose, onFinish };

  const isEmpty = items.length === 0;
  const isUnwearable = isEmpty || items.some(isArchived);
  const areAllFavorites = !isEmpty && items.every((item) => item.favorite);

  async function handleLogWearPress(): Promise<void> {
    if (await logWear({ itemIds: items.map(({ id }) => id) })) onFinish();
  }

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
          icon={Heart}
          label="Favorite"
          isChecked={areAllFavorites}
          isDisabled={isEmpty}
          onPress={() => commitEdit({ fieldName: 'favorite', value: !areAllFavorites })}
        />
        <ToolbarButton
          icon={CopyPlus}
          label="Add to"
          isDisabled={isUnwearable}
          onPress={() => setOpenSheetName('addToMenu')}
        />
        <ToolbarButton
          icon={CalendarCheck}
          label="Log wear"
          isDisabled={isUnwearable}
          onPress={handleLogWearPress}
        />
        <ToolbarButton
          icon={Trash}
          label="Delete"
          color="error"
          isDisabled={isEmpty}
          onPress={() => setOpenSheetName('delete')}
        />
      </BottomPanel>
      {openSheetName === 'editMenu' && <EditMenu {...sheetProps} onOpenSheet={setOpenSheetName} />}
      {openSheetName === 'seasons' && <SeasonsSheet {...sheetProps} onFinish={onClose} />}
      {openSheetName === 'tags' && <TagsSheet {...sheetProps} onFinish={onClose} />}
      {openSheetName === 'availability' && <AvailabilitySheet {...sheetProps} />}
      {openSheetName === 'addToMenu' && (
        <AddToMenu {...sheetProps} onOpenSheet={setOpenSheetName} />
      )}
      {openSheetName === 'outfit' && <AddToOutfitSheet {...sheetProps} />}
      {openSheetName === 'capsule' && <AddToCapsuleSheet {...sheetProps} />}
      {openSheetName === 'packingList' && <AddToPackingListSheet {...sheetProps} />}
      {openSheetName === 'delete' && <DeleteItemsSheet {...sheetProps} />}
    </>
  );
}

const styles = StyleSheet.create({ toolbar: { flexDirection: 'row', paddingHorizontal: 8 } });

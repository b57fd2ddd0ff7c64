import { useRouter } from 'expo-router';
import { useAtomValue } from 'jotai';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';

import { formatPackingListText } from '../../../domain/packing/format-packing-list';
import type { PackingList } from '../../../domain/packing/packing-list';
import {
  deletePackingList,
  restorePackingList,
} from '../../../domain/packing/packing-list-transitions';
import { useServices } from '../../../services/services';
import { todayAtom } from '../../../state/app-store';
import { useAppActions } from '../../../state/use-app-actions';
import { RecordMenu } from '../../shared/record-menu';
import { RegenerateSheet } from '../packing/regenerate-sheet';

export function PackingListMenu({ packingList }: { packingList: PackingList }): ReactNode {
  const router = useRouter();
  const today = useAtomValue(todayAtom);
  const { fileTransfer } = useServices();
  const { commitWithUndo, showToast } = useAppActions();
  const [isRegenerateSheetOpen, setIsRegenerateSheetOpen] = useState(false);
  const { id, name } = packingList;

  function handleSharePress(): Promise<void> {
    return fileTransfer
      .shareText(formatPackingListText(packingList, today))
      .catch(() => showToast({ message: "Couldn't share, try again", tone: 'error' }));
  }

  return (
    <>
      <RecordMenu
        subject="Trip"
        name={name}
        actions={[
          {
            label: 'Edit trip',
            icon: Pencil,
            onPress: () => router.navigate(`/packing/${id}/edit`),
          },
          { label: 'Share as text', icon: Share, onPress: handleSharePress },
          {
            label: 'Duplicate with new dates',
            icon: Copy,
            onPress: () => router.navigate(`/packing/${id}/duplicate`),
          },
          {
            label: 'Regenerate list',
            icon: RefreshCw,
            onPress: () => setIsRegenerateSheetOpen(true),
          },
        ]}
        deletionMessage="Its checklist and the days planned for it are removed. Your clothes and saved outfits stay."
        onDelete={() =>
          commitWithUndo((wardrobe) => deletePackingList(wardrobe, id), {
            message: `Deleted ${name}`,
            undo: restorePackingList,
          })
        }
      />
      {isRegenerateSheetOpen && (
        <RegenerateSheet
          packingListId={id}
          title="Regenerate this list?"
          onClose={() => setIsRegenerateSheetOpen(false)}
        />
      )}
    </>
  );
}

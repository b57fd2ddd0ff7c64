import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';

import { IconButton } from '../../components/controls/icon-button';
import type { ListRowProps } from '../../components/layout/list-row';
import { ActionSheet } from '../../components/overlays/action-sheet';
import { ConfirmationSheet } from '../../components/overlays/confirmation-sheet';
import { useGoBack } from '../../components/use-go-back';

interface RecordMenuProps {
  /** A capitalized noun for the user, such as "Capsule". */
  subject: string;
  name: string;
  /** Shown above the delete action. */
  actions: readonly ListRowProps[];
  deletionMessage: string;
  onDelete: () => Promise<unknown>;
}

/** The header menu of a record's screen. A confirmed deletion leaves the screen. */
export function RecordMenu({
  subject,
  name,
  actions,
  deletionMessage,
  onDelete,
}: RecordMenuProps): ReactNode {
  const goBack = useGoBack();
  const [openSheetName, setOpenSheetName] = useState<'menu' | 'deletion' | null>(null);
  const closeSheet = (): void => setOpenSheetName(null);
  const noun = subject.toLowerCase();

  async function handleDeletePress(): Promise<void> {
    // Leaving first keeps the not-found state from appearing during the transition.
    goBack();
    await onDelete();
  }

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={`${subject} options`}
        onPress={() => setOpenSheetName('menu')}
      />
      {openSheetName === 'menu' && (
        <ActionSheet
          title={name}
          onClose={closeSheet}
          actions={[
            ...actions,
            {
              label: `Delete ${noun}`,
              icon: Trash,
              isDestructive: true,
              onPress: () => setOpenSheetName('deletion'),
            },
          ]}
        />
      )}
      {openSheetName === 'deletion' && (
        <ConfirmationSheet
          title={`Delete this ${noun}?`}
          message={deletionMessage}
          actions={[{ label: 'Delete', variant: 'destructive', onPress: handleDeletePress }]}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

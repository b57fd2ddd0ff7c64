import { useStore } from 'jotai';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FolderDown from 'lucide-react-native/icons/folder-down';
import Share from 'lucide-react-native/icons/share';
import { useEffect, useRef, useState, type ReactNode } from 'react';

import type { ButtonProps } from '../../components/controls/button';
import { ListCard } from '../../components/layout/card';
import { InfoRow } from '../../components/layout/info-row';
import { ConfirmationSheet } from '../../components/overlays/confirmation-sheet';
import { useGoBack } from '../../components/use-go-back';
import { formatByteCount } from '../../domain/text/format-byte-count';
import type { TaskOptions } from '../../services/task-options';
import { recordSavedBackup } from '../../state/backup-status';
import type { CreatedBackup } from '../../state/create-backup';
import { useAppActions } from '../../state/use-app-actions';
import { useUnsavedChangesGuard } from '../shared/use-unsaved-changes-guard';
import { WardrobeStatistics } from '../shared/wardrobe-statistics';
import { ItemMosaic } from './item-mosaic';
import { MissingPhotosCard } from './missing-photos-card';
import { ProgressStep } from './progress-step';
import { StepScreen } from './step-screen';
import { useCancellableTask } from './use-cancellable-task';

const STATUS_TEXTS = {
  unsaved: {
    title: 'Now choose where to keep it',
    message: 'Pick a place off this phone, such as a cloud drive or a computer.',
    caption: 'Not saved yet',
  },
  saved: {
    title: 'Your wardrobe is backed up',
    message:
      'To bring it back, here or on a new phone, choose "Restore a backup" and pick this file.',
    caption: 'Saved',
  },
};

const DISCARD_TEXTS = {
  title: 'Discard this backup?',
  message: "It hasn't been saved anywhere yet, so it doesn't protect your wardrobe.",
  cancelLabel: 'Keep it',
};

/** Saves or shares `backup`, and records its date once it has been saved. */
export function SaveStep({ backup }: { backup: CreatedBackup }): ReactNode {
  const store = useStore();
  const goBack = useGoBack();
  const { showToast, playHaptic } = useAppActions();
  const [status, setStatus] = useState<keyof typeof STATUS_TEXTS>('unsaved');
  const [isConfirmationOpen, setIsConfirmationOpen] = useState(false);
  const wasShared = useRef(false);
  const { fraction, runTask, cancelTask } = useCancellableTask();
  const { discardSheet } = useUnsavedChangesGuard(
    status === 'unsaved' && fraction === null,
    DISCARD_TEXTS,
  );
  const { file, wardrobe, itemsWithMissingPhotos } = backup;

  useEffect(
    () => () => {
      // The receiving app can still be reading a shared file.
      if (!wasShared.current) file.deleteFile().catch(() => undefined);
    },
    [file],
  );

  async function confirmSave(): Promise<void> {
    await recordSavedBackup(store, backup);
    setIsConfirmationOpen(false);
    setStatus('saved');
    playHaptic('success');
  }

  async function saveFile(options: TaskOptions): Promise<void> {
    const result = await file.saveToDirectory(options).catch(() => 'failed');
    if (result === 'saved') return confirmSave();
    if (result === 'failed') {
      showToast({
        message: "Couldn't save there. Try another folder, or share it.",
        tone: 'error',
      });
    }
  }

  function handleSharePress(): Promise<void> {
    wasShared.current = true;
    return file.shareFile().then(
      () => setIsConfirmationOpen(true),
      () => showToast({ message: "Couldn't share the backup, try again", tone: 'error' }),
    );
  }

  const contentSummary =
    itemsWithMissingPhotos.length > 0 ? (
      <MissingPhotosCard items={itemsWithMissingPhotos} />
    ) : (
      <WardrobeStatistics wardrobe={wardrobe} />
    );

  if (fraction !== null) {
    return (
      <ProgressStep
        headerTitle="Backup"
        title="Saving your backup"
        message="Keep the app open while the file is copied to the folder you chose."
        artwork={<ItemMosaic items={wardrobe.items} checkedFraction={fraction} />}
        fraction={fraction}
        onCancel={cancelTask}
      >
        {contentSummary}
      </ProgressStep>
    );
  }

  const destinationActions: ButtonProps[] = [
    { icon: FolderDown, label: 'Save to a folder', onPress: () => runTask(saveFile) },
    { icon: Share, label: 'Share', variant: 'secondary', onPress: handleSharePress },
  ];
  const { title, message, caption } = STATUS_TEXTS[status];
  return (
    <StepScreen
      headerTitle="Backup"
      artwork={<ItemMosaic items={wardrobe.items} checkedFraction={status === 'saved' ? 1 : 0} />}
      title={title}
      message={message}
      actions={status === 'saved' ? [{ label: 'Done', onPress: goBack }] : destinationActions}
    >
      {contentSummary}
      <ListCard>
        <InfoRow
          icon={FileArchive}
          title={backup.fileName}
          description={`${formatByteCount(backup.byteCount)} · ${caption}`}
        />
      </ListCard>
      {isConfirmationOpen && (
        <ConfirmationSheet
          title="Was the file saved?"
          message="The app can't see what happened after sharing. Say yes only if the file arrived somewhere safe."
          actions={[{ label: 'Yes, it was saved', onPress: confirmSave }]}
          cancelLabel="Not yet"
          onClose={() => setIsConfirmationOpen(false)}
        />
      )}
      {discardSheet}
    </StepScreen>
  );
}

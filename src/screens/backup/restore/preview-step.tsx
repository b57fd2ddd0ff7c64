import { useAtomValue } from 'jotai';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Info from 'lucide-react-native/icons/info';
import { useState, type ReactNode } from 'react';

import type { ButtonProps } from '../../../components/controls/button';
import { TextButton } from '../../../components/controls/text-button';
import { Banner } from '../../../components/layout/banner';
import { hasRecords } from '../../../domain/backup/wardrobe-summary';
import { formatDate } from '../../../domain/dates/format-date';
import { toLocalDate } from '../../../domain/dates/local-date';
import { formatCount } from '../../../domain/text/format-count';
import { loadStateAtom } from '../../../state/app-store';
import type { CheckedBackup } from '../../../state/check-backup';
import type { PreviousWardrobe } from '../../../state/restore-backup';
import { useWardrobeWithoutMissingPhotos } from '../../shared/use-wardrobe-without-missing-photos';
import { MissingPhotosCard } from '../missing-photos-card';
import { StepScreen } from '../step-screen';
import { WardrobeComparison } from '../wardrobe-comparison';
import { BackupMosaic } from './backup-mosaic';
import { ReplaceSheet } from './replace-sheet';

interface PreviewStepProps {
  backup: CheckedBackup;
  previousWardrobe: PreviousWardrobe | null;
  pickAction: ButtonProps;
  onRestore: () => unknown;
}

export function PreviewStep({
  backup,
  previousWardrobe,
  pickAction,
  onRestore,
}: PreviewStepProps): ReactNode {
  const currentWardrobe = useWardrobeWithoutMissingPhotos();
  const isLoaded = useAtomValue(loadStateAtom).status === 'loaded';
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { wardrobe, invalidRecordCount, itemsWithMissingPhotos } = backup;
  const isComparable = isLoaded && hasRecords(currentWardrobe);
  const isReplacing = isComparable || !isLoaded;
  const needsConfirmation = isReplacing || previousWardrobe !== null;
  const contentText =
    itemsWithMissingPhotos.length > 0
      ? `A photo is missing for ${formatCount(itemsWithMissingPhotos.length, 'item')}.`
      : 'The file is intact.';
  const effectText = isReplacing
    ? 'Restoring replaces the wardrobe on this phone.'
    : "Here's what comes to this phone when you restore it.";

  return (
    <StepScreen
      headerTitle="Restore"
      artwork={<BackupMosaic backup={backup} />}
      title={`Backup from ${formatDate(toLocalDate(backup.createdAt))}`}
      message={`${contentText} ${effectText}`}
      actions={[
        {
          icon: ArchiveRestore,
          label: 'Restore this backup',
          isDisabled: pickAction.isBusy,
          onPress: needsConfirmation ? () => setIsSheetOpen(true) : onRestore,
        },
      ]}
    >
      <WardrobeComparison
        columns={[
          ...(isComparable ? [{ label: 'This phone', wardrobe: currentWardrobe }] : []),
          { label: 'Backup', wardrobe },
        ]}
      />
      <MissingPhotosCard items={itemsWithMissingPhotos} />
      {invalidRecordCount > 0 && (
        <Banner
          icon={Info}
          message={`The backup also keeps ${formatCount(invalidRecordCount, 'record')} that the app can't read.`}
        />
      )}
      <TextButton label={pickAction.label} onPress={pickAction.onPress} />
      {isSheetOpen && (
        <ReplaceSheet
          replacement={wardrobe}
          previousWardrobe={previousWardrobe}
          onConfirm={onRestore}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </StepScreen>
  );
}

import { useAtomValue, useStore } from 'jotai';
import { useState, type ReactNode } from 'react';

import type { BackupRefusalCause } from '../../domain/backup/refusal';
import { hasBackupContentAtom } from '../../state/backup-status';
import type { BackupTaskResult } from '../../state/backup-task';
import { createBackup, type CreatedBackup } from '../../state/create-backup';
import { useWardrobeWithoutMissingPhotos } from '../shared/use-wardrobe-without-missing-photos';
import { WardrobeStatistics } from '../shared/wardrobe-statistics';
import { EmptyStep } from './empty-step';
import { ItemMosaic } from './item-mosaic';
import { OverviewStep } from './overview-step';
import { ProgressStep } from './progress-step';
import { REFUSAL_TEXTS } from './refusal-texts';
import { SaveStep } from './save-step';
import { useCancellableTask } from './use-cancellable-task';

function formatFailureMessage(refusalCause: BackupRefusalCause | null): string {
  const recoveryHint =
    refusalCause === null
      ? 'Free up some space on this phone and try again.'
      : REFUSAL_TEXTS[refusalCause].message;
  return `Couldn't make the backup. ${recoveryHint}`;
}

export function BackupScreen(): ReactNode {
  const store = useStore();
  const wardrobe = useWardrobeWithoutMissingPhotos();
  const hasBackupContent = useAtomValue(hasBackupContentAtom);
  const { fraction, runTask, cancelTask } = useCancellableTask();
  const [result, setResult] = useState<BackupTaskResult<CreatedBackup> | null>(null);

  if (fraction !== null) {
    return (
      <ProgressStep
        headerTitle="Backup"
        artwork={<ItemMosaic items={wardrobe.items} checkedFraction={fraction} />}
        title="Making your backup"
        message="Every item, outfit and photo is going into one file. Keep the app open."
        fraction={fraction}
        onCancel={cancelTask}
      >
        <WardrobeStatistics wardrobe={wardrobe} />
      </ProgressStep>
    );
  }
  if (result?.status === 'completed') return <SaveStep backup={result.value} />;
  if (!hasBackupContent) return <EmptyStep wardrobe={wardrobe} />;
  return (
    <OverviewStep
      wardrobe={wardrobe}
      failureMessage={
        result?.status === 'failed' ? formatFailureMessage(result.refusalCause) : null
      }
      onBackUp={() => runTask(async (options) => setResult(await createBackup(store, options)))}
    />
  );
}

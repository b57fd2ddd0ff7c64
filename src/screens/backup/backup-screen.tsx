import { useAtomValue, useStore } from 'jotai';
import { useState, type ReactNode } from 'react';

import type { BackupRefusalCause } from '../../domain/backup/refusal';
import { hasRecords } from '../../domain/backup/wardrobe-summary';
import { loadStateAtom } from '../../state/app-store';
import type { BackupTaskResult } from '../../state/backup-task';
import { createBackup, type CreatedBackup } from '../../state/create-backup';
import { wardrobeAtom } from '../../state/wardrobe-atoms';
import { EmptyStep } from './empty-step';
import { ItemMosaic } from './item-mosaic';
import { OverviewStep } from './overview-step';
import { ProgressStep } from './progress-step';
import { REFUSAL_TEXTS } from './refusal-texts';
import { SaveStep } from './save-step';
import { useCancellableTask } from './use-cancellable-task';
import { WardrobeStatistics } from './wardrobe-statistics';

function formatFailureMessage(refusalCause: BackupRefusalCause | null): string {
  const recoveryHint =
    refusalCause === null
      ? 'Free up some space on this phone and try again.'
      : REFUSAL_TEXTS[refusalCause].message;
  return `Couldn't make the backup. ${recoveryHint}`;
}

export function BackupScreen(): ReactNode {
  const store = useStore();
  const wardrobe = useAtomValue(wardrobeAtom);
  const loadState = useAtomValue(loadStateAtom);
  const hasInvalidRecords = loadState.status === 'loaded' && loadState.invalidRecordCount > 0;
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
  if (!hasRecords(wardrobe) && !hasInvalidRecords) return <EmptyStep />;
  return (
    <OverviewStep
      failureMessage={
        result?.status === 'failed' ? formatFailureMessage(result.refusalCause) : null
      }
      onBackUp={() => runTask(async (options) => setResult(await createBackup(store, options)))}
    />
  );
}

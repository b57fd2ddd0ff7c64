import { useStore } from 'jotai';
import { useEffect, useState } from 'react';

import type { BackupRefusalCause } from '../../../domain/backup/refusal';
import type { PickedFile } from '../../../services/file-transfer';
import { useServices } from '../../../services/services';
import { checkBackup, type CheckedBackup } from '../../../state/check-backup';
import { restoreBackup } from '../../../state/restore-backup';
import { useAppActions } from '../../../state/use-app-actions';
import { useCancellableTask } from '../use-cancellable-task';

type RestoreStep =
  | { name: 'start' | 'checking' }
  /** `refusalCause` is null when the file could not be read. */
  | { name: 'refused'; refusalCause: BackupRefusalCause | null }
  | { name: 'preview' | 'restoring' | 'failed' | 'restored'; backup: CheckedBackup };

interface RestoreFlow {
  step: RestoreStep;
  fraction: number;
  /** True while the picker is open, and while the picked file is copied to the cache. */
  isPicking: boolean;
  pickBackup: () => Promise<void>;
  startRestore: (backup: CheckedBackup) => Promise<void>;
  cancelTask: () => void;
}

export function useRestoreFlow(): RestoreFlow {
  const store = useStore();
  const { fileTransfer } = useServices();
  const { playHaptic } = useAppActions();
  const { fraction, runTask, cancelTask } = useCancellableTask();
  const [step, setStep] = useState<RestoreStep>({ name: 'start' });
  const [isPicking, setIsPicking] = useState(false);
  const [pickedFile, setPickedFile] = useState<PickedFile | null>(null);

  useEffect(() => () => void pickedFile?.deleteCopy().catch(() => undefined), [pickedFile]);

  function checkFile(file: PickedFile): Promise<void> {
    setPickedFile(file);
    setStep({ name: 'checking' });
    return runTask(async (options) => {
      const result = await checkBackup(store, file, options);
      if (result.status === 'completed') setStep({ name: 'preview', backup: result.value });
      else if (result.status === 'cancelled') setStep({ name: 'start' });
      else setStep({ name: 'refused', refusalCause: result.refusalCause });
    });
  }

  async function pickBackup(): Promise<void> {
    setIsPicking(true);
    const result = await fileTransfer.pickFile().catch(() => null);
    setIsPicking(false);
    if (result === null) setStep({ name: 'refused', refusalCause: null });
    else if (result.status === 'picked') await checkFile(result.file);
  }

  function startRestore(backup: CheckedBackup): Promise<void> {
    setStep({ name: 'restoring', backup });
    return runTask(async (options) => {
      const { status } = await restoreBackup(store, backup, options);
      if (status === 'completed') {
        setStep({ name: 'restored', backup });
        setPickedFile(null);
        playHaptic('success');
      } else {
        setStep({ name: status === 'cancelled' ? 'preview' : 'failed', backup });
      }
    });
  }

  return { step, fraction: fraction ?? 0, isPicking, pickBackup, startRestore, cancelTask };
}

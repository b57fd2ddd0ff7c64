import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactNode } from 'react';

import type { ButtonProps } from '../../../components/controls/button';
import { usePreviousWardrobe } from '../../shared/use-previous-wardrobe';
import { WardrobeStatistics } from '../../shared/wardrobe-statistics';
import { ProgressStep } from '../progress-step';
import { REFUSAL_TEXTS } from '../refusal-texts';
import { BackupMosaic } from './backup-mosaic';
import { FailureStep } from './failure-step';
import { PreviewStep } from './preview-step';
import { RestoreArtwork } from './restore-artwork';
import { RestoredStep } from './restored-step';
import { StartStep } from './start-step';
import { useRestoreFlow } from './use-restore-flow';

const READ_FAILURE_TEXTS = {
  title: "Couldn't open this file",
  message: 'Check that it has finished downloading and that this phone has room for a copy of it.',
};

export function RestoreScreen(): ReactNode {
  const { step, fraction, isPicking, pickBackup, startRestore, cancelTask } = useRestoreFlow();
  const previousWardrobe = usePreviousWardrobe();
  const progressProps = { headerTitle: 'Restore', fraction, onCancel: cancelTask };

  function createPickAction(label: string): ButtonProps {
    return {
      icon: FolderOpen,
      label: isPicking ? 'Opening the file' : label,
      isBusy: isPicking,
      onPress: pickBackup,
    };
  }

  switch (step.name) {
    case 'start':
      return <StartStep pickAction={createPickAction('Choose a backup file')} />;
    case 'checking':
      return (
        <ProgressStep
          {...progressProps}
          artwork={<RestoreArtwork />}
          title="Checking your backup"
          message="Every record and photo is checked first. Nothing on this phone changes yet."
        />
      );
    case 'refused':
      return (
        <FailureStep
          {...(step.refusalCause === null ? READ_FAILURE_TEXTS : REFUSAL_TEXTS[step.refusalCause])}
          action={createPickAction('Choose another file')}
        />
      );
    case 'preview':
      return (
        <PreviewStep
          backup={step.backup}
          previousWardrobe={previousWardrobe}
          pickAction={createPickAction('Choose another file')}
          onRestore={() => startRestore(step.backup)}
        />
      );
    case 'restoring':
      return (
        <ProgressStep
          {...progressProps}
          artwork={<BackupMosaic backup={step.backup} checkedFraction={fraction} />}
          title="Restoring your wardrobe"
          message="Keep the app open. Nothing is replaced until every photo has arrived."
        >
          <WardrobeStatistics wardrobe={step.backup.wardrobe} />
        </ProgressStep>
      );
    case 'failed':
      return (
        <FailureStep
          title="Couldn't finish restoring"
          message="This phone may be out of space. Free some up, then try again."
          action={{ label: 'Try again', onPress: () => startRestore(step.backup) }}
        />
      );
    case 'restored':
      return <RestoredStep backup={step.backup} canRevert={previousWardrobe !== null} />;
  }
}

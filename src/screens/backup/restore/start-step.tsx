import Eye from 'lucide-react-native/icons/eye';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';

import type { ButtonProps } from '../../../components/controls/button';
import { ListCard } from '../../../components/layout/card';
import { InfoRow } from '../../../components/layout/info-row';
import { BACKUP_FILE_NAME_PREFIX } from '../../../domain/backup/file-name';
import { StepScreen } from '../step-screen';
import { RestoreArtwork } from './restore-artwork';

export function StartStep({ pickAction }: { pickAction: ButtonProps }): ReactNode {
  return (
    <StepScreen
      headerTitle="Restore"
      artwork={<RestoreArtwork />}
      title="Bring your wardrobe back"
      message={`Choose your backup file. Its name starts with "${BACKUP_FILE_NAME_PREFIX}".`}
      actions={[pickAction]}
    >
      <ListCard>
        <InfoRow
          icon={Smartphone}
          title="iPhone or Android"
          description="A backup from either works here."
        />
        <InfoRow
          icon={Eye}
          title="You see it first"
          description="Nothing changes until you say so."
        />
        <InfoRow
          icon={ShieldCheck}
          title="All or nothing"
          description="If it can't finish, nothing is replaced."
        />
      </ListCard>
    </StepScreen>
  );
}

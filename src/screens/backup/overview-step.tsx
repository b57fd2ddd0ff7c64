import { useRouter } from 'expo-router';
import { useAtomValue } from 'jotai';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { IconTile } from '../../components/icon-tile';
import { Banner } from '../../components/layout/banner';
import { ListCard } from '../../components/layout/card';
import { ListRow } from '../../components/layout/list-row';
import {
  countItemsCreatedAfter,
  formatLastBackup,
  type BackupStatus,
} from '../../domain/backup/backup-status';
import type { Item } from '../../domain/items/item';
import { formatCount } from '../../domain/text/format-count';
import { backupStatusAtom } from '../../state/backup-status';
import { wardrobeAtom } from '../../state/wardrobe-atoms';
import { ItemMosaic } from './item-mosaic';
import { PreviousWardrobeCard } from './previous-wardrobe-card';
import { StepScreen } from './step-screen';
import { WardrobeStatistics } from './wardrobe-statistics';

function formatStatusMessage(items: readonly Item[], status: BackupStatus): string {
  if (status.lastBackupAt === null) {
    return "Your wardrobe lives only on this phone, and the phone's own cloud backup leaves it out. One file keeps all of it safe, and moves it to a new phone.";
  }
  if (status.firstChangeAt === null) {
    return 'Nothing has changed since. Keep that file somewhere other than this phone.';
  }
  const newItemCount = countItemsCreatedAfter(items, status.lastBackupAt);
  const change = newItemCount > 0 ? `added ${formatCount(newItemCount, 'item')}` : 'made changes';
  return `You've ${change} since then. One file keeps it all safe, photos included.`;
}

interface OverviewStepProps {
  failureMessage: string | null;
  onBackUp: () => unknown;
}

export function OverviewStep({ failureMessage, onBackUp }: OverviewStepProps): ReactNode {
  const router = useRouter();
  const wardrobe = useAtomValue(wardrobeAtom);
  const status = useAtomValue(backupStatusAtom);
  const isUpToDate = status.lastBackupAt !== null && status.firstChangeAt === null;
  return (
    <StepScreen
      headerTitle="Backup"
      artwork={
        <>
          {failureMessage !== null && (
            <Banner icon={TriangleAlert} tone="error" message={failureMessage} />
          )}
          <ItemMosaic items={wardrobe.items} checkedFraction={isUpToDate ? 1 : 0} />
        </>
      }
      title={formatLastBackup(status)}
      message={formatStatusMessage(wardrobe.items, status)}
      actions={[{ icon: ShieldCheck, label: 'Back up now', onPress: onBackUp }]}
    >
      <WardrobeStatistics wardrobe={wardrobe} />
      <ListCard>
        <ListRow
          leading={<IconTile icon={ArchiveRestore} />}
          label="Restore a backup"
          description="iPhone or Android"
          onPress={() => router.navigate('/restore')}
        />
      </ListCard>
      <PreviousWardrobeCard />
    </StepScreen>
  );
}

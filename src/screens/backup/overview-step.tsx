import { useRouter } from 'expo-router';
import { useAtomValue } from 'jotai';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Images from 'lucide-react-native/icons/images';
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
  isBackupCurrent,
  type BackupStatus,
} from '../../domain/backup/backup-status';
import type { Item } from '../../domain/items/item';
import { formatCount } from '../../domain/text/format-count';
import type { Wardrobe } from '../../domain/wardrobe/wardrobe';
import { backupStatusAtom } from '../../state/backup-status';
import { batchPhotosAtom } from '../../state/photo-batch';
import { WardrobeStatistics } from '../shared/wardrobe-statistics';
import { ItemMosaic } from './item-mosaic';
import { PreviousWardrobeCard } from './previous-wardrobe-card';
import { StepScreen } from './step-screen';

function formatStatusMessage(items: readonly Item[], status: BackupStatus): string {
  if (status.lastBackupAt === null) {
    return "Your wardrobe lives only on this phone, and isn't in its cloud backup. One file keeps it safe and moves it to a new phone.";
  }
  if (isBackupCurrent(status)) {
    return 'Nothing has changed since. Keep that file somewhere other than this phone.';
  }
  const newItemCount = countItemsCreatedAfter(items, status.lastBackupAt);
  const change = newItemCount > 0 ? `added ${formatCount(newItemCount, 'item')}` : 'made changes';
  return `You've ${change} since then. One file keeps it all safe, photos included.`;
}

interface OverviewStepProps {
  wardrobe: Wardrobe;
  failureMessage: string | null;
  onBackUp: () => unknown;
}

export function OverviewStep({ wardrobe, failureMessage, onBackUp }: OverviewStepProps): ReactNode {
  const router = useRouter();
  const batchPhotoCount = useAtomValue(batchPhotosAtom).length;
  const status = useAtomValue(backupStatusAtom);
  return (
    <StepScreen
      headerTitle="Backup"
      artwork={
        <>
          {failureMessage !== null && (
            <Banner icon={TriangleAlert} tone="error" message={failureMessage} />
          )}
          {batchPhotoCount > 0 && (
            <Banner
              icon={Images}
              message={`${formatCount(batchPhotoCount, 'new photo')} won't be backed up until reviewed`}
              action={{ label: 'Review', onPress: () => router.navigate('/items/photo-batch') }}
            />
          )}
          <ItemMosaic items={wardrobe.items} checkedFraction={isBackupCurrent(status) ? 1 : 0} />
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
          description="From iPhone or Android"
          onPress={() => router.navigate('/restore')}
        />
      </ListCard>
      <PreviousWardrobeCard currentWardrobe={wardrobe} />
    </StepScreen>
  );
}

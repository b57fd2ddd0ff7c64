import { useRouter } from 'expo-router';
import { useAtomValue } from 'jotai';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';

import { ListCard } from '../../components/layout/card';
import { ListRow } from '../../components/layout/list-row';
import { Screen } from '../../components/layout/screen';
import { TabHeader } from '../../components/layout/tab-header';
import { TabScrollView } from '../../components/layout/tab-scroll-view';
import { LevelCard } from '../../components/rewards/level-card';
import { formatLastBackup } from '../../domain/backup/backup-status';
import { backupStatusAtom } from '../../state/backup-status';
import { settingsAtom } from '../../state/wardrobe-atoms';
import { FeatureCards } from './feature-cards';

export function MoreScreen(): ReactNode {
  const router = useRouter();
  const { displayName, points } = useAtomValue(settingsAtom);
  const backupStatus = useAtomValue(backupStatusAtom);
  return (
    <Screen>
      <TabHeader
        title="More"
        subtitle={displayName === '' ? 'Your wardrobe, your way' : `Hello, ${displayName}`}
      />
      <TabScrollView>
        <LevelCard points={points} onPress={() => router.navigate('/achievements')} />
        <FeatureCards />
        <ListCard>
          <ListRow
            icon={HardDriveDownload}
            label="Backup"
            description={formatLastBackup(backupStatus)}
            onPress={() => router.navigate('/backup')}
          />
          <ListRow
            icon={FileSpreadsheet}
            label="Spreadsheets"
            description="Import and export CSV"
            onPress={() => router.navigate('/spreadsheets')}
          />
          <ListRow
            icon={Settings}
            label="Settings"
            description="Theme, reminder, currency"
            onPress={() => router.navigate('/settings')}
          />
          <ListRow
            icon={ShieldCheck}
            label="About"
            description="Privacy, version, licenses"
            onPress={() => router.navigate('/about')}
          />
        </ListCard>
      </TabScrollView>
    </Screen>
  );
}

import { useRouter } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import EyeOff from 'lucide-react-native/icons/eye-off';
import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/app-text';
import { EmptyClosetArtwork } from '../../components/empty-closet-artwork';
import { IconTile } from '../../components/icon-tile';
import { ListCard } from '../../components/layout/card';
import { InfoRow } from '../../components/layout/info-row';
import { ListRow } from '../../components/layout/list-row';
import { NavigationHeader } from '../../components/layout/navigation-header';
import { Screen, ScreenScrollView } from '../../components/layout/screen';
import { useServices } from '../../services/services';

const PRIVACY_ROWS = [
  {
    icon: Smartphone,
    title: 'Only on this phone',
    description: "There's no account and no server. The app never connects to the internet.",
  },
  {
    icon: EyeOff,
    title: 'No tracking, no ads',
    description: 'Nobody is told what you own, what you wear or how you use the app.',
  },
  {
    icon: Camera,
    title: 'Your photos stay here',
    description: 'Location data is removed, and cut-outs are made on your phone.',
  },
  {
    icon: CloudOff,
    title: 'No cloud',
    description:
      'Your wardrobe is left out of iCloud and Google backups. Deleting the app deletes your wardrobe too.',
  },
  {
    icon: HardDriveDownload,
    title: 'You hold the backup',
    description:
      "A backup file moves your wardrobe to a new phone. It isn't encrypted, so keep it somewhere you trust.",
  },
];

export function AboutScreen(): ReactNode {
  const router = useRouter();
  const { operatingSystem } = useServices();
  return (
    <Screen>
      <NavigationHeader title="About" />
      <ScreenScrollView>
        <View style={styles.header}>
          <EmptyClosetArtwork size={96} />
          <AppText variant="title" style={styles.appName}>
            Wardrobe
          </AppText>
          <AppText variant="small" color="textSecondary">
            {`Version ${operatingSystem.getAppVersion()}`}
          </AppText>
        </View>
        <ListCard>
          {PRIVACY_ROWS.map((row) => (
            <InfoRow key={row.title} {...row} />
          ))}
        </ListCard>
        <ListCard>
          <ListRow
            leading={<IconTile icon={ScrollText} />}
            label="Licenses"
            description="Open-source credits"
            onPress={() => router.navigate('/about/licenses')}
          />
        </ListCard>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center' },
  appName: { marginTop: 12 },
});

import { useRouter } from 'expo-router';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { ListRow } from '../../components/layout/list-row';
import { NavigationHeader } from '../../components/layout/navigation-header';
import { Screen, ScreenScrollView } from '../../components/layout/screen';
import { AppearanceSection } from './appearance-section';
import { ProfileCard } from './profile-card';
import { ReminderSection } from './reminder-section';
import { SettingsSection } from './settings-section';
import { WardrobeSection } from './wardrobe-section';

export function SettingsScreen(): ReactNode {
  const router = useRouter();
  return (
    <Screen>
      <NavigationHeader title="Settings" />
      <ScreenScrollView>
        <ProfileCard />
        <AppearanceSection />
        <ReminderSection />
        <WardrobeSection />
        <SettingsSection title="Start over">
          <ListRow
            icon={CirclePlay}
            label="Replay tutorial"
            onPress={() => router.navigate('/tutorial')}
          />
          <ListRow
            icon={Trash}
            label="Erase all data"
            isDestructive
            onPress={() => router.navigate('/settings/erase')}
          />
        </SettingsSection>
      </ScreenScrollView>
    </Screen>
  );
}

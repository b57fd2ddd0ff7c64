import { useRouter } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactNode } from 'react';

import { EmptyClosetArtwork } from '../../components/empty-closet-artwork';
import { EmptyState } from '../../components/layout/empty-state';
import { NavigationHeader } from '../../components/layout/navigation-header';
import { Screen, ScreenScrollView } from '../../components/layout/screen';
import type { Wardrobe } from '../../domain/wardrobe/wardrobe';
import { PreviousWardrobeCard } from './previous-wardrobe-card';

export function EmptyStep({ wardrobe }: { wardrobe: Wardrobe }): ReactNode {
  const router = useRouter();
  return (
    <Screen>
      <NavigationHeader title="Backup" />
      <ScreenScrollView>
        <EmptyState
          artwork={<EmptyClosetArtwork />}
          title="Nothing to back up yet"
          message="Add some clothes first, or bring your wardrobe over from another phone."
          action={{
            icon: ArchiveRestore,
            label: 'Restore a backup',
            onPress: () => router.navigate('/restore'),
          }}
        />
        <PreviousWardrobeCard currentWardrobe={wardrobe} />
      </ScreenScrollView>
    </Screen>
  );
}

import { useRouter } from 'expo-router';
import { useAtomValue } from 'jotai';
import Pin from 'lucide-react-native/icons/pin';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '../../../components/icon-tile';
import { ListCard } from '../../../components/layout/card';
import { ScrollingEmptyState } from '../../../components/layout/empty-state';
import { ListRow } from '../../../components/layout/list-row';
import { ScreenList } from '../../../components/layout/screen-list';
import { SectionHeader } from '../../../components/layout/section-header';
import { useHasCompactHeight } from '../../../components/use-has-compact-height';
import { groupPackingLists, type ScheduleStatus } from '../../../domain/packing/packing-schedule';
import { todayAtom } from '../../../state/app-store';
import { packingListsAtom } from '../../../state/wardrobe-atoms';
import { PackingArtwork } from './packing-artwork';
import { PackingListCard } from './packing-list-card';

const STATUS_TITLES: Record<ScheduleStatus, string> = {
  current: 'Traveling now',
  upcoming: 'Upcoming',
  past: 'Past trips',
};

export function PackingOverview(): ReactNode {
  const router = useRouter();
  const hasCompactHeight = useHasCompactHeight();
  const groups = groupPackingLists(useAtomValue(packingListsAtom), useAtomValue(todayAtom));
  const openDefaultRows = (): void => router.navigate('/packing/defaults');

  if (groups.length === 0) {
    return (
      <ScrollingEmptyState
        artwork={<PackingArtwork size={hasCompactHeight ? 96 : undefined} />}
        title="No trips yet"
        message="Pick your dates and get a checklist made for the trip."
        action={{ label: 'Plan a trip', onPress: () => router.navigate('/packing/new') }}
        secondaryAction={{ label: 'Always pack', icon: Pin, onPress: openDefaultRows }}
      />
    );
  }

  const entries = groups.flatMap(({ status, packingLists }) =>
    packingLists.map((packingList, index) => ({
      id: packingList.id,
      groupTitle: index === 0 ? STATUS_TITLES[status] : null,
      packingList,
    })),
  );
  return (
    <ScreenList
      data={entries}
      keyExtractor={({ id }) => id}
      recycleItems={false}
      estimatedItemSize={160}
      renderItem={({ item: { groupTitle, packingList } }) => (
        <>
          {groupTitle !== null && <SectionHeader title={groupTitle} />}
          <PackingListCard packingList={packingList} />
        </>
      )}
      ListFooterComponent={
        <View style={styles.footer}>
          <ListCard>
            <ListRow
              label="Always pack"
              description="Things that join every new list"
              leading={<IconTile icon={Pin} />}
              onPress={openDefaultRows}
            />
          </ListCard>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: 12 } });

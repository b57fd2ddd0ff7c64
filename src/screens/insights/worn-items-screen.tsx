import { useLocalSearchParams, useRouter } from 'expo-router';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyClosetArtwork } from '../../components/empty-closet-artwork';
import { ItemTile } from '../../components/item-tile';
import { ScrollingEmptyState } from '../../components/layout/empty-state';
import { HeadingGroup } from '../../components/layout/heading-group';
import { NavigationHeader } from '../../components/layout/navigation-header';
import { Screen } from '../../components/layout/screen';
import { TileGrid } from '../../components/layout/tile-grid';
import { useHasLargeText } from '../../components/use-has-large-text';
import { formatElapsedTime } from '../../domain/dates/format-date';
import type { WearPeriod } from '../../domain/insights/insights';
import { sortByLastWear, type DatedItemUsage } from '../../domain/insights/item-usage';
import { formatCount } from '../../domain/text/format-count';
import { todayAtom } from '../../state/app-store';
import { useInsights } from './use-insights';

/** Shows the wear period in the search parameter `dayCount`, or the first period if none matches. */
export function WornItemsScreen(): ReactNode {
  const { dayCount } = useLocalSearchParams<{ dayCount?: string }>();
  const periods = useInsights()?.wearPeriods ?? [];
  const period = periods.find((candidate) => candidate.dayCount === Number(dayCount)) ?? periods[0];
  return (
    <Screen>
      <NavigationHeader title="Closet in use" />
      {period && <WornItemGrid {...period} />}
    </Screen>
  );
}

function WornItemGrid({ dayCount, usages }: WearPeriod): ReactNode {
  const router = useRouter();
  const today = useAtomValue(todayAtom);
  const columnCount = useHasLargeText() ? 2 : 3;

  function renderTile({ item, lastWornOn }: DatedItemUsage, size: number): ReactNode {
    return (
      <ItemTile
        item={item}
        size={size}
        caption={formatElapsedTime(lastWornOn, today)}
        onPress={() => router.navigate(`/items/${item.id}`)}
      />
    );
  }

  if (usages.length === 0) {
    return (
      <ScrollingEmptyState
        artwork={<EmptyClosetArtwork />}
        title="Nothing logged lately"
        message={`What you've worn in the last ${dayCount} days shows up here.`}
        action={{ label: 'Log what you wore', onPress: () => router.navigate('/wear/log') }}
      />
    );
  }
  return (
    <TileGrid
      records={sortByLastWear(usages).map((usage) => ({ ...usage, id: usage.item.id }))}
      columnCount={columnCount}
      renderTile={renderTile}
      header={
        <View style={styles.header}>
          <HeadingGroup
            title={`The last ${dayCount} days`}
            titleVariant="title"
            subtitle={`You wore ${formatCount(usages.length, 'item')}`}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ header: { paddingTop: 8, paddingBottom: 12 } });

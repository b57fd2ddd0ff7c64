import { useIsFocused, useRouter } from 'expo-router';
import { useAtomValue } from 'jotai';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '../../components/layout/headers';
import { ScreenList } from '../../components/layout/screen-list';
import { SCREEN_MARGIN } from '../../components/theme/tokens';
import { useBackButton } from '../../components/use-back-button';
import type { Outfit } from '../../domain/outfits/outfit';
import { sortOutfitsByNewest, type OutfitFilter } from '../../domain/outfits/outfit-filter';
import { groupOutfitsByOccasion, type OutfitGroup } from '../../domain/outfits/outfit-groups';
import { outfitsAtom } from '../../state/wardrobe-atoms';
import { OutfitCarousel } from '../shared/outfits/outfit-carousel';
import { OutfitGrid } from '../shared/outfits/outfit-grid';
import { OutfitSearch } from '../shared/outfits/outfit-search';
import { DuePlanPrompts, type DayOpenProps } from './due-plan-prompts';

const COLUMN_COUNT = 2;
const ESTIMATED_GROUP_HEIGHT = 276;

export function SavedOutfits({ onDayOpen }: DayOpenProps): ReactNode {
  return (
    <OutfitSearch
      outfits={sortOutfitsByNewest(useAtomValue(outfitsAtom))}
      renderResults={(outfits, filter) => (
        <OutfitResults outfits={outfits} filter={filter} onDayOpen={onDayOpen} />
      )}
    />
  );
}

interface OutfitResultsProps extends DayOpenProps {
  outfits: readonly Outfit[];
  filter: OutfitFilter;
}

/** One carousel for each occasion. Filtered outfits and an expanded occasion are a grid. */
function OutfitResults({ outfits, filter, onDayOpen }: OutfitResultsProps): ReactNode {
  const router = useRouter();
  const [expandedGroupId, setExpandedGroupId] = useState<OutfitGroup['id'] | null>(null);
  const groups = groupOutfitsByOccasion(outfits);
  const isFiltered = filter.isFavoriteOnly || filter.query.trim() !== '';
  const expandedGroup = isFiltered ? undefined : groups.find(({ id }) => id === expandedGroupId);
  const collapseGroup = (): void => setExpandedGroupId(null);
  useBackButton(useIsFocused() && expandedGroup !== undefined, collapseGroup);

  if (!isFiltered && !expandedGroup) {
    return (
      <GroupList
        groups={groups}
        filter={filter}
        onExpand={setExpandedGroupId}
        onDayOpen={onDayOpen}
      />
    );
  }
  return (
    <>
      {expandedGroup && (
        <View style={styles.margins}>
          <SectionHeader
            title={expandedGroup.title}
            action={{ label: 'All occasions', onPress: collapseGroup }}
          />
        </View>
      )}
      <OutfitGrid
        outfits={expandedGroup?.outfits ?? outfits}
        columnCount={COLUMN_COUNT}
        filter={filter}
        onOutfitPress={(outfit) => router.navigate(`/outfits/${outfit.id}`)}
      />
    </>
  );
}

interface GroupListProps extends DayOpenProps {
  groups: readonly OutfitGroup[];
  filter: OutfitFilter;
  onExpand: (groupId: OutfitGroup['id']) => void;
}

function GroupList({ groups, filter, onExpand, onDayOpen }: GroupListProps): ReactNode {
  function renderGroup({ item: { id, title, outfits } }: { item: OutfitGroup }): ReactNode {
    const expandAction = {
      label: `See all ${outfits.length}`,
      accessibilityLabel: `See all ${outfits.length}, ${title}`,
      onPress: () => onExpand(id),
    };
    return (
      <View style={[styles.margins, styles.group]}>
        <SectionHeader
          title={title}
          action={outfits.length > COLUMN_COUNT ? expandAction : undefined}
        />
        <OutfitCarousel outfits={outfits} columnCount={COLUMN_COUNT} />
      </View>
    );
  }

  return (
    <ScreenList
      scrollResetKey={filter}
      horizontalPadding={0}
      data={groups}
      keyExtractor={(group) => group.id}
      renderItem={renderGroup}
      estimatedItemSize={ESTIMATED_GROUP_HEIGHT}
      recycleItems={false}
      ListHeaderComponent={<DuePlanPrompts onDayOpen={onDayOpen} />}
      ListHeaderComponentStyle={styles.margins}
    />
  );
}

const styles = StyleSheet.create({
  margins: { paddingHorizontal: SCREEN_MARGIN },
  group: { paddingBottom: 6 },
});

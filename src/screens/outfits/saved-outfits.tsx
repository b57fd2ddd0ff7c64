import { useIsFocused, useRouter } from 'expo-router';
import { useAtomValue } from 'jotai';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScreenList } from '../../components/layout/screen-list';
import { SectionHeader } from '../../components/layout/section-header';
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

/** One carousel for each occasion. Filtered outfits, and an expanded or only group, are a grid. */
function OutfitResults({ outfits, filter, onDayOpen }: OutfitResultsProps): ReactNode {
  const router = useRouter();
  const [expandedGroupId, setExpandedGroupId] = useState<OutfitGroup['id'] | null>(null);
  const groups = groupOutfitsByOccasion(outfits);
  const isFiltered = filter.isFavoriteOnly || filter.query.trim() !== '';
  const expandedGroup = isFiltered ? undefined : groups.find(({ id }) => id === expandedGroupId);
  const collapseGroup = (): void => setExpandedGroupId(null);
  useBackButton(useIsFocused() && expandedGroup !== undefined, collapseGroup);

  const gridProps = {
    columnCount: COLUMN_COUNT,
    filter,
    onOutfitPress: (outfit: Outfit) => router.navigate(`/outfits/${outfit.id}`),
  };
  if (isFiltered) return <OutfitGrid {...gridProps} outfits={outfits} />;
  if (expandedGroup) {
    return (
      <>
        <View style={styles.margins}>
          <SectionHeader
            title={expandedGroup.title}
            action={{ label: 'All occasions', onPress: collapseGroup }}
          />
        </View>
        <OutfitGrid {...gridProps} outfits={expandedGroup.outfits} />
      </>
    );
  }

  const prompts = <DuePlanPrompts onDayOpen={onDayOpen} />;
  const onlyGroup = groups.length === 1 ? groups[0] : undefined;
  if (onlyGroup) {
    const header = (
      <>
        {prompts}
        <SectionHeader title={onlyGroup.title} />
      </>
    );
    return <OutfitGrid {...gridProps} outfits={outfits} header={header} />;
  }
  return <GroupList groups={groups} header={prompts} onExpand={setExpandedGroupId} />;
}

interface GroupListProps {
  groups: readonly OutfitGroup[];
  header: ReactNode;
  onExpand: (groupId: OutfitGroup['id']) => void;
}

function GroupList({ groups, header, onExpand }: GroupListProps): ReactNode {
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
      horizontalPadding={0}
      data={groups}
      keyExtractor={(group) => group.id}
      renderItem={renderGroup}
      estimatedItemSize={ESTIMATED_GROUP_HEIGHT}
      recycleItems={false}
      ListHeaderComponent={<View style={styles.margins}>{header}</View>}
    />
  );
}

const styles = StyleSheet.create({
  margins: { paddingHorizontal: SCREEN_MARGIN },
  group: { paddingBottom: 6 },
});

import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Chip, ChipRow } from '../../components/controls/chip';
import { SearchField } from '../../components/controls/search-field';
import { NavigationHeader } from '../../components/layout/navigation-header';
import { NoResultsState } from '../../components/layout/no-results-state';
import { Screen } from '../../components/layout/screen';
import { SCREEN_MARGIN } from '../../components/theme/tokens';
import { GUIDE_TOPICS, type GuideTopic } from '../../domain/guides/guide-topics';
import { GUIDES } from '../../domain/guides/guides';
import { searchGuides } from '../../domain/guides/search-guides';
import { GuideList } from './guide-list';

const TOPIC_CHIP_LABELS: Record<GuideTopic, string> = {
  capsules: 'Capsules',
  colors: 'Color',
  style: 'Style',
  care: 'Care',
  laundry: 'Laundry',
  storage: 'Storage',
  seasons: 'Seasons',
  packing: 'Packing',
};

export function GuidesScreen(): ReactNode {
  const [query, setQuery] = useState('');
  const [selectedTopic, setSelectedTopic] = useState<GuideTopic | null>(null);
  const hasQuery = query.trim() !== '';
  const topicGuides = GUIDES.filter(
    ({ topic }) => selectedTopic === null || topic === selectedTopic,
  );
  const guides = hasQuery ? searchGuides(topicGuides, query) : topicGuides;
  const emptyStateAction =
    selectedTopic === null
      ? { label: 'Show all guides', onPress: () => setQuery('') }
      : { label: 'Search all topics', onPress: () => setSelectedTopic(null) };

  return (
    <Screen>
      <NavigationHeader title="Guides" />
      <SearchField label="Search guides" value={query} onChange={setQuery} style={styles.search} />
      <ChipRow>
        <Chip
          role="radio"
          label="All"
          isSelected={selectedTopic === null}
          onPress={() => setSelectedTopic(null)}
        />
        {GUIDE_TOPICS.map((topic) => (
          <Chip
            key={topic}
            role="radio"
            label={TOPIC_CHIP_LABELS[topic]}
            isSelected={topic === selectedTopic}
            onPress={() => setSelectedTopic(topic)}
          />
        ))}
      </ChipRow>
      {guides.length > 0 ? (
        <GuideList
          guides={guides}
          hasTopicBanners={!hasQuery}
          scrollResetKey={`${selectedTopic}:${query}`}
        />
      ) : (
        <NoResultsState
          title="No guides found"
          message="Try a fabric, a garment or a problem, like wool, jeans or stains."
          action={emptyStateAction}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SCREEN_MARGIN, marginTop: 4, marginBottom: 8 },
});

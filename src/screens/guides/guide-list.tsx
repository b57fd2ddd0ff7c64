import { useRouter } from 'expo-router';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import { ScreenList } from '../../components/layout/screen-list';
import type { Guide } from '../../domain/guides/guide';
import { GUIDE_IDS_BY_TOPIC } from '../../domain/guides/guide-topics';
import { getReadGuideIds } from '../../domain/guides/read-guides';
import { guideProgressAtom } from '../../state/wardrobe-atoms';
import { GuideRow } from './guide-row';
import { TopicBanner } from './topic-banner';

const ESTIMATED_ROW_HEIGHT = 128;

interface GuideListProps {
  guides: readonly Guide[];
  /** Shows a banner above the first guide of each topic. */
  hasTopicBanners: boolean;
  scrollResetKey: string;
}

export function GuideList({ guides, hasTopicBanners, scrollResetKey }: GuideListProps): ReactNode {
  const router = useRouter();
  const readGuideIds = getReadGuideIds(useAtomValue(guideProgressAtom));

  const renderGuide = ({ item: guide }: { item: Guide }): ReactNode => (
    <>
      {hasTopicBanners && guide.id === GUIDE_IDS_BY_TOPIC[guide.topic][0] && (
        <TopicBanner topic={guide.topic} readGuideIds={readGuideIds} />
      )}
      <GuideRow
        guide={guide}
        isRead={readGuideIds.has(guide.id)}
        onPress={() => router.navigate(`/guides/${guide.id}`)}
      />
    </>
  );
  return (
    <ScreenList
      data={guides}
      keyExtractor={(guide) => guide.id}
      renderItem={renderGuide}
      estimatedItemSize={ESTIMATED_ROW_HEIGHT}
      scrollResetKey={scrollResetKey}
    />
  );
}

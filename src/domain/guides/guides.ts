import type { Guide } from './guide';
import { GUIDE_CONTENTS } from './guide-contents';
import { GUIDE_IDS_BY_TOPIC, GUIDE_TOPICS, type GuideId } from './guide-topics';

/** Import this only from the guide screens, which the router evaluates when they first open. */
export const GUIDES: readonly Guide[] = GUIDE_TOPICS.flatMap((topic) =>
  GUIDE_IDS_BY_TOPIC[topic].map((id) => ({ ...GUIDE_CONTENTS[id], id, topic })),
);

/**
 * Returns the first unread guide after `guideId`, wrapping around at the end of `GUIDES`. When all
 * others are read, returns the guide that follows `guideId`.
 */
export function findNextGuide(
  guideId: GuideId,
  readGuideIds: ReadonlySet<GuideId>,
): Guide | undefined {
  const index = GUIDES.findIndex((guide) => guide.id === guideId);
  const otherGuides = [...GUIDES.slice(index + 1), ...GUIDES.slice(0, index)];
  return otherGuides.find((guide) => !readGuideIds.has(guide.id)) ?? otherGuides[0];
}

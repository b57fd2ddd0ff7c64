import { memoizeByReference } from '../wardrobe/memoize-by-reference';
import type { GuideProgress } from './guide-progress';
import { GUIDE_IDS, type GuideId } from './guide-topics';

/** Returns the ids of the bundled guides that have a progress record. Unknown ids are ignored. */
export const getReadGuideIds = memoizeByReference(
  (guideProgress: readonly GuideProgress[]): ReadonlySet<GuideId> => {
    const recordedIds = new Set(guideProgress.map((progress) => progress.guideId));
    return new Set(GUIDE_IDS.filter((guideId) => recordedIds.has(guideId)));
  },
);

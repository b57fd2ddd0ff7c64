import { ACTION_POINTS, awardPoints } from '../rewards/points';
import {
  acceptTransition,
  type AcceptedTransition,
  type TransitionContext,
} from '../wardrobe/transition';
import type { Wardrobe } from '../wardrobe/wardrobe';
import type { GuideId } from './guide-topics';
import { getReadGuideIds } from './read-guides';

/** Records the first reading of `guideId` and awards its points. A repeat changes nothing. */
export function markGuideRead(
  wardrobe: Wardrobe,
  guideId: GuideId,
  context: TransitionContext,
): AcceptedTransition<undefined> {
  if (getReadGuideIds(wardrobe.guideProgress).has(guideId)) return acceptTransition(wardrobe);

  const progress = { id: context.generateId(), guideId, readAt: context.now };
  const guideProgress = [...wardrobe.guideProgress, progress];
  return acceptTransition(awardPoints({ ...wardrobe, guideProgress }, ACTION_POINTS.readGuide));
}

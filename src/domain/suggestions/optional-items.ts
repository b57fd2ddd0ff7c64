import type { Climate } from '../packing/packing-list';
import { coversTorso, isLayer, type ItemProfile } from './item-profile';
import type { PairRule } from './pair-rules';
import {
  MISMATCH_WEIGHTS,
  rankForOutfit,
  scoreWithOutfit,
  type Pools,
  type RankedItem,
} from './rank-items';
import { isCompatibleWithOutfit } from './search-outfits';

const MAX_CANDIDATE_COUNT = 30;
/** The most that the warmth levels of a top and a jacket add up to in mild weather. */
const MAX_MILD_WARMTH_SUM = 7;
/** An optional item that would lower the outfit's score by more than this is left out. */
const MIN_OUTFIT_SCORE = -1.5;
/** An outfit of this many items gets no bag and no accessory. A one-piece counts as two. */
const FULL_OUTFIT_ITEM_COUNT = 5;

function isUsefulAccessory(
  { tags, warmthLevel }: ItemProfile,
  outfit: readonly ItemProfile[],
  climate: Climate,
): boolean {
  if (tags.necktie)
    return (
      outfit.some((profile) => profile.tags.tailored) &&
      outfit.every((profile) => profile.formalityLevel >= 3)
    );
  if (tags.jewelry)
    return outfit.some((profile) => profile.slot === 'onePiece' || profile.tags.partywear);
  return (climate === 'cold' && warmthLevel >= 4) || (climate === 'hot' && warmthLevel === 1);
}

/** Adds the layer, bag and accessory that suit a complete outfit, where `pools` has them. */
export function addOptionalItems(
  requiredItems: readonly ItemProfile[],
  pools: Pools,
  climate: Climate,
  isMatchingPair: PairRule,
): ItemProfile[] {
  const outfit = [...requiredItems];
  const torsoWarmthLevel = outfit.find(coversTorso)?.warmthLevel ?? 0;
  const needsWarmth = climate === 'cold' || torsoWarmthLevel === 1;
  const isEssential = (profile: ItemProfile): boolean =>
    profile.tags.headCovering === true || (needsWarmth && isLayer(profile));
  // In a cold climate, a layer is accepted despite an occasion mismatch.
  const isSuitable = (profile: ItemProfile, mismatch: number): boolean =>
    mismatch === 0 ||
    (climate === 'cold' && isLayer(profile) && mismatch === MISMATCH_WEIGHTS.occasion);

  function addBestItem(...candidatePools: RankedItem[][]): void {
    const candidates = candidatePools
      .flatMap((pool) => pool.slice(0, MAX_CANDIDATE_COUNT))
      .filter(
        ({ profile, mismatch }) =>
          isSuitable(profile, mismatch) && isCompatibleWithOutfit(profile, outfit, isMatchingPair),
      );
    const bestItem = rankForOutfit(candidates, outfit).find(
      ({ profile }) => isEssential(profile) || scoreWithOutfit(profile, outfit) >= MIN_OUTFIT_SCORE,
    );
    if (bestItem) outfit.push(bestItem.profile);
  }

  const hasLayer = outfit.some((profile) => isLayer(profile) || profile.tags.suit);
  if (climate === 'mild' && !hasLayer) {
    const jackets = pools.outerwear.filter(
      ({ profile }) => profile.warmthLevel + torsoWarmthLevel <= MAX_MILD_WARMTH_SUM,
    );
    addBestItem(jackets, pools.midLayer);
  }
  if (climate === 'cold') addBestItem(pools.midLayer);

  addBestItem(pools.accessory.filter(({ profile }) => profile.tags.headCovering));
  const accessories = pools.accessory.filter(({ profile }) =>
    isUsefulAccessory(profile, outfit, climate),
  );
  const maxItemCount =
    FULL_OUTFIT_ITEM_COUNT - (outfit.some(({ slot }) => slot === 'onePiece') ? 1 : 0);
  // In a cold climate, accessories have priority over bags.
  for (const pool of climate === 'cold' ? [accessories, pools.bag] : [pools.bag, accessories]) {
    if (outfit.length < maxItemCount) addBestItem(pool);
  }
  return outfit;
}

import type { Climate } from '../packing/packing-list';
import { coversTorso, isLayer, type ItemProfile } from './item-profile';
import type { PairRule } from './pair-rules';
import { rankForOutfit, scoreWithOutfit, type Pools, type RankedItem } from './rank-items';
import { canJoinOutfit } from './search-outfits';

const MAX_CANDIDATE_COUNT = 30;
/** An optional item that would lower the outfit's score by more than this is left out. */
const MIN_OUTFIT_SCORE = -1.5;
/** An outfit of this many items gets no bag and no accessory. */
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

  function addBestItem(...candidatePools: RankedItem[][]): void {
    const candidates = candidatePools
      .flatMap((pool) => pool.slice(0, MAX_CANDIDATE_COUNT))
      .filter(
        ({ profile, mismatch }) => mismatch === 0 && canJoinOutfit(profile, outfit, isMatchingPair),
      );
    const bestItem = rankForOutfit(candidates, outfit).find(
      ({ profile }) =>
        profile.tags.headCovering || scoreWithOutfit(profile, outfit) >= MIN_OUTFIT_SCORE,
    );
    if (bestItem) outfit.push(bestItem.profile);
  }

  const torsoWarmthLevel = outfit.find(coversTorso)?.warmthLevel ?? 0;
  const hasLayer = outfit.some((profile) => isLayer(profile) || profile.tags.suit);
  if (climate === 'mild' && !hasLayer) {
    const jackets = pools.outerwear.filter(
      ({ profile }) => profile.warmthLevel + torsoWarmthLevel <= 7,
    );
    addBestItem(jackets, pools.midLayer);
  }
  if (climate === 'cold') addBestItem(pools.midLayer);

  addBestItem(pools.accessory.filter(({ profile }) => profile.tags.headCovering));
  const accessories = pools.accessory.filter(({ profile }) =>
    isUsefulAccessory(profile, outfit, climate),
  );
  // A scarf matters more than a bag in the cold.
  for (const pool of climate === 'cold' ? [accessories, pools.bag] : [pools.bag, accessories]) {
    if (outfit.length < FULL_OUTFIT_ITEM_COUNT) addBestItem(pool);
  }
  return outfit;
}

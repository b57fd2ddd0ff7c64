import { haveColorConflict } from './color-rules';
import { isBaseItem, isClothing, type ItemProfile } from './item-profile';
import { hasStyleConflict, haveLowContrast, MAX_FORMALITY_GAP } from './style-conflicts';

function scoreColors(first: ItemProfile, second: ItemProfile): number {
  if (first.mainColor === undefined || second.mainColor === undefined) return 0;
  if (first.mainColor === second.mainColor) {
    if (isClothing(first) && isClothing(second)) return first.mainColor === 'black' ? -0.3 : -2.5;
    // An equal color on shoes, a bag or an accessory is a bonus.
    return isClothing(first) || isClothing(second) ? 0.2 : 0.8;
  }
  if (haveLowContrast(first, second)) return isBaseItem(first) && isBaseItem(second) ? -2.5 : -1;
  return first.accentColor && second.accentColor ? -0.7 : 0;
}

function scoreSharedStyle({ slot, tags }: ItemProfile, other: ItemProfile): number {
  if (tags.partywear && other.tags.heeled) return 1;
  if (tags.partywear && other.tags.preppy) return -2;
  if (slot === 'bottom' && tags.rugged && other.tags.preppy && !other.tags.boots) return -1.5;
  return slot === 'bottom' && tags.athletic && !other.tags.sporty ? -1 : 0;
}

/** Returns the compatibility of two items: 0 is neutral, and a negative score is worse. */
export function scorePair(first: ItemProfile, second: ItemProfile): number {
  if (haveColorConflict(first.accentColor, second.accentColor)) return -10;
  if (hasStyleConflict(first, second)) return -5;
  const formalityGap = Math.abs(first.formalityLevel - second.formalityLevel);
  const formalityScore = formalityGap >= MAX_FORMALITY_GAP ? -0.7 : 0;
  const styleScore = scoreSharedStyle(first, second) + scoreSharedStyle(second, first);
  return scoreColors(first, second) + formalityScore + styleScore;
}

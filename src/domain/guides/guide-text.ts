import { memoizeByReference } from '../wardrobe/memoize-by-reference';
import type { GuideBlock, GuideContent } from './guide';

const WORDS_PER_MINUTE = 200;

function listBlockTexts(block: GuideBlock): readonly string[] {
  if ('text' in block) return [block.text];
  if ('caption' in block) return [block.caption];
  return block.entries.flat();
}

/** Returns every text in the body of `guide`, in reading order. */
export function listBodyTexts(guide: GuideContent): string[] {
  return guide.blocks.flatMap(listBlockTexts);
}

export const countGuideWords = memoizeByReference(
  (guide: GuideContent): number => listBodyTexts(guide).join(' ').split(' ').length,
);

export function formatReadingTime(guide: GuideContent): string {
  return `${Math.ceil(countGuideWords(guide) / WORDS_PER_MINUTE)} min read`;
}

import { containsAllWords, normalizeSearchText } from '../text/search-text';
import { memoizeByReference } from '../wardrobe/memoize-by-reference';
import type { Guide } from './guide';
import { listBodyTexts } from './guide-text';
import { GUIDE_TOPIC_LABELS } from './guide-topics';

/** Prefixes each word with a space, so "red" matches the start of a word and not "tailored". */
function listPrefixedWords(text: string): string[] {
  const words = normalizeSearchText(text).match(/[^\s.,:;!?"()/°-]+/g) ?? [];
  return words.map((word) => ` ${word}`);
}

/** Returns the searchable texts of `guide` by descending rank. Each contains the one before it. */
const getSearchTexts = memoizeByReference((guide: Guide): string[] => {
  const overview = `${guide.title} ${guide.summary} ${GUIDE_TOPIC_LABELS[guide.topic]}`;
  const fullText = `${overview} ${listBodyTexts(guide).join(' ')}`;
  return [guide.title, overview, fullText].map((text) => listPrefixedWords(text).join(''));
});

/** Returns the `guides` that contain every word of `query`: title matches first, body matches last. */
export function searchGuides(guides: readonly Guide[], query: string): Guide[] {
  const words = listPrefixedWords(query);
  return guides
    .map((guide) => ({
      guide,
      rank: getSearchTexts(guide).findIndex((text) => containsAllWords(text, words)),
    }))
    .filter(({ rank }) => rank !== -1)
    .sort((first, second) => first.rank - second.rank)
    .map(({ guide }) => guide);
}

import { sumValues } from '../collections/sum-values';
import { containsAllWords, normalizeSearchText } from '../text/search-text';
import { memoizeByReference } from '../wardrobe/memoize-by-reference';
import type { Guide } from './guide';
import { listBodyTexts } from './guide-text';
import { GUIDE_TOPIC_LABELS } from './guide-topics';

/** The extra weight of a match in the title, summary or topic, relative to one in the body. */
const OVERVIEW_MATCH_WEIGHT = 20;

/** Prefixes each word with a space, so "red" matches the start of a word and not "tailored". */
function listPrefixedWords(text: string): string[] {
  const words = normalizeSearchText(text).match(/[^\s.,:;!?"()/°-]+/g) ?? [];
  return words.map((word) => ` ${word}`);
}

function createSearchText(texts: readonly string[]): string {
  return listPrefixedWords(texts.join(' ')).join('');
}

const getSearchTexts = memoizeByReference((guide: Guide) => {
  const overview = createSearchText([guide.title, guide.summary, GUIDE_TOPIC_LABELS[guide.topic]]);
  return { overview, fullText: overview + createSearchText(listBodyTexts(guide)) };
});

function countMatches(text: string, words: readonly string[]): number {
  return sumValues(words.map((word) => text.split(word).length - 1));
}

function calculateRelevance(guide: Guide, words: readonly string[]): number {
  const { overview, fullText } = getSearchTexts(guide);
  return OVERVIEW_MATCH_WEIGHT * countMatches(overview, words) + countMatches(fullText, words);
}

/** Returns the `guides` that contain every word of `query`, by descending relevance. */
export function searchGuides(guides: readonly Guide[], query: string): Guide[] {
  const words = listPrefixedWords(query);
  return guides
    .filter((guide) => containsAllWords(getSearchTexts(guide).fullText, words))
    .map((guide) => ({ guide, relevance: calculateRelevance(guide, words) }))
    .sort((first, second) => second.relevance - first.relevance)
    .map(({ guide }) => guide);
}

import { SEASON_PRESETS, type Season } from '../../dates/season';
import { memoizeByText } from './memoize-by-text';
import { createPhraseIndex, findPhrases, hasOnlyPhrases } from './phrases';

const SEASON_INDEX = createPhraseIndex<keyof typeof SEASON_PRESETS>({
  spring: 'spring, spr, sp',
  summer: 'summer, sum, su, hot, hot weather',
  autumn: 'autumn, fall, aut, au, fa',
  winter: 'winter, win, wi',
  warm: 'ss, s/s, warm, warm weather',
  cold: 'aw, a/w, fw, f/w, cold, cold weather, cool, cool weather',
  mild: 'transitional, mid season, mild',
  notWinter: `spring to autumn, spring to fall, spring through autumn, spring through fall, not winter,
    except winter, all but winter, all except winter`,
  notSummer: `autumn to spring, fall to spring, autumn through spring, fall through spring, not summer,
    except summer, all but summer, all except summer`,
  allYear: `all, any, all year, all year round, year round, yearround, all seasons, any season,
    every season, four seasons, 4 seasons, seasonless, always`,
});

const RANGE_DASH = /\b(spring|autumn|fall)\s*[-–—]\s*(?=spring|autumn|fall)/gi;
const NEGATION = /\b(?:no|not|never|except|but)\b/i;

/** Returns an empty array for all year, and null when `text` names no season. */
export const parseSeasons = memoizeByText((text): readonly Season[] | null => {
  const terms = findPhrases(text.replace(RANGE_DASH, '$1 to '), SEASON_INDEX).map(
    ({ value }) => value,
  );
  if (NEGATION.test(text)) {
    const term = terms.find((candidate) => candidate === 'notWinter' || candidate === 'notSummer');
    return term ? SEASON_PRESETS[term] : null;
  }
  if (terms.length === 0) return null;
  if (terms.includes('allYear')) return [];
  return [...new Set(terms.flatMap<Season>((term) => SEASON_PRESETS[term]))];
});

export function isSeasonName(text: string): boolean {
  return hasOnlyPhrases(text, SEASON_INDEX);
}

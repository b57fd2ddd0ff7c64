import { addDays } from '../../src/domain/dates/local-date';
import { SEASONS, type Season } from '../../src/domain/dates/season';
import type { Item } from '../../src/domain/items/item';
import { describeMissingItems } from '../../src/domain/suggestions/missing-items';
import { createSuggestionContext } from '../../src/domain/suggestions/suggestion-context';
import { startSession } from '../../src/domain/suggestions/suggestion-session';
import { selectRecords } from '../../src/domain/wardrobe/records';
import type { WearEntry } from '../../src/domain/wear/wear-entry';
import { exitWithError } from '../command-line';
import { readCsvFile } from './read-csv-file';

const MAX_DAY_COUNT = 3650;
/** Fixed dates make the output reproducible. The season stays the same for all DAY_COUNT days. */
const START_DATES: Record<Season, string> = {
  spring: '2027-03-01',
  summer: '2027-06-01',
  autumn: '2027-09-01',
  winter: '2027-12-01',
};

const [filePath, seasonText, dayCountText, ...extraArguments] = process.argv.slice(2);
if (filePath === undefined || dayCountText === undefined || extraArguments.length > 0) {
  exitWithError('Usage: npm run inspect:suggestions -- FILE SEASON DAY_COUNT');
}
const season =
  SEASONS.find((candidate) => candidate === seasonText?.toLowerCase()) ??
  exitWithError(`SEASON must be one of ${SEASONS.join(', ')}, received ${seasonText}`);
const dayCount = Number(dayCountText);
if (!Number.isInteger(dayCount) || dayCount < 1 || dayCount > MAX_DAY_COUNT) {
  exitWithError(
    `DAY_COUNT must be an integer from 1 to ${MAX_DAY_COUNT}, received ${dayCountText}`,
  );
}

const createdAt = `${START_DATES[season]}T00:00:00.000Z`;
const items = readCsvFile(filePath).items.map((fields, index): Item => ({
  ...fields,
  id: `item-${index}`,
  createdAt,
  updatedAt: createdAt,
}));

let wearEntries: readonly WearEntry[] = [];
for (let dayIndex = 0; dayIndex < dayCount; dayIndex += 1) {
  const date = addDays(START_DATES[season], dayIndex);
  const context = createSuggestionContext(
    { items, wearEntries, excludedItemPairs: [] },
    date,
    season,
  );
  const { itemIds, climate } = startSession(context, date);
  if (itemIds.length === 0) {
    const { title, message } = describeMissingItems(context, climate);
    console.error(`${title}. ${message}`);
    break;
  }
  wearEntries = [
    ...wearEntries,
    { id: `wear-${dayIndex}`, date, itemIds: [...itemIds], outfitId: null, createdAt },
  ];
}
console.log(
  JSON.stringify(
    wearEntries.map(({ itemIds }) => selectRecords(items, itemIds)),
    null,
    2,
  ),
);

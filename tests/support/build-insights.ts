import { addDays } from '../../src/domain/dates/local-date';
import { calculateInsights } from '../../src/domain/insights/insights';
import { getWearStatistics } from '../../src/domain/wear/wear-statistics';
import { buildItem, buildWearEntry, TEST_TODAY } from './builders';

/** Builds an item that was created `ageDays` before TEST_TODAY. */
export function buildAgedItem(ageDays, overrides = {}) {
  return buildItem({ createdAt: `${addDays(TEST_TODAY, -ageDays)}T12:00:00.000Z`, ...overrides });
}

/** Builds one entry for each of `elapsedDayCounts`, counted back from TEST_TODAY. */
export function buildPastWearEntries(item, ...elapsedDayCounts) {
  return elapsedDayCounts.map((dayCount) =>
    buildWearEntry({ date: addDays(TEST_TODAY, -dayCount), itemIds: [item.id] }),
  );
}

export function buildInsights({ items, wearEntries = [], outfitCount = 0, season = 'winter' }) {
  const statistics = getWearStatistics(wearEntries);
  return calculateInsights({ items, outfitCount, statistics, today: TEST_TODAY, season });
}

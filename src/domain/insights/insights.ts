import type { LocalDate } from '../dates/local-date';
import type { Season } from '../dates/season';
import type { Item } from '../items/item';
import type { WearStatistics } from '../wear/wear-statistics';
import { calculateClosetValue, type ClosetValue } from './closet-value';
import {
  countItemsByCategory,
  countItemsByColor,
  countItemsByMonth,
  type CategoryCount,
  type ColorCount,
  type MonthCount,
} from './distributions';
import {
  calculateItemUsages,
  selectMostWornUsages,
  selectRecentUsages,
  type DatedItemUsage,
  type ItemUsage,
} from './item-usage';
import { selectNextStep, type NextStep } from './next-step';
import {
  calculateScoreCounts,
  calculateStyleScore,
  type ScoreCounts,
  type StyleScore,
} from './style-score';
import { groupUnderusedItems, type UnderusedGroups } from './underused-items';

const WEAR_PERIOD_DAY_COUNTS = [30, 90, 365];
const MOST_WORN_ITEM_COUNT = 10;

interface InsightsInput {
  /** Without archived items. */
  items: readonly Item[];
  outfitCount: number;
  statistics: WearStatistics;
  today: LocalDate;
  season: Season;
}

export interface WearPeriod {
  dayCount: number;
  /** The items worn in the period, unsorted. */
  usages: DatedItemUsage[];
}

export interface Insights {
  items: readonly Item[];
  scoreCounts: ScoreCounts;
  styleScore: StyleScore | null;
  nextStep: NextStep;
  underusedGroups: UnderusedGroups;
  mostWornUsages: ItemUsage[];
  wearPeriods: WearPeriod[];
  categoryCounts: CategoryCount[];
  colorCounts: ColorCount[];
  monthCounts: MonthCount[];
  closetValue: ClosetValue;
}

export function calculateInsights({
  items,
  outfitCount,
  statistics,
  today,
  season,
}: InsightsInput): Insights {
  const usages = calculateItemUsages(items, statistics, today);
  const scoreCounts = calculateScoreCounts(usages, outfitCount);
  return {
    items,
    scoreCounts,
    styleScore: calculateStyleScore(scoreCounts),
    nextStep: selectNextStep(usages, scoreCounts, season),
    underusedGroups: groupUnderusedItems(usages, season),
    mostWornUsages: selectMostWornUsages(usages, MOST_WORN_ITEM_COUNT),
    wearPeriods: WEAR_PERIOD_DAY_COUNTS.map((dayCount) => ({
      dayCount,
      usages: selectRecentUsages(usages, dayCount),
    })),
    categoryCounts: countItemsByCategory(usages),
    colorCounts: countItemsByColor(items),
    monthCounts: countItemsByMonth(items, today),
    closetValue: calculateClosetValue(items, statistics),
  };
}

import {
  buildCapsule,
  buildContext,
  buildItem,
  buildItems,
  buildOutfit,
  buildPackingList,
  buildPlannedOutfit,
  buildWardrobe,
  buildWearEntry,
  TEST_NOW,
} from '../../../tests/support/builders';
import { addDays } from '../dates/local-date';
import { GUIDE_IDS } from '../guides/guide-topics';
import { OCCASIONS } from '../outfits/outfit';
import { ACHIEVEMENTS } from './achievements';
import { unlockAchievements } from './unlock-achievements';

const getDate = (dayIndex) => addDays('2026-01-15', dayIndex);
const buildList = (length, buildRecord) => Array.from({ length }, (_, index) => buildRecord(index));
const buildEntry = (dayIndex, overrides = {}) =>
  buildWearEntry({ date: getDate(dayIndex), itemIds: ['shirt'], ...overrides });
const buildGuideProgress = (guideId) => ({ id: guideId, guideId, readAt: TEST_NOW });

/** Returns `count` records with `overrides`, and one default record that must not be counted. */
const buildMatches = (count, buildRecord, overrides) => [
  ...buildList(count, () => buildRecord(overrides)),
  buildRecord(),
];

const buildDefaultItems = (count) => ({ items: buildItems(count) });
const buildPhotoItems = (count) => ({
  items: buildMatches(count, buildItem, { photoFileName: 'photo.jpg' }),
});
const buildColoredItems = (count) => ({
  items: buildMatches(count, buildItem, { colors: ['navy', 'red'] }),
});
const buildFavorites = (count) => ({ items: buildMatches(count, buildItem, { favorite: true }) });
const buildOutfits = (count) => ({ outfits: buildList(count, () => buildOutfit()) });
const buildOccasions = (count) => ({
  outfits: buildMatches(2, buildOutfit, { occasions: OCCASIONS.slice(0, count) }),
});
const buildLoggedDays = (count) => ({
  wearEntries: buildList(count, (index) => [buildEntry(2 * index), buildEntry(2 * index)]).flat(),
});
const buildStreak = (count) => ({
  wearEntries: [buildEntry(count + 1), ...buildList(count, buildEntry), buildEntry(-2)],
});
const buildSeasons = (count) => ({
  wearEntries: [buildEntry(365), ...buildList(count, (index) => buildEntry(91 * index))],
});
const buildOutfitWear = (count) => ({
  wearEntries: [
    buildEntry(-1, { outfitId: 'other' }),
    ...buildList(count, (index) => buildEntry(index, { outfitId: 'outfit' })),
  ],
});
const buildItemWear = (count) => ({
  wearEntries: [buildEntry(-1, { itemIds: ['other'] }), ...buildList(count, buildEntry)],
});
const buildWornItems = (count) => ({
  wearEntries: buildList(2 * count, (index) =>
    buildEntry(index, { itemIds: [`item-${index % count}`] }),
  ),
});
const buildWearGap = (dayCount) => ({
  wearEntries: [buildEntry(-5), buildEntry(0), buildEntry(dayCount)],
});
const buildPlannedDays = (count) => ({
  plannedOutfits: buildList(2 * count, (index) =>
    buildPlannedOutfit({ date: getDate(index % count) }),
  ),
});
const buildCapsules = (count) => ({
  capsules: buildMatches(count, buildCapsule, { completedAt: TEST_NOW }),
});
const buildPackingLists = (count) => ({
  packingLists: buildMatches(count, buildPackingList, { completedAt: TEST_NOW }),
});
const buildReadGuides = (count) => ({
  guideProgress: ['unknown', ...GUIDE_IDS.slice(0, count)].map(buildGuideProgress),
});
const buildReadTopics = (count) => buildReadGuides(5 * (count - 1) + 1);

const THRESHOLD_CASES = [
  ['first-item', 1, buildDefaultItems],
  ['ten-items', 10, buildDefaultItems],
  ['thirty-items', 30, buildDefaultItems],
  ['five-photos', 5, buildPhotoItems],
  ['fifteen-colored-items', 15, buildColoredItems],
  ['three-favorites', 3, buildFavorites],
  ['first-outfit', 1, buildOutfits],
  ['ten-outfits', 10, buildOutfits],
  ['four-occasions', 4, buildOccasions],
  ['first-wear', 1, buildLoggedDays],
  ['seven-day-streak', 7, buildStreak],
  ['thirty-days', 30, buildLoggedDays],
  ['thirty-day-streak', 30, buildStreak],
  ['hundred-days', 100, buildLoggedDays],
  ['four-seasons', 4, buildSeasons],
  ['outfit-worn-twice', 2, buildOutfitWear],
  ['item-worn-ten-times', 10, buildItemWear],
  ['twenty-items-worn', 20, buildWornItems],
  ['item-worn-after-gap', 90, buildWearGap],
  ['outfit-worn-ten-times', 10, buildOutfitWear],
  ['item-worn-thirty-times', 30, buildItemWear],
  ['first-plan', 1, buildPlannedDays],
  ['five-planned-days', 5, buildPlannedDays],
  ['first-capsule', 1, buildCapsules],
  ['three-capsules', 3, buildCapsules],
  ['first-packing-list', 1, buildPackingLists],
  ['five-packing-lists', 5, buildPackingLists],
  ['first-guide', 1, buildReadGuides],
  ['all-guide-topics', 8, buildReadTopics],
  ['all-guides', 40, buildReadGuides],
];

function applyUnlocks(collections) {
  return unlockAchievements(buildWardrobe(collections), buildContext()).wardrobe;
}

function listUnlockedIds(collections) {
  return applyUnlocks(collections).unlocks.map((unlock) => unlock.achievementId);
}

describe.each(THRESHOLD_CASES)('%s with a threshold of %i', (id, threshold, buildCollections) => {
  it('unlocks at the threshold', () => {
    expect(listUnlockedIds(buildCollections(threshold))).toContain(id);
  });

  it('stays locked one below the threshold', () => {
    expect(listUnlockedIds(buildCollections(threshold - 1))).not.toContain(id);
  });
});

describe('unlockAchievements', () => {
  it('has a threshold case for every achievement', () => {
    expect(THRESHOLD_CASES.map(([id]) => id)).toEqual(ACHIEVEMENTS.map(({ id }) => id));
  });

  it('records context.now as unlockedAt', () => {
    expect(applyUnlocks(buildDefaultItems(1)).unlocks).toMatchObject([
      { achievementId: 'first-item', unlockedAt: '2027-01-22T12:00:00.000Z' },
    ]);
  });

  it('awards no points for the first item', () => {
    expect(applyUnlocks(buildDefaultItems(1)).settings.points).toBe(0);
  });

  it('adds the points of all simultaneous unlocks', () => {
    expect(
      applyUnlocks({ ...buildDefaultItems(30), settings: { points: 150 } }).settings.points,
    ).toBe(180);
  });

  it('returns the same wardrobe when every met achievement is already unlocked', () => {
    const wardrobe = applyUnlocks(buildDefaultItems(10));
    expect(unlockAchievements(wardrobe, buildContext()).wardrobe).toBe(wardrobe);
  });

  it('keeps unlocks after their records are deleted', () => {
    const wardrobe = applyUnlocks(buildDefaultItems(10));
    expect(listUnlockedIds({ ...wardrobe, items: [] })).toEqual(['first-item', 'ten-items']);
  });

  it('ignores importedWearCount', () => {
    expect(listUnlockedIds({ items: [buildItem({ importedWearCount: 50 })] })).toEqual([
      'first-item',
    ]);
  });
});

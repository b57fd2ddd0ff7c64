import {
  buildContext,
  buildOutfit,
  buildPlannedOutfit,
  TEST_TODAY,
} from '../../../tests/support/builders';
import {
  buildOutfitWardrobe,
  OFFICE_RECORD,
  OFFICE_WEAR_ENTRIES,
} from '../../../tests/support/outfit-wardrobe';
import { getWearStatistics } from './wear-statistics';
import { logWear } from './wear-transitions';

const context = buildContext();
const wornWardrobe = buildOutfitWardrobe({ wearEntries: OFFICE_WEAR_ENTRIES });

describe('logWear', () => {
  it('stores the items that the outfit has at that time', () => {
    const { wardrobe } = logWear(
      buildOutfitWardrobe(),
      { outfitId: 'dinner' },
      '2027-01-20',
      context,
    );

    expect(wardrobe.wearEntries).toMatchObject([
      { date: '2027-01-20', outfitId: 'dinner', itemIds: ['dress', 'boots'] },
    ]);
  });

  it('skips repeated and deleted loose items', () => {
    const itemIds = ['shirt', 'deleted', 'shirt'];

    const { wardrobe } = logWear(buildOutfitWardrobe(), { itemIds }, TEST_TODAY, context);

    expect(wardrobe.wearEntries).toMatchObject([{ outfitId: null, itemIds: ['shirt'] }]);
  });

  it.each([
    [['boots', 'dress'], 'dinner'],
    [['boots', 'dress', 'shirt'], null],
    [['dress'], null],
  ])('links the loose items %j to the outfit %s', (itemIds, expectedOutfitId) => {
    const { wardrobe } = logWear(buildOutfitWardrobe(), { itemIds }, TEST_TODAY, context);

    expect(wardrobe.wearEntries[0].outfitId).toBe(expectedOutfitId);
  });

  it('rejects an already logged item that is the only item of an outfit', () => {
    const wardrobe = { ...wornWardrobe, outfits: [buildOutfit({ itemIds: ['boots'] })] };

    expect(logWear(wardrobe, { itemIds: ['boots'] }, TEST_TODAY, context).reason).toBe(
      'alreadyWorn',
    );
  });

  it('logs two outfits on one day', () => {
    const { wardrobe } = logWear(wornWardrobe, { outfitId: 'dinner' }, TEST_TODAY, context);

    const statistics = getWearStatistics(wardrobe.wearEntries);
    expect(statistics.entriesByDate.get(TEST_TODAY)).toHaveLength(2);
  });

  it('counts one date for an item in two outfits of the same day', () => {
    const { wardrobe } = logWear(wornWardrobe, { outfitId: 'dinner' }, TEST_TODAY, context);

    const statistics = getWearStatistics(wardrobe.wearEntries);
    expect(statistics.datesByItemId.get('boots')).toEqual(['2027-01-04', '2027-01-22']);
  });

  it('accepts loose items when one of them is new for that day', () => {
    const result = logWear(wornWardrobe, { itemIds: ['boots', 'dress'] }, TEST_TODAY, context);

    expect(result.status).toBe('accepted');
  });

  it.each([
    [{ outfitId: 'office' }, TEST_TODAY, 'Already logged for today'],
    [{ itemIds: ['boots'] }, '2027-01-04', 'Already logged for Jan 4'],
    [{ outfitId: 'dinner' }, '2027-01-23', "That day hasn't come yet"],
    [{ outfitId: 'deleted' }, TEST_TODAY, 'That outfit no longer exists'],
    [{ itemIds: ['deleted'] }, TEST_TODAY, 'That item is no longer in your closet'],
  ])('rejects %j on %s with "%s"', (selection, date, message) => {
    expect(logWear(wornWardrobe, selection, date, context)).toMatchObject({
      status: 'rejected',
      message,
    });
  });

  it('rejects an incomplete outfit', () => {
    const wardrobe = buildOutfitWardrobe({ outfits: [buildOutfit({ id: 'empty' })] });

    expect(logWear(wardrobe, { outfitId: 'empty' }, TEST_TODAY, context).reason).toBe(
      'outfitIncomplete',
    );
  });

  it.each([
    ['removes', { outfitId: 'office' }, 0],
    ['removes', { itemIds: ['boots', 'jeans', 'shirt'] }, 0],
    ['keeps', { outfitId: 'dinner' }, 1],
    ['keeps', { itemIds: ['boots'] }, 1],
  ])('%s the plan for the office outfit when logging %j', (_, selection, expectedPlanCount) => {
    const plannedWardrobe = buildOutfitWardrobe({
      plannedOutfits: [buildPlannedOutfit(OFFICE_RECORD)],
    });

    const { wardrobe } = logWear(plannedWardrobe, selection, TEST_TODAY, context);

    expect(wardrobe.plannedOutfits).toHaveLength(expectedPlanCount);
  });
});

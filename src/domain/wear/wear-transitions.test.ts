import {
  buildContext,
  buildOutfit,
  buildPlannedOutfit,
  buildWearEntry,
  TEST_TODAY,
} from '../../../tests/support/builders';
import { buildOutfitWardrobe, OFFICE_RECORD } from '../../../tests/support/outfit-wardrobe';
import { getItemLastWornOn, getItemWearCount, getWearStatistics } from './wear-statistics';
import { logWear, removeWearEntry, updateWearEntry } from './wear-transitions';

const context = buildContext();
const wornWardrobe = buildOutfitWardrobe({
  wearEntries: [
    buildWearEntry({ ...OFFICE_RECORD, id: 'earlier', date: '2027-01-04' }),
    buildWearEntry({ ...OFFICE_RECORD, id: 'latest', date: TEST_TODAY }),
  ],
});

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

  it('logs two outfits on one day and counts their shared shoes once', () => {
    const { wardrobe } = logWear(wornWardrobe, { outfitId: 'dinner' }, TEST_TODAY, context);

    const statistics = getWearStatistics(wardrobe.wearEntries);
    expect(statistics.entriesByDate.get(TEST_TODAY)).toHaveLength(2);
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

describe('updateWearEntry', () => {
  it('changes the date and the items, and keeps the outfit', () => {
    const edit = { date: '2027-01-21', itemIds: ['shirt', 'jeans'] };

    const { wardrobe } = updateWearEntry(wornWardrobe, 'latest', edit, context);

    expect(wardrobe.wearEntries[1]).toMatchObject({ ...edit, id: 'latest', outfitId: 'office' });
  });

  it('unlinks the outfit when every item is replaced', () => {
    const { wardrobe } = updateWearEntry(
      wornWardrobe,
      'latest',
      { date: TEST_TODAY, itemIds: ['dress'] },
      context,
    );

    expect(wardrobe.wearEntries[1].outfitId).toBeNull();
  });

  it('rejects a move to a day that already has the outfit', () => {
    const edit = { date: '2027-01-04', itemIds: OFFICE_RECORD.itemIds };

    expect(updateWearEntry(wornWardrobe, 'latest', edit, context).reason).toBe('alreadyWorn');
  });
});

describe('removeWearEntry', () => {
  it('restores the previous wear count and last worn date', () => {
    const { wardrobe } = removeWearEntry(wornWardrobe, 'latest');

    const statistics = getWearStatistics(wardrobe.wearEntries);
    expect(getItemWearCount(wardrobe.items[0], statistics)).toBe(1);
    expect(getItemLastWornOn(wardrobe.items[0], statistics)).toBe('2027-01-04');
    expect(statistics.datesByOutfitId.get('office')).toEqual(['2027-01-04']);
  });

  it('rejects an unknown id', () => {
    expect(removeWearEntry(wornWardrobe, 'deleted').reason).toBe('wearEntryNotFound');
  });
});

import {
  buildContext,
  buildOutfit,
  buildPlannedOutfit,
  buildWearEntry,
  TEST_TODAY,
} from '../../../tests/support/builders';
import {
  buildOutfitWardrobe,
  OFFICE_RECORD,
  OFFICE_WEAR_ENTRIES,
} from '../../../tests/support/outfit-wardrobe';
import { removeCalendarRecord, updateCalendarRecord } from './calendar-record';
import { getItemLastWornOn, getItemWearCount, getWearStatistics } from './wear-statistics';

const context = buildContext();
const original = buildOutfitWardrobe({
  wearEntries: OFFICE_WEAR_ENTRIES,
  plannedOutfits: [buildPlannedOutfit({ ...OFFICE_RECORD, id: 'overdue', date: '2027-01-10' })],
});

describe('updateCalendarRecord', () => {
  it('changes the date and the items', () => {
    const edit = { date: '2027-01-21', itemIds: ['shirt', 'jeans'] };

    const { wardrobe } = updateCalendarRecord(original, 'latest', edit, context);

    expect(wardrobe.wearEntries[1]).toMatchObject({ ...edit, id: 'latest' });
  });

  it('keeps the outfit while one of its items remains', () => {
    const edit = { date: TEST_TODAY, itemIds: ['shirt', 'dress'] };

    const { wardrobe } = updateCalendarRecord(original, 'latest', edit, context);

    expect(wardrobe.wearEntries[1].outfitId).toBe('office');
  });

  it('unlinks the outfit when every item is replaced', () => {
    const { wardrobe } = updateCalendarRecord(
      original,
      'latest',
      { date: TEST_TODAY, itemIds: ['dress'] },
      context,
    );

    expect(wardrobe.wearEntries[1].outfitId).toBeNull();
  });

  it('links the outfit that has exactly the new items', () => {
    const edit = { date: TEST_TODAY, itemIds: ['boots', 'dress'] };

    const { wardrobe } = updateCalendarRecord(original, 'latest', edit, context);

    expect(wardrobe.wearEntries[1].outfitId).toBe('dinner');
  });

  it('keeps the linked outfit when an earlier outfit also has exactly the new items', () => {
    const itemIds = ['dress', 'boots'];
    const duplicatedWardrobe = buildOutfitWardrobe({
      outfits: [buildOutfit({ id: 'source', itemIds }), buildOutfit({ id: 'copy', itemIds })],
      wearEntries: [buildWearEntry({ id: 'entry', outfitId: 'copy', itemIds: ['dress'] })],
    });
    const edit = { date: TEST_TODAY, itemIds };

    const { wardrobe } = updateCalendarRecord(duplicatedWardrobe, 'entry', edit, context);

    expect(wardrobe.wearEntries[0].outfitId).toBe('copy');
  });

  it('rejects a move to a day that already has the outfit', () => {
    const edit = { date: '2027-01-04', itemIds: OFFICE_RECORD.itemIds };

    expect(updateCalendarRecord(original, 'latest', edit, context).reason).toBe('alreadyWorn');
  });

  it('changes the items of an overdue plan', () => {
    const edit = { date: '2027-01-10', itemIds: ['shirt'] };

    const { wardrobe } = updateCalendarRecord(original, 'overdue', edit, context);

    expect(wardrobe.plannedOutfits).toMatchObject([edit]);
  });

  it('rejects moving a plan to a past day', () => {
    const edit = { date: '2027-01-21', itemIds: ['shirt'] };

    expect(updateCalendarRecord(original, 'overdue', edit, context).reason).toBe('pastDate');
  });
});

describe('removeCalendarRecord', () => {
  it('restores the previous wear count and last worn date', () => {
    const { wardrobe } = removeCalendarRecord(original, 'latest');

    const statistics = getWearStatistics(wardrobe.wearEntries);
    expect(getItemWearCount(wardrobe.items[0], statistics)).toBe(1);
    expect(getItemLastWornOn(wardrobe.items[0], statistics)).toBe('2027-01-04');
    expect(statistics.datesByOutfitId.get('office')).toEqual(['2027-01-04']);
  });

  it('rejects an unknown id', () => {
    expect(removeCalendarRecord(original, 'deleted').reason).toBe('recordNotFound');
  });
});

import {
  buildContext,
  buildPlannedOutfit,
  buildWearEntry,
  TEST_TODAY,
} from '../../../tests/support/builders';
import { buildOutfitWardrobe, OFFICE_RECORD } from '../../../tests/support/outfit-wardrobe';
import { revertCalendarChange } from './calendar-change';
import { removeCalendarRecord, updateCalendarRecord } from './calendar-record';
import { confirmPlannedOutfit, planWear } from './plan-transitions';
import { logWear } from './wear-transitions';

describe('revertCalendarChange', () => {
  const context = buildContext();
  const edit = { date: TEST_TODAY, itemIds: ['dress'] };
  const original = buildOutfitWardrobe({
    wearEntries: [buildWearEntry({ ...OFFICE_RECORD, id: 'entry', date: '2027-01-04' })],
    plannedOutfits: [buildPlannedOutfit({ ...OFFICE_RECORD, id: 'plan' })],
  });

  it.each([
    [
      'logging a planned outfit',
      () => logWear(original, { outfitId: 'office' }, TEST_TODAY, context),
    ],
    ['updating an entry', () => updateCalendarRecord(original, 'entry', edit, context)],
    ['removing an entry', () => removeCalendarRecord(original, 'entry')],
    ['adding a plan', () => planWear(original, { itemIds: ['dress'] }, '2027-02-01', context)],
    ['confirming a plan', () => confirmPlannedOutfit(original, 'plan', context)],
    ['updating a plan', () => updateCalendarRecord(original, 'plan', edit, context)],
    ['removing a plan', () => removeCalendarRecord(original, 'plan')],
  ])('is the inverse of %s', (_, runTransition) => {
    const { wardrobe, value } = runTransition();

    expect(wardrobe).not.toEqual(original);
    expect(revertCalendarChange(wardrobe, value).wardrobe).toEqual(original);
  });

  it('restores no reference to a record that was deleted since the change', () => {
    const plannedOutfit = buildPlannedOutfit({
      itemIds: ['shirt', 'deleted'],
      outfitId: 'deleted',
      packingListId: 'deleted',
    });

    const { wardrobe } = revertCalendarChange(buildOutfitWardrobe(), {
      before: { plannedOutfit },
      after: {},
    });

    expect(wardrobe.plannedOutfits).toMatchObject([
      { itemIds: ['shirt'], outfitId: null, packingListId: null },
    ]);
  });

  it('does not restore an entry whose items were all deleted', () => {
    const wearEntry = buildWearEntry({ itemIds: ['deleted'] });

    const { wardrobe } = revertCalendarChange(buildOutfitWardrobe(), {
      before: { wearEntry },
      after: {},
    });

    expect(wardrobe.wearEntries).toEqual([]);
  });
});

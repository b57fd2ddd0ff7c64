import {
  buildContext,
  buildPlannedOutfit,
  buildWearEntry,
  TEST_TODAY,
} from '../../../tests/support/builders';
import { buildOutfitWardrobe, OFFICE_RECORD } from '../../../tests/support/outfit-wardrobe';
import { revertCalendarChange } from './calendar-change';
import {
  confirmPlannedOutfit,
  planWear,
  removePlannedOutfit,
  updatePlannedOutfit,
} from './plan-transitions';
import { logWear, removeWearEntry, updateWearEntry } from './wear-transitions';

describe('revertCalendarChange', () => {
  const context = buildContext();
  const edit = { date: TEST_TODAY, itemIds: ['dress'] };
  const original = buildOutfitWardrobe({
    wearEntries: [buildWearEntry({ ...OFFICE_RECORD, id: 'entry', date: '2027-01-04' })],
    plannedOutfits: [buildPlannedOutfit({ ...OFFICE_RECORD, id: 'plan' })],
  });

  it.each([
    ['logWear', () => logWear(original, { outfitId: 'office' }, TEST_TODAY, context)],
    ['updateWearEntry', () => updateWearEntry(original, 'entry', edit, context)],
    ['removeWearEntry', () => removeWearEntry(original, 'entry')],
    ['planWear', () => planWear(original, { itemIds: ['dress'] }, '2027-02-01', context)],
    ['confirmPlannedOutfit', () => confirmPlannedOutfit(original, 'plan', context)],
    ['updatePlannedOutfit', () => updatePlannedOutfit(original, 'plan', edit, context)],
    ['removePlannedOutfit', () => removePlannedOutfit(original, 'plan')],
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

import {
  buildContext,
  buildPlannedOutfit,
  buildWearEntry,
  TEST_TODAY,
} from '../../../tests/support/builders';
import { buildOutfitWardrobe, OFFICE_RECORD } from '../../../tests/support/outfit-wardrobe';
import { confirmPlannedOutfit, planWear } from './plan-transitions';

const PLAN_DATE = '2027-01-25';
const plannedWardrobe = buildOutfitWardrobe({
  plannedOutfits: [buildPlannedOutfit({ ...OFFICE_RECORD, id: 'plan', date: PLAN_DATE })],
});

describe('planWear', () => {
  it('adds a plan and no wear', () => {
    const { wardrobe } = planWear(
      buildOutfitWardrobe(),
      { outfitId: 'office' },
      PLAN_DATE,
      buildContext(),
    );

    expect(wardrobe.plannedOutfits).toMatchObject([{ ...OFFICE_RECORD, date: PLAN_DATE }]);
    expect(wardrobe.wearEntries).toEqual([]);
  });

  it('links loose items to the outfit that has exactly those items', () => {
    const selection = { itemIds: ['boots', 'dress'] };

    const { wardrobe } = planWear(buildOutfitWardrobe(), selection, PLAN_DATE, buildContext());

    expect(wardrobe.plannedOutfits[0].outfitId).toBe('dinner');
  });

  it('rejects an outfit that is already logged for that day', () => {
    const wardrobe = buildOutfitWardrobe({ wearEntries: [buildWearEntry(OFFICE_RECORD)] });

    const result = planWear(wardrobe, { outfitId: 'office' }, TEST_TODAY, buildContext());

    expect(result.message).toBe('Already logged for today');
  });

  it.each([
    [PLAN_DATE, 'alreadyPlanned'],
    ['2027-01-21', 'pastDate'],
  ])('rejects %s with reason %s', (date, expectedReason) => {
    expect(planWear(plannedWardrobe, { outfitId: 'office' }, date, buildContext()).reason).toBe(
      expectedReason,
    );
  });
});

describe('confirmPlannedOutfit', () => {
  it.each([PLAN_DATE, '2027-02-02'])('logs the planned date when today is %s', (today) => {
    const { wardrobe } = confirmPlannedOutfit(plannedWardrobe, 'plan', buildContext({ today }));

    expect(wardrobe.wearEntries).toMatchObject([{ ...OFFICE_RECORD, date: PLAN_DATE }]);
    expect(wardrobe.plannedOutfits).toEqual([]);
  });

  it('links loose items to the outfit that has exactly those items', () => {
    const plannedOutfits = [buildPlannedOutfit({ id: 'plan', itemIds: ['boots', 'dress'] })];

    const result = confirmPlannedOutfit(
      buildOutfitWardrobe({ plannedOutfits }),
      'plan',
      buildContext(),
    );

    expect(result.wardrobe.wearEntries[0].outfitId).toBe('dinner');
  });

  it('rejects a plan that is not due', () => {
    expect(confirmPlannedOutfit(plannedWardrobe, 'plan', buildContext()).reason).toBe('futureDate');
  });

  it('adds no second entry when the outfit is already logged', () => {
    const wearEntries = [buildWearEntry({ ...OFFICE_RECORD, date: PLAN_DATE })];

    const result = confirmPlannedOutfit(
      { ...plannedWardrobe, wearEntries },
      'plan',
      buildContext({ today: PLAN_DATE }),
    );

    expect(result.wardrobe).toMatchObject({ wearEntries, plannedOutfits: [] });
  });
});

import { buildPackingList, buildPlannedOutfit } from '../../../tests/support/builders';
import { formatPlannedDays } from './planned-days';

describe('formatPlannedDays', () => {
  it.each([
    ['Tuesday, Friday', '2027-06-05', ['2027-06-04', '2027-06-01', '2027-06-01']],
    ['Tue, Wed, Fri', '2027-06-07', ['2027-06-01', '2027-06-02', '2027-06-04']],
    ['Jun 1, Jun 8', '2027-06-08', ['2027-06-01', '2027-06-08']],
    ['Every day', '2027-06-03', ['2027-06-01', '2027-06-02', '2027-06-03']],
    ['5 days', '2027-06-30', ['01', '08', '15', '22', '29'].map((day) => `2027-06-${day}`)],
  ])('returns "%s" when endDate is %s', (expectedText, endDate, dates) => {
    const plannedOutfits = dates.map((date) =>
      buildPlannedOutfit({ date, itemIds: ['shirt'], packingListId: 'list' }),
    );

    const daysByItemId = formatPlannedDays(
      buildPackingList({ id: 'list', endDate }),
      plannedOutfits,
    );

    expect(daysByItemId.get('shirt')).toBe(expectedText);
  });

  it('ignores a planned outfit of another list', () => {
    const plannedOutfit = buildPlannedOutfit({
      date: '2027-06-01',
      itemIds: ['shirt'],
      packingListId: 'other',
    });

    expect(formatPlannedDays(buildPackingList(), [plannedOutfit]).size).toBe(0);
  });
});

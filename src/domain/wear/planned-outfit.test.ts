import { buildPlannedOutfit } from '../../../tests/support/builders';
import { selectDuePlans } from './planned-outfit';

function selectDueDates(dates) {
  const plannedOutfits = dates.map((date) => buildPlannedOutfit({ date }));
  return selectDuePlans(plannedOutfits, '2027-01-22').map((plan) => plan.date);
}

describe('selectDuePlans', () => {
  it('sorts by descending date', () => {
    expect(selectDueDates(['2027-01-20', '2027-01-22', '2027-01-21'])).toEqual([
      '2027-01-22',
      '2027-01-21',
      '2027-01-20',
    ]);
  });

  it('omits a future plan', () => {
    expect(selectDueDates(['2027-01-22', '2027-01-23'])).toEqual(['2027-01-22']);
  });

  it('omits a plan that is more than 14 days old', () => {
    expect(selectDueDates(['2027-01-07', '2027-01-08'])).toEqual(['2027-01-08']);
  });
});

import { buildPackingList } from '../../../tests/support/builders';
import { getScheduleStatus, groupPackingLists } from './packing-schedule';

describe('getScheduleStatus for June 1 to 5', () => {
  it.each([
    ['2027-05-31', 'upcoming'],
    ['2027-06-01', 'current'],
    ['2027-06-05', 'current'],
    ['2027-06-06', 'past'],
  ])('on %s returns %s', (today, expectedStatus) => {
    expect(getScheduleStatus(buildPackingList(), today)).toBe(expectedStatus);
  });
});

describe('groupPackingLists', () => {
  it('sorts each group by distance from today', () => {
    const packingLists = ['2027-09-01', '2027-01-01', '2027-06-01', '2027-03-01', '2027-07-01'].map(
      (date) => buildPackingList({ id: date, startDate: date, endDate: date }),
    );

    expect(groupPackingLists(packingLists, '2027-06-01')).toMatchObject([
      { status: 'current', packingLists: [{ id: '2027-06-01' }] },
      { status: 'upcoming', packingLists: [{ id: '2027-07-01' }, { id: '2027-09-01' }] },
      { status: 'past', packingLists: [{ id: '2027-03-01' }, { id: '2027-01-01' }] },
    ]);
  });
});

import { buildPackingList, buildPackingRow, TEST_TODAY } from '../../../tests/support/builders';
import {
  formatDateRange,
  formatNightCount,
  formatPackingListText,
  formatPackingProgress,
  formatSchedule,
} from './format-packing-list';

describe('formatDateRange', () => {
  it.each([
    ['2027-06-01', '2027-06-01', 'June 1'],
    ['2027-06-01', '2027-06-05', 'June 1–5'],
    ['2027-06-28', '2027-07-03', 'Jun 28 – Jul 3'],
    ['2026-06-01', '2026-06-05', 'June 1–5, 2026'],
    ['2027-12-30', '2028-01-02', 'Dec 30, 2027 – Jan 2, 2028'],
  ])('formats %s to %s as "%s"', (startDate, endDate, expectedText) => {
    expect(formatDateRange({ startDate, endDate }, TEST_TODAY)).toBe(expectedText);
  });
});

describe('formatNightCount', () => {
  it.each([
    ['2027-06-01', 'Day trip'],
    ['2027-06-02', '1\u00A0night'],
    ['2027-07-16', '45\u00A0nights'],
  ])('formats June 1 to %s as "%s"', (endDate, expectedText) => {
    expect(formatNightCount({ startDate: '2027-06-01', endDate })).toBe(expectedText);
  });
});

describe('formatSchedule for June 1 to 5', () => {
  it.each([
    ['2027-05-22', 'In 10 days'],
    ['2027-05-31', 'Tomorrow'],
    ['2027-06-02', 'Day 2 of 5'],
  ])('on %s returns "%s"', (today, expectedText) => {
    expect(formatSchedule(buildPackingList(), today)).toBe(expectedText);
  });
});

it('formats the schedule of a day trip on its date as "Today"', () => {
  expect(formatSchedule({ startDate: TEST_TODAY, endDate: TEST_TODAY }, TEST_TODAY)).toBe('Today');
});

it('formats the progress of a list without rows as "Empty list"', () => {
  expect(formatPackingProgress([])).toBe('Empty list');
});

describe('formatPackingListText', () => {
  it('lists the rows by section with their checks and quantities', () => {
    const rows = [
      buildPackingRow({ label: 'Passport', section: 'documents' }),
      buildPackingRow({ label: 'Socks', qty: 5, checked: true }),
    ];

    expect(formatPackingListText(buildPackingList({ rows }), TEST_TODAY).split('\n')).toEqual([
      'Lisbon',
      'City · June 1–5 · 4\u00A0nights · Hot',
      '',
      'Clothes',
      '[x] Socks ×5',
      '',
      'Documents',
      '[ ] Passport',
    ]);
  });
});

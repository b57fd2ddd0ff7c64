import { detectDateOrder, parseDate } from './dates';

describe('parseDate', () => {
  it.each([
    '2024-03-23',
    '2024/3/23',
    '20240323',
    '2024-03-23T18:30:00Z',
    '23/03/2024',
    '3/23/24',
    '23.03.2024 09:15',
    '23-Mar-24',
    'March 23, 2024 3:04 PM',
    'Saturday, 23rd of March 2024',
    '2024年3月23日',
    '45374',
  ])('reads %j', (text) => {
    expect(parseDate(text, null)).toEqual({ date: '2024-03-23', isPartial: false });
  });

  it.each(['Sept 2024', '09/2024', '2024-09'])('marks %j as partial', (text) => {
    expect(parseDate(text, null)).toEqual({ date: '2024-09-01', isPartial: true });
  });

  it.each(['2023-02-30', '13/13/2024', 'March 24', 'last year', '$2024', '15'])(
    'returns null for %j',
    (text) => {
      expect(parseDate(text, 'dayFirst')).toBeNull();
    },
  );

  it.each([
    ['dayFirst', '2025-04-03'],
    ['monthFirst', '2025-03-04'],
  ])('reads "03/04/2025" as %s', (order, expectedDate) => {
    expect(parseDate('03/04/2025', order).date).toBe(expectedDate);
  });
});

describe('detectDateOrder', () => {
  it.each([
    ['23/10/2024', 'dayFirst'],
    ['12/19/21', 'monthFirst'],
    ['3.4.2025', 'ambiguous'],
    ['5/5/2025', null],
    ['4 Mar 2025', null],
  ])('classifies %j as %j', (text, expectedOrder) => {
    expect(detectDateOrder(text)).toBe(expectedOrder);
  });
});

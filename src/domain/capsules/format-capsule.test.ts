import { formatBalanceStatus, formatCategoryBalance } from './format-capsule';

describe('formatCategoryBalance', () => {
  it.each([
    ['1 of 4 shoes', { category: 'shoes', itemCount: 1, targetItemCount: 4 }],
    ['0 of 1 dress', { category: 'dresses', itemCount: 0, targetItemCount: 1 }],
    ['2 bags, none planned', { category: 'bags', itemCount: 2, targetItemCount: 0 }],
  ])('returns "%s"', (expectedText, balance) => {
    expect(formatCategoryBalance(balance)).toBe(expectedText);
  });
});

describe('formatBalanceStatus', () => {
  it.each([
    ['Under its 30% share', { status: 'under', actualPercent: 15 }],
    ['Over its 30% share', { status: 'over', actualPercent: 46, isTemporarilyOver: false }],
    ['Over its 30% share for now', { status: 'over', actualPercent: 46, isTemporarilyOver: true }],
    ['Close to its 30% share', { status: 'balanced', actualPercent: 25 }],
    ['Right at its 30% share', { status: 'balanced', actualPercent: 30 }],
    ['None of its 10% share yet', { status: 'balanced', itemCount: 0, targetPercent: 10 }],
    ['No target set', { status: 'balanced', actualPercent: 7, targetPercent: 0 }],
  ])('returns "%s"', (expectedText, balance) => {
    expect(formatBalanceStatus({ targetPercent: 30, ...balance })).toBe(expectedText);
  });
});

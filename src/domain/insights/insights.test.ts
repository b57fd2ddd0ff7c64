import {
  buildAgedItem,
  buildInsights,
  buildPastWearEntries,
} from '../../../tests/support/build-insights';
import { buildItem } from '../../../tests/support/builders';

describe('categoryCounts', () => {
  it('lists only the categories in use, largest first', () => {
    const items = ['tops', 'shoes', 'shoes'].map((category) => buildItem({ category }));
    expect(buildInsights({ items }).categoryCounts).toMatchObject([
      { category: 'shoes', itemCount: 2 },
      { category: 'tops', itemCount: 1 },
    ]);
  });

  it('represents a category by its most worn item', () => {
    const items = [buildItem(), buildItem({ id: 'worn', importedWearCount: 2 })];
    expect(buildInsights({ items }).categoryCounts[0].mostWornItem.id).toBe('worn');
  });
});

it('counts every color of an item, most frequent first', () => {
  const items = [['cream', 'navy'], ['navy'], []].map((colors) => buildItem({ colors }));
  expect(buildInsights({ items }).colorCounts).toEqual([
    { colorKey: 'navy', itemCount: 2 },
    { colorKey: 'cream', itemCount: 1 },
  ]);
});

it('counts the items created in each of the last 12 months', () => {
  const items = [
    '2026-01-31T23:59:59.999Z',
    '2026-02-01T00:00:00.000Z',
    '2026-12-31T23:59:59.999Z',
    '2027-01-01T00:00:00.000Z',
    '2027-01-22T08:00:00.000Z',
  ].map((createdAt) => buildItem({ createdAt }));
  const { monthCounts } = buildInsights({ items });
  expect(monthCounts[0].firstDate).toBe('2026-02-01');
  expect(monthCounts.map(({ itemCount }) => itemCount)).toEqual([
    1, 0, 0, 0, 0, 0, 0, 0, 0, 0, 1, 2,
  ]);
});

it('ranks worn items by logged plus imported wear', () => {
  const loggedItem = buildItem({ id: 'logged' });
  const items = [buildItem(), loggedItem, buildItem({ id: 'imported', importedWearCount: 3 })];
  const wearEntries = buildPastWearEntries(loggedItem, 1, 2);
  expect(buildInsights({ items, wearEntries }).mostWornUsages).toMatchObject([
    { item: { id: 'imported' }, wearCount: 3 },
    { item: { id: 'logged' }, wearCount: 2 },
  ]);
});

it('counts the items worn in the 30, 90 and 365 days that end today', () => {
  const dayCounts = [0, 29, 30, 89, 90, 364, 365];
  const wornItems = dayCounts.map(() => buildAgedItem(400));
  const wearEntries = wornItems.flatMap((item, index) =>
    buildPastWearEntries(item, dayCounts[index]),
  );
  const { wearPeriods } = buildInsights({ items: [...wornItems, buildItem()], wearEntries });
  expect(wearPeriods.map(({ dayCount, usages }) => [dayCount, usages.length])).toEqual([
    [30, 2],
    [90, 4],
    [365, 6],
  ]);
});

describe('closetValue', () => {
  function listCosts(prices) {
    const items = prices.map((price) => buildItem({ price, importedWearCount: 2 }));
    const { lowestCosts, highestCosts } = buildInsights({ items }).closetValue;
    return [lowestCosts, highestCosts].map((costs) => costs.map(({ costPerWear }) => costPerWear));
  }

  describe('with the prices 40, 0, 12.5 and null', () => {
    const items = [40, 0, 12.5, null].map((price) => buildItem({ price }));
    const { closetValue } = buildInsights({ items });

    it('sums the prices', () => {
      expect(closetValue.totalPrice).toBe(52.5);
    });

    it('counts only null as unpriced', () => {
      expect(closetValue).toMatchObject({ pricedItemCount: 3, unpricedItemCount: 1 });
    });
  });

  it('does not rank a priced item that was never worn', () => {
    expect(buildInsights({ items: [buildItem({ price: 90 })] }).closetValue).toMatchObject({
      unwornPricedItemCount: 1,
      lowestCosts: [],
      highestCosts: [],
    });
  });

  it('lists the three lowest and the three highest costs per wear', () => {
    expect(listCosts([80, 10, 70, 20, 60, 30, 50, 40])).toEqual([
      [5, 10, 15],
      [40, 35, 30],
    ]);
  });

  it('puts no item in both lists', () => {
    expect(listCosts([10, 20, 30])).toEqual([[5, 10], [15]]);
  });
});

import {
  buildAgedItem,
  buildInsights,
  buildPastWearEntries,
} from '../../../tests/support/build-insights';
import { formatLastWear } from './item-usage';
import { selectFirstUnderusedItems, sortUnderusedGroups } from './underused-items';

function listCaptions(items, wearEntries = []) {
  return buildInsights({ items, wearEntries }).underusedGroups.inSeason.map(formatLastWear);
}

function listIds(usages) {
  return usages.map(({ item }) => item.id);
}

it.each([
  [14, []],
  [15, ['Never worn']],
])('lists a never worn item of %i days as %j', (ageDays, expectedCaptions) => {
  expect(listCaptions([buildAgedItem(ageDays)])).toEqual(expectedCaptions);
});

it.each([
  [89, []],
  [90, []],
  [91, ['3 months ago']],
])('lists an item last worn %i days ago as %j', (dayCount, expectedCaptions) => {
  const item = buildAgedItem(400);
  expect(listCaptions([item], buildPastWearEntries(item, dayCount))).toEqual(expectedCaptions);
});

it('uses importedLastWornOn, also when it precedes the creation', () => {
  const item = buildAgedItem(0, { importedLastWornOn: '2026-07-01' });
  expect(listCaptions([item])).toEqual(['6 months ago']);
});

it.each([
  [90, []],
  [91, ['Over 3 months ago']],
])('lists an item of %i days with an undated wear count as %j', (ageDays, expectedCaptions) => {
  expect(listCaptions([buildAgedItem(ageDays, { importedWearCount: 4 })])).toEqual(
    expectedCaptions,
  );
});

it('puts out-of-season items in their own group', () => {
  const items = [
    buildAgedItem(30, { id: 'summer', seasons: ['summer'] }),
    buildAgedItem(30, { id: 'all-year' }),
    buildAgedItem(30, { id: 'winter', seasons: ['autumn', 'winter'] }),
  ];
  const { inSeason, outOfSeason } = buildInsights({ items }).underusedGroups;
  expect(listIds(inSeason)).toEqual(['all-year', 'winter']);
  expect(listIds(outOfSeason)).toEqual(['summer']);
});

it('orders by category rank, then by the longest time unworn', () => {
  const items = [
    buildAgedItem(500, { id: 'pajamas', category: 'sleepwear' }),
    buildAgedItem(400, { id: 'boots', category: 'shoes' }),
    buildAgedItem(20, { id: 'shirt', category: 'tops' }),
    buildAgedItem(200, { id: 'skirt', category: 'bottoms' }),
  ];
  const { inSeason } = sortUnderusedGroups(buildInsights({ items }).underusedGroups);
  expect(listIds(inSeason)).toEqual(['skirt', 'shirt', 'boots', 'pajamas']);
});

it('selects the first items in season before those out of season', () => {
  const items = [
    buildAgedItem(400, { id: 'tank', seasons: ['summer'] }),
    buildAgedItem(500, { id: 'camisole', seasons: ['summer'] }),
    buildAgedItem(20, { id: 'shirt' }),
    buildAgedItem(200, { id: 'sweater' }),
  ];
  const usages = selectFirstUnderusedItems(buildInsights({ items }).underusedGroups, 3);
  expect(listIds(usages)).toEqual(['sweater', 'shirt', 'camisole']);
});

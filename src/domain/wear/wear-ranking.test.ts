import { buildItem, buildWearEntry } from '../../../tests/support/builders';
import { buildOutfitWardrobe } from '../../../tests/support/outfit-wardrobe';
import { addDays } from '../dates/local-date';
import {
  rankItemsByRecentWear,
  rankItemsWornTogether,
  rankOutfitsByRecentWear,
} from './wear-ranking';
import { getWearStatistics } from './wear-statistics';

const { items, outfits } = buildOutfitWardrobe();
const [shirt, , boots, dress] = items;

/** Builds one entry for each element of `itemIdSets`, on consecutive days. */
function buildHistory(itemIdSets) {
  return itemIdSets.map((itemIds, index) =>
    buildWearEntry({ itemIds, date: addDays('2026-01-01', index) }),
  );
}

function getIds(records) {
  return records.map((record) => record.id);
}

describe('rankItemsByRecentWear', () => {
  it('ranks a few recent wears above many old ones', () => {
    const history = buildHistory([
      ...Array(20).fill(['jeans']),
      ...Array(60).fill(['boots']),
      ['dress'],
      ['dress'],
    ]);

    const rankedIds = getIds(rankItemsByRecentWear(items, getWearStatistics(history)));

    expect(rankedIds.slice(0, 3)).toEqual(['boots', 'dress', 'jeans']);
  });

  it('ranks an unworn item last', () => {
    const statistics = getWearStatistics(buildHistory([['shirt', 'jeans', 'dress']]));

    expect(rankItemsByRecentWear(items, statistics).at(-1).id).toBe('boots');
  });

  it('uses importedWearCount when nothing is logged', () => {
    const imported = buildItem({
      id: 'imported',
      importedWearCount: 9,
      createdAt: '2020-01-01T00:00:00.000Z',
    });

    expect(rankItemsByRecentWear([...items, imported], getWearStatistics([]))[0].id).toBe(
      'imported',
    );
  });
});

describe('rankOutfitsByRecentWear', () => {
  it('ranks a worn outfit first', () => {
    const statistics = getWearStatistics([buildWearEntry({ outfitId: 'dinner' })]);

    expect(getIds(rankOutfitsByRecentWear(outfits, statistics))).toEqual(['dinner', 'office']);
  });
});

describe('rankItemsWornTogether', () => {
  it('ranks by the days shared with the selected items', () => {
    const wearEntries = buildHistory([
      ['boots', 'dress'],
      ['boots', 'dress'],
      ['boots', 'jeans'],
      ['shirt'],
    ]);
    const wardrobe = buildOutfitWardrobe({ outfits: [], wearEntries });

    expect(getIds(rankItemsWornTogether(wardrobe, [boots]))).toEqual(['dress', 'jeans']);
  });

  it('uses saved outfits when nothing is logged', () => {
    expect(getIds(rankItemsWornTogether(buildOutfitWardrobe(), [dress]))).toEqual(['boots']);
  });

  it('ranks an item for a filled slot last', () => {
    const wardrobe = buildOutfitWardrobe({
      items: [...items, buildItem({ id: 'sweater' })],
      wearEntries: buildHistory([['shirt', 'sweater']]),
    });

    expect(getIds(rankItemsWornTogether(wardrobe, [shirt]))).toEqual(['jeans', 'boots', 'sweater']);
  });

  it('omits archived items', () => {
    const wardrobe = buildOutfitWardrobe({
      items: [dress, { ...boots, availabilityStatus: 'archived' }],
    });

    expect(rankItemsWornTogether(wardrobe, [dress])).toEqual([]);
  });
});

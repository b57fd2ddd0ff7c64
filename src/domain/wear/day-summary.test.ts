import { buildWearEntry } from '../../../tests/support/builders';
import { summarizeDay } from './day-summary';

function buildEntries(...itemIdSets) {
  return itemIdSets.map((itemIds) => buildWearEntry({ itemIds }));
}

describe('summarizeDay', () => {
  it('returns undefined without records', () => {
    expect(summarizeDay([])).toBeUndefined();
  });

  it('returns the first record with the most items', () => {
    const entries = buildEntries(['scarf'], ['shirt', 'jeans'], ['dress', 'boots']);

    expect(summarizeDay(entries).itemIds).toEqual(['shirt', 'jeans']);
  });

  it('combines records that have one item each', () => {
    expect(summarizeDay(buildEntries(['shirt'], ['jeans'])).itemIds).toEqual(['shirt', 'jeans']);
  });
});

import { buildOutfitWardrobe } from '../../../tests/support/outfit-wardrobe';
import { EMPTY_OUTFIT_FILTER, filterOutfits } from './outfit-filter';

describe('filterOutfits', () => {
  const { outfits, items } = buildOutfitWardrobe();

  it.each([
    [{ query: ' ' }, ['office', 'dinner']],
    [{ query: 'DÎNNER' }, ['dinner']],
    [{ query: 'boots work' }, ['office']],
    [{ query: 'boots', isFavoriteOnly: true }, ['dinner']],
    [{ query: 'tuxedo' }, []],
  ])('matches %j to %j', (filter, expectedIds) => {
    const matches = filterOutfits(outfits, items, { ...EMPTY_OUTFIT_FILTER, ...filter });

    expect(matches.map((outfit) => outfit.id)).toEqual(expectedIds);
  });

  it('matches the new name of a renamed item', () => {
    const filter = { ...EMPTY_OUTFIT_FILTER, query: 'poplin' };
    filterOutfits(outfits, items, filter);

    const renamedItems = items.with(0, { ...items[0], name: 'Poplin shirt' });

    expect(filterOutfits(outfits, renamedItems, filter)).toMatchObject([{ id: 'office' }]);
  });
});

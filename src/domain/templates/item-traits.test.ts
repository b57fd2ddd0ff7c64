import { buildItem } from '../../../tests/support/builders';
import { getItemTraits } from './item-traits';

describe('getItemTraits', () => {
  it('returns the traits of the template', () => {
    const item = buildItem({ templateId: 'blazer', category: 'outerwear' });

    expect(getItemTraits(item)).toEqual({
      illustrationId: 'blazer',
      outfitSlot: 'outerwear',
      warmthLevel: 3,
      formalityLevel: 4,
    });
  });

  it('prefers the overrides of the item to the template', () => {
    const item = buildItem({
      templateId: 'blazer',
      category: 'outerwear',
      warmthLevel: 1,
      formalityLevel: 2,
    });

    expect(getItemTraits(item)).toMatchObject({ warmthLevel: 1, formalityLevel: 2 });
  });

  it.each([
    ['is null', null],
    ['is unknown', 'space-suit'],
    ['belongs to another category', 'blazer'],
  ])('returns the category defaults when templateId %s', (_condition, templateId) => {
    const item = buildItem({ templateId, category: 'bottoms' });

    expect(getItemTraits(item)).toEqual({
      illustrationId: 'trousers',
      outfitSlot: 'bottom',
      warmthLevel: 3,
      formalityLevel: 2,
    });
  });
});

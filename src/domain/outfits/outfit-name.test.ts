import fc from 'fast-check';
import * as v from 'valibot';

import { buildItem, buildOutfit } from '../../../tests/support/builders';
import { nameSchema } from '../wardrobe/field-schemas';
import { createUniqueOutfitName, proposeOutfitName } from './outfit-name';

describe('proposeOutfitName', () => {
  it('uses the name of a second item that has no template', () => {
    const items = [buildItem({ name: "Levi's 501", category: 'bottoms' }), buildItem()];

    expect(proposeOutfitName(items, [])).toBe("Linen shirt and Levi's 501");
  });

  it('appends the lowest unused number to an existing name', () => {
    const outfits = ['Linen shirt', 'Linen shirt 2'].map((name) => buildOutfit({ name }));

    expect(proposeOutfitName([buildItem()], outfits)).toBe('Linen shirt 3');
  });

  it('returns a valid, unused name for any item names', () => {
    const item = fc
      .stringMatching(/^[a-z][a-z ]{20,58}[a-z]$/, { size: 'medium' })
      .map((name) => buildItem({ name }));
    const property = fc.property(fc.array(item, { minLength: 1, maxLength: 3 }), (items) => {
      const existingName = proposeOutfitName(items, []);
      const name = proposeOutfitName(items, [buildOutfit({ name: existingName })]);
      return v.is(nameSchema, name) && name !== existingName;
    });

    fc.assert(property, { seed: 1 });
  });
});

describe('createUniqueOutfitName', () => {
  it('does not split a surrogate pair at the length limit', () => {
    const name = `${'a'.repeat(57)}\u{1F457}b`;

    expect(createUniqueOutfitName(name, [buildOutfit({ name })])).toBe(`${'a'.repeat(57)} 2`);
  });
});

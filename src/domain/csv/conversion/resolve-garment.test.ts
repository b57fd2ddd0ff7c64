import { TEMPLATES } from '../../templates/templates';
import { resolveGarment } from './resolve-garment';

function resolveName(name) {
  return resolveGarment({ name, categoryText: '', typeText: '' });
}

describe('resolveGarment', () => {
  it('resolves the default name of every template to that template', () => {
    expect(TEMPLATES.map(({ defaultName }) => resolveName(defaultName).template.id)).toEqual(
      TEMPLATES.map(({ id }) => id),
    );
  });

  it.each([
    ['Grey HOODIES', 'hoodie'],
    ['Pyjama bottoms', 'pajama-pants'],
    ['Shirt dress with belt', 'shirt-dress'],
    ['Boot cut jeans', 'jeans'],
    ['Jeans (skinny)', 'skinny-jeans'],
    ['Coat, short', 'wool-coat'],
    ['Polo top', 'polo-shirt'],
    ['Sleeveless turtleneck', 'tank-top'],
  ])('resolves the name %j to template %s', (name, expectedTemplateId) => {
    expect(resolveName(name).template.id).toBe(expectedTemplateId);
  });

  it.each([
    ['Full Body', 'Swimming', 'Bikini', 'swimwear'],
    ['Accessory', 'Bag', 'Le Pliage', 'bags'],
    ['Bottom', 'Workout', 'Leggings', 'activewear'],
    ['Shoes', 'Workout', 'Trainers', 'shoes'],
    ['Activewear', 'Leggings', 'Align', 'activewear'],
    ['Outerwear', 'Vest', 'Nano', 'outerwear'],
    ['Outerwear', '', 'Cardigan', 'outerwear'],
    ['Shoes & Bags', '', 'Tote', 'bags'],
    ['Vests', '', 'Puffer vest', 'outerwear'],
    ['Denim', '', 'Trucker jacket', 'outerwear'],
    ['Dress shirts', '', 'White', 'tops'],
  ])(
    'resolves category %j, type %j and name %j to %s',
    (categoryText, typeText, name, expectedCategory) => {
      expect(resolveGarment({ name, categoryText, typeText }).category).toBe(expectedCategory);
    },
  );

  it('returns null without a garment word', () => {
    expect(resolveName('Old faithful')).toBeNull();
  });
});

import { ILLUSTRATIONS } from '../illustrations/illustrations';
import { CATEGORIES } from '../items/category';
import { BASIC_TEMPLATE_IDS, findTemplate, TEMPLATES } from './templates';

describe('TEMPLATES', () => {
  it('contains at least 150 templates', () => {
    expect(TEMPLATES.length).toBeGreaterThanOrEqual(150);
  });

  it('has unique ids', () => {
    const ids = TEMPLATES.map((template) => template.id);

    expect(ids.filter((id, index) => ids.indexOf(id) !== index)).toEqual([]);
  });

  it('covers every category, in CATEGORIES order', () => {
    expect([...new Set(TEMPLATES.map((template) => template.category))]).toEqual(CATEGORIES);
  });

  it('uses every illustration', () => {
    const usedIds = new Set(TEMPLATES.map((template) => template.illustrationId));

    expect(Object.keys(ILLUSTRATIONS).filter((id) => !usedIds.has(id))).toEqual([]);
  });

  it('assigns no outfit slot to sleepwear or swimwear', () => {
    const templates = TEMPLATES.filter(({ category }) =>
      ['sleepwear', 'swimwear'].includes(category),
    );

    expect(new Set(templates.map((template) => template.outfitSlot))).toEqual(new Set(['none']));
  });

  it.each(['bra', 'briefs', 'boxers', 'socks', 'tights'])('assigns no outfit slot to %s', (id) => {
    expect(findTemplate(id).outfitSlot).toBe('none');
  });

  it('excludes summer from the seasons of every template with warmthLevel 5', () => {
    const templates = TEMPLATES.filter((template) => template.warmthLevel === 5);

    expect(new Set(templates.map((template) => template.defaultSeasons.join()))).toEqual(
      new Set(['autumn,winter', 'winter']),
    );
  });

  it.each([
    ['jeans', true],
    ['sunglasses', true],
    ['midi-dress', false],
    ['scarf', false],
  ])('sets isPlural of %s to %s', (id, expectedIsPlural) => {
    expect(findTemplate(id).isPlural).toBe(expectedIsPlural);
  });
});

describe('findTemplate', () => {
  it('finds every id in BASIC_TEMPLATE_IDS', () => {
    expect(BASIC_TEMPLATE_IDS.map((id) => findTemplate(id)?.id)).toEqual(BASIC_TEMPLATE_IDS);
  });

  it.each([null, 'space-suit', 'constructor'])('returns undefined for %s', (templateId) => {
    expect(findTemplate(templateId)).toBeUndefined();
  });
});

import { buildItem } from '../../../tests/support/builders';
import { TEMPLATES } from '../templates/templates';
import { rankTemplatesByRecentUse } from './rank-templates';

function rankTemplateIds(items) {
  return rankTemplatesByRecentUse(items).map(({ id }) => id);
}

it('ranks the templates of the newest items before the basics', () => {
  const items = [
    buildItem({ templateId: 'hoodie', createdAt: '2027-01-01T00:00:00.000Z' }),
    buildItem({ templateId: 'jeans', createdAt: '2027-01-02T00:00:00.000Z' }),
    buildItem({ templateId: null, createdAt: '2027-01-03T00:00:00.000Z' }),
  ];
  expect(rankTemplateIds(items).slice(0, 4)).toEqual(['jeans', 'hoodie', 't-shirt', 'shirt']);
});

it('ranks at most 8 recent templates before the basics', () => {
  const shoeTemplates = TEMPLATES.filter(({ category }) => category === 'shoes');
  const items = shoeTemplates.map(({ id }) => buildItem({ templateId: id }));
  expect(rankTemplateIds(items).indexOf('t-shirt')).toBe(8);
});

it('lists every template once', () => {
  const templateIds = rankTemplateIds([buildItem({ templateId: 'jeans' })]);
  expect(templateIds.sort()).toEqual(TEMPLATES.map(({ id }) => id).sort());
});

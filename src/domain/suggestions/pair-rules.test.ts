import { createDescribedItems } from '../../../dev/fixtures/described-items';
import { COLOR_KEYS } from '../colors/palette';
import { findTemplate } from '../templates/templates';
import { findAccentColor, haveColorConflict } from './color-rules';
import { getItemProfile } from './item-profile';
import { createPairRules } from './pair-rules';
import { TEMPLATE_IDS_BY_STYLE_TAG } from './style-tags';

const { isAllowedPair, isMatchingPair } = createPairRules(new Map());

function createProfiles(descriptions) {
  return createDescribedItems(descriptions).map(getItemProfile);
}

describe.each([
  ['two conflicting accent colors', 'red t-shirt, green chinos'],
  ['one accent color twice', 'red t-shirt, red chinos'],
  ['one shade of denim twice', 'blue denim-jacket, blue jeans'],
  ['sportswear with tailoring', 'sweatpants, blazer'],
  ['a formality gap of 3', 'hoodie, trousers'],
  ['a winter coat with linen', 'wool-coat, linen-pants'],
  ['a blazer over a bulky knit', 'blazer, cable-knit-sweater'],
  ['a tie without a collar', 'tie, turtleneck'],
  ['a black shirt under a navy suit', 'navy suit, black shirt'],
  ['a second jacket over a suit', 'suit, leather-jacket'],
  ['shorts with a briefcase', 'shorts, briefcase'],
  ['a sports bra with everyday shorts', 'sports-bra, shorts'],
  ['a leather jacket with linen pants', 'leather-jacket, linen-pants'],
  ['sweatpants with a woven shirt', 'sweatpants, flannel-shirt'],
  ['heels with a puffer jacket', 'block-heels, puffer-jacket'],
  ['a graphic with three colors', 'graphic-t-shirt, red white navy shorts'],
  ['tall boots with wide legs', 'knee-high-boots, wide-leg-jeans'],
])('%s', (_rule, descriptions) => {
  const [first, second] = createProfiles(descriptions);

  it('is an allowed pair', () => {
    expect(isAllowedPair(first, second)).toBe(true);
  });

  it('is not a matching pair in either order', () => {
    expect([isMatchingPair(first, second), isMatchingPair(second, first)]).toEqual([false, false]);
  });
});

it.each([
  'purple sweater, blue jeans',
  'black heels, blue jeans',
  'navy suit, tan overcoat',
  'pink shirt, olive chinos',
  'flannel-shirt, hiking-pants',
])('matches %s', (descriptions) => {
  expect(isMatchingPair(...createProfiles(descriptions))).toBe(true);
});

it('tags only templates that exist', () => {
  const templateIds = Object.values(TEMPLATE_IDS_BY_STYLE_TAG).flat();
  expect(templateIds.filter((id) => !findTemplate(id))).toEqual([]);
});

it('detects a color conflict in either order', () => {
  const asymmetricColors = COLOR_KEYS.filter((first) => findAccentColor([first], false)).filter(
    (first, _index, accents) =>
      accents.some(
        (second) => haveColorConflict(first, second) !== haveColorConflict(second, first),
      ),
  );
  expect(asymmetricColors).toEqual([]);
});

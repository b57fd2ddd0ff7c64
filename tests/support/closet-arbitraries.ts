import fc from 'fast-check';

import { MENSWEAR_ITEMS } from '../../dev/fixtures/menswear-items';
import { COLOR_KEYS } from '../../src/domain/colors/palette';
import { SEASONS } from '../../src/domain/dates/season';
import { CATEGORIES } from '../../src/domain/items/category';
import { AVAILABILITY_STATUSES, PATTERNS } from '../../src/domain/items/item-attributes';
import { createItemFields } from '../../src/domain/templates/item-fields';
import { TEMPLATES } from '../../src/domain/templates/templates';
import { buildItem } from './builders';

/** Generates `frequentValue` three times in four. */
function createBiasedArbitrary(frequentValue, arbitrary) {
  return fc.oneof({ weight: 3, arbitrary: fc.constant(frequentValue) }, { weight: 1, arbitrary });
}

function createItemArbitrary(fieldSets) {
  return fc.constantFrom(...fieldSets).chain((fields) =>
    fc
      .record({
        colors: fc.shuffledSubarray([...COLOR_KEYS], { maxLength: 3 }),
        seasons: createBiasedArbitrary(fields.seasons, fc.subarray([...SEASONS], { maxLength: 2 })),
        pattern: createBiasedArbitrary(fields.pattern, fc.constantFrom(...PATTERNS)),
        availabilityStatus: createBiasedArbitrary(
          'available',
          fc.constantFrom(...AVAILABILITY_STATUSES),
        ),
      })
      .map((overrides) => ({ ...fields, ...overrides })),
  );
}

function createClosetArbitrary(fieldSets, maxLength, overrides = {}) {
  return fc
    .array(createItemArbitrary(fieldSets), { minLength: 1, maxLength, size: 'max' })
    .map((closet) =>
      closet.map((fields, index) => buildItem({ ...fields, ...overrides, id: `item-${index}` })),
    );
}

const TEMPLATE_FIELDS = TEMPLATES.map((template) => createItemFields(template, null));

function omitCategories(...categories) {
  return TEMPLATE_FIELDS.filter(({ category }) => !categories.includes(category));
}

export const CLOSET_ARBITRARIES = {
  tiny: createClosetArbitrary(omitCategories('bags', 'accessories'), 8),
  mixed: createClosetArbitrary(TEMPLATE_FIELDS, 60),
  'menswear only': createClosetArbitrary(MENSWEAR_ITEMS, 40),
  'dresses only': createClosetArbitrary(omitCategories('tops', 'bottoms', 'activewear'), 20),
  'no shoes': createClosetArbitrary(omitCategories('shoes'), 30),
  'no colors': createClosetArbitrary(TEMPLATE_FIELDS, 30, { colors: [] }),
  'blank items': createClosetArbitrary(
    CATEGORIES.map((category) => buildItem({ category })),
    30,
  ),
};

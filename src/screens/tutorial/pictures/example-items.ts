import type { ColorKey } from '../../../domain/colors/palette';
import type { ItemFields } from '../../../domain/items/item';
import { createItemFields } from '../../../domain/templates/item-fields';
import { findTemplate } from '../../../domain/templates/templates';

function createExampleItem(templateId: string, colorKey: ColorKey): ItemFields {
  const template = findTemplate(templateId);
  if (!template) throw new RangeError(`templateId must name a template, received "${templateId}"`);
  return { ...createItemFields(template, colorKey), name: template.defaultName };
}

/** The garments in the tutorial's pictures. They are never stored. */
export const EXAMPLE_ITEMS = {
  stripedSweater: {
    ...createExampleItem('sweater', 'cream'),
    colors: ['cream', 'navy'],
    pattern: 'striped',
  },
  greenSweater: createExampleItem('cable-knit-sweater', 'green'),
  cardigan: createExampleItem('cardigan', 'pink'),
  shirt: createExampleItem('oxford-shirt', 'lightBlue'),
  tShirt: createExampleItem('t-shirt', 'white'),
  trenchCoat: createExampleItem('trench-coat', 'beige'),
  blazer: createExampleItem('blazer', 'navy'),
  jeans: createExampleItem('jeans', 'blue'),
  chinos: createExampleItem('chinos', 'beige'),
  skirt: createExampleItem('pleated-skirt', 'olive'),
  dress: createExampleItem('midi-dress', 'burgundy'),
  boots: createExampleItem('chelsea-boots', 'brown'),
  sneakers: createExampleItem('sneakers', 'white'),
  toteBag: createExampleItem('tote-bag', 'tan'),
} satisfies Record<string, ItemFields>;

import { indexRecords } from '../wardrobe/records';
import { ACCESSORY_TEMPLATES } from './catalog/accessories';
import { ACTIVEWEAR_TEMPLATES } from './catalog/activewear';
import { BAG_TEMPLATES } from './catalog/bags';
import { BOTTOM_TEMPLATES } from './catalog/bottoms';
import { DRESS_TEMPLATES } from './catalog/dresses';
import { OUTERWEAR_TEMPLATES } from './catalog/outerwear';
import { SHOE_TEMPLATES } from './catalog/shoes';
import { SLEEPWEAR_TEMPLATES } from './catalog/sleepwear';
import { SWIMWEAR_TEMPLATES } from './catalog/swimwear';
import { TOP_TEMPLATES } from './catalog/tops';
import type { Template } from './template';

/** Every bundled template, in `CATEGORIES` order, with related garments next to each other. */
export const TEMPLATES: readonly Template[] = [
  ...TOP_TEMPLATES,
  ...BOTTOM_TEMPLATES,
  ...DRESS_TEMPLATES,
  ...OUTERWEAR_TEMPLATES,
  ...SHOE_TEMPLATES,
  ...BAG_TEMPLATES,
  ...ACCESSORY_TEMPLATES,
  ...ACTIVEWEAR_TEMPLATES,
  ...SLEEPWEAR_TEMPLATES,
  ...SWIMWEAR_TEMPLATES,
];

/** The most commonly owned garments, across menswear and womenswear. */
export const BASIC_TEMPLATE_IDS: readonly string[] = [
  't-shirt',
  'shirt',
  'sweater',
  'jeans',
  'trousers',
  'shorts',
  'blazer',
  'sneakers',
  'ankle-boots',
  'hoodie',
  'polo-shirt',
  'cardigan',
  'chinos',
  'skirt',
  'midi-dress',
  'blouse',
  'jacket',
  'wool-coat',
];

const TEMPLATES_BY_ID = indexRecords(TEMPLATES);

/** Returns undefined when `templateId` is null or unknown to this version of the app. */
export function findTemplate(templateId: string | null): Template | undefined {
  return templateId === null ? undefined : TEMPLATES_BY_ID.get(templateId);
}

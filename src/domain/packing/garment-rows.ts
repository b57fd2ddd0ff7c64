import type { Category } from '../items/category';
import type { Item } from '../items/item';
import type { PackingRow } from './packing-list';

interface GarmentRow {
  category: Category;
  /** The item templates that match the row. When absent, every item of `category` matches. */
  templateIds?: readonly string[];
}

/** The generated rows that a closet item can replace, by label. */
// prettier-ignore
export const GARMENT_ROWS: ReadonlyMap<string, GarmentRow> = new Map<string, GarmentRow>([
  ['Tops', { category: 'tops' }],
  ['Warm layer', { category: 'tops', templateIds: ['cardigan', 'long-cardigan', 'hoodie', 'zip-hoodie', 'overshirt'] }],
  ['Bottoms', { category: 'bottoms' }],
  ['Shorts', { category: 'bottoms', templateIds: ['shorts', 'denim-shorts', 'cargo-shorts'] }],
  ['Light jacket', { category: 'outerwear' }],
  ['Coat', { category: 'outerwear', templateIds: ['wool-coat', 'overcoat', 'peacoat', 'parka', 'puffer-jacket', 'faux-fur-coat'] }],
  ['Blazer or suit', { category: 'outerwear', templateIds: ['blazer', 'suit-jacket', 'suit'] }],
  ['Rain jacket', { category: 'outerwear', templateIds: ['raincoat', 'windbreaker'] }],
  ['Fleece', { category: 'outerwear', templateIds: ['fleece-jacket', 'quilted-jacket'] }],
  ['Walking shoes', { category: 'shoes' }],
  ['Dress shoes', { category: 'shoes', templateIds: ['loafers', 'oxford-shoes', 'derby-shoes', 'heels', 'block-heels', 'heeled-sandals', 'ballet-flats', 'mary-janes'] }],
  ['Sandals', { category: 'shoes', templateIds: ['sandals', 'espadrilles', 'wedges'] }],
  ['Flip-flops', { category: 'shoes', templateIds: ['flip-flops', 'slides'] }],
  ['Hiking boots', { category: 'shoes', templateIds: ['hiking-boots', 'snow-boots'] }],
  ['Slip-on shoes', { category: 'shoes', templateIds: ['slip-on-sneakers', 'clogs', 'mules', 'slippers'] }],
  ['Day bag', { category: 'bags', templateIds: ['tote-bag', 'handbag', 'shoulder-bag', 'crossbody-bag', 'bucket-bag', 'backpack', 'belt-bag'] }],
  ['Work bag', { category: 'bags', templateIds: ['briefcase', 'messenger-bag', 'tote-bag', 'backpack'] }],
  ['Beach bag', { category: 'bags', templateIds: ['straw-bag', 'tote-bag'] }],
  ['Overnight bag', { category: 'bags', templateIds: ['duffel-bag', 'suitcase'] }],
  ['Backpack', { category: 'bags', templateIds: ['backpack'] }],
  ['Socks', { category: 'accessories', templateIds: ['socks'] }],
  ['Belt', { category: 'accessories', templateIds: ['belt'] }],
  ['Scarf', { category: 'accessories', templateIds: ['scarf', 'silk-scarf', 'shawl'] }],
  ['Sun hat', { category: 'accessories', templateIds: ['sun-hat', 'bucket-hat', 'baseball-cap'] }],
  ['Warm hat', { category: 'accessories', templateIds: ['beanie'] }],
  ['Gloves', { category: 'accessories', templateIds: ['gloves'] }],
  ['Sunglasses', { category: 'accessories', templateIds: ['sunglasses'] }],
  ['Umbrella', { category: 'accessories', templateIds: ['umbrella'] }],
  ['Thermal layer', { category: 'activewear', templateIds: ['base-layer'] }],
  ['Hiking pants', { category: 'activewear', templateIds: ['hiking-pants'] }],
  ['Underwear', { category: 'sleepwear', templateIds: ['briefs', 'boxers'] }],
  ['Pajamas', { category: 'sleepwear', templateIds: ['pajamas', 'nightgown'] }],
  ['Swimwear', { category: 'swimwear' }],
  ['Cover-up', { category: 'swimwear', templateIds: ['cover-up', 'sarong'] }],
]);

/** Returns the row that lists the template of `item`, else the row for its whole category. */
export function findMatchingRow(
  genericRows: readonly PackingRow[],
  item: Item,
): PackingRow | undefined {
  const categoryRows = genericRows.filter((row) => row.category === item.category);
  const getTemplateIds = (row: PackingRow) => GARMENT_ROWS.get(row.label)?.templateIds;
  return (
    categoryRows.find((row) => getTemplateIds(row)?.some((id) => id === item.templateId)) ??
    categoryRows.find((row) => getTemplateIds(row) === undefined)
  );
}

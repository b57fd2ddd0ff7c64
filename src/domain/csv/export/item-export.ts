import { PALETTE } from '../../colors/palette';
import { SEASON_LABELS } from '../../dates/season';
import { CATEGORY_LABELS } from '../../items/category';
import type { Item } from '../../items/item';
import {
  AVAILABILITY_LABELS,
  FORMALITY_LABELS,
  PATTERN_LABELS,
  WARMTH_LABELS,
} from '../../items/item-attributes';
import { findTemplate } from '../../templates/templates';
import type { Wardrobe } from '../../wardrobe/wardrobe';
import {
  getItemLastWornOn,
  getItemWearCount,
  getWearStatistics,
  type WearStatistics,
} from '../../wear/wear-statistics';
import { IMPORT_FIELD_LABELS, IMPORT_FIELDS } from '../mapping/import-field';
import { formatTags } from '../values/tags';
import { formatCsv, type CellValue } from './format-csv';

const EXPORTED_FIELDS = IMPORT_FIELDS.filter((field) => field !== 'ignored');
const EXPORT_HEADERS = EXPORTED_FIELDS.map((field) => IMPORT_FIELD_LABELS[field]);

const CELL_FORMATTERS: Record<
  (typeof EXPORTED_FIELDS)[number],
  (item: Item, statistics: WearStatistics) => CellValue
> = {
  name: (item) => item.name,
  category: (item) => CATEGORY_LABELS[item.category],
  garmentType: (item) => findTemplate(item.templateId)?.defaultName ?? null,
  colors: (item) => item.colors.map((color) => PALETTE[color].label).join(', '),
  pattern: (item) => PATTERN_LABELS[item.pattern],
  seasons: (item) => item.seasons.map((season) => SEASON_LABELS[season]).join(', ') || 'All year',
  material: (item) => item.material,
  brand: (item) => item.brand,
  size: (item) => item.size,
  // A fourth decimal keeps "1.125" from being read as 1125.
  price: (item) => item.price?.toString().replace(/\.\d{3}$/, '$&0') ?? null,
  purchasedOn: (item) => item.purchasedOn,
  wearCount: getItemWearCount,
  lastWornOn: getItemLastWornOn,
  favorite: (item) => (item.favorite ? 'Yes' : 'No'),
  tags: (item) => formatTags(item.tags),
  availabilityStatus: (item) => AVAILABILITY_LABELS[item.availabilityStatus],
  warmthLevel: (item) => item.warmthLevel && WARMTH_LABELS[item.warmthLevel],
  formalityLevel: (item) => item.formalityLevel && FORMALITY_LABELS[item.formalityLevel],
  notes: (item) => item.notes,
};

export function hasItemExportHeaders(headers: readonly string[]): boolean {
  return EXPORT_HEADERS.every((header) => headers.includes(header));
}

/** Returns one row for each item, archived ones included. */
export function formatItemsCsv({ items, wearEntries }: Wardrobe): string {
  const statistics = getWearStatistics(wearEntries);
  return formatCsv(
    EXPORT_HEADERS,
    items.map((item) => EXPORTED_FIELDS.map((field) => CELL_FORMATTERS[field](item, statistics))),
  );
}

import { countDaysBetween } from '../dates/local-date';
import { clampNumber } from '../numbers/clamp-number';
import type { TransitionContext } from '../wardrobe/transition';
import { GARMENT_ROWS } from './garment-rows';
import {
  PACKING_SECTIONS,
  type DefaultPackingRow,
  type PackingList,
  type PackingRow,
} from './packing-list';
import { getLabelKey, renumberRows } from './packing-rows';
import {
  CLIMATE_TEMPLATES,
  DAILY_ROW_LABELS,
  TRIP_TYPE_TEMPLATES,
  type PackingTemplate,
} from './packing-templates';

const MIN_NIGHT_COUNT = 1;
const MAX_NIGHT_COUNT = 30;
const MAX_DAILY_QUANTITY = 14;

export type PackingDates = Pick<PackingList, 'startDate' | 'endDate'>;
type GenerationInput = PackingDates & Pick<PackingList, 'tripType' | 'climate'>;
type RowDefinition = Pick<PackingRow, 'label' | 'qty' | 'section'>;

/** Returns the quantity of tops, underwear and socks. */
export function calculateDailyQuantity({ startDate, endDate }: PackingDates): number {
  const nightCount = clampNumber(
    countDaysBetween(startDate, endDate),
    MIN_NIGHT_COUNT,
    MAX_NIGHT_COUNT,
  );
  return Math.min(nightCount + 1, MAX_DAILY_QUANTITY);
}

function expandTemplate(template: PackingTemplate, dailyQuantity: number): RowDefinition[] {
  return PACKING_SECTIONS.flatMap((section) =>
    (template[section] ?? []).map((templateRow) => {
      const [label, qty] = typeof templateRow === 'string' ? [templateRow, 1] : templateRow;
      return { label, section, qty: DAILY_ROW_LABELS.includes(label) ? dailyQuantity : qty };
    }),
  );
}

export function createGeneratedRow(
  { label, qty, section }: RowDefinition,
  context: TransitionContext,
): PackingRow {
  return {
    id: context.generateId(),
    label,
    qty,
    checked: false,
    itemId: null,
    order: 0,
    section,
    origin: 'generated',
    category: GARMENT_ROWS.get(label)?.category ?? null,
  };
}

/**
 * Combines the rows of `tripType`, of `climate` and of `defaultRows`. A label that occurs more
 * than once gives one row with the largest quantity.
 */
export function generatePackingRows(
  input: GenerationInput,
  defaultRows: readonly DefaultPackingRow[],
  context: TransitionContext,
): PackingRow[] {
  const dailyQuantity = calculateDailyQuantity(input);
  const definitions = [
    ...expandTemplate(TRIP_TYPE_TEMPLATES[input.tripType], dailyQuantity),
    ...expandTemplate(CLIMATE_TEMPLATES[input.climate], dailyQuantity),
    ...defaultRows,
  ];
  const rowsByLabelKey = new Map<string, PackingRow>();
  for (const definition of definitions) {
    const labelKey = getLabelKey(definition);
    const row = rowsByLabelKey.get(labelKey) ?? createGeneratedRow(definition, context);
    rowsByLabelKey.set(labelKey, { ...row, qty: Math.max(row.qty, definition.qty) });
  }
  return renumberRows([...rowsByLabelKey.values()]);
}

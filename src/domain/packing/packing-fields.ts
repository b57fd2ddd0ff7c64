import * as v from 'valibot';

import { localDateSchema, type LocalDate } from '../dates/local-date';
import { packingListSchema, packingRowSchema } from './packing-list';

export const DATE_ORDER_MESSAGE = "A trip can't end before it starts";

export function isDateOrderValid(dates: { startDate: LocalDate; endDate: LocalDate }): boolean {
  return dates.startDate <= dates.endDate;
}

/** The input is null until a day is picked. */
const requiredDateSchema = v.pipe(v.nullable(v.string()), v.string(), localDateSchema);

export const packingListFieldsSchema = v.pipe(
  v.object({
    ...v.pick(packingListSchema, ['name', 'tripType', 'climate']).entries,
    startDate: requiredDateSchema,
    endDate: requiredDateSchema,
  }),
  v.forward(
    v.check((fields) => isDateOrderValid(fields), DATE_ORDER_MESSAGE),
    ['endDate'],
  ),
);

export type PackingListInput = v.InferInput<typeof packingListFieldsSchema>;
export type PackingListFields = v.InferOutput<typeof packingListFieldsSchema>;

export const packingRowFieldsSchema = v.pick(packingRowSchema, [
  'label',
  'qty',
  'section',
  'itemId',
]);

export type PackingRowFields = v.InferOutput<typeof packingRowFieldsSchema>;

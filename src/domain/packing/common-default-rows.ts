import type { DefaultRowFields } from './default-row-transitions';

/** Suggested default rows. Each is absent from the template of at least one trip type. */
export const COMMON_DEFAULT_ROWS = [
  { label: 'Vitamins', qty: 1, section: 'toiletries' },
  { label: 'Sunglasses', qty: 1, section: 'clothes' },
  { label: 'Power bank', qty: 1, section: 'electronics' },
  { label: 'Makeup', qty: 1, section: 'toiletries' },
  { label: 'Umbrella', qty: 1, section: 'gear' },
  { label: 'E-reader', qty: 1, section: 'electronics' },
  { label: 'Slippers', qty: 1, section: 'shoes' },
  { label: 'Tote bag', qty: 1, section: 'gear' },
] as const satisfies readonly DefaultRowFields[];

export type CommonRowLabel = (typeof COMMON_DEFAULT_ROWS)[number]['label'];

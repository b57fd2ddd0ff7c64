/** User text for each destination of a column, in the order in which the preview offers them. */
export const IMPORT_FIELD_LABELS = {
  name: 'Name',
  category: 'Category',
  garmentType: 'Garment type',
  colors: 'Colors',
  pattern: 'Pattern',
  seasons: 'Seasons',
  material: 'Material',
  brand: 'Brand',
  size: 'Size',
  price: 'Price',
  purchasedOn: 'Purchase date',
  wearCount: 'Times worn',
  lastWornOn: 'Last worn',
  favorite: 'Favorite',
  tags: 'Tags',
  availabilityStatus: 'Availability',
  warmthLevel: 'Warmth',
  formalityLevel: 'Formality',
  notes: 'Notes',
  ignored: "Don't import",
};

export type ImportField = keyof typeof IMPORT_FIELD_LABELS;

export const IMPORT_FIELDS = Object.keys(IMPORT_FIELD_LABELS) as ImportField[];

/** The destination of each element of `Table.columns`. */
export type ColumnMapping = readonly ImportField[];

const MULTI_COLUMN_FIELDS: readonly ImportField[] = [
  'colors',
  'seasons',
  'wearCount',
  'tags',
  'notes',
  'ignored',
];

export function acceptsMultipleColumns(field: ImportField): boolean {
  return MULTI_COLUMN_FIELDS.includes(field);
}

/** Maps the column at `mappingIndex` to `field`. A column that it displaces is mapped to notes. */
export function assignField(
  mapping: ColumnMapping,
  mappingIndex: number,
  field: ImportField,
): ColumnMapping {
  return mapping.map((currentField, currentIndex) => {
    if (currentIndex === mappingIndex) return field;
    return currentField === field && !acceptsMultipleColumns(field) ? 'notes' : currentField;
  });
}

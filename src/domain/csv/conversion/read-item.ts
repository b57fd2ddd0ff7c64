import type { LocalDate } from '../../dates/local-date';
import type { Season } from '../../dates/season';
import {
  BLANK_ITEM_FIELDS,
  MAX_BRAND_LENGTH,
  MAX_MATERIAL_LENGTH,
  MAX_SIZE_LENGTH,
  MAX_TAG_COUNT,
  MAX_TAG_LENGTH,
  type ItemFields,
} from '../../items/item';
import { truncateText } from '../../text/truncate-text';
import { MAX_NOTES_LENGTH } from '../../wardrobe/field-schemas';
import type { DetectedFormats } from '../mapping/value-formats';
import { quoteExcerpt } from '../table/cell-text';
import {
  parseAvailabilityStatus,
  parseBoolean,
  parseFormalityLevel,
  parseWarmthLevel,
} from '../values/attributes';
import { isSeasonName, parseSeasons } from '../values/seasons';
import { parseTags } from '../values/tags';
import { readAppearance } from './read-appearance';
import { readHistory } from './read-history';
import { readIdentity } from './read-identity';
import type { RowReader } from './row-reader';

/** What all rows of one table have in common. */
export interface TableContext {
  isItemExport: boolean;
  hasSeasonColumn: boolean;
  formats: DetectedFormats;
  today: LocalDate;
}

const LAST_WORD = /\s\S{0,40}$/;

function readTags(reader: RowReader): string[] {
  const allTags = parseTags(reader.getText('tags'));
  const tags = allTags.filter((tag) => tag.length <= MAX_TAG_LENGTH).slice(0, MAX_TAG_COUNT);
  if (tags.length < allTags.length) {
    reader.copyToNotes('tags', allTags.filter((tag) => !tags.includes(tag)).join(', '));
    reader.addWarning(
      `An item has up to ${MAX_TAG_COUNT} tags of ${MAX_TAG_LENGTH} characters each. The others are kept in the notes.`,
    );
  }
  return tags;
}

function readSeasons(reader: RowReader, labels: readonly string[]): readonly Season[] | null {
  return (
    reader.readValue('seasons', parseSeasons) ??
    parseSeasons(labels.filter(isSeasonName).join(', '))
  );
}

/** Cuts before the word that crosses the limit. Text without spaces is cut at the limit itself. */
function truncateNotes(notes: string): string {
  if (notes.length <= MAX_NOTES_LENGTH) return notes;
  const spaceIndex = notes.slice(0, MAX_NOTES_LENGTH + 1).search(LAST_WORD);
  return truncateText(notes, spaceIndex === -1 ? MAX_NOTES_LENGTH : spaceIndex);
}

/** Must run last, after every other field has added its unused text to `reader.noteLines`. */
function readNotes(reader: RowReader): string {
  const notes = [reader.getText('notes'), ...reader.noteLines].join('\n').trim();
  const truncatedNotes = truncateNotes(notes);
  if (truncatedNotes !== notes) {
    const excerpt = quoteExcerpt(notes.slice(truncatedNotes.length).trim());
    reader.addWarning(
      `The notes were cut from ${notes.length} to ${truncatedNotes.length} characters. Everything from ${excerpt} on is left out.`,
    );
  }
  return truncatedNotes;
}

/** The words of a brand, as in "Blue Harbor shirt", do not describe the item. */
function removeLeadingBrand(name: string, brand: string): string {
  return name.toLowerCase().startsWith(`${brand.toLowerCase()} `) ? name.slice(brand.length) : name;
}

export function readItem(
  reader: RowReader,
  sectionTitle: string,
  context: TableContext,
): ItemFields {
  const { name, category, template } = readIdentity(reader, sectionTitle, context.isItemExport);
  const description = context.isItemExport
    ? ''
    : removeLeadingBrand(reader.getText('name') || name, reader.getText('brand'));
  const tags = readTags(reader);
  const defaultSeasons = template && !context.hasSeasonColumn ? template.defaultSeasons : [];
  return {
    ...BLANK_ITEM_FIELDS,
    name,
    category,
    templateId: template?.id ?? null,
    ...readAppearance(reader, description, template),
    seasons: [...(readSeasons(reader, [...tags, sectionTitle]) ?? defaultSeasons)],
    material: reader.readText('material', MAX_MATERIAL_LENGTH),
    brand: reader.readText('brand', MAX_BRAND_LENGTH),
    size: reader.readText('size', MAX_SIZE_LENGTH),
    ...readHistory(reader, context.formats, context.today),
    favorite: reader.readValue('favorite', parseBoolean) ?? false,
    tags,
    availabilityStatus:
      reader.readValue('availabilityStatus', parseAvailabilityStatus) ??
      parseAvailabilityStatus(sectionTitle) ??
      'available',
    warmthLevel: reader.readValue('warmthLevel', parseWarmthLevel),
    formalityLevel: reader.readValue('formalityLevel', parseFormalityLevel),
    notes: readNotes(reader),
  };
}

import { CATEGORIES, CATEGORY_LABELS, type Category } from '../../items/category';
import { BLANK_ITEM_FIELDS } from '../../items/item';
import { capitalizeText } from '../../text/capitalize-text';
import { MAX_NAME_LENGTH } from '../../wardrobe/field-schemas';
import { quoteExcerpt } from '../table/cell-text';
import { hasGarmentWord, isCategoryName, isCategoryOrGarmentName } from '../values/categories';
import { findGarment, GARMENT_INDEX } from '../values/garments';
import { createPhraseKey, splitSegments } from '../values/phrases';
import { parseTags } from '../values/tags';
import { resolveGarment, type Garment } from './resolve-garment';
import type { RowReader } from './row-reader';

interface Identity extends Garment {
  name: string;
}

const DEFAULT_GARMENT: Garment = { category: BLANK_ITEM_FIELDS.category, template: null };

const LIST_MARKER = /^(?:\d{1,3}[.)]|[-•*☐☑✓✔]|(?:- )?\[[ x]?\]) (?=\p{L})/u;

const SINGULAR_CATEGORY_NOUNS: Partial<Record<Category, string>> = {
  tops: 'top',
  dresses: 'dress',
  bags: 'bag',
  accessories: 'accessory',
};

/** Returns null unless both cells are as the item export writes them. */
function readExportedGarment(reader: RowReader): Garment | null {
  const category = CATEGORIES.find((key) => CATEGORY_LABELS[key] === reader.getText('category'));
  const typeText = reader.getText('garmentType');
  const template = typeText === '' ? null : GARMENT_INDEX.get(createPhraseKey(typeText));
  return category === undefined || template === undefined ? null : { category, template };
}

/** Without a category cell, the tags state the category, or else the title of the section. */
function readGarment(reader: RowReader, sectionTitle: string): Garment | null {
  const texts = {
    name: reader.getText('name'),
    typeText: reader.getText('garmentType'),
    categoryText:
      reader.getText('category') ||
      parseTags(reader.getText('tags')).filter(isCategoryOrGarmentName).join(' / '),
  };
  const garment = resolveGarment(texts);
  if (texts.categoryText !== '' || sectionTitle === '') return garment;

  // A section has no end marker, so `sectionTitle` is ignored for a garment of another category.
  const sectionGarment = resolveGarment({ ...texts, categoryText: sectionTitle });
  const belongsToSection =
    ![texts.name, texts.typeText].some(hasGarmentWord) ||
    findGarment([texts.name, texts.typeText], sectionGarment?.category) !== null;
  return garment === null || belongsToSection ? (sectionGarment ?? garment) : garment;
}

function formatGarmentNoun(text: string, garment: Garment | null): string {
  if (garment && (text === '' || isCategoryName(text))) {
    return SINGULAR_CATEGORY_NOUNS[garment.category] ?? garment.category;
  }
  const template = garment?.template;
  const isTemplateName =
    template && createPhraseKey(template.defaultName) === createPhraseKey(text);
  if (isTemplateName) return template.inlineName;
  return isCategoryOrGarmentName(text) ? text.toLowerCase() : text || 'item';
}

/** Names an item from the user's own color and garment words: "Mustard cardigan". */
function composeName(reader: RowReader, garment: Garment | null): string {
  const noun = formatGarmentNoun(
    reader.getText('garmentType') || reader.getText('category'),
    garment,
  );
  const [color = ''] = splitSegments(reader.getText('colors').toLowerCase());
  const name = (noun.startsWith(`${color} `) ? noun : `${color} ${noun}`)
    .replace(/[\s_]+/g, ' ')
    .trim();
  return capitalizeText(name);
}

/** Reads the name, category and template of a row. */
export function readIdentity(
  reader: RowReader,
  sectionTitle: string,
  isItemExport: boolean,
): Identity {
  const garment =
    (isItemExport ? readExportedGarment(reader) : null) ?? readGarment(reader, sectionTitle);
  const nameText = reader.getText('name');
  const fullName =
    (isItemExport ? nameText : nameText.replace(LIST_MARKER, '')) || composeName(reader, garment);
  const name = reader.readText('name', MAX_NAME_LENGTH, fullName) ?? fullName;

  for (const field of ['category', 'garmentType'] as const) {
    if (!isCategoryOrGarmentName(reader.getText(field))) reader.copyToNotes(field);
  }
  if (garment) return { name, ...garment };

  const fallbackGarment =
    resolveGarment({ name: reader.getText('notes'), categoryText: '', typeText: '' }) ??
    DEFAULT_GARMENT;
  reader.addWarning(
    `Couldn't be sure of the category of ${quoteExcerpt(name)}, so it goes in ${CATEGORY_LABELS[fallbackGarment.category]}.`,
  );
  return { name, ...fallbackGarment };
}

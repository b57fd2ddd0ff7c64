import { createPhraseKey, createPhraseKeys } from '../values/phrases';
import { IMPORT_FIELDS, type ImportField } from './import-field';

/** The headers of each field, most specific first: "Price paid" takes priority over "Cost". */
const HEADER_PHRASES: Record<ImportField, string> = {
  name: `name, item name, product name, title, item, clothing item, piece, garment, product, article,
    clothing, clothes, what, model, item description, description, nom, nombre, nome, naam, artikel,
    kleidungsstück, bezeichnung, vêtement, prenda`,
  category: `category, main category, master category, cat, type, item type, clothing type, kind, group,
    class, section, department, sub category, subcategory, catagory, kategorie, categorie, categoria`,
  garmentType: `garment type, sub category, subcategory, sub type, subtype, article type, item type,
    clothing type, product type, type, kind, garment, style, category, item, piece, article, typ, tipo`,
  colors: 'color, colour, colorway, colourway, shade, hue, farbe, couleur, colore, kleur',
  pattern: 'pattern, print, muster, motif',
  seasons: 'season, seasonality, weather, time of year, when, saison, temporada',
  material: `material, fabric, composition, fiber, fibre, textile, made of, stoff, matiere`,
  brand: `brand, brand name, brand/store, store/brand, brand/shop, shop/brand, brand/retailer, designer,
    maker, make, manufacturer, label, marke, marque, marca, merk`,
  size: 'size, sz, größe, taille, talla, maat',
  price: `price paid, purchase price, amount paid, paid, bought for, price, price per item, cost,
    cost per item, spent, amount, amt, value, retail, rrp, msrp, preis, prix, precio, prezzo, prijs`,
  purchasedOn: `purchase date, date purchased, date of purchase, date bought, date acquired, purchased on,
    bought on, purchased, bought, acquired, acquisition, purchase, buy, order date, owned since, date, year,
    yr, yyyy, yy, when, kaufdatum, gekauft, datum, fecha`,
  wearCount: `times worn, wear count, total wears, lifetime wears, all time wears, wears to date,
    wears total, number of wears, worn count, wears, worn, times used,
    uses, getragen`,
  lastWornOn:
    'last worn, last worn on, date last worn, last wear, last wore, last used, worn on, date worn, when worn',
  favorite: 'favorite, favourite, fav, fave, starred, loved, love, liked, favorit',
  tags: 'tags, keywords, labels, occasion, capsule, collection',
  availabilityStatus: 'availability, status, state',
  warmthLevel: 'warmth',
  formalityLevel: 'formality, dress code, dressiness',
  notes: 'notes, comments, remarks, memo, details, description, info, notizen, notas',
  ignored: 'photo, image, picture, pic, img, thumbnail, attachment',
};

/** Words that make a header mean something other than the field that it resembles: "Cost per wear". */
const UNRELATED_HEADER_KEYS = createPhraseKeys(`per, cpw, today, created, edited, modified,
  updated, added, timestamp, sold, resale, resell, selling, current, estimated, replacement, shipping, tax,
  goal, target, days since, ago, age, id, sku, code, hex, url, link, quantity, qty, rating, store, shop,
  retailer, where, from, location, owner, first, washed, cleaned, care, condition, savings, saved,
  discount, profit, budget, with, matching, matches, pairs, lining, hardware, color season, colour season,
  undertone, room, left, to go, remaining, needed, since wash, since last, this month, this week`);

/** Words that mark a price other than the one that was paid. */
const LIST_PRICE_KEYS = createPhraseKeys(
  'retail, rrp, msrp, original, orig, list, full, regular, value',
);

const HEADER_KEYS = new Map(
  IMPORT_FIELDS.map((field) => [field, createPhraseKeys(HEADER_PHRASES[field])]),
);
const KNOWN_HEADER_KEYS = new Set([...HEADER_KEYS.values()].flat());

/** Ignores a unit in brackets: "purchasePrice (€)" gives "purchase price". */
function createHeaderKey(header: string): string {
  return createPhraseKey(header.normalize('NFKC').replace(/(.)[([].*/, '$1'));
}

function containsKey(headerKey: string, key: string): boolean {
  return ` ${headerKey} `.includes(` ${key} `);
}

export function isKnownHeader(header: string): boolean {
  return KNOWN_HEADER_KEYS.has(createHeaderKey(header));
}

export function isUnrelatedHeader(header: string): boolean {
  const headerKey = createHeaderKey(
    header
      .replace(/[([]/g, ' ')
      .replace(/\/ ?(?=wear|use)/i, ' per ')
      .replace(/ per (?:unit|item|piece)/i, ''),
  );
  if (KNOWN_HEADER_KEYS.has(headerKey)) return false;
  return UNRELATED_HEADER_KEYS.some((key) => containsKey(headerKey, key));
}

export function isListPriceHeader(header: string): boolean {
  return LIST_PRICE_KEYS.some((key) => containsKey(createPhraseKey(header), key));
}

/** Returns 2 to 3 when `header` is a header of `field`, 1 to 2 when it is unknown but contains one, else 0. */
export function scoreHeader(header: string, field: ImportField): number {
  const headerKey = createHeaderKey(header);
  const keys = HEADER_KEYS.get(field) ?? [];
  const exactIndex = keys.indexOf(headerKey);
  if (exactIndex !== -1) return 3 - exactIndex / keys.length;
  if (KNOWN_HEADER_KEYS.has(headerKey)) return 0;
  const partialIndex = keys.findIndex((key) => containsKey(headerKey, key));
  return partialIndex === -1 ? 0 : 2 - partialIndex / keys.length;
}

/** Returns the field that `header` suggests regardless of its values, or null when there is none. */
export function findHeaderField(header: string): ImportField | null {
  if (isUnrelatedHeader(header)) return null;
  const scores = IMPORT_FIELDS.map((field) => scoreHeader(header, field));
  const maxScore = Math.max(...scores);
  return maxScore > 0 ? (IMPORT_FIELDS[scores.indexOf(maxScore)] ?? null) : null;
}

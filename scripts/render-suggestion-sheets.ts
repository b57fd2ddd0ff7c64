/**
 * Writes a contact sheet of 30 suggestions for a womenswear closet and one for a menswear closet.
 *
 * Usage: tsx scripts/render-suggestion-sheets.ts [--seed INTEGER] [--output DIRECTORY]
 */
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import sharp from 'sharp';

import { MENSWEAR_ITEMS } from '../dev/fixtures/menswear-items';
import { createSampleWardrobe } from '../dev/fixtures/sample-wardrobe';
import { calculateFlatLayLayout } from '../src/domain/flat-lay/flat-lay-layout';
import type { Item } from '../src/domain/items/item';
import type { Occasion } from '../src/domain/outfits/outfit';
import { CLIMATES } from '../src/domain/packing/packing-list';
import {
  createSuggestionContext,
  type SuggestionContext,
} from '../src/domain/suggestions/suggestion-context';
import { shuffleSession, startSession } from '../src/domain/suggestions/suggestion-session';
import { getItemTraits } from '../src/domain/templates/item-traits';
import { selectRecords } from '../src/domain/wardrobe/records';
import { formatIllustration } from './illustration-svg';

const TODAY = '2027-04-15';
const CELL_SIZE = 300;
const COLUMN_COUNT = 6;
/** Each is shown in all three climates. */
// prettier-ignore
const SHEET_OCCASIONS: Occasion[] = ['casual', 'casual', 'work', 'work', 'evening', 'evening', 'travel', 'party', 'sport', 'seasonal'];

function formatCell(items: Item[], caption: string, cellIndex: number): string {
  const garments = calculateFlatLayLayout(items, { width: CELL_SIZE, height: CELL_SIZE }).map(
    ({ item, imageFrame }, itemIndex) => {
      const garment = { ...item, ...getItemTraits(item) };
      return `<g transform="translate(${imageFrame.x} ${imageFrame.y})">
        ${formatIllustration(garment, imageFrame.width, `paint${cellIndex}-${itemIndex}`)}</g>`;
    },
  );
  const x = (cellIndex % COLUMN_COUNT) * CELL_SIZE;
  const y = Math.floor(cellIndex / COLUMN_COUNT) * CELL_SIZE;
  return `<g transform="translate(${x} ${y})">
    <rect width="${CELL_SIZE}" height="${CELL_SIZE}" fill="#F0EDE6" stroke="#FFFFFF" stroke-width="4"/>
    ${garments.join('')}
    <text x="8" y="18" font-family="sans-serif" font-size="14">${cellIndex + 1}. ${caption}</text></g>`;
}

function formatSheet(context: SuggestionContext, seed: number): string {
  const cells: string[] = [];
  let session = { ...startSession(context, TODAY), seed };
  for (const occasion of SHEET_OCCASIONS) {
    for (const climate of CLIMATES) {
      session = shuffleSession(context, session, { occasion, climate });
      const items = selectRecords(context.items, session.itemIds);
      cells.push(formatCell(items, `${occasion}, ${climate}`, cells.length));
    }
  }
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${COLUMN_COUNT * CELL_SIZE}"
    height="${(cells.length / COLUMN_COUNT) * CELL_SIZE}">${cells.join('')}</svg>`;
}

async function renderSheets(): Promise<void> {
  const { values } = parseArgs({
    options: {
      seed: { type: 'string', default: '1' },
      output: { type: 'string', default: 'build/suggestions' },
    },
  });
  const wardrobes = {
    womenswear: createSampleWardrobe(TODAY),
    menswear: { items: MENSWEAR_ITEMS, wearEntries: [], excludedItemPairs: [] },
  };
  await mkdir(values.output, { recursive: true });
  for (const [name, wardrobe] of Object.entries(wardrobes)) {
    const svg = formatSheet(
      createSuggestionContext(wardrobe, TODAY, 'spring'),
      Number(values.seed),
    );
    const filePath = path.join(values.output, `${name}.png`);
    await sharp(Buffer.from(svg)).toFile(filePath);
    console.log(filePath);
  }
}

void renderSheets();

/**
 * Writes a contact sheet of 30 suggestions for a womenswear closet and one for a menswear closet.
 *
 * Usage: npm run suggestions -- [--seed INTEGER] [--output DIRECTORY]
 */
import path from 'node:path';
import { parseArgs } from 'node:util';

import { MENSWEAR_ITEMS } from '../dev/fixtures/menswear-items';
import { createSampleWardrobe } from '../dev/fixtures/sample-wardrobe';
import { LIGHT_COLORS } from '../src/components/theme/tokens';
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
import { writeContactSheets } from './contact-sheets';
import { formatIllustration } from './illustration-svg';

const TODAY = '2027-04-15';
const CELL_SIZE = 300;
const SHEET_LAYOUT = { cellWidth: CELL_SIZE, cellHeight: CELL_SIZE, columnCount: 6, rowCount: 5 };
/** Each is shown in all three climates. */
const SHEET_OCCASIONS: Occasion[] = [
  'casual',
  'casual',
  'work',
  'work',
  'evening',
  'evening',
  'travel',
  'party',
  'sport',
  'seasonal',
];

function formatCell(items: Item[], caption: string, cellIndex: number): string {
  const garments = calculateFlatLayLayout(items, { width: CELL_SIZE, height: CELL_SIZE }).map(
    ({ item, imageFrame }, itemIndex) => {
      const garment = { ...item, ...getItemTraits(item) };
      return `<g transform="translate(${imageFrame.x} ${imageFrame.y})">
        ${formatIllustration(garment, imageFrame.width, `paint${cellIndex}-${itemIndex}`)}</g>`;
    },
  );
  return `<rect width="${CELL_SIZE}" height="${CELL_SIZE}" fill="${LIGHT_COLORS.imageBackground}"
      stroke="#FFFFFF" stroke-width="4"/>
    ${garments.join('')}
    <text x="8" y="18" font-size="14">${cellIndex + 1}. ${caption}</text>`;
}

function formatCells(context: SuggestionContext, seed: number): string[] {
  const cells: string[] = [];
  let session = { ...startSession(context, TODAY), seed };
  for (const occasion of SHEET_OCCASIONS) {
    for (const climate of CLIMATES) {
      session = shuffleSession(context, session, { occasion, climate });
      const items = selectRecords(context.items, session.itemIds);
      cells.push(formatCell(items, `${occasion}, ${climate}`, cells.length));
    }
  }
  return cells;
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
  for (const [name, wardrobe] of Object.entries(wardrobes)) {
    const context = createSuggestionContext(wardrobe, TODAY, 'spring');
    const cells = formatCells(context, Number(values.seed));
    await writeContactSheets(cells, SHEET_LAYOUT, path.join(values.output, name));
  }
}

void renderSheets();

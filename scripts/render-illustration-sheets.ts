/**
 * Writes contact sheets of the garment illustrations.
 *
 * Usage: npm run illustrations -- [--sheet overview|themes|patterns] [--output DIRECTORY] [ID_REGEX]
 */
import path from 'node:path';
import { parseArgs } from 'node:util';

import { DARK_COLORS, LIGHT_COLORS } from '../src/components/theme/tokens';
import type { ColorKey } from '../src/domain/colors/palette';
import { VIEW_BOX_SIZE } from '../src/domain/illustrations/illustration';
import { ILLUSTRATIONS, type IllustrationId } from '../src/domain/illustrations/illustrations';
import { PATTERNS } from '../src/domain/items/item-attributes';
import { exitWithError } from './command-line';
import { writeContactSheets } from './contact-sheets';
import { formatIllustration, type Garment } from './illustration-svg';

interface Cell extends Garment {
  theme: keyof typeof THEME_COLORS;
}

interface SheetLayout {
  cellSize: number;
  columnCount: number;
  rowCount: number;
  createCells: (illustrationId: IllustrationId, index: number) => Cell[];
}

const THEME_COLORS = { light: LIGHT_COLORS, dark: DARK_COLORS };
const SAMPLE_COLORS: ColorKey[] = [
  'olive',
  'lightBlue',
  'burgundy',
  'beige',
  'blue',
  'pink',
  'green',
  'tan',
];
const THUMBNAIL_SIZE = 48;

function getSampleColors(index: number): ColorKey[] {
  const colorIndex = index % SAMPLE_COLORS.length;
  return SAMPLE_COLORS.slice(colorIndex, colorIndex + 1);
}

const SHEET_LAYOUTS: Record<string, SheetLayout> = {
  overview: {
    cellSize: 320,
    columnCount: 5,
    rowCount: 3,
    createCells: (illustrationId, index) => [
      { illustrationId, colors: getSampleColors(index), pattern: 'solid', theme: 'light' },
    ],
  },
  themes: {
    cellSize: 100,
    columnCount: 18,
    rowCount: 10,
    createCells: (illustrationId, index) => {
      const colorKeys: ColorKey[] = ['black', 'white', ...getSampleColors(index)];
      return (['light', 'dark'] as const).flatMap((theme) =>
        colorKeys.map((color) => ({ illustrationId, colors: [color], pattern: 'solid', theme })),
      );
    },
  },
  patterns: {
    cellSize: 150,
    columnCount: 12,
    rowCount: 7,
    createCells: (illustrationId, index) => {
      const oneColor = getSampleColors(index);
      const twoColors = [...oneColor, ...getSampleColors(index + 3)];
      return [oneColor, twoColors].flatMap((colors) =>
        PATTERNS.map((pattern) => ({ illustrationId, colors, pattern, theme: 'light' })),
      );
    },
  },
};

function formatCell(cell: Cell, index: number, cellSize: number): string {
  const { imageBackground, textSecondary } = THEME_COLORS[cell.theme];
  const hasThumbnail = cellSize > VIEW_BOX_SIZE;
  return `<rect width="${cellSize}" height="${cellSize}" fill="${imageBackground}"/>
    <g transform="translate(7 2)">${formatIllustration(cell, cellSize - 14, `paint${index}`)}</g>
    ${hasThumbnail ? formatIllustration(cell, THUMBNAIL_SIZE, `thumbnail${index}`) : ''}
    <text x="${cellSize / 2}" y="${cellSize - 3}" text-anchor="middle"
      font-size="10" fill="${textSecondary}">${cell.illustrationId}</text>`;
}

async function renderSheets(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      sheet: { type: 'string' },
      output: { type: 'string', default: 'build/illustrations' },
    },
  });
  const sheetNames = Object.keys(SHEET_LAYOUTS);
  if (values.sheet !== undefined && !sheetNames.includes(values.sheet)) {
    exitWithError(`--sheet must be one of ${sheetNames.join(', ')}, received ${values.sheet}`);
  }
  const idPattern = new RegExp(positionals[0] ?? '');
  const illustrationIds = (Object.keys(ILLUSTRATIONS) as IllustrationId[]).filter((id) =>
    idPattern.test(id),
  );

  for (const [sheetName, layout] of Object.entries(SHEET_LAYOUTS)) {
    if (values.sheet && values.sheet !== sheetName) continue;
    const { cellSize, columnCount, rowCount, createCells } = layout;
    await writeContactSheets(
      illustrationIds.flatMap(createCells).map((cell, index) => formatCell(cell, index, cellSize)),
      { cellWidth: cellSize, cellHeight: cellSize, columnCount, rowCount },
      path.join(values.output, sheetName),
    );
  }
}

void renderSheets();

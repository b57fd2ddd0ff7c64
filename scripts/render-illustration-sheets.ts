/**
 * Writes contact sheets of the garment illustrations.
 *
 * Usage: tsx scripts/render-illustration-sheets.ts [--sheet overview|themes|patterns]
 *          [--output DIRECTORY] [ID_REGEX]
 */
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import sharp from 'sharp';

import type { ColorKey } from '../src/domain/colors/palette';
import { VIEW_BOX_SIZE } from '../src/domain/illustrations/illustration';
import { ILLUSTRATIONS, type IllustrationId } from '../src/domain/illustrations/illustrations';
import { PATTERNS } from '../src/domain/items/item-attributes';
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

const THEME_COLORS = {
  light: { imageBackground: '#F0EDE6', textSecondary: '#69655D' },
  dark: { imageBackground: '#3A3835', textSecondary: '#ADA89E' },
};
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

function formatCell(cell: Cell, index: number, { cellSize, columnCount }: SheetLayout): string {
  const { imageBackground, textSecondary } = THEME_COLORS[cell.theme];
  const x = (index % columnCount) * cellSize;
  const y = Math.floor(index / columnCount) * cellSize;
  const hasThumbnail = cellSize > VIEW_BOX_SIZE;
  return `<g transform="translate(${x} ${y})">
    <rect width="${cellSize}" height="${cellSize}" fill="${imageBackground}"/>
    <g transform="translate(7 2)">${formatIllustration(cell, cellSize - 14, `paint${index}`)}</g>
    ${hasThumbnail ? formatIllustration(cell, THUMBNAIL_SIZE, `thumbnail${index}`) : ''}
    <text x="${cellSize / 2}" y="${cellSize - 3}" text-anchor="middle" font-family="sans-serif"
      font-size="10" fill="${textSecondary}">${cell.illustrationId}</text></g>`;
}

function formatSheet(cells: Cell[], layout: SheetLayout): string {
  const width = layout.columnCount * layout.cellSize;
  const height = Math.ceil(cells.length / layout.columnCount) * layout.cellSize;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    ${cells.map((cell, index) => formatCell(cell, index, layout)).join('')}</svg>`;
}

async function renderSheets(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      sheet: { type: 'string' },
      output: { type: 'string', default: 'build/illustrations' },
    },
  });
  const idPattern = new RegExp(positionals[0] ?? '');
  const illustrationIds = (Object.keys(ILLUSTRATIONS) as IllustrationId[]).filter((id) =>
    idPattern.test(id),
  );
  await mkdir(values.output, { recursive: true });

  for (const [sheetName, layout] of Object.entries(SHEET_LAYOUTS)) {
    if (values.sheet && values.sheet !== sheetName) continue;
    const remainingCells = illustrationIds.flatMap(layout.createCells);
    for (let pageNumber = 1; remainingCells.length > 0; pageNumber++) {
      const cells = remainingCells.splice(0, layout.columnCount * layout.rowCount);
      const filePath = path.join(values.output, `${sheetName}-${pageNumber}.png`);
      await sharp(Buffer.from(formatSheet(cells, layout))).toFile(filePath);
      console.log(filePath);
    }
  }
}

void renderSheets();

import { globSync, mkdirSync, rmSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

import { splitIntoChunks } from '../src/domain/collections/split-into-chunks';

interface GridLayout {
  cellWidth: number;
  cellHeight: number;
  columnCount: number;
  rowCount: number;
}

function formatGrid(cells: string[], { cellWidth, cellHeight, columnCount }: GridLayout): string {
  const width = Math.min(cells.length, columnCount) * cellWidth;
  const height = Math.ceil(cells.length / columnCount) * cellHeight;
  const groups = cells.map((cell, index) => {
    const x = (index % columnCount) * cellWidth;
    const y = Math.floor(index / columnCount) * cellHeight;
    return `<g transform="translate(${x} ${y})">${cell}</g>`;
  });
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
    font-family="sans-serif">${groups.join('')}</svg>`;
}

/**
 * Replaces the files `<outputPrefix>-<number>.png` with grids of `cells`, and prints each path.
 * A cell is an SVG fragment in its own coordinates.
 */
export async function writeContactSheets(
  cells: readonly string[],
  layout: GridLayout,
  outputPrefix: string,
): Promise<void> {
  mkdirSync(path.dirname(outputPrefix), { recursive: true });
  globSync(`${outputPrefix}-+([0-9]).png`).forEach((stalePath) => rmSync(stalePath));

  const sheets = splitIntoChunks(cells, layout.columnCount * layout.rowCount);
  for (const [index, sheetCells] of sheets.entries()) {
    const outputPath = `${outputPrefix}-${index + 1}.png`;
    await sharp(Buffer.from(formatGrid(sheetCells, layout))).toFile(outputPath);
    console.log(outputPath);
  }
}

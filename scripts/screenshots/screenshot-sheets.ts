import path from 'node:path';

import type { ViewportSize } from '@playwright/test';
import sharp from 'sharp';

import { writeContactSheets } from '../contact-sheets';

const COLUMN_COUNT = 4;
const MARGIN_PIXELS = 8;
const LABEL_HEIGHT_PIXELS = 28;

/** Writes contact sheets of `imagePaths`, each scaled to the viewport and labeled with its name. */
export async function writeScreenshotSheets(
  imagePaths: readonly string[],
  { width, height }: ViewportSize,
  outputPrefix: string,
): Promise<void> {
  const cellWidth = width + 2 * MARGIN_PIXELS;
  const cellHeight = LABEL_HEIGHT_PIXELS + height + MARGIN_PIXELS;

  async function formatCell(imagePath: string): Promise<string> {
    const pngBytes = await sharp(imagePath).resize(width, height).toBuffer();
    return `<rect width="${cellWidth}" height="${cellHeight}" fill="#D9D6CF"/>
      <text x="${MARGIN_PIXELS}" y="19" font-size="14">${path.parse(imagePath).name}</text>
      <image x="${MARGIN_PIXELS}" y="${LABEL_HEIGHT_PIXELS}" width="${width}" height="${height}"
        href="data:image/png;base64,${pngBytes.toString('base64')}"/>`;
  }

  const layout = { cellWidth, cellHeight, columnCount: COLUMN_COUNT, rowCount: 1 };
  await writeContactSheets(await Promise.all(imagePaths.map(formatCell)), layout, outputPrefix);
}

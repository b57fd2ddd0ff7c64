import { globSync, mkdirSync, rmSync } from 'node:fs';
import path from 'node:path';

import type { ViewportSize } from '@playwright/test';
import sharp from 'sharp';

const COLUMN_COUNT = 4;
const GAP_PIXELS = 16;
const LABEL_HEIGHT_PIXELS = 28;

async function writeContactSheet(
  imagePaths: string[],
  { width, height }: ViewportSize,
  outputPath: string,
): Promise<void> {
  const getLeft = (index: number): number => GAP_PIXELS + index * (width + GAP_PIXELS);
  const labels = imagePaths.map(
    (imagePath, index) => `<text x="${getLeft(index)}" y="19">${path.parse(imagePath).name}</text>`,
  );
  const background = `
    <svg width="${getLeft(imagePaths.length)}" height="${LABEL_HEIGHT_PIXELS + height + GAP_PIXELS}">
      <rect width="100%" height="100%" fill="#D9D6CF" />
      <g font-family="sans-serif" font-size="14">${labels.join('')}</g>
    </svg>`;
  const screens = await Promise.all(
    imagePaths.map(async (imagePath, index) => ({
      input: await sharp(imagePath).resize(width, height).toBuffer(),
      left: getLeft(index),
      top: LABEL_HEIGHT_PIXELS,
    })),
  );
  await sharp(Buffer.from(background)).composite(screens).toFile(outputPath);
}

/** Replaces `<outputPrefix>-<number>.png` with sheets of COLUMN_COUNT images; returns their paths. */
export async function writeContactSheets(
  imagePaths: string[],
  viewport: ViewportSize,
  outputPrefix: string,
): Promise<string[]> {
  mkdirSync(path.dirname(outputPrefix), { recursive: true });
  globSync(`${outputPrefix}-[0-9]*.png`).forEach((stalePath) => rmSync(stalePath));

  const outputPaths: string[] = [];
  for (let index = 0; index < imagePaths.length; index += COLUMN_COUNT) {
    const outputPath = `${outputPrefix}-${outputPaths.length + 1}.png`;
    await writeContactSheet(imagePaths.slice(index, index + COLUMN_COUNT), viewport, outputPath);
    outputPaths.push(outputPath);
  }
  return outputPaths;
}

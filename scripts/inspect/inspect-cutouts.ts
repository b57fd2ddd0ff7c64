import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { chromium } from '@playwright/test';

import type { SegmentationClient } from '../../src/services/segmentation/segmentation-client';
import { getLaunchOptions } from '../browser/chromium';
import { createChromiumSegmenter } from '../browser/chromium-segmenter';
import { exitWithError, resolveArgumentPath, resolveFilePath } from '../command-line';

/** Writes the cut-out when the app would apply it automatically, and returns the outcome. */
async function inspectPhoto(
  segmenter: SegmentationClient,
  photoPath: string,
  outputDirectory: string,
): Promise<string> {
  const result = await segmenter.segmentImage(photoPath);
  if (result.status === 'sessionFailed') process.exitCode = 1;
  if (result.status !== 'segmented') return `failed (${result.cause})`;
  if (!result.isConfident) return 'needsReview';
  const outputPath = path.join(outputDirectory, `${path.parse(photoPath).name}.png`);
  await writeFile(outputPath, result.pngBase64, 'base64');
  return 'applied';
}

async function inspectPhotos(outputDirectory: string, photoPaths: string[]): Promise<void> {
  await mkdir(outputDirectory, { recursive: true });
  const browser = await chromium.launch(getLaunchOptions());
  try {
    const segmenter = await createChromiumSegmenter(await browser.newPage());
    for (const photoPath of photoPaths) {
      const outcome = await inspectPhoto(segmenter, photoPath, outputDirectory);
      console.log(`${path.basename(photoPath)}: ${outcome}`);
    }
  } finally {
    await browser.close();
  }
}

const [directoryArgument, ...fileArguments] = process.argv.slice(2);
if (directoryArgument === undefined || fileArguments.length === 0) {
  exitWithError('Usage: npm run inspect:cutouts -- OUTPUT_DIRECTORY FILE...');
}
void inspectPhotos(resolveArgumentPath(directoryArgument), fileArguments.map(resolveFilePath));

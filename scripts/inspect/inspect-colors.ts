import path from 'node:path';

import sharp from 'sharp';

import { detectColors } from '../../src/domain/colors/detect-colors';
import type { ColorKey } from '../../src/domain/colors/palette';
import { exitWithError, resolveFilePath } from '../command-line';
import { readDetectionPixels } from './read-detection-pixels';

async function printColors(filePaths: readonly string[]): Promise<void> {
  if (filePaths.length === 0) exitWithError('Usage: npm run inspect:colors -- FILE...');

  const colorsByFileName = new Map<string, ColorKey[]>();
  for (const filePath of new Set(filePaths.map(resolveFilePath))) {
    const fileName = path.basename(filePath);
    if (colorsByFileName.has(fileName)) {
      exitWithError(`Each FILE must have a distinct base name, received ${fileName} twice`);
    }
    const pixels = await readDetectionPixels(sharp(filePath).autoOrient()).catch((error: unknown) =>
      exitWithError(`Cannot decode ${filePath}: ${String(error)}`),
    );
    colorsByFileName.set(fileName, detectColors(pixels));
  }
  console.log(JSON.stringify(Object.fromEntries(colorsByFileName), null, 2));
}

void printColors(process.argv.slice(2));

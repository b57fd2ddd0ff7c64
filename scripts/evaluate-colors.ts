import { readFileSync } from 'node:fs';
import path from 'node:path';

import { convertLrgbToRgb, convertRgbToLrgb } from 'culori';
import Papa from 'papaparse';
import sharp from 'sharp';

import type { RgbaImage } from '../src/domain/colors/color-histogram';
import { detectColors } from '../src/domain/colors/detect-colors';
import { exitWithError, resolveFilePath } from './command-line';
import { readDetectionPixels } from './inspect/read-detection-pixels';

interface Label {
  file: string;
  primary_color: string;
  /** Space-separated palette keys. */
  acceptable_colors: string;
}

interface Perturbation {
  /** Factors of red, green and blue in linear light. */
  gains?: readonly number[];
  /** Fractions of the photo's width and height. */
  crop?: { offset: number; size: number };
}

const PERTURBATIONS: Record<string, Perturbation> = {
  unchanged: {},
  'exposure x0.6': { gains: [0.6, 0.6, 0.6] },
  'exposure x1.4': { gains: [1.4, 1.4, 1.4] },
  'warm cast': { gains: [1.12, 1, 0.82] },
  'cool cast': { gains: [0.88, 1, 1.18] },
  'center crop': { crop: { offset: 0.1, size: 0.8 } },
  'corner crop': { crop: { offset: 0, size: 0.8 } },
};

function applyGain(channelValue: number, gain: number): number {
  const linearValue = convertRgbToLrgb({ r: channelValue / 255, g: 0, b: 0 }).r;
  return 255 * convertLrgbToRgb({ r: linearValue * gain, g: 0, b: 0 }).r;
}

async function readPerturbedPixels(
  filePath: string,
  { gains = [], crop }: Perturbation,
): Promise<RgbaImage> {
  const image = sharp(filePath).autoOrient();
  if (crop) {
    const { width, height } = (await image.metadata()).autoOrient;
    image.extract({
      left: Math.floor(width * crop.offset),
      top: Math.floor(height * crop.offset),
      width: Math.floor(width * crop.size),
      height: Math.floor(height * crop.size),
    });
  }
  const pixels = await readDetectionPixels(image);
  const data = Uint8ClampedArray.from(pixels.data, (value, index) =>
    applyGain(value, gains[index % 4] ?? 1),
  );
  return { ...pixels, data };
}

/** Each of `ranks` is the index of a photo's first acceptable color, or -1. */
function formatAccuracy(ranks: readonly number[]): string {
  const counts = [
    ranks.filter((rank) => rank === 0).length,
    ranks.filter((rank) => rank >= 0).length,
  ];
  return counts.map((count) => `${((100 * count) / ranks.length).toFixed(1)}%`).join(' / ');
}

/** Prints the top-1 and top-3 accuracy on the photos that DIRECTORY/labels.csv lists. */
async function evaluateColors(directory: string | undefined): Promise<void> {
  if (directory === undefined) exitWithError('Usage: npm run evaluate:colors -- DIRECTORY');
  const labelsPath = resolveFilePath(path.join(directory, 'labels.csv'));
  const labels = Papa.parse<Label>(readFileSync(labelsPath, 'utf8'), {
    header: true,
    skipEmptyLines: true,
  }).data;

  const rows: Record<string, Record<string, string>> = {};
  const durations: number[] = [];
  for (const [name, perturbation] of Object.entries(PERTURBATIONS)) {
    const ranks: number[] = [];
    for (const label of labels) {
      const pixels = await readPerturbedPixels(
        path.join(path.dirname(labelsPath), label.file),
        perturbation,
      );
      const startTime = performance.now();
      const colorKeys = detectColors(pixels);
      durations.push(performance.now() - startTime);
      const expectedColors = [label.primary_color, ...label.acceptable_colors.split(' ')];
      ranks.push(colorKeys.findIndex((colorKey) => expectedColors.includes(colorKey)));
    }
    rows[name] = {
      'odd rows': formatAccuracy(ranks.filter((_, index) => index % 2 === 0)),
      'even rows': formatAccuracy(ranks.filter((_, index) => index % 2 === 1)),
      all: formatAccuracy(ranks),
    };
  }
  console.table(rows);
  durations.sort((first, second) => first - second);
  for (const percentile of [50, 95]) {
    const duration = durations[Math.floor((durations.length * percentile) / 100)];
    console.log(`detectColors p${percentile}: ${duration?.toFixed(1)} ms`);
  }
}

void evaluateColors(process.argv[2]);

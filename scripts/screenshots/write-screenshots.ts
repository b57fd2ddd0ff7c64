import path from 'node:path';
import { parseArgs } from 'node:util';

import { chromium, type Browser } from '@playwright/test';
import * as v from 'valibot';

import {
  getLaunchOptions,
  PHONE_CONTEXT_OPTIONS,
  PHONE_VIEWPORTS,
  type PhoneSize,
} from '../browser/chromium';
import { resolvePreviewUrl } from '../browser/preview-server';
import { captureScenario, THEMES } from './capture-scenario';
import { loadScenarios, type AreaScenario } from './scenario';
import { writeScreenshotSheets } from './screenshot-sheets';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../build/screenshots');
const PHONE_SIZES = Object.keys(PHONE_VIEWPORTS) as PhoneSize[];
const LARGE_FONT_SCALE = 2;

const { values, positionals: areas } = parseArgs({
  allowPositionals: true,
  options: {
    name: { type: 'string', default: '' },
    theme: { type: 'string', multiple: true, default: [...THEMES] },
    size: { type: 'string', multiple: true, default: PHONE_SIZES },
    axe: { type: 'boolean', default: false },
    'large-text': { type: 'boolean', default: false },
  },
});
const themes = v.parse(v.array(v.picklist(THEMES)), values.theme);
const sizes = v.parse(v.array(v.picklist(PHONE_SIZES)), values.size);
const isLargeText = values['large-text'];

function getOutputDirectory(size: PhoneSize): string {
  if (isLargeText) return path.join(OUTPUT_DIRECTORY, `${size}-large-text`);
  return size === '390x844' ? OUTPUT_DIRECTORY : path.join(OUTPUT_DIRECTORY, size);
}

/** Returns the image paths. A failure is printed and sets the exit code. */
async function captureScenarios(
  browser: Browser,
  baseURL: string,
  scenarios: AreaScenario[],
  size: PhoneSize,
): Promise<string[]> {
  const imagePaths: string[] = [];
  for (const scenario of scenarios) {
    const context = await browser.newContext({
      ...PHONE_CONTEXT_OPTIONS,
      baseURL,
      viewport: PHONE_VIEWPORTS[size],
      deviceScaleFactor: 2,
      reducedMotion: scenario.isAnimated ? 'no-preference' : 'reduce',
    });
    const result = await captureScenario(
      await context.newPage(),
      isLargeText ? { ...scenario, fontScale: LARGE_FONT_SCALE } : scenario,
      { themes, outputDirectory: getOutputDirectory(size), shouldRunAxe: values.axe },
    );
    await context.close();

    imagePaths.push(...result.imagePaths);
    for (const failure of result.failures) {
      console.error(`FAIL ${scenario.name} at ${size}: ${failure}`);
      process.exitCode = 1;
    }
  }
  return imagePaths;
}

async function writeScreenshots(): Promise<void> {
  const scenarios = loadScenarios(areas.length > 0 ? areas : undefined).filter(({ name }) =>
    new RegExp(values.name).test(name),
  );
  if (scenarios.length === 0) throw new Error(`No scenario matches --name ${values.name}`);

  const launchOptions = getLaunchOptions();
  const baseURL = await resolvePreviewUrl();
  const browser = await chromium.launch(launchOptions);
  try {
    for (const [area, areaScenarios] of Map.groupBy(scenarios, (scenario) => scenario.area)) {
      for (const size of sizes) {
        await writeScreenshotSheets(
          await captureScenarios(browser, baseURL, areaScenarios, size),
          PHONE_VIEWPORTS[size],
          path.join(getOutputDirectory(size), 'contact-sheets', area),
        );
      }
    }
  } finally {
    await browser.close();
  }
}

void writeScreenshots();

import path from 'node:path';

import type { Page } from '@playwright/test';

import { openPreview } from '../browser/open-preview';
import { waitUntilIdle } from '../browser/page-actions';
import {
  collectPageErrors,
  findAccessibilityViolations,
  findSmallTouchTargets,
} from '../browser/page-checks';
import type { Scenario } from './scenario';

export const THEMES = ['light', 'dark'] as const;

const STEP_TIMEOUT_MILLISECONDS = 20_000;
const MAX_LOG_MESSAGE_LENGTH = 400;

interface CaptureOptions {
  themes: readonly (typeof THEMES)[number][];
  outputDirectory: string;
  shouldRunAxe: boolean;
}

interface CaptureResult {
  imagePaths: string[];
  failures: string[];
}

async function openScenario(page: Page, scenario: Scenario): Promise<void> {
  await openPreview(page, scenario);
  await scenario.steps?.(page);
  await waitUntilIdle(page);
}

/** Loads the scenario once, and switches the system theme between its screenshots. */
export async function captureScenario(
  page: Page,
  scenario: Scenario,
  { themes, outputDirectory, shouldRunAxe }: CaptureOptions,
): Promise<CaptureResult> {
  const imagePaths: string[] = [];
  const failures = collectPageErrors(page);

  async function writeScreenshot(suffix: string): Promise<void> {
    const imagePath = path.join(outputDirectory, `${scenario.name}-${suffix}.png`);
    await page.screenshot({ path: imagePath });
    imagePaths.push(imagePath);
  }

  page.setDefaultTimeout(STEP_TIMEOUT_MILLISECONDS);
  page.on('console', (message) => {
    if (message.type() !== 'error' || scenario.fault) return;
    console.warn(`${scenario.name} logged: ${message.text().slice(0, MAX_LOG_MESSAGE_LENGTH)}`);
  });

  try {
    for (const [index, theme] of themes.entries()) {
      await page.emulateMedia({ colorScheme: theme });
      await (index === 0 ? openScenario(page, scenario) : waitUntilIdle(page));
      await writeScreenshot(theme);
      // axe waits for timers, and an animated scenario has paused them.
      if (shouldRunAxe && !scenario.isAnimated) {
        failures.push(...(await findAccessibilityViolations(page)));
      }
    }
    failures.push(...(await findSmallTouchTargets(page)));
  } catch (error) {
    failures.push(String(error));
    await writeScreenshot('failed');
  }
  return { imagePaths, failures: [...new Set(failures)] };
}

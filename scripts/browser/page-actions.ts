import type { FileChooser, Locator, Page } from '@playwright/test';

import { createLabelPattern } from './label-pattern';

const IDLE_MILLISECONDS = 300;
const IDLE_TIMEOUT_MILLISECONDS = 2_000;

/** Clicks `button`, which opens the photo picker or the file picker, and picks `files`. */
export async function pickFiles(
  button: Locator,
  files: Parameters<FileChooser['setFiles']>[0],
): Promise<void> {
  const [fileChooser] = await Promise.all([
    button.page().waitForEvent('filechooser'),
    button.click(),
  ]);
  await fileChooser.setFiles(files);
}

/** Scrolls the list or sheet that lies just below the center of the screen. */
export async function scrollDown(page: Page, distancePixels: number): Promise<void> {
  const { width, height } = page.viewportSize() ?? { width: 0, height: 0 };
  await page.mouse.move(width / 2, height * 0.65);
  await page.mouse.wheel(0, distancePixels);
}

/** Clicks the button whose label starts with each part in `names`, in order. */
export async function pressButtons(page: Page, ...names: string[]): Promise<void> {
  for (const name of names) {
    await page.getByRole('button', { name: createLabelPattern(name) }).click();
  }
}

/** Clicks each day of the open date picker. `days` have the form "June 1". */
export async function pressDays(page: Page, ...days: string[]): Promise<void> {
  for (const day of days) await page.getByRole('checkbox', { name: `, ${day},` }).click();
}

/** Waits until the DOM has not changed for IDLE_MILLISECONDS, or for the timeout. */
export async function waitUntilIdle(page: Page): Promise<void> {
  await page.evaluate(
    ([idleMilliseconds, timeoutMilliseconds]) =>
      new Promise((resolve) => {
        let idleTimer = setTimeout(resolve, idleMilliseconds);
        setTimeout(resolve, timeoutMilliseconds);
        new MutationObserver(() => {
          clearTimeout(idleTimer);
          idleTimer = setTimeout(resolve, idleMilliseconds);
        }).observe(document.body, { attributes: true, childList: true, subtree: true });
      }),
    [IDLE_MILLISECONDS, IDLE_TIMEOUT_MILLISECONDS],
  );
}

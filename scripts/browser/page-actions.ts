import assert from 'node:assert/strict';

import type { FileChooser, Locator, Page } from '@playwright/test';

import type { ColorKey } from '../../src/domain/colors/palette';
import { createGarmentPhoto } from './garment-photo';
import { createLabelPattern } from './label-pattern';
import { waitUntilSettled } from './wait-until-settled';

const END_SCROLL_DISTANCE_PIXELS = 20_000;

/** Returns the button whose label starts with the part `name`. */
export function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name: createLabelPattern(name) });
}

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

/** Clicks "Choose from library" and picks one generated photo for each of `colorKeys`. */
export async function pickLibraryPhotos(page: Page, ...colorKeys: ColorKey[]): Promise<void> {
  const files = await Promise.all(colorKeys.map(createGarmentPhoto));
  await pickFiles(getButton(page, 'Choose from library'), files);
}

/** Picks a backup file with the content `bytes` on the restore screen. */
export async function pickBackupFile(page: Page, bytes: Uint8Array): Promise<void> {
  await pickFiles(getButton(page, 'Choose a backup file'), {
    name: 'wardrobe-backup-2027-01-03.zip',
    mimeType: 'application/zip',
    buffer: Buffer.from(bytes),
  });
}

/** Leaves every later file read pending, which keeps a progress step on screen. */
export function suspendFileReads(page: Page): Promise<unknown> {
  return page.evaluate('void (Blob.prototype.arrayBuffer = () => new Promise(() => {}))');
}

/** Leaves every later photo import pending, which keeps its progress on screen. */
export function suspendPhotoImports(page: Page): Promise<unknown> {
  return page.evaluate(
    'void (previewServices.photoStore.importPhoto = () => new Promise(() => {}))',
  );
}

/** Scrolls the list or sheet that lies just below the center of the screen. */
export async function scrollDown(page: Page, distancePixels: number): Promise<void> {
  const viewport = page.viewportSize();
  assert(viewport, 'page must have a fixed viewport');
  await page.mouse.move(viewport.width / 2, viewport.height * 0.65);
  await page.mouse.wheel(0, distancePixels);
}

export async function scrollToEnd(page: Page): Promise<void> {
  await scrollDown(page, END_SCROLL_DISTANCE_PIXELS);
}

export async function pressTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

/** Clicks the button whose label starts with each part in `names`, in order. */
export async function pressButtons(page: Page, ...names: string[]): Promise<void> {
  for (const name of names) await getButton(page, name).click();
}

/** Clicks each day of the open date picker. `days` have the form "June 1". */
export async function pressDays(page: Page, ...days: string[]): Promise<void> {
  for (const day of days) await page.getByRole('checkbox', { name: `, ${day},` }).click();
}

/** `waitUntilSettled` for a screen with animations, which can pause or repeat indefinitely. */
export async function waitUntilIdle(page: Page): Promise<void> {
  await waitUntilSettled(page, { intervalMilliseconds: 300, timeoutMilliseconds: 2_000 });
}

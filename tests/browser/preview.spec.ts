import { expect } from '@playwright/test';
import sharp from 'sharp';

import { openPreview, reloadPreview } from '../../scripts/browser/open-preview';
import { test } from './support/fixtures';

const EMPTY_CLOSET_TEXT = 'Your closet is empty';

async function importPhoto(page, image) {
  const sourceUri = `data:;base64,${(await image.toBuffer()).toString('base64')}`;
  return page.evaluate((uri) => window.previewServices.photoStore.importPhoto(uri), sourceUri);
}

function readPhotoSize(page, fileName) {
  return page.evaluate(async (name) => {
    const { width, height } = await window.previewServices.photoStore.readPixels(name, Infinity);
    return { width, height };
  }, fileName);
}

function createJpeg(width, height) {
  return sharp({ create: { width, height, channels: 3, background: 'navy' } }).jpeg();
}

test('shows the app at phone size in a wide window', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto('/?fixture=empty');
  const phone = page.getByTitle('Phone');
  await expect(phone.contentFrame().getByText(EMPTY_CLOSET_TEXT)).toBeVisible();
  expect(await phone.boundingBox()).toMatchObject({ width: 390, height: 844 });
});

test('keeps the tab bar above the home indicator', async ({ page }) => {
  await openPreview(page, { fixture: 'empty' });
  const { y, height } = await page.getByRole('tab', { name: 'Closet' }).boundingBox();
  expect(y + height).toBe(816);
});

test('reloads a fixture after the router has dropped its parameter', async ({ page }) => {
  await openPreview(page, { fixture: 'empty' });
  await reloadPreview(page);
  await expect(page.getByText(EMPTY_CLOSET_TEXT)).toBeVisible();
});

test('keeps a committed change across a reload', async ({ page }) => {
  await openPreview(page, { persist: true });
  const laundryButton = page.getByRole('button', { name: 'Laundry done' });
  await laundryButton.click();
  await expect(laundryButton).toBeHidden();
  await reloadPreview(page);
  await expect(page.getByText('Striped cardigan')).toBeVisible();
  await expect(laundryButton).toBeHidden();
});

test('keeps a photo across a reload', async ({ page }) => {
  await openPreview(page, { fixture: null });
  const fileName = await importPhoto(page, createJpeg(40, 20));
  // An invalid record stops the launch from deleting the photo, which no item references.
  await page.evaluate(async () => {
    const connection = await window.previewServices.database.getConnection();
    await connection.runStatement("INSERT INTO records VALUES ('items', 'invalid', '{}')", []);
  });
  await reloadPreview(page);
  expect(await readPhotoSize(page, fileName)).toEqual({ width: 40, height: 20 });
});

test('stores a photo upright and within 1024 pixels', async ({ page }) => {
  await openPreview(page, { fixture: 'empty' });
  const fileName = await importPhoto(page, createJpeg(2048, 1024).withMetadata({ orientation: 6 }));
  expect(await readPhotoSize(page, fileName)).toEqual({ width: 512, height: 1024 });
});

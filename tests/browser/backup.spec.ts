import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { createBackupBytes } from '../../dev/fixtures/backup-file';
import { createGarmentPhoto } from '../../scripts/browser/garment-photo';
import { openPreview, reloadPreview } from '../../scripts/browser/open-preview';
import { pickBackupFile, pressButtons, pressTab } from '../../scripts/browser/page-actions';
import { buildItem, buildWardrobe } from '../support/builders';
import { test } from './support/fixtures';

async function restoreBackup(page, bytes) {
  await page.getByRole('button', { name: 'Restore a backup' }).click();
  await pickBackupFile(page, bytes);
  await pressButtons(page, 'Restore this backup', 'Open my closet');
}

test('a saved backup moves a photo to a fresh install', async ({ page }) => {
  const wardrobe = buildWardrobe({ items: [buildItem({ photoFileName: 'shirt.jpg' })] });
  const photo = await createGarmentPhoto('navy');
  const buffer = await createBackupBytes(wardrobe, { 'shirt.jpg': photo.buffer });
  await openPreview(page, { path: '/backup', fixture: 'empty' });
  await restoreBackup(page, buffer);

  await pressTab(page, 'More');
  await page.getByRole('button', { name: /^Backup/ }).click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButtons(page, 'Back up now', 'Save to a folder'),
  ]);

  await openPreview(page, { fixture: null });
  await restoreBackup(page, await readFile(await download.path()));
  await expect(page.getByRole('heading', { name: 'Closet' })).toBeVisible();
  await reloadPreview(page);

  const image = page.getByRole('button', { name: /^Linen shirt/ }).locator('img');
  await expect(image).toHaveJSProperty('naturalWidth', 600);
});

import { expect } from '@playwright/test';
import sharp from 'sharp';

import { parseItemIds } from '../../dev/fixtures/sample-items';
import { openPreview } from '../../scripts/browser/open-preview';
import { pressButtons } from '../../scripts/browser/page-actions';
import { test } from './support/fixtures';

test('shares an outfit as a PNG image that is not blank', async ({ page }, testInfo) => {
  await openPreview(page, { path: '/outfits/outfit-rainy-saturday', fixture: 'sample' });
  const downloadPromise = page.waitForEvent('download');
  await pressButtons(page, 'Outfit options', 'Share as image', 'Share image');
  const filePath = testInfo.outputPath('outfit.png');
  await (await downloadPromise).saveAs(filePath);

  expect(await sharp(filePath).metadata()).toMatchObject({ format: 'png', width: 1050 });
  expect((await sharp(filePath).stats()).entropy).toBeGreaterThan(2);
});

test('selects the mixer cell that scrolls into the center', async ({ page }) => {
  await openPreview(page, { path: '/outfits/new?itemIds=item-straight-jeans', fixture: 'sample' });
  await pressButtons(page, 'Use the mixer');
  await page.getByRole('radio', { name: 'Straight jeans' }).hover();
  await page.mouse.wheel(110, 0);

  await expect(page.getByRole('radio', { name: 'Gray trousers' })).toBeChecked();
});

test('scrolls a mixer row back when its cell exceeds the item limit', async ({ page }) => {
  const itemIds = parseItemIds(
    'cardigan oxford-shirt straight-jeans chelsea-boots tote-bag wool-scarf ' +
      'silk-scarf beanie belt watch sunglasses hoop-earrings',
  );
  await openPreview(page, { path: `/outfits/new?itemIds=${itemIds.join()}` });
  await pressButtons(page, 'Change items', 'Use the mixer');
  const selectedCell = page.getByRole('radio', { name: 'No outerwear' });
  await selectedCell.hover();
  await page.mouse.wheel(110, 0);
  await page.getByRole('alert').waitFor();

  await expect.poll(() => selectedCell.boundingBox()).toMatchObject({ x: 130, width: 130 });
});

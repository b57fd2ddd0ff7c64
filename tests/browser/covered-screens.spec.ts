import { expect } from '@playwright/test';

import { openPreview } from '../../scripts/browser/open-preview';
import { pressButtons, pressTab, scrollDown } from '../../scripts/browser/page-actions';
import { waitUntilSettled } from '../../scripts/browser/wait-until-settled';
import { test } from './support/fixtures';

/** Three times the illustrations in one viewport; the typical fixture has 300 items. */
const MAX_ILLUSTRATION_COUNT = 60;

async function countIllustrations(page) {
  await waitUntilSettled(page);
  return page.locator('svg[viewBox="0 0 200 200"]').count();
}

test('keeps the Closet virtualized when a wear is logged above it', async ({ page }) => {
  await openPreview(page, { fixture: 'typical' });

  await pressButtons(page, 'Log what you wore');
  await page.getByRole('checkbox').first().click();
  await pressButtons(page, 'Log 1 item');

  expect(await countIllustrations(page)).toBeLessThan(MAX_ILLUSTRATION_COUNT);
});

test('keeps the underused list virtualized when a wear is logged above it', async ({ page }) => {
  await openPreview(page, { fixture: 'typical', path: '/insights/underused' });

  await page.getByText('Never worn').first().click();
  await pressButtons(page, 'Mark worn today', 'Back');

  expect(await countIllustrations(page)).toBeLessThan(MAX_ILLUSTRATION_COUNT);
});

test('keeps the scroll offset of the Closet across a tab switch', async ({ page }) => {
  await openPreview(page, { fixture: 'typical' });
  await waitUntilSettled(page);
  await scrollDown(page, 900);
  await waitUntilSettled(page);
  const favoriteButton = page.getByRole('checkbox').first();
  const expectedBox = await favoriteButton.boundingBox();

  await pressTab(page, 'More');
  await pressTab(page, 'Closet');
  await waitUntilSettled(page);

  expect(await favoriteButton.boundingBox()).toEqual(expectedBox);
});

test('keeps the charts when Insights is opened a second time', async ({ page }) => {
  await openPreview(page, { path: '/insights' });

  for (const name of ['More', 'Insights']) {
    await waitUntilSettled(page);
    await pressTab(page, name);
  }
  await waitUntilSettled(page);

  await expect(page.locator('canvas')).toHaveCount(3);
});

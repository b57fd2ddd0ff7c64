import { expect } from '@playwright/test';

import { openPreview } from '../../scripts/browser/open-preview';
import { pressButtons } from '../../scripts/browser/page-actions';
import { test } from './support/fixtures';

const SHEET_TITLE = 'Sort and view';

test.describe('an open sheet', () => {
  test.beforeEach(async ({ page }) => {
    await openPreview(page);
    await page.getByRole('button', { name: SHEET_TITLE }).click();
  });

  test('a downward drag of the header closes the sheet', async ({ page }) => {
    await page.getByRole('heading', { name: SHEET_TITLE }).hover();
    await page.mouse.down();
    await page.mouse.move(150, 800, { steps: 10 });
    await page.mouse.up();
    await expect(page.getByRole('dialog')).toBeHidden();
  });

  test('a press on the backdrop closes the sheet', async ({ page }) => {
    await page.getByRole('button', { name: 'Dismiss sheet' }).click({ position: { x: 20, y: 20 } });
    await expect(page.getByRole('dialog')).toBeHidden();
  });
});

test('a tall delete sheet keeps Cancel in view', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openPreview(page, { path: '/items/item-trench-coat', fontScale: 1.3 });
  await pressButtons(page, 'Delete item');
  await expect(page.getByRole('button', { name: 'Cancel' })).toBeInViewport({ ratio: 1 });
});

test('a delete sheet shows its whole warning at large text', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openPreview(page, { path: '/items/item-trench-coat', fontScale: 2 });
  await pressButtons(page, 'Delete item');
  await expect(page.getByText('Deleting removes it from')).toBeInViewport({ ratio: 1 });
});

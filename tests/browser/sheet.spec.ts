import { expect } from '@playwright/test';

import { openPreview } from '../../scripts/browser/open-preview';
import { test } from './support/fixtures';

test('closes a sheet that is dragged down by its title', async ({ page }) => {
  await openPreview(page, { path: '/', fixture: 'sample' });
  await page.getByRole('button', { name: /^Filter/ }).click();

  await page.getByRole('dialog').getByRole('heading').first().hover();
  await page.mouse.down();
  await page.mouse.move(150, page.viewportSize().height - 10, { steps: 12 });
  await page.mouse.up();

  await expect(page.getByRole('dialog')).toBeHidden();
});

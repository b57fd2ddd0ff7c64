import { expect } from '@playwright/test';

import { openPreview } from '../../scripts/browser/open-preview';
import { pressButtons } from '../../scripts/browser/page-actions';
import { test } from './support/fixtures';
import { isUnobscured } from './support/hit-testing';

test('keeps a toast off the buttons of a footer with several rows', async ({ page }) => {
  await openPreview(page, { path: '/', fixture: 'empty' });
  await pressButtons(page, 'Quick add the basics', 'Black', 'Add 1 item');
  await pressButtons(page, 'Black T-shirt', 'Add a photo');

  const button = page.getByRole('button', { name: 'Choose from library' });
  const undoButton = page.getByRole('button', { name: 'Undo' });

  await expect
    .poll(async () => [await button.evaluate(isUnobscured), await undoButton.isVisible()])
    .toEqual([true, true]);
});

import { expect } from '@playwright/test';

import { openPreview } from '../../scripts/browser/open-preview';
import { pressButtons } from '../../scripts/browser/page-actions';
import { test } from './support/fixtures';
import { isUnobscured } from './support/hit-testing';

test('keeps a toast off the buttons of a footer with several rows', async ({ page }) => {
  await openPreview(page, { path: '/', fixture: 'empty' });
  await pressButtons(page, 'Quick add the basics', 'Black', 'Add 1 item');
  await pressButtons(page, 'Black T-shirt', 'Add a photo');

  const buttons = ['Undo', 'Take photo', 'Choose from library', 'Paste cut-out'].map((name) =>
    page.getByRole('button', { name }),
  );

  await expect
    .poll(() => Promise.all(buttons.map((button) => button.evaluate(isUnobscured))))
    .toEqual([true, true, true, true]);
});

import { expect } from '@playwright/test';

import { openPreview } from '../../scripts/browser/open-preview';
import { pickLibraryPhotos, pressButtons } from '../../scripts/browser/page-actions';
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

test('keeps the unlock toast above the photo during a photo review', async ({ page }) => {
  await openPreview(page, {
    path: '/items/photo-batch',
    fixture: 'empty',
    fault: 'unsupported-device',
  });
  await pickLibraryPhotos(page, 'navy', 'red');
  await pressButtons(page, 'T-shirt');
  await page.getByText('Photo 2 of 2').waitFor();

  const toast = page.getByRole('button', { name: 'Dismiss achievement' });
  const photoBox = await page.getByRole('img', { name: 'The photo to review' }).boundingBox();

  await expect
    .poll(() => toast.evaluate((element) => element.getBoundingClientRect().bottom))
    .toBeLessThanOrEqual(photoBox.y);
});

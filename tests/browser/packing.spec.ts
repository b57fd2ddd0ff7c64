import { expect } from '@playwright/test';

import { openPreview, reloadPreview } from '../../scripts/browser/open-preview';
import { pressButtons } from '../../scripts/browser/page-actions';
import { waitUntilSettled } from '../../scripts/browser/wait-until-settled';
import { test } from './support/fixtures';
import { getCenter } from './support/hit-testing';

// Tall enough to show all 20 rows of the sample list without scrolling.
test.use({ viewport: { width: 390, height: 2000 } });

test.beforeEach(({ page }) =>
  openPreview(page, { path: '/packing/packing-list-lisbon', persist: true }),
);

async function dragRow(page, label, targetLabel) {
  // The list measures its rows after it has rendered them.
  await waitUntilSettled(page);
  await page.getByRole('button', { name: `Options for ${label}` }).hover();
  const end = await getCenter(page.getByRole('button', { name: `Options for ${targetLabel}` }));
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, { steps: 40 });
  await page.mouse.up();
}

async function getRowLabels(page) {
  const rowTexts = await page.getByRole('checkbox').allInnerTexts();
  return rowTexts.map((text) => text.split('\n')[0]);
}

test('keeps all 20 checks of taps that do not wait for each other', async ({ page }) => {
  await pressButtons(page, 'Reset checks');
  await expect(page.getByRole('checkbox', { checked: false })).toHaveCount(20);
  const centers = await Promise.all((await page.getByRole('checkbox').all()).map(getCenter));

  for (const { x, y } of centers) await page.mouse.click(x, y);
  await expect(page.getByText('All packed. Have a good trip! +5 points')).toBeVisible();
  await reloadPreview(page);

  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(20);
});

test('stores the order of a dragged row', async ({ page }) => {
  await dragRow(page, 'Oxford shirt', 'Midi dress');
  await expect(page.getByRole('checkbox').first()).toContainText('Pleated skirt');
  await reloadPreview(page);

  expect((await getRowLabels(page)).slice(0, 3)).toEqual([
    'Pleated skirt',
    'Midi dress',
    'Oxford shirt',
  ]);
});

test('changes the section of a row that is dragged past a heading', async ({ page }) => {
  await dragRow(page, 'Pajamas', 'White sneakers');
  await expect(page.getByRole('checkbox').nth(10)).toContainText('Pajamas');
  await pressButtons(page, 'Options for Pajamas');
  await page.getByRole('button', { name: 'Edit row' }).click();

  await expect(page.getByRole('radio', { name: 'Shoes' })).toBeChecked();
});

test('drags a row after another row was deleted', async ({ page }) => {
  await pressButtons(page, 'Options for Pleated skirt', 'Delete row');
  await expect(page.getByRole('dialog')).toBeHidden();

  await dragRow(page, 'Trench coat', 'Oxford shirt');

  await expect(page.getByRole('checkbox').first()).toContainText('Trench coat');
});

test('keeps the first heading in position when deleted rows leave no outfit', async ({ page }) => {
  const heading = page.getByRole('heading', { name: 'Clothes' });
  await pressButtons(page, 'Edit clothes');
  const initialCenter = await getCenter(heading);

  await pressButtons(page, 'Delete Pleated skirt', 'Delete Midi dress', 'Delete Wide-leg pants');
  await expect(page.getByRole('button', { name: /pieces/ })).toBeHidden();

  expect(await getCenter(heading)).toEqual(initialCenter);
});

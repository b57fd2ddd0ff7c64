import { expect } from '@playwright/test';

import { createGarmentPhoto } from '../../scripts/browser/garment-photo';
import { openPreview } from '../../scripts/browser/open-preview';
import { pickFiles } from '../../scripts/browser/page-actions';
import { test } from './support/fixtures';
import { createScrollingTapper } from './support/scrolling-tapper';

/** 40 items of 15 garment types. `category` is set for the types that are not basics. */
const QUICK_ADD_GARMENTS = [
  { name: 'T-shirt', colors: ['Black', 'Black', 'Black', 'White', 'White', 'Navy', 'Yellow'] },
  { name: 'Shirt', colors: ['White', 'Light blue', 'Pink', 'Olive'] },
  { name: 'Sweater', colors: ['Cream', 'Gray', 'Burgundy', 'Teal'] },
  { name: 'Jeans', colors: ['Blue', 'Black', 'Light blue'] },
  { name: 'Trousers', colors: ['Charcoal', 'Navy', 'Beige'] },
  { name: 'Shorts', colors: ['Tan', 'Navy'] },
  { name: 'Blazer', colors: ['Navy', 'Gray'] },
  { name: 'Sneakers', colors: ['White', 'Black'] },
  { name: 'Ankle boots', colors: ['Brown', 'Black'] },
  { name: 'Hoodie', colors: ['Gray', 'Green'] },
  { name: 'Skirt', colors: ['Black', 'Purple'] },
  { name: 'Midi dress', colors: ['Red', 'Black'] },
  { name: 'Wool coat', colors: ['Tan'] },
  { name: 'Tank top', category: 'Tops', colors: ['White', 'Black'] },
  { name: 'Loafers', category: 'Shoes', colors: ['Brown', 'Black'] },
];

/** The color of each photo, its garment type, and the category of a type that is not a basic. */
const PHOTOS = [
  ['navy', 'T-shirt'],
  ['white', 'T-shirt'],
  ['black', 'T-shirt'],
  ['lightBlue', 'Shirt'],
  ['pink', 'Blouse'],
  ['green', 'Sweater'],
  ['burgundy', 'Sweater'],
  ['gray', 'Hoodie'],
  ['yellow', 'Cardigan'],
  ['blue', 'Jeans'],
  ['black', 'Jeans'],
  ['olive', 'Chinos'],
  ['charcoal', 'Trousers'],
  ['purple', 'Skirt'],
  ['red', 'Midi dress'],
  ['teal', 'Maxi dress', 'Dresses'],
  ['navy', 'Blazer'],
  ['orange', 'T-shirt'],
  ['white', 'Sneakers'],
  ['brown', 'Loafers', 'Shoes'],
];

test('Quick add takes at most 75 taps and scrolls for 40 items of 15 types', async ({
  page,
  countTaps,
}) => {
  await openPreview(page, { fixture: 'empty' });
  const { tapControl, getScrollCount } = createScrollingTapper(page);

  const tapCount = await countTaps(async () => {
    await tapControl('button', 'Quick add the basics');
    for (const { name, category, colors } of QUICK_ADD_GARMENTS) {
      if (category) await tapControl('radio', category);
      await tapControl('radio', name);
      for (const color of colors) await tapControl('button', color);
    }
    await tapControl('button', 'Add 40 items');
  });

  await expect(page.getByText('40 items', { exact: true })).toBeVisible();
  console.log(`${tapCount} taps, ${getScrollCount()} scrolls`);
  expect(tapCount + getScrollCount()).toBeLessThanOrEqual(75);
});

test('a photo batch takes at most 45 taps and scrolls for 20 picked photos', async ({
  page,
  countTaps,
}) => {
  const files = await Promise.all(PHOTOS.map(([colorKey]) => createGarmentPhoto(colorKey)));
  // A supported device would also run the cut-out model on each photo.
  await openPreview(page, { fixture: 'empty', fault: 'unsupported-device' });
  const { tapControl, getScrollCount } = createScrollingTapper(page);

  const tapCount = await countTaps(async () => {
    await tapControl('button', 'Add items');
    await pickFiles(page.getByRole('button', { name: 'Photos from library' }), files);
    for (const [index, [, name, category]] of PHOTOS.entries()) {
      await page.getByText(`Photo ${index + 1} of 20`).waitFor();
      await page.getByRole('button', { name: 'Other color' }).click({ trial: true });
      if (category) await tapControl('radio', category);
      await tapControl('button', name);
    }
    await page.getByRole('button', { name: 'Done' }).click();
  });

  await expect(page.getByText('20 items', { exact: true })).toBeVisible();
  await expect(page.getByText('Brown loafers', { exact: true })).toBeVisible();
  console.log(`${tapCount} taps, ${getScrollCount()} scrolls`);
  expect(tapCount + getScrollCount()).toBeLessThanOrEqual(45);
});

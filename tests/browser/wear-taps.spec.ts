import { expect } from '@playwright/test';

import { generateWardrobe, TYPICAL_SIZE } from '../../dev/fixtures/generated-wardrobe';
import { createLabelPattern } from '../../scripts/browser/label-pattern';
import { openPreview, PREVIEW_TODAY } from '../../scripts/browser/open-preview';
import { pressButtons, pressTab, waitUntilIdle } from '../../scripts/browser/page-actions';
import { CATEGORY_LABELS } from '../../src/domain/items/category';
import { isArchived } from '../../src/domain/items/item';
import { selectRecords } from '../../src/domain/wardrobe/records';
import { test } from './support/fixtures';
import { isUnobscured } from './support/hit-testing';

/** Returns the items of the typical fixture's most worn four-item outfit. */
function getMostWornOutfitItems() {
  const { items, outfits, wearEntries } = generateWardrobe(PREVIEW_TODAY, TYPICAL_SIZE);
  const countWears = ({ id }) => wearEntries.filter((entry) => entry.outfitId === id).length;
  return [...outfits]
    .sort((first, second) => countWears(second) - countWears(first))
    .map((outfit) => selectRecords(items, outfit.itemIds))
    .find((outfitItems) => outfitItems.length === 4 && !outfitItems.some(isArchived));
}

/** Returns one of `items` that can be tapped without scrolling, with its control. */
async function findVisibleItem(page, items) {
  for (const item of items) {
    const tile = page.getByRole('checkbox', { name: createLabelPattern(item.name) });
    const shortcut = page.getByRole('button', { name: `Add ${item.name}`, exact: true });
    for (const control of await tile.or(shortcut).all()) {
      if (await control.evaluate(isUnobscured)) return { item, control };
    }
  }
  return null;
}

/** Taps one of `items`, after a category chip if none is visible, and returns the others. */
async function selectOneItem(page, items) {
  await waitUntilIdle(page);
  if (!(await findVisibleItem(page, items))) {
    await page.getByRole('radio', { name: CATEGORY_LABELS[items[0].category] }).click();
    await expect.poll(() => findVisibleItem(page, items)).not.toBeNull();
  }
  const { item, control } = await findVisibleItem(page, items);
  await control.click();
  await page.getByRole('button', { name: `Remove ${item.name}`, exact: true }).waitFor();
  return items.filter((otherItem) => otherItem !== item);
}

async function openDaySheet(page, dayLabel) {
  await page.getByRole('tab', { name: 'Outfits', exact: true }).click();
  await pressTab(page, 'Calendar');
  await pressButtons(page, dayLabel);
  return page.getByRole('dialog');
}

async function logSavedOutfit(page, name) {
  await pressTab(page, 'Saved outfits');
  await page.getByRole('button', { name }).click();
}

test('logs a saved outfit for today in at most 3 taps from launch', async ({ page, countTaps }) => {
  await openPreview(page);

  const tapCount = await countTaps(async () => {
    await pressButtons(page, 'Log what you wore');
    await logSavedOutfit(page, 'Client day');
  });

  expect(tapCount).toBeLessThanOrEqual(3);
  await expect(await openDaySheet(page, 'Friday, January 22, today, 1 logged')).toContainText(
    'Client day',
  );
});

test('logs a saved outfit for yesterday in at most 5 taps from launch', async ({
  page,
  countTaps,
}) => {
  await openPreview(page);

  const tapCount = await countTaps(async () => {
    await pressButtons(page, 'Log what you wore', 'Previous day');
    await logSavedOutfit(page, 'Client day');
  });

  expect(tapCount).toBeLessThanOrEqual(5);
  await expect(await openDaySheet(page, 'Thursday, January 21, 2 logged')).toContainText(
    'Client day',
  );
});

test('logs four frequently worn items out of 300 in at most 8 taps, without typing or scrolling', async ({
  page,
  countTaps,
}) => {
  const items = getMostWornOutfitItems();
  await openPreview(page, { fixture: 'typical' });

  const tapCount = await countTaps(async () => {
    await pressButtons(page, 'Log what you wore');
    await page.getByRole('checkbox').first().hover();
    let remainingItems = items;
    while (remainingItems.length > 0) remainingItems = await selectOneItem(page, remainingItems);
    await pressButtons(page, 'Log 4 items');
  });

  expect(tapCount).toBeLessThanOrEqual(8);
  const daySheet = await openDaySheet(page, 'Friday, January 22, today, 1 logged');
  for (const { name } of items) await expect(daySheet).toContainText(name);
});

import { expect } from '@playwright/test';

import { openPreview } from '../../scripts/browser/open-preview';
import {
  getButton,
  pickLibraryPhotos,
  pressButtons,
  pressDays,
  waitUntilIdle,
} from '../../scripts/browser/page-actions';
import { test } from './support/fixtures';
import { getCenter } from './support/hit-testing';

const ITEM_PATH = expect.stringMatching(/^\/items\/[\w-]{36}$/);
const OUTFIT_PATH = expect.stringMatching(/^\/outfits\/[\w-]{36}$/);
const CAPSULE_PATH = expect.stringMatching(/^\/capsules\/[\w-]{36}$/);
const PACKING_PATH = expect.stringMatching(/^\/packing\/[\w-]{36}$/);

const RECORD_COUNT_QUERY = `
  SELECT collection, COUNT(*) AS recordCount FROM records
    WHERE collection != 'unlocks' GROUP BY collection
  UNION SELECT 'packingRows', json_array_length(json, '$.rows') FROM records
    WHERE id = 'packing-list-lisbon'`;

const enterName = (page) => page.getByRole('textbox').first().fill('Porto');

async function enterPackingListFields(page) {
  await enterName(page);
  await pressDays(page, 'January 25', 'January 27');
}

/**
 * Each step starts where the previous one ended, or at `url`. `path`, `sheet` and
 * `changes` (in record counts) are the expected result of a double tap on `button`.
 */
// prettier-ignore
const STEPS = [
  { button: 'Add items', path: '/', sheet: 'Add to your closet' },
  { button: 'One item', path: '/items/templates' },
  { button: 'T-shirt', path: '/items/new' },
  { button: 'Save', path: ITEM_PATH, changes: { items: 1 } },
  { button: 'Mark worn today', path: ITEM_PATH, changes: { wearEntries: 1 } },
  { prepare: (page) => pressButtons(page, 'Edit item'), button: 'Close', path: ITEM_PATH },
  { button: 'Delete item', path: ITEM_PATH, sheet: 'Delete T-shirt?' },
  { button: 'Delete', path: '/', changes: { items: -1, wearEntries: -1 } },

  { url: '/outfits/new?itemIds=item-midi-dress', button: 'Next', path: '/outfits/new' },
  { button: 'Save outfit', path: OUTFIT_PATH, changes: { outfits: 1 } },
  { prepare: (page) => pressButtons(page, 'Outfit options'), button: 'Duplicate', path: OUTFIT_PATH, changes: { outfits: 1 } },
  { prepare: (page) => pressButtons(page, 'Outfit options'), button: 'Delete outfit', path: OUTFIT_PATH, sheet: 'Delete this outfit?' },
  { button: 'Delete', path: '/', changes: { outfits: -1 } },

  { url: '/capsules/new', prepare: enterName, button: 'Save capsule', path: CAPSULE_PATH, changes: { capsules: 1 } },
  { url: '/packing/new', prepare: enterPackingListFields, button: 'Generate list', path: PACKING_PATH, changes: { packingLists: 1 } },
  { url: '/packing/packing-list-lisbon/row', prepare: enterName, button: 'Save row', path: PACKING_PATH, changes: { packingRows: 1 } },
  { url: '/packing/packing-list-lisbon', button: 'Edit clothes', path: '/packing/packing-list-lisbon' },
  { button: 'Delete Oxford shirt', path: '/packing/packing-list-lisbon', changes: { packingRows: -1 } },

  { url: '/items/quick-add', button: 'Black', path: '/items/quick-add' },
  { button: 'Add 2 items', path: '/packing/packing-list-lisbon', changes: { items: 2 } },
  { url: '/items/photo-batch', prepare: (page) => pickLibraryPhotos(page, 'navy', 'navy'), button: 'T-shirt', path: '/items/photo-batch', changes: { items: 1 } },
];

async function readRecordCounts(page) {
  const rows = await page.evaluate(
    async (query) => (await window.previewServices.database.getConnection()).queryRows(query),
    RECORD_COUNT_QUERY,
  );
  return new Map(rows.map(({ collection, recordCount }) => [collection, recordCount]));
}

async function readResult(page, previousCounts) {
  const changes = [...(await readRecordCounts(page))]
    .map(([collection, count]) => [collection, count - previousCounts.get(collection)])
    .filter(([, change]) => change !== 0);
  return {
    path: new URL(page.url()).pathname,
    sheets: await page
      .getByRole('dialog')
      .evaluateAll((sheets) => sheets.map((sheet) => sheet.ariaLabel)),
    changes: Object.fromEntries(changes),
  };
}

/** The page's clock is paused, so the interval does not depend on the speed of the machine. */
async function doubleTapButton(page, name, intervalMilliseconds) {
  const button = getButton(page, name);
  await button.click({ trial: true });
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 10_000));
  const { x, y } = await getCenter(button);
  await page.mouse.click(x, y);
  await page.clock.runFor(intervalMilliseconds);
  await page.mouse.click(x, y);
  await page.clock.resume();
}

for (const intervalMilliseconds of [50, 250]) {
  test(`makes one record and one screen of two taps ${intervalMilliseconds} ms apart`, async ({
    page,
  }) => {
    test.slow();
    await page.clock.install();
    // An unsupported device starts no background removal for the picked photos.
    await openPreview(page, { fault: 'unsupported-device' });

    for (const { url, prepare, button, path, sheet, changes = {} } of STEPS) {
      await test.step(button, async () => {
        if (url) await page.evaluate((href) => window.previewRouter.navigate(href), url);
        await prepare?.(page);
        const previousCounts = await readRecordCounts(page);

        await doubleTapButton(page, button, intervalMilliseconds);
        await waitUntilIdle(page);

        await expect
          .poll(() => readResult(page, previousCounts))
          .toEqual({ path, sheets: sheet ? [sheet] : [], changes });
      });
    }
  });
}

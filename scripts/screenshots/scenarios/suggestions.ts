import type { Page } from '@playwright/test';

import { createBackupBytes } from '../../../dev/fixtures/backup-file';
import { createDescribedItem, createDescribedItems } from '../../../dev/fixtures/described-items';
import { createFixtureWardrobe } from '../../../dev/fixtures/fixture-wardrobe';
import type { Wardrobe } from '../../../src/domain/wardrobe/wardrobe';
import { PREVIEW_TODAY } from '../../browser/open-preview';
import { pickBackupFile, pressButtons, pressTab } from '../../browser/page-actions';
import { createCutoutBackup } from '../cutout-backup';
import type { Scenario } from '../scenario';

const PINNED_PATH = '/items/item-trench-coat/suggestions';
const ONE_OUTFIT_ITEMS = createDescribedItems('green sweater, black jeans, blue denim-jacket');

async function openSuggestions(page: Page): Promise<void> {
  await pressTab(page, 'Ideas');
}

function createScenario(name: string, path: string, ...buttonNames: string[]): Scenario {
  return { name, path, steps: (page) => pressButtons(page, ...buttonNames) };
}

/** Restores the backup from `createBackup`, opens the suggestions and clicks `buttonNames`. */
function createRestoredScenario(
  name: string,
  createBackup: () => Promise<Buffer>,
  ...buttonNames: string[]
): Scenario {
  return {
    name,
    path: '/restore',
    async steps(page) {
      await pickBackupFile(page, await createBackup());
      await pressButtons(page, 'Restore this backup', 'Replace wardrobe', 'Open my closet');
      await pressTab(page, 'Outfits');
      await openSuggestions(page);
      for (const buttonName of buttonNames) {
        await page.getByRole('button', { name: buttonName, exact: true }).click();
      }
    },
  };
}

function createSmallClosetScenario(
  name: string,
  collections: Partial<Wardrobe>,
  ...buttonNames: string[]
): Scenario {
  const createBackup = () => createBackupBytes(createFixtureWardrobe(PREVIEW_TODAY, collections));
  return createRestoredScenario(name, createBackup, ...buttonNames);
}

function createPhotoBackup(): Promise<Buffer> {
  return createCutoutBackup({
    'item-jumpsuit': 'none',
    'item-puffer-jacket': 'none',
    'item-cargo-pants': 'none',
    'item-white-sneakers': 'applied',
  });
}

export const scenarios: Scenario[] = [
  { name: 'suggestion-full', path: '/outfits', steps: openSuggestions },
  { name: 'suggestion-empty', path: '/outfits', fixture: 'empty', steps: openSuggestions },
  { name: 'suggestion-long-text', path: '/outfits', fixture: 'long-text', steps: openSuggestions },
  createRestoredScenario('suggestion-photos', createPhotoBackup),
  createSmallClosetScenario('suggestion-closest-match', { items: ONE_OUTFIT_ITEMS }),
  createSmallClosetScenario('suggestion-only-outfit', { items: ONE_OUTFIT_ITEMS }, 'Shuffle'),
  createSmallClosetScenario('suggestion-swap-empty', { items: ONE_OUTFIT_ITEMS }, 'Black jeans'),
  createSmallClosetScenario('suggestion-missing-top', { items: createDescribedItems('jeans') }),
  createSmallClosetScenario('suggestion-missing-bottom', { items: createDescribedItems('shirt') }),
  createSmallClosetScenario('suggestion-missing-layer', {
    items: createDescribedItems('shirt, jeans'),
  }),
  createSmallClosetScenario('suggestion-unavailable', {
    items: [createDescribedItem('shirt', { availabilityStatus: 'laundry' })],
  }),
  createSmallClosetScenario('suggestion-no-match', {
    items: createDescribedItems('sundress, snow-boots, parka'),
  }),
  createSmallClosetScenario('suggestion-all-excluded', {
    items: ONE_OUTFIT_ITEMS,
    excludedItemPairs: [{ id: 'pair', itemIds: ['green sweater', 'black jeans'] }],
  }),
  {
    name: 'suggestion-worn',
    path: '/outfits',
    steps: async (page: Page): Promise<void> => {
      await openSuggestions(page);
      await pressButtons(page, 'Shuffle', 'Save outfit', 'Wear today');
    },
  },
  { name: 'suggestion-pinned', path: PINNED_PATH },
  { name: 'suggestion-not-found', path: '/items/deleted/suggestions' },
  createScenario('suggestion-swap', PINNED_PATH, 'Trench coat, pinned'),
  { name: 'suggestion-pinned-long-text', path: PINNED_PATH, fixture: 'long-text' },
  {
    name: 'suggestion-swap-long-text',
    path: PINNED_PATH,
    fixture: 'long-text',
    steps: (page) => page.getByRole('button', { name: /, pinned$/ }).click(),
  },
  { name: 'suggestion-pinned-sport', path: '/items/item-workout-leggings/suggestions' },
  {
    ...createScenario('suggestion-failed-save', PINNED_PATH, 'Save outfit'),
    fault: 'failed-write',
  },
  {
    name: 'settings-excluded-pairs',
    path: PINNED_PATH,
    steps: async (page: Page): Promise<void> => {
      await pressButtons(page, 'Trench coat, pinned', 'Not this pair');
      await page.getByRole('dialog', { name: 'Not this pair' }).getByRole('button').last().click();
      await pressButtons(page, 'Back');
      await pressTab(page, 'More');
      await pressButtons(page, 'Settings');
      await page.getByText('Erase all data').scrollIntoViewIfNeeded();
    },
  },
  createScenario('suggestion-exclude-pair', PINNED_PATH, 'Trench coat, pinned', 'Not this pair'),
  createScenario('suggestion-plan', PINNED_PATH, 'Plan this outfit'),
  createScenario('suggestion-share', PINNED_PATH, 'Share as image'),
  {
    name: 'mixer-full',
    path: '/outfits/mixer',
    steps: async (page: Page): Promise<void> => {
      await page.getByRole('checkbox', { name: 'Pin shoes' }).click();
      await pressButtons(page, 'Shuffle');
    },
  },
  { name: 'mixer-empty', path: '/outfits/mixer', fixture: 'empty' },
  { name: 'mixer-large', path: '/outfits/mixer', fixture: 'large' },
  createSmallClosetScenario('mixer-one', { items: ONE_OUTFIT_ITEMS }, 'Mixer'),
  createRestoredScenario('mixer-photos', createPhotoBackup, 'Mixer'),
];

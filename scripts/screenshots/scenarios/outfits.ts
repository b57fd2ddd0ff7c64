import type { Page } from '@playwright/test';

import { parseItemIds } from '../../../dev/fixtures/sample-items';
import { getButton, pressButtons, scrollDown } from '../../browser/page-actions';
import { addFirstItem } from '../add-first-item';
import type { Scenario } from '../scenario';

const DETAIL_PATH = '/outfits/outfit-rainy-saturday';
const TWELVE_ITEM_KEYS =
  'trench-coat cardigan oxford-shirt straight-jeans chelsea-boots tote-bag ' +
  'wool-scarf beanie belt watch sunglasses hoop-earrings';

function getBuilderPath(itemKeys: string): string {
  return `/outfits/new?itemIds=${parseItemIds(itemKeys).join()}`;
}

function createSearchSteps(query: string): (page: Page) => Promise<void> {
  return (page) => page.getByRole('searchbox', { name: 'Search outfits' }).fill(query);
}

/** Saves an outfit of the jumpsuit alone, then deletes the jumpsuit. */
async function createIncompleteOutfit(page: Page): Promise<void> {
  await pressButtons(page, 'Next', 'Save outfit');
  await page.getByRole('button', { name: /jumpsuit/i }).click();
  await pressButtons(page, 'Delete item', 'Delete');
  await page.getByRole('button', { name: 'Add items' }).waitFor();
  await page.getByRole('button', { name: 'Undo' }).waitFor({ state: 'hidden' });
  await scrollDown(page, -900);
}

/** Starts from an empty closet: adds one item, then saves it as an outfit. */
async function createFirstOutfit(page: Page): Promise<void> {
  await pressButtons(page, 'Create an outfit', 'Quick add the basics');
  await addFirstItem(page);
  await page.getByRole('checkbox', { name: /T-shirt/ }).click();
  await pressButtons(page, 'Next', 'Save outfit');
  await getButton(page, 'Wore this today').waitFor();
  await pressButtons(page, 'Back');
  await page.getByText('Achievement unlocked').waitFor({ state: 'hidden' });
}

async function showFavorites(page: Page): Promise<void> {
  await page.getByRole('checkbox', { name: 'Favorites only' }).click();
}

async function pickThirteenthItem(page: Page): Promise<void> {
  await pressButtons(page, 'Change items');
  await page.getByRole('checkbox', { name: 'Navy peacoat' }).click();
}

async function saveAfterScrolling(page: Page): Promise<void> {
  await scrollDown(page, 900);
  await pressButtons(page, 'Save outfit');
}

async function closeAfterRenaming(page: Page): Promise<void> {
  await page.getByRole('textbox', { name: 'Name' }).fill('Rainy Sunday');
  await pressButtons(page, 'Close');
}

export const scenarios: Scenario[] = [
  { name: 'outfits-full', path: '/outfits' },
  { name: 'outfits-empty', path: '/outfits', fixture: 'empty' },
  { name: 'outfits-long-text', path: '/outfits', fixture: 'long-text' },
  {
    name: 'outfits-occasion',
    path: '/outfits',
    steps: (page) => pressButtons(page, 'See all 7, Casual'),
  },
  { name: 'outfits-search', path: '/outfits', steps: createSearchSteps('dress') },
  { name: 'outfits-one', path: '/outfits', fixture: 'empty', steps: createFirstOutfit },
  { name: 'outfits-favorites', path: '/outfits', steps: showFavorites },
  {
    name: 'outfits-no-favorites',
    path: '/outfits',
    fixture: 'empty',
    steps: async (page: Page): Promise<void> => {
      await createFirstOutfit(page);
      await showFavorites(page);
    },
  },
  { name: 'outfits-no-results', path: '/outfits', steps: createSearchSteps('tuxedo') },
  { name: 'outfit-detail-full', path: DETAIL_PATH },
  { name: 'outfit-detail-planned', path: '/outfits/outfit-easy-friday' },
  { name: 'outfit-detail-history', path: DETAIL_PATH, steps: (page) => scrollDown(page, 900) },
  {
    name: 'outfit-detail-history-day',
    path: DETAIL_PATH,
    steps: (page) => pressButtons(page, 'November 24, 2026'),
  },
  {
    name: 'outfit-detail-worn',
    path: DETAIL_PATH,
    steps: (page) => pressButtons(page, 'Wore this today', 'Worn today'),
  },
  { name: 'outfit-detail-plan', path: DETAIL_PATH, steps: (page) => pressButtons(page, 'Plan') },
  {
    name: 'outfit-detail-menu',
    path: DETAIL_PATH,
    steps: (page) => pressButtons(page, 'Outfit options'),
  },
  {
    name: 'outfit-detail-delete',
    path: DETAIL_PATH,
    steps: (page) => pressButtons(page, 'Outfit options', 'Delete outfit'),
  },
  {
    name: 'outfit-detail-share',
    path: DETAIL_PATH,
    steps: (page) => pressButtons(page, 'Outfit options', 'Share as image'),
  },
  {
    name: 'outfit-detail-share-long-text',
    path: DETAIL_PATH,
    fixture: 'long-text',
    steps: (page) => pressButtons(page, 'Outfit options', 'Share as image'),
  },
  {
    name: 'outfit-detail-add-day',
    path: '/outfits/outfit-client-day',
    steps: (page) => pressButtons(page, 'Add a day'),
  },
  { name: 'outfit-detail-long-text', path: DETAIL_PATH, fixture: 'long-text' },
  { name: 'outfit-detail-not-found', path: '/outfits/deleted', fixture: 'empty' },
  {
    name: 'outfit-detail-twelve-items',
    path: getBuilderPath(TWELVE_ITEM_KEYS),
    steps: (page) => pressButtons(page, 'Save outfit'),
  },
  {
    name: 'outfit-detail-incomplete',
    path: getBuilderPath('jumpsuit'),
    steps: createIncompleteOutfit,
  },
  { name: 'outfit-builder-start', path: '/outfits/new' },
  { name: 'outfit-builder-empty-closet', path: '/outfits/new', fixture: 'empty' },
  {
    name: 'outfit-builder-items',
    path: `${DETAIL_PATH}/edit`,
    steps: (page) => pressButtons(page, 'Change items'),
  },
  {
    name: 'outfit-builder-mixer',
    path: `${DETAIL_PATH}/edit`,
    steps: (page) => pressButtons(page, 'Change items', 'Use the mixer'),
  },
  { name: 'outfit-builder-long-text', path: `${DETAIL_PATH}/edit`, fixture: 'long-text' },
  {
    name: 'outfit-builder-item-limit',
    path: getBuilderPath(TWELVE_ITEM_KEYS),
    fixture: 'long-text',
    steps: pickThirteenthItem,
  },
  { name: 'outfit-builder-discard', path: `${DETAIL_PATH}/edit`, steps: closeAfterRenaming },
  { name: 'outfit-builder-details', path: getBuilderPath('midi-dress ankle-boots') },
  {
    name: 'outfit-builder-failed-save',
    path: getBuilderPath('oxford-shirt chinos'),
    fault: 'failed-write',
    steps: saveAfterScrolling,
  },
];

import type { Page } from '@playwright/test';

import { getButton, pressButtons, scrollDown, scrollToEnd } from '../../browser/page-actions';
import { pauseAnimationAfterClick } from '../pause-animation';
import type { Scenario } from '../scenario';

const DETAIL_PATH = '/capsules/capsule-spring';
const FILL_PATH = `${DETAIL_PATH}/fill`;
const OUTFITS_PATH = `${DETAIL_PATH}/outfits`;
const NEW_PATH = '/capsules/new';

async function createCapsule(page: Page): Promise<void> {
  await page.getByRole('textbox', { name: 'Name' }).fill('Autumn basics');
  await pressButtons(page, 'Save capsule');
}

async function addItems(page: Page, ...itemNames: string[]): Promise<void> {
  await pressButtons(page, 'Add pieces');
  for (const name of itemNames) {
    await page.getByRole('searchbox').fill(name);
    await page.getByRole('checkbox', { name }).click();
  }
  await page.getByRole('button', { name: /^Done/ }).click();
}

async function scrollToBalance(page: Page): Promise<void> {
  await page
    .getByRole('heading', { name: 'Balance' })
    .evaluate((heading) => heading.scrollIntoView());
}

export const scenarios: Scenario[] = [
  { name: 'capsules-full', path: '/plan' },
  { name: 'capsules-empty', path: '/plan', fixture: 'empty' },
  {
    name: 'capsules-one',
    path: '/plan',
    fixture: 'empty',
    steps: async (page: Page): Promise<void> => {
      await pressButtons(page, 'Create a capsule');
      await createCapsule(page);
      await pressButtons(page, 'Back');
    },
  },
  { name: 'capsules-long-text', path: '/plan', fixture: 'long-text' },
  { name: 'capsule-partial', path: DETAIL_PATH },
  { name: 'capsule-balance', path: DETAIL_PATH, steps: scrollToBalance },
  { name: 'capsule-balance-legend', path: '/capsules/capsule-workweek', steps: scrollToEnd },
  {
    name: 'capsule-balance-excess',
    path: DETAIL_PATH,
    steps: async (page: Page): Promise<void> => {
      await addItems(page, 'Oxford shirt', 'Leather tote');
      await scrollToBalance(page);
    },
  },
  {
    name: 'capsule-one',
    path: NEW_PATH,
    steps: async (page: Page): Promise<void> => {
      await createCapsule(page);
      await addItems(page, 'Oxford shirt');
    },
  },
  {
    name: 'capsule-completion',
    path: DETAIL_PATH,
    isAnimated: true,
    steps: async (page: Page): Promise<void> => {
      await pressButtons(page, 'Fill from my closet');
      await pauseAnimationAfterClick(getButton(page, 'Add 7 pieces'), 600);
    },
  },
  { name: 'capsule-complete', path: '/capsules/capsule-workweek' },
  { name: 'capsule-empty', path: NEW_PATH, steps: createCapsule },
  {
    name: 'capsule-balance-empty',
    path: NEW_PATH,
    steps: async (page: Page): Promise<void> => {
      await createCapsule(page);
      await scrollToBalance(page);
    },
  },
  { name: 'capsule-long-text', path: DETAIL_PATH, fixture: 'long-text' },
  {
    name: 'capsule-category-picker',
    path: DETAIL_PATH,
    steps: (page) => pressButtons(page, '2 of 6 bottoms'),
  },
  {
    name: 'capsule-picker-discard',
    path: DETAIL_PATH,
    steps: async (page: Page): Promise<void> => {
      await pressButtons(page, 'Add pieces');
      await page.getByRole('checkbox').first().click();
      await pressButtons(page, 'Close');
    },
  },
  {
    name: 'capsule-item-menu',
    path: DETAIL_PATH,
    steps: (page) => pressButtons(page, 'Breton sweater'),
  },
  {
    name: 'capsule-menu',
    path: DETAIL_PATH,
    steps: (page) => pressButtons(page, 'Capsule options'),
  },
  {
    name: 'capsule-delete',
    path: DETAIL_PATH,
    steps: (page) => pressButtons(page, 'Capsule options', 'Delete capsule'),
  },
  { name: 'capsule-not-found', path: '/capsules/missing' },
  { name: 'capsule-outfits-full', path: OUTFITS_PATH },
  { name: 'combinations-one', path: '/packing/packing-list-vermont/outfits' },
  { name: 'capsule-outfits-long-text', path: OUTFITS_PATH, fixture: 'long-text' },
  {
    name: 'capsule-outfits-sheet',
    path: OUTFITS_PATH,
    steps: (page) => pressButtons(page, 'Breton sweater and jeans'),
  },
  {
    name: 'capsule-outfits-sheet-long-text',
    path: OUTFITS_PATH,
    fixture: 'long-text',
    steps: (page) => page.getByRole('button', { name: 'Breton sweater' }).first().click(),
  },
  { name: 'capsule-fill-full', path: FILL_PATH },
  { name: 'capsule-fill-long-text', path: FILL_PATH, fixture: 'long-text' },
  {
    name: 'capsule-fill-partial',
    path: NEW_PATH,
    steps: async (page: Page): Promise<void> => {
      await page.getByRole('radio', { name: 'Summer' }).click();
      await page.getByRole('radio', { name: '40 pieces' }).click();
      await createCapsule(page);
      await pressButtons(page, 'Fill from my closet');
      await page.getByRole('checkbox').first().click();
    },
  },
  { name: 'capsule-fill-empty', path: '/capsules/capsule-workweek/fill' },
  { name: 'capsule-editor-new', path: NEW_PATH },
  {
    name: 'capsule-editor-name-error',
    path: NEW_PATH,
    fixture: 'empty',
    steps: (page) => pressButtons(page, 'Save capsule'),
  },
  {
    name: 'capsule-editor-target-error',
    path: `${DETAIL_PATH}/edit`,
    steps: async (page: Page): Promise<void> => {
      await pressButtons(page, 'Decrease tops target', 'Decrease tops target', 'Save capsule');
      await scrollDown(page, 420);
    },
  },
  {
    name: 'capsule-editor-discard',
    path: `${DETAIL_PATH}/edit`,
    steps: (page) => pressButtons(page, 'Increase number of pieces', 'Close'),
  },
  {
    name: 'capsule-editor-failed-save',
    path: NEW_PATH,
    fault: 'failed-write',
    steps: createCapsule,
  },
];

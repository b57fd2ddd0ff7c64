import type { Page } from '@playwright/test';

import { pressButtons, scrollDown } from '../../browser/page-actions';
import type { Scenario } from '../scenario';

const DETAIL_PATH = '/capsules/capsule-spring';
const NEW_PATH = '/capsules/new';

async function createCapsule(page: Page): Promise<void> {
  await page.getByRole('textbox', { name: 'Name' }).fill('Autumn basics');
  await pressButtons(page, 'Save capsule');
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
  { name: 'capsule-balance', path: DETAIL_PATH, steps: (page) => scrollDown(page, 900) },
  { name: 'capsule-complete', path: '/capsules/capsule-workweek' },
  { name: 'capsule-empty', path: NEW_PATH, steps: createCapsule },
  { name: 'capsule-long-text', path: DETAIL_PATH, fixture: 'long-text' },
  {
    name: 'capsule-category-picker',
    path: DETAIL_PATH,
    steps: (page) =>
      page
        .getByRole('button', { name: /Under$/ })
        .first()
        .click(),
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

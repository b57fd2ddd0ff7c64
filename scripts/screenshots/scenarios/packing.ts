import type { Page } from '@playwright/test';

import { pressButtons, pressDays, pressTab } from '../../browser/page-actions';
import type { Scenario } from '../scenario';

const CHECKLIST_PATH = '/packing/packing-list-lisbon';
const NEW_PATH = '/packing/new';

async function openPackingSegment(page: Page): Promise<void> {
  await pressTab(page, 'Packing');
}

async function fillBeachForm(page: Page, startDay = 'January 23'): Promise<void> {
  await page.getByRole('textbox', { name: 'Name' }).fill('Algarve');
  for (const name of ['Beach', 'Hot']) await page.getByRole('radio', { name }).click();
  await pressButtons(page, 'Start date');
  await pressDays(page, startDay, 'January 27');
}

export async function createBeachPackingList(page: Page): Promise<void> {
  await fillBeachForm(page);
  await pressButtons(page, 'Generate list');
}

export const scenarios: Scenario[] = [
  { name: 'packing-full', path: '/plan', steps: openPackingSegment },
  { name: 'packing-empty', path: '/plan', fixture: 'empty', steps: openPackingSegment },
  {
    name: 'packing-current',
    path: '/plan',
    steps: async (page: Page): Promise<void> => {
      await openPackingSegment(page);
      await pressButtons(page, 'New trip');
      await fillBeachForm(page, 'January 21');
      await pressButtons(page, 'Generate list', 'Back');
    },
  },
  { name: 'packing-long-text', path: '/plan', fixture: 'long-text', steps: openPackingSegment },
  { name: 'packing-form-new', path: NEW_PATH },
  {
    name: 'packing-form-selection',
    path: `${NEW_PATH}?itemIds=item-trench-coat,item-oxford-shirt`,
  },
  {
    name: 'packing-form-discard',
    path: '/plan',
    steps: async (page: Page): Promise<void> => {
      await openPackingSegment(page);
      await pressButtons(page, 'New trip');
      await fillBeachForm(page);
      await pressButtons(page, 'Close');
    },
  },
  { name: 'packing-form-dates', path: NEW_PATH, steps: fillBeachForm },
  {
    name: 'packing-form-date-error',
    path: NEW_PATH,
    steps: async (page: Page): Promise<void> => {
      await pressButtons(page, 'Start date');
      await pressDays(page, 'January 27', 'January 25');
    },
  },
  {
    name: 'packing-form-name-error',
    path: `${CHECKLIST_PATH}/edit`,
    steps: async (page: Page): Promise<void> => {
      await page.getByRole('textbox', { name: 'Name' }).clear();
      await pressButtons(page, 'Save trip');
    },
  },
  {
    name: 'packing-form-failed-save',
    path: NEW_PATH,
    fault: 'failed-write',
    steps: createBeachPackingList,
  },
  {
    name: 'packing-form-months',
    path: `${CHECKLIST_PATH}/edit`,
    steps: (page) => pressButtons(page, 'End date', 'February 2027, choose a month'),
  },
  {
    name: 'packing-form-years',
    path: `${CHECKLIST_PATH}/duplicate`,
    steps: (page) =>
      pressButtons(page, 'Start date', 'January 2027, choose a month', '2027, choose a year'),
  },
  { name: 'packing-form-edit', path: `${CHECKLIST_PATH}/edit` },
  { name: 'packing-form-duplicate', path: `${CHECKLIST_PATH}/duplicate` },
  {
    name: 'packing-form-regenerate',
    path: `${CHECKLIST_PATH}/edit`,
    steps: async (page: Page): Promise<void> => {
      await page.getByRole('radio', { name: 'Cold' }).click();
      await pressButtons(page, 'Save trip');
    },
  },
  {
    name: 'packing-form-quantities',
    path: NEW_PATH,
    steps: async (page: Page): Promise<void> => {
      await createBeachPackingList(page);
      await pressButtons(page, 'Trip options', 'Edit trip', 'End date');
      await pressDays(page, 'January 29');
      await pressButtons(page, 'Save trip');
    },
  },
  { name: 'default-row-new', path: '/packing/defaults/row' },
  { name: 'default-rows-empty', path: '/packing/defaults' },
  {
    name: 'default-rows-full',
    path: '/packing/defaults',
    steps: async (page: Page): Promise<void> => {
      const labelInput = page.getByRole('textbox', { name: 'What to pack' });
      await page.getByRole('checkbox', { name: 'Vitamins' }).click();
      await pressButtons(page, 'Add a row');
      await labelInput.fill('Running kit');
      await pressButtons(page, 'Add another');
      await page.getByRole('radio', { name: 'Toiletries' }).click();
      await labelInput.fill('Contact lenses');
      await pressButtons(page, 'Increase quantity', 'Save row');
    },
  },
];

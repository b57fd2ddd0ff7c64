import type { Page } from '@playwright/test';

import { pressButtons, pressDays, pressTab, scrollDown } from '../../browser/page-actions';
import type { Scenario } from '../scenario';

const CHECKLIST_PATH = '/packing/packing-list-lisbon';
const NEW_PATH = '/packing/new';
/** Exceeds the double-tap timeout, during which a control ignores presses. */
const DELETION_INTERVAL_MILLISECONDS = 320;

async function openPackingSegment(page: Page): Promise<void> {
  await pressTab(page, 'Packing');
}

export async function fillBeachForm(page: Page): Promise<void> {
  await page.getByRole('textbox', { name: 'Name' }).fill('Algarve');
  for (const name of ['Beach', 'Hot']) await page.getByRole('radio', { name }).click();
  await pressDays(page, 'January 23', 'January 27');
}

function createChecklistScenario(state: string, ...buttonNames: string[]): Scenario {
  return {
    name: `checklist-${state}`,
    path: CHECKLIST_PATH,
    steps: (page) => pressButtons(page, ...buttonNames),
  };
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
      await fillBeachForm(page);
      await pressDays(page, 'January 21');
      await pressButtons(page, 'Generate list', 'Back');
    },
  },
  { name: 'packing-long-text', path: '/plan', fixture: 'long-text', steps: openPackingSegment },
  { name: 'packing-form-new', path: NEW_PATH },
  {
    name: 'packing-form-discard',
    path: '/plan',
    steps: async (page: Page): Promise<void> => {
      await pressTab(page, 'Packing');
      await pressButtons(page, 'New trip');
      await fillBeachForm(page);
      await pressButtons(page, 'Close');
    },
  },
  { name: 'packing-form-dates', path: NEW_PATH, steps: fillBeachForm },
  {
    name: 'packing-form-date-error',
    path: NEW_PATH,
    steps: (page) => pressDays(page, 'January 27', 'January 25'),
  },
  {
    name: 'packing-form-years',
    path: `${CHECKLIST_PATH}/duplicate`,
    steps: (page) => pressButtons(page, 'January 2027, choose a month', '2027, choose a year'),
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
  createChecklistScenario('partial'),
  { name: 'checklist-scrolled', path: CHECKLIST_PATH, steps: (page) => scrollDown(page, 620) },
  {
    name: 'checklist-generated',
    path: NEW_PATH,
    steps: async (page: Page): Promise<void> => {
      await fillBeachForm(page);
      await pressButtons(page, 'Generate list');
    },
  },
  { name: 'checklist-complete', path: '/packing/packing-list-vermont' },
  {
    name: 'checklist-empty',
    path: '/packing/packing-list-vermont',
    steps: async (page: Page): Promise<void> => {
      await pressButtons(page, 'Edit clothes');
      const deleteButtons = page.getByRole('button', { name: /^Delete / });
      while ((await deleteButtons.count()) > 0) {
        await deleteButtons.first().dispatchEvent('click');
        await page.waitForTimeout(DELETION_INTERVAL_MILLISECONDS);
      }
      await pressButtons(page, 'Done editing');
    },
  },
  { name: 'checklist-long-text', path: CHECKLIST_PATH, fixture: 'long-text' },
  { name: 'checklist-not-found', path: '/packing/missing' },
  createChecklistScenario('editing', 'Edit clothes', 'Delete Pleated skirt'),
  createChecklistScenario('row-menu', 'Options for Oxford shirt'),
  createChecklistScenario('menu', 'Trip options'),
  createChecklistScenario('regenerate', 'Trip options', 'Regenerate list'),
  createChecklistScenario('delete', 'Trip options', 'Delete trip'),
  createChecklistScenario('add-menu', 'Add to list'),
  createChecklistScenario('add-items', 'Add to list', 'Closet items'),
  createChecklistScenario('add-outfit', 'Add to list', 'An outfit'),
  createChecklistScenario('add-capsule', 'Add to list', 'A capsule'),
  {
    name: 'packing-row-error',
    path: `${CHECKLIST_PATH}/row`,
    steps: (page) => pressButtons(page, 'Save row'),
  },
  { name: 'packing-row-linked', path: `${CHECKLIST_PATH}/row?rowId=packing-list-lisbon-row-0` },
  {
    name: 'packing-row-item-picker',
    path: `${CHECKLIST_PATH}/row`,
    steps: (page) => pressButtons(page, 'Link a closet item'),
  },
  {
    name: 'packing-row-discard',
    path: `${CHECKLIST_PATH}/row`,
    steps: (page) => pressButtons(page, 'Increase quantity', 'Close'),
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

import type { Page } from '@playwright/test';

import { getButton, pressButtons, scrollDown } from '../../browser/page-actions';
import { pauseAnimationAfterClick } from '../pause-animation';
import type { Scenario } from '../scenario';
import { createBeachPackingList } from './packing';

const CHECKLIST_PATH = '/packing/packing-list-lisbon';
const PROPOSAL_PATH = `${CHECKLIST_PATH}/proposal`;
const COMPLETE_CHECKLIST_PATH = '/packing/packing-list-vermont';
const NEW_PATH = '/packing/new';
const CONFETTI_ELAPSED_MILLISECONDS = 450;
/** Exceeds the double-tap timeout, during which a control ignores presses. */
const DELETION_INTERVAL_MILLISECONDS = 320;

async function pauseCompletion(page: Page): Promise<void> {
  const checkbox = page.getByRole('checkbox').first();
  await checkbox.click();
  await pauseAnimationAfterClick(checkbox, CONFETTI_ELAPSED_MILLISECONDS);
}

async function openBeachProposal(page: Page): Promise<void> {
  await createBeachPackingList(page);
  await pressButtons(page, 'Pack from my closet');
}

/** No control links to the outfits of a list that has none. */
async function openBeachOutfits(page: Page): Promise<void> {
  await createBeachPackingList(page);
  await getButton(page, 'Pack from my closet').waitFor();
  await page.evaluate("previewRouter.navigate(location.pathname + '/outfits')");
}

function createChecklistScenario(state: string, ...buttonNames: string[]): Scenario {
  return {
    name: `checklist-${state}`,
    path: CHECKLIST_PATH,
    steps: (page) => pressButtons(page, ...buttonNames),
  };
}

export const scenarios: Scenario[] = [
  createChecklistScenario('partial'),
  {
    name: 'checklist-scrolled',
    path: CHECKLIST_PATH,
    steps: (page) => page.getByRole('checkbox', { name: 'Deodorant' }).scrollIntoViewIfNeeded(),
  },
  { name: 'checklist-generated', path: NEW_PATH, steps: createBeachPackingList },
  {
    name: 'checklist-confetti',
    path: COMPLETE_CHECKLIST_PATH,
    isAnimated: true,
    steps: pauseCompletion,
  },
  { name: 'checklist-complete', path: COMPLETE_CHECKLIST_PATH },
  {
    name: 'checklist-empty',
    path: COMPLETE_CHECKLIST_PATH,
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
    name: 'checklist-add-capsule-empty',
    path: NEW_PATH,
    fixture: 'empty',
    steps: async (page: Page): Promise<void> => {
      await createBeachPackingList(page);
      await pressButtons(page, 'Add to list', 'A capsule');
    },
  },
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
  {
    name: 'packing-row-long-text',
    path: `${CHECKLIST_PATH}/row?rowId=packing-list-lisbon-row-0`,
    fixture: 'long-text',
  },
  { name: 'packing-outfits-full', path: `${CHECKLIST_PATH}/outfits` },
  { name: 'packing-outfits-empty', path: NEW_PATH, steps: openBeachOutfits },
  { name: 'packing-proposal-full', path: NEW_PATH, steps: openBeachProposal },
  { name: 'packing-proposal-empty', path: NEW_PATH, fixture: 'empty', steps: openBeachProposal },
  {
    name: 'packing-proposal-long-text',
    path: PROPOSAL_PATH,
    fixture: 'long-text',
    steps: (page) => scrollDown(page, 400),
  },
  {
    name: 'packing-proposal-day',
    path: PROPOSAL_PATH,
    steps: (page) => pressButtons(page, 'Monday'),
  },
  {
    name: 'packing-proposal-swap',
    path: PROPOSAL_PATH,
    steps: (page) => pressButtons(page, 'Oxford shirt'),
  },
  {
    name: 'packing-proposal-accepted',
    path: NEW_PATH,
    steps: async (page: Page): Promise<void> => {
      await openBeachProposal(page);
      await page.getByRole('button', { name: /^Pack \d+ pieces/ }).click();
    },
  },
];

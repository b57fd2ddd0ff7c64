import type { Page } from '@playwright/test';

import { pressButtons } from '../../browser/page-actions';
import { addFirstItem } from '../add-first-item';
import type { Scenario } from '../scenario';

const SELECTED_ITEM_COUNT = 3;

async function selectFirstItems(page: Page): Promise<void> {
  await pressButtons(page, 'Select items');
  for (let index = 0; index < SELECTED_ITEM_COUNT; index += 1) {
    await page.getByRole('checkbox').nth(index).click();
  }
}

/** Returns steps that select the first items of the Closet, then press `buttonNames`. */
function createSelectionSteps(...buttonNames: string[]): Scenario['steps'] {
  return async (page) => {
    await selectFirstItems(page);
    await pressButtons(page, ...buttonNames);
  };
}

/** Opens the "Add to" sheet of `destinationLabel` in a wardrobe of one item. */
function createNoDestinationScenario(name: string, destinationLabel: string): Scenario {
  return {
    name,
    path: '/items/quick-add',
    fixture: 'empty',
    async steps(page) {
      await addFirstItem(page);
      await page.getByRole('button', { name: /^Navy T-shirt/ }).click({ delay: 800 });
      await pressButtons(page, 'Add to', destinationLabel);
    },
  };
}

export const scenarios: Scenario[] = [
  { name: 'selection-empty', steps: (page) => pressButtons(page, 'Select items') },
  { name: 'selection-three-items', steps: createSelectionSteps() },
  {
    name: 'selection-favorite',
    async steps(page: Page): Promise<void> {
      await selectFirstItems(page);
      await page.getByRole('checkbox', { name: 'Favorite' }).click();
    },
  },
  { name: 'selection-edit-menu', steps: createSelectionSteps('Edit') },
  { name: 'selection-seasons', steps: createSelectionSteps('Edit', 'Set seasons') },
  { name: 'selection-tags', steps: createSelectionSteps('Edit', 'Set tags') },
  {
    name: 'selection-tags-discard',
    steps: createSelectionSteps('Edit', 'Set tags', 'Use Office', 'Close'),
  },
  { name: 'selection-availability', steps: createSelectionSteps('Edit', 'Set availability') },
  { name: 'selection-add-menu', steps: createSelectionSteps('Add to') },
  { name: 'selection-add-menu-limit', steps: createSelectionSteps('Select all', 'Add to') },
  { name: 'selection-outfits', steps: createSelectionSteps('Add to', 'A saved outfit') },
  { name: 'selection-capsules', steps: createSelectionSteps('Add to', 'A capsule') },
  {
    name: 'selection-capsules-long-text',
    fixture: 'long-text',
    steps: createSelectionSteps('Add to', 'A capsule'),
  },
  { name: 'selection-packing-lists', steps: createSelectionSteps('Add to', 'A trip') },
  { name: 'selection-delete', steps: createSelectionSteps('Select all', 'Delete') },
  createNoDestinationScenario('selection-no-capsules', 'A capsule'),
  createNoDestinationScenario('selection-no-packing-lists', 'A trip'),
];

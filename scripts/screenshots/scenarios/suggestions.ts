import type { Page } from '@playwright/test';

import { pressButtons, pressTab, scrollDown } from '../../browser/page-actions';
import type { Scenario } from '../scenario';
import { fillBeachForm } from './packing';

const PINNED_PATH = '/items/item-trench-coat/suggestions';
const PROPOSAL_PATH = '/packing/packing-list-lisbon/proposal';

async function openSuggestions(page: Page): Promise<void> {
  await pressTab(page, 'Ideas');
}

async function createBeachPackingList(page: Page): Promise<void> {
  await fillBeachForm(page);
  await pressButtons(page, 'Generate list');
}

async function openBeachProposal(page: Page): Promise<void> {
  await createBeachPackingList(page);
  await page.getByRole('button', { name: 'Pack from my closet' }).click();
}

function createScenario(name: string, path: string, ...buttonNames: string[]): Scenario {
  return { name, path, steps: (page) => pressButtons(page, ...buttonNames) };
}

export const scenarios: Scenario[] = [
  { name: 'suggestion-full', path: '/outfits', steps: openSuggestions },
  { name: 'suggestion-empty', path: '/outfits', fixture: 'empty', steps: openSuggestions },
  { name: 'suggestion-long-text', path: '/outfits', fixture: 'long-text', steps: openSuggestions },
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
  {
    name: 'suggestion-exclude-pair',
    path: PINNED_PATH,
    steps: async (page: Page): Promise<void> => {
      await pressButtons(page, 'Trench coat, pinned');
      await page.getByRole('button', { name: 'Not this pair' }).click();
    },
  },
  createScenario('suggestion-plan', PINNED_PATH, 'Plan it'),
  createScenario(
    'share-outfit-full',
    '/outfits/outfit-rainy-saturday',
    'More actions',
    'Share as image',
  ),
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
  { name: 'capsule-outfit-count', path: '/capsules/capsule-spring' },
  { name: 'capsule-outfits-full', path: '/capsules/capsule-spring/outfits' },
  {
    name: 'capsule-outfits-sheet',
    path: '/capsules/capsule-spring/outfits',
    steps: (page) => page.getByRole('button', { name: 'Breton sweater and' }).first().click(),
  },
  { name: 'capsule-fill-full', path: '/capsules/capsule-spring/fill' },
  { name: 'capsule-fill-empty', path: '/capsules/capsule-workweek/fill' },
  { name: 'packing-outfits-full', path: '/packing/packing-list-lisbon/outfits' },
  { name: 'packing-proposal-link', path: '/packing/new', steps: createBeachPackingList },
  { name: 'packing-proposal-full', path: '/packing/new', steps: openBeachProposal },
  {
    name: 'packing-proposal-empty',
    path: '/packing/new',
    fixture: 'empty',
    steps: openBeachProposal,
  },
  {
    name: 'packing-proposal-scrolled',
    path: PROPOSAL_PATH,
    steps: (page) => scrollDown(page, 400),
  },
  {
    name: 'packing-proposal-swap',
    path: PROPOSAL_PATH,
    steps: (page) => page.getByRole('button', { name: 'Oxford shirt' }).click(),
  },
  {
    name: 'packing-proposal-accepted',
    path: PROPOSAL_PATH,
    steps: (page) => page.getByRole('button', { name: /^Pack \d+ pieces/ }).click(),
  },
];

import type { Page } from '@playwright/test';

import { pressButtons, scrollToEnd } from '../../browser/page-actions';
import type { Scenario } from '../scenario';

const INSIGHTS_PATH = '/insights';
const UNDERUSED_PATH = '/insights/underused';
const WORN_PATH = '/insights/worn';

async function scrollToSection(page: Page, title: string): Promise<void> {
  // The last sections mount in a second render, and the page is too short to scroll before that.
  await page.getByRole('heading', { name: 'Closet value' }).waitFor();
  await page.getByRole('heading', { name: title }).evaluate((heading) => heading.scrollIntoView());
}

async function addItems(page: Page, itemCount: number): Promise<void> {
  for (let index = 0; index < itemCount; index += 1) {
    await pressButtons(page, 'Add an item', 'T-shirt', 'Save', 'Back');
  }
}

export const scenarios: Scenario[] = [
  { name: 'insights-full', path: INSIGHTS_PATH },
  {
    name: 'insights-colors',
    path: INSIGHTS_PATH,
    steps: (page) => scrollToSection(page, 'Your colors'),
  },
  {
    name: 'insights-categories',
    path: INSIGHTS_PATH,
    steps: (page) => scrollToSection(page, 'Category balance'),
  },
  {
    name: 'insights-wear',
    path: INSIGHTS_PATH,
    steps: (page) => scrollToSection(page, 'Most worn'),
  },
  {
    name: 'insights-growth',
    path: INSIGHTS_PATH,
    steps: (page) => scrollToSection(page, 'Closet growth'),
  },
  {
    name: 'insights-value',
    path: INSIGHTS_PATH,
    steps: (page) => scrollToSection(page, 'Closet value'),
  },
  {
    name: 'insights-score-sheet',
    path: INSIGHTS_PATH,
    steps: (page) => page.getByRole('button', { name: /style score/ }).click(),
  },
  { name: 'insights-empty', path: INSIGHTS_PATH, fixture: 'empty' },
  {
    name: 'insights-one-item',
    path: INSIGHTS_PATH,
    fixture: 'empty',
    steps: (page) => addItems(page, 1),
  },
  {
    name: 'insights-three-items',
    path: INSIGHTS_PATH,
    fixture: 'empty',
    steps: (page) => addItems(page, 3),
  },
  {
    name: 'insights-three-items-middle',
    path: INSIGHTS_PATH,
    fixture: 'empty',
    steps: async (page: Page): Promise<void> => {
      await addItems(page, 3);
      await scrollToSection(page, 'Waiting to be worn');
    },
  },
  {
    name: 'insights-three-items-end',
    path: INSIGHTS_PATH,
    fixture: 'empty',
    steps: async (page: Page): Promise<void> => {
      await addItems(page, 3);
      await page.getByText('Achievement unlocked').waitFor({ state: 'hidden' });
      await scrollToSection(page, 'Closet value');
    },
  },
  { name: 'insights-large', path: INSIGHTS_PATH, fixture: 'large' },
  {
    name: 'insights-long-text',
    path: INSIGHTS_PATH,
    fixture: 'long-text',
    steps: (page) => scrollToSection(page, 'Closet value'),
  },
  { name: 'worn-items-full', path: WORN_PATH },
  { name: 'worn-items-long-text', path: `${WORN_PATH}?dayCount=365`, fixture: 'long-text' },
  { name: 'worn-items-empty', path: WORN_PATH, fixture: 'empty' },
  { name: 'underused-full', path: UNDERUSED_PATH },
  { name: 'underused-end', path: UNDERUSED_PATH, steps: scrollToEnd },
  { name: 'underused-long-text', path: UNDERUSED_PATH, fixture: 'long-text' },
  { name: 'underused-empty', path: UNDERUSED_PATH, fixture: 'empty' },
];

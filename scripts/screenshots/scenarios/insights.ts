import type { Page } from '@playwright/test';

import { pressButtons, scrollDown } from '../../browser/page-actions';
import type { Scenario } from '../scenario';

const END_OFFSET = 20_000;
const path = '/insights';
const underusedPath = '/insights/underused';

function scrollToSection(page: Page, title: string): Promise<void> {
  return page.getByRole('heading', { name: title }).evaluate((heading) => heading.scrollIntoView());
}

async function addItems(page: Page, itemCount: number): Promise<void> {
  for (let index = 0; index < itemCount; index += 1) {
    await pressButtons(page, 'Add an item', 'T-shirt', 'Save', 'Back');
  }
}

export const scenarios: Scenario[] = [
  { name: 'insights-full', path },
  { name: 'insights-categories', path, steps: (page) => scrollToSection(page, 'Category balance') },
  { name: 'insights-wear', path, steps: (page) => scrollToSection(page, 'Most worn') },
  { name: 'insights-growth', path, steps: (page) => scrollToSection(page, 'Closet growth') },
  { name: 'insights-value', path, steps: (page) => scrollToSection(page, 'Closet value') },
  {
    name: 'insights-score-sheet',
    path,
    steps: (page) => page.getByRole('button', { name: /style score/ }).click(),
  },
  { name: 'insights-empty', path, fixture: 'empty' },
  { name: 'insights-one-item', path, fixture: 'empty', steps: (page) => addItems(page, 1) },
  {
    name: 'insights-three-items',
    path,
    fixture: 'empty',
    steps: async (page: Page): Promise<void> => {
      await addItems(page, 3);
      await scrollToSection(page, 'Your colors');
    },
  },
  { name: 'insights-large', path, fixture: 'large' },
  {
    name: 'insights-long-text',
    path,
    fixture: 'long-text',
    steps: (page) => scrollToSection(page, 'Closet value'),
  },
  { name: 'underused-full', path: underusedPath },
  { name: 'underused-end', path: underusedPath, steps: (page) => scrollDown(page, END_OFFSET) },
  { name: 'underused-long-text', path: underusedPath, fixture: 'long-text' },
  { name: 'underused-empty', path: underusedPath, fixture: 'empty' },
];

import type { Page } from '@playwright/test';

import { pressButtons, scrollDown, scrollToEnd } from '../../browser/page-actions';
import type { Scenario } from '../scenario';

async function eraseAllData(page: Page): Promise<void> {
  await page.getByLabel('Type ERASE to confirm').fill('ERASE');
  await pressButtons(page, 'Erase everything');
}

export const scenarios: Scenario[] = [
  { name: 'more-full', path: '/more' },
  { name: 'more-empty', path: '/more', fixture: 'empty' },
  { name: 'more-long-text', path: '/more', fixture: 'long-text' },
  { name: 'more-end', path: '/more', steps: scrollToEnd },
  { name: 'settings-start', path: '/settings' },
  { name: 'settings-empty', path: '/settings', fixture: 'empty' },
  { name: 'settings-long-text', path: '/settings', fixture: 'long-text' },
  { name: 'settings-end', path: '/settings', steps: scrollToEnd },
  {
    name: 'settings-reminder-denied',
    path: '/settings',
    fault: 'denied',
    steps: async (page: Page): Promise<void> => {
      await page.getByRole('switch', { name: 'Daily reminder' }).click();
      await scrollDown(page, 300);
    },
  },
  {
    name: 'settings-reminder-time',
    path: '/settings',
    steps: (page) => page.getByRole('button', { name: 'Reminder time' }).click(),
  },
  {
    name: 'settings-reminder-time-24-hour',
    path: '/more',
    steps: async (page: Page): Promise<void> => {
      await page.evaluate('previewServices.operatingSystem.setRegion({ uses24HourClock: true })');
      await pressButtons(page, 'Settings', 'Reminder time');
    },
  },
  {
    name: 'settings-failed-write',
    path: '/settings',
    fault: 'failed-write',
    steps: (page) => page.getByLabel('Your name').fill('Test user'),
  },
  {
    name: 'settings-discard',
    path: '/settings',
    fault: 'failed-write',
    steps: async (page: Page): Promise<void> => {
      await page.getByLabel('Your name').fill('Test user');
      await pressButtons(page, 'Try again', 'Back');
    },
  },
  { name: 'currency-full', path: '/settings/currency', fixture: 'empty' },
  {
    name: 'currency-no-results',
    path: '/settings/currency',
    fixture: 'empty',
    steps: (page) => page.getByRole('searchbox').fill('seashells'),
  },
  { name: 'erase-start', path: '/settings/erase' },
  { name: 'erase-empty', path: '/settings/erase', fixture: 'empty' },
  {
    name: 'erase-failed-write',
    path: '/settings/erase',
    fault: 'failed-write',
    steps: eraseAllData,
  },
  {
    name: 'erase-progress',
    path: '/settings/erase',
    async steps(page: Page): Promise<void> {
      await page.evaluate(
        'void (previewServices.photoStore.clearCaches = () => new Promise(() => {}))',
      );
      await eraseAllData(page);
    },
  },
  { name: 'erase-done', path: '/settings/erase', steps: eraseAllData },
  { name: 'about-full', path: '/about', fixture: 'empty' },
  { name: 'about-end', path: '/about', fixture: 'empty', steps: scrollToEnd },
  { name: 'licenses-full', path: '/about/licenses', fixture: 'empty' },
  {
    name: 'licenses-sheet',
    path: '/about/licenses',
    fixture: 'empty',
    steps: (page) => page.getByRole('button', { name: 'U2-Netp' }).click(),
  },
];

import type { Page } from '@playwright/test';

import { pressButtons, pressDays, pressTab } from '../../browser/page-actions';
import type { Scenario } from '../scenario';

/** Opens the calendar, then presses the buttons whose names contain `names`. */
async function openCalendar(page: Page, ...names: string[]): Promise<void> {
  await pressTab(page, 'Calendar');
  for (const name of names) await page.getByRole('button', { name }).click();
}

async function showSavedOutfits(page: Page): Promise<void> {
  await pressTab(page, 'Saved outfits');
}

async function selectFirstItem(page: Page): Promise<void> {
  await page.getByRole('checkbox').first().click();
}

async function closeWithSelection(page: Page): Promise<void> {
  await selectFirstItem(page);
  await pressButtons(page, 'Close');
}

async function planOutfitForToday(page: Page): Promise<void> {
  await pressButtons(page, 'Plan');
  await pressDays(page, 'January 22');
  await pressButtons(page, 'Back');
  await page.getByRole('button', { name: 'Undo' }).waitFor({ state: 'hidden' });
}

async function logOutfitForToday(page: Page): Promise<void> {
  await openCalendar(page, "Log today's outfit");
  await showSavedOutfits(page);
  await page.getByRole('button', { name: 'Market run' }).click();
}

async function showDuePlanInCalendar(page: Page): Promise<void> {
  await planOutfitForToday(page);
  await pressTab(page, 'Outfits');
  await openCalendar(page);
}

async function showDuePlanInWearLog(page: Page): Promise<void> {
  await planOutfitForToday(page);
  await page.getByRole('button', { name: 'Log what you wore' }).click();
}

export const scenarios: Scenario[] = [
  { name: 'calendar-full', path: '/outfits', steps: openCalendar },
  { name: 'calendar-empty', path: '/outfits', fixture: 'empty', steps: openCalendar },
  {
    name: 'calendar-past-month',
    path: '/outfits',
    steps: (page) => openCalendar(page, 'Previous month'),
  },
  {
    name: 'calendar-month-picker',
    path: '/outfits',
    steps: (page) => openCalendar(page, 'choose a month'),
  },
  {
    name: 'calendar-logged-today',
    path: '/outfits',
    steps: logOutfitForToday,
  },
  { name: 'calendar-day', path: '/outfits', steps: (page) => openCalendar(page, 'January 21') },
  {
    name: 'calendar-day-removed',
    path: '/outfits',
    steps: (page) => openCalendar(page, 'January 25', 'Remove'),
  },
  {
    name: 'calendar-day-long-text',
    path: '/outfits',
    fixture: 'long-text',
    steps: (page) => openCalendar(page, 'January 25'),
  },
  {
    name: 'calendar-due-plan',
    path: '/outfits/outfit-client-day',
    steps: showDuePlanInCalendar,
  },
  { name: 'wear-log-start', path: '/wear/log' },
  { name: 'wear-log-selected', path: '/wear/log', steps: selectFirstItem },
  {
    name: 'wear-log-many-selected',
    path: '/wear/log',
    steps: async (page: Page): Promise<void> => {
      for (let index = 0; index < 5; index++) await page.getByRole('checkbox').nth(index).click();
    },
  },
  { name: 'wear-log-outfits', path: '/wear/log?date=2027-01-28', steps: showSavedOutfits },
  {
    name: 'wear-log-date-picker',
    path: '/wear/log',
    steps: (page) => pressButtons(page, 'What you wore'),
  },
  { name: 'wear-log-discard', path: '/wear/log', steps: closeWithSelection },
  { name: 'wear-log-no-outfits', path: '/wear/log', fixture: 'empty', steps: showSavedOutfits },
  { name: 'wear-log-empty-closet', path: '/wear/log', fixture: 'empty' },
  {
    name: 'wear-log-due-plan',
    path: '/outfits/outfit-client-day',
    steps: showDuePlanInWearLog,
  },
  {
    name: 'wear-edit-entry',
    path: '/outfits',
    steps: (page) => openCalendar(page, 'January 21', 'Edit'),
  },
  { name: 'wear-edit-not-found', path: '/wear/deleted/edit', fixture: 'empty' },
];

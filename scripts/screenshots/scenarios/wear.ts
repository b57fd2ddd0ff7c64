import type { Page } from '@playwright/test';

import { reloadPreview } from '../../browser/open-preview';
import { pressButtons, pressTab } from '../../browser/page-actions';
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

async function logFirstItem(page: Page): Promise<void> {
  await selectFirstItem(page);
  await pressButtons(page, 'Log 1 item');
}

async function closeWithSelection(page: Page): Promise<void> {
  await selectFirstItem(page);
  await pressButtons(page, 'Close');
}

/** Restarts the app on the date of the second sample plan, one day after the first. */
async function restartWithDuePlans(page: Page): Promise<void> {
  await page.evaluate("history.replaceState(history.state, '', '?now=2027-01-26T09:41:00Z')");
  await reloadPreview(page);
}

function createDuePlanSteps(tabName: string, ...buttonNames: string[]): Scenario['steps'] {
  return async (page) => {
    await restartWithDuePlans(page);
    await pressTab(page, tabName);
    await pressButtons(page, ...buttonNames);
  };
}

async function logOutfitForToday(page: Page): Promise<void> {
  await openCalendar(page, 'Today, Log what you wore');
  await showSavedOutfits(page);
  await page.getByRole('button', { name: 'Market run' }).click();
  await pressButtons(page, 'Dismiss message');
}

async function logSecondEntry(page: Page): Promise<void> {
  await openCalendar(page, 'January 21', 'Add to this day');
  await showSavedOutfits(page);
  await pressButtons(page, 'Market run');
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
  { name: 'calendar-day-two-entries', path: '/outfits', steps: logSecondEntry },
  { name: 'due-plans-saved', path: '/outfits', persist: true, steps: restartWithDuePlans },
  {
    name: 'due-plans-suggestions',
    path: '/outfits',
    persist: true,
    steps: createDuePlanSteps('Ideas'),
  },
  {
    name: 'due-plans-calendar-long-text',
    path: '/outfits',
    fixture: 'long-text',
    persist: true,
    steps: createDuePlanSteps('Calendar'),
  },
  {
    name: 'due-plans-day',
    path: '/outfits',
    persist: true,
    steps: createDuePlanSteps('Calendar', 'Planned for today'),
  },
  {
    name: 'wear-log-long-text',
    path: '/wear/log?date=2026-09-30',
    fixture: 'long-text',
    steps: showSavedOutfits,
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
  { name: 'wear-log-due-plan', path: '/wear/log', persist: true, steps: restartWithDuePlans },
  { name: 'wear-log-failed-save', path: '/wear/log', fault: 'failed-write', steps: logFirstItem },
  {
    name: 'wear-edit-entry',
    path: '/outfits',
    steps: (page) => openCalendar(page, 'January 21', 'Edit'),
  },
  {
    name: 'wear-edit-plan-long-text',
    path: '/wear/planned-outfit-easy-friday/edit',
    fixture: 'long-text',
  },
  { name: 'wear-edit-not-found', path: '/wear/deleted/edit', fixture: 'empty' },
];

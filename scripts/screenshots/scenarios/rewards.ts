import type { Locator, Page } from '@playwright/test';

import { scrollToEnd } from '../../browser/page-actions';
import type { Scenario } from '../scenario';

function scrollToTop(locator: Locator): Promise<void> {
  return locator.evaluate((element) => element.scrollIntoView());
}

function createSectionScenario(name: string, heading: string): Scenario {
  return {
    name,
    path: '/achievements',
    steps: (page) => scrollToTop(page.getByRole('heading', { name: heading })),
  };
}

function createFigureScenario(name: string, path: string): Scenario {
  return { name, path, steps: (page) => scrollToTop(page.getByRole('figure').first()) };
}

function createSheetScenario(name: string, buttonName: RegExp): Scenario {
  return {
    name,
    path: '/achievements',
    steps: (page) => page.getByRole('button', { name: buttonName }).click(),
  };
}

function createSearchScenario(name: string, query: string): Scenario {
  return {
    name,
    path: '/guides',
    steps: (page) => page.getByRole('searchbox', { name: 'Search guides' }).fill(query),
  };
}

function createTopicScenario(chipLabel: string): Scenario {
  return {
    name: `guides-topic-${chipLabel.toLowerCase()}`,
    path: '/guides',
    steps: (page) => page.getByRole('radio', { name: chipLabel }).click(),
  };
}

async function finishGuide(page: Page, expectedText: string): Promise<void> {
  await scrollToEnd(page);
  await page.getByText(expectedText).waitFor();
}

export const scenarios: Scenario[] = [
  { name: 'achievements-empty', path: '/achievements', fixture: 'empty' },
  { name: 'achievements-full', path: '/achievements' },
  { name: 'achievements-top-level', path: '/achievements', fixture: 'large' },
  createSectionScenario('achievements-wear', 'Putting it together'),
  createSectionScenario('achievements-repeat-wear', 'Wear it again'),
  { name: 'achievements-end', path: '/achievements', steps: scrollToEnd },
  createSheetScenario('achievements-unlocked-sheet', /^Old friend/),
  createSheetScenario('achievements-locked-sheet', /^Frequent flyer/),
  createSheetScenario('achievements-levels-sheet', /^Level/),
  {
    name: 'achievements-unlock-toast',
    path: '/guides/first-capsule',
    fixture: 'empty',
    steps: (page) => finishGuide(page, 'Achievement unlocked'),
  },
  { name: 'guides-full', path: '/guides' },
  ...['Color', 'Style', 'Care', 'Laundry', 'Storage', 'Seasons', 'Packing'].map(
    createTopicScenario,
  ),
  createSearchScenario('guides-search', 'wool'),
  createSearchScenario('guides-no-results', 'spacesuit'),
  { name: 'guide-start', path: '/guides/first-capsule' },
  createFigureScenario('guide-garments', '/guides/carry-on-week'),
  createFigureScenario('guide-swatches', '/guides/neutrals'),
  createFigureScenario('guide-care-symbols', '/guides/care-labels'),
  { name: 'guide-end', path: '/guides/ironing', steps: (page) => finishGuide(page, 'Guide read') },
  {
    name: 'guide-failed-write',
    path: '/guides/ironing',
    fault: 'failed-write',
    steps: (page) => finishGuide(page, 'Mark as read'),
  },
  { name: 'guide-not-found', path: '/guides/unknown', fixture: 'empty' },
];

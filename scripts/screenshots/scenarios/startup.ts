import type { Page } from '@playwright/test';

import { getButton, pressButtons } from '../../browser/page-actions';
import { pauseAnimationAfterClick } from '../pause-animation';
import type { Scenario } from '../scenario';

const QUICK_ADD = { path: '/items/quick-add', fixture: 'empty' } as const;

/** The item editor calls `getRegion` while it renders. */
const FAIL_REGION_SCRIPT =
  "void (previewServices.operatingSystem.getRegion = () => { throw new Error('getRegion failed'); })";

async function openFailingEditor(page: Page): Promise<void> {
  await page.evaluate(FAIL_REGION_SCRIPT);
  await pressButtons(page, 'Blank item');
  await page.getByText('Something went wrong').waitFor();
}

async function pauseFirstUnlock(page: Page): Promise<void> {
  await pressButtons(page, 'Navy');
  await pauseAnimationAfterClick(getButton(page, 'Add 1 item'), 450);
}

async function unlockTwoAchievements(page: Page): Promise<void> {
  await getButton(page, 'Black').click({ clickCount: 10 });
  await pressButtons(page, 'Add 10 items');
}

export const scenarios: Scenario[] = [
  { name: 'startup-load-failure', fixture: 'empty', fault: 'load-failure' },
  { name: 'startup-newer-schema', fixture: 'empty', fault: 'newer-schema' },
  { name: 'startup-invalid-record', fault: 'invalid-record' },
  { name: 'startup-unknown-route', path: '/no-such-screen', fixture: 'empty' },
  {
    name: 'error-boundary',
    path: '/items/templates',
    fixture: 'empty',
    steps: openFailingEditor,
  },
  { name: 'unlock-several', ...QUICK_ADD, steps: unlockTwoAchievements },
  {
    name: 'unlock-animation',
    ...QUICK_ADD,
    isAnimated: true,
    steps: pauseFirstUnlock,
  },
];

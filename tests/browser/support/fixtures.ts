import { test as baseTest, expect } from '@playwright/test';

import { collectPageErrors } from '../../../scripts/browser/page-checks';

/** Chromium logs this for a WebGL canvas on a machine without a GPU. */
const IGNORED_MESSAGE_TEXT = 'GPU stall due to ReadPixels';

function isUnexpectedMessage(message) {
  const isIgnored = message.text().includes(IGNORED_MESSAGE_TEXT);
  return !isIgnored && ['warning', 'error'].includes(message.type());
}

/** Playwright's `test`, failing on an uncaught page error and on a console warning or error. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const pageErrors = collectPageErrors(page);
    page.on('console', (message) => {
      if (isUnexpectedMessage(message)) pageErrors.push(`Console message: ${message.text()}`);
    });
    await runTest(page);
    expect(pageErrors).toEqual([]);
  },

  /** `await countTaps(action)` runs `action` and returns the number of taps that it made. */
  countTaps: async ({ page }, runTest) => {
    await runTest(async (action) => {
      const counter = await page.evaluateHandle(() => {
        const state = { tapCount: 0 };
        window.addEventListener('pointerdown', () => (state.tapCount += 1), { capture: true });
        return state;
      });
      await action();
      return counter.evaluate(({ tapCount }) => tapCount);
    });
  },
});

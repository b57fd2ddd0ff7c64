import { test as baseTest, expect } from '@playwright/test';

import { collectPageErrors } from '../../../scripts/browser/page-checks';

/** Playwright's `test`, failing on an uncaught page error and with a `countTaps` fixture. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const pageErrors = collectPageErrors(page);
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

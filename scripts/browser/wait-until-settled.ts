import type { Page } from '@playwright/test';

const QUIET_PERIOD_MILLISECONDS = 120;

/** Resolves when the main thread is idle and the DOM has not changed for QUIET_PERIOD_MILLISECONDS. */
export async function waitUntilSettled(page: Page): Promise<void> {
  await page.evaluate(async (quietPeriod) => {
    let hasChanged = true;
    const observer = new MutationObserver(() => (hasChanged = true));
    observer.observe(document, {
      subtree: true,
      childList: true,
      attributes: true,
      characterData: true,
    });
    while (hasChanged) {
      hasChanged = false;
      await scheduler.postTask(() => undefined, { priority: 'background', delay: quietPeriod });
    }
    observer.disconnect();
  }, QUIET_PERIOD_MILLISECONDS);
}

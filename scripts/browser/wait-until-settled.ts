import type { Page } from '@playwright/test';

/**
 * Resolves when the main thread is idle, and either the DOM has not changed for
 * `intervalMilliseconds` or `timeoutMilliseconds` have elapsed.
 */
export async function waitUntilSettled(
  page: Page,
  options = { intervalMilliseconds: 120, timeoutMilliseconds: Infinity },
): Promise<void> {
  await page.evaluate(async ({ intervalMilliseconds, timeoutMilliseconds }) => {
    const deadline = performance.now() + timeoutMilliseconds;
    let hasChanged = true;
    const observer = new MutationObserver(() => (hasChanged = true));
    observer.observe(document, {
      subtree: true,
      childList: true,
      attributes: true,
      characterData: true,
    });
    while (hasChanged && performance.now() < deadline) {
      hasChanged = false;
      await scheduler.postTask(() => undefined, {
        priority: 'background',
        delay: intervalMilliseconds,
      });
    }
    observer.disconnect();
  }, options);
}

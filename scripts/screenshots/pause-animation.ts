import type { Locator } from '@playwright/test';

import { waitUntilIdle } from '../browser/page-actions';

/** `pauseAt` rejects a time in the past, and the page's clock runs until that call. */
const PAUSE_DELAY_MILLISECONDS = 10_000;

/** Clicks `control`, and pauses the page's timers and animations `elapsedMilliseconds` later. */
export async function pauseAnimationAfterClick(
  control: Locator,
  elapsedMilliseconds: number,
): Promise<void> {
  const page = control.page();
  await waitUntilIdle(page);
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + PAUSE_DELAY_MILLISECONDS);
  // CSS animations do not follow the page's clock.
  const session = await page.context().newCDPSession(page);
  await session.send('Animation.setPlaybackRate', { playbackRate: 0 });

  await control.click();
  await waitUntilIdle(page);
  await page.clock.runFor(elapsedMilliseconds);
  await page.evaluate((currentTime) => {
    for (const animation of document.getAnimations()) animation.currentTime = currentTime;
  }, elapsedMilliseconds);
}

import { expect } from '@playwright/test';

import { scrollDown } from '../../../scripts/browser/page-actions';
import { waitUntilSettled } from '../../../scripts/browser/wait-until-settled';
import { getCenter, isUnobscured } from './hit-testing';

/** One scroll gesture without momentum. */
const SCROLL_DISTANCE_PIXELS = 280;
const MAX_SCROLL_COUNT_PER_TAP = 6;

/** Runs in the page. Scrolls once toward `element` if its center is clipped, and returns whether it did. */
function scrollTowardElement(element, distance) {
  const { x, y, width, height } = element.getBoundingClientRect();
  const getDirection = (center, start, end) => Number(center > end) - Number(center < start);
  for (let parent = element.parentElement; parent; parent = parent.parentElement) {
    if (!/auto|scroll/.test(getComputedStyle(parent).overflow)) continue;
    const { left, right, top, bottom } = parent.getBoundingClientRect();
    const directionX = getDirection(x + width / 2, left, right);
    const directionY = getDirection(y + height / 2, top, bottom);
    parent.scrollLeft += directionX * distance;
    parent.scrollTop += directionY * distance;
    if (directionX !== 0 || directionY !== 0) return true;
  }
  return false;
}

/** Playwright scrolls to a control without reporting it. `tapControl` scrolls in counted steps. */
export function createScrollingTapper(page) {
  let scrollCount = 0;

  async function scrollTowardControl(control) {
    if (!(await control.isVisible())) await waitUntilSettled(page);
    if (await control.isVisible()) {
      return control.evaluate(scrollTowardElement, SCROLL_DISTANCE_PIXELS);
    }
    // A virtualized list renders a row only when it is near the viewport.
    await scrollDown(page, SCROLL_DISTANCE_PIXELS);
    return true;
  }

  async function tapControl(role, name) {
    const control = page.getByRole(role, { name, exact: true });
    const maxScrollCount = scrollCount + MAX_SCROLL_COUNT_PER_TAP;
    while (await scrollTowardControl(control)) {
      scrollCount += 1;
      if (scrollCount > maxScrollCount) {
        throw new Error(
          `${role} "${name}" is not visible after ${MAX_SCROLL_COUNT_PER_TAP} scrolls`,
        );
      }
    }
    await expect.poll(() => control.evaluate(isUnobscured)).toBe(true);
    const { x, y } = await getCenter(control);
    await page.mouse.click(x, y);
  }

  return { tapControl, getScrollCount: () => scrollCount };
}

import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { MIN_TOUCH_SIZE } from '../../src/components/theme/tokens';

const MAX_HTML_EXCERPT_LENGTH = 200;
const CONTROL_SELECTOR =
  'input, textarea, [role=button], [role=checkbox], [role=link], [role=radio], [role=switch], [role=tab]';

/** Returns an array that receives the message of each uncaught error from now on. */
export function collectPageErrors(page: Page): string[] {
  const messages: string[] = [];
  page.on('pageerror', (error) => messages.push(`Uncaught ${error.name}: ${error.message}`));
  return messages;
}

/** Returns one line for each serious or critical axe violation. */
export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  // Legacy mode runs in the page itself, and opens no second page.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ iframes: false, resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, help, nodes }) => {
      const html = nodes[0]?.html.replaceAll(/ (class|style)="[^"]*"/g, '');
      const excerpt = html?.slice(0, MAX_HTML_EXCERPT_LENGTH);
      return `axe ${id}: ${help} (${nodes.length} elements, first: ${excerpt})`;
    });
}

/** Returns one line for each control that is narrower or shorter than `MIN_TOUCH_SIZE`. */
export async function findSmallTouchTargets(page: Page): Promise<string[]> {
  const controls = await page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll((elements: HTMLElement[]) =>
      elements
        // A toast can close between the query and this evaluation.
        .filter(({ isConnected }) => isConnected)
        .map(({ ariaLabel, offsetWidth, offsetHeight }) => ({
          label: ariaLabel,
          width: offsetWidth,
          height: offsetHeight,
        })),
    );
  return controls
    .filter(({ width, height }) => Math.min(width, height) < MIN_TOUCH_SIZE)
    .map(({ label, width, height }) => `Touch target "${label}" is ${width}x${height}`);
}

import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const MAX_HTML_EXCERPT_LENGTH = 200;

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

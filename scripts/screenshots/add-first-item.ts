import type { Page } from '@playwright/test';

import { pressButtons } from '../browser/page-actions';

/** Saves a navy T-shirt from Quick add, and waits until no toast covers the Closet. */
export async function addFirstItem(page: Page): Promise<void> {
  await pressButtons(page, 'Navy', 'Add 1 item', 'Dismiss message');
  await page.getByText('Achievement unlocked').waitFor({ state: 'hidden' });
}

import { expect } from '@playwright/test';

import { openPreview } from '../../scripts/browser/open-preview';
import { pressButtons, pressDays } from '../../scripts/browser/page-actions';
import { test } from './support/fixtures';

// Both zones change their UTC offset between day 3 and day 5. Santiago skips midnight on September 5.
const DAYLIGHT_SAVING_MONTHS = { 'America/Santiago': 'September', 'Pacific/Auckland': 'April' };

for (const [timezoneId, month] of Object.entries(DAYLIGHT_SAVING_MONTHS)) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('selects the pressed days across a daylight saving change', async ({ page }) => {
      await openPreview(page, { path: '/packing/new', fixture: 'empty' });

      await pressButtons(page, 'January 2027, choose a month');
      await page.getByRole('checkbox', { name: month }).click();
      await pressDays(page, `${month} 3`, `${month} 5`);

      await expect(page.getByText(`${month} 3–5 · 2 nights`)).toBeVisible();
    });
  });
}

test.describe('320x568', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('shows the whole sixth week below a date order error', async ({ page }) => {
    await openPreview(page, {
      path: '/packing/new',
      fixture: 'empty',
      now: '2026-05-01T12:00:00Z',
    });

    await pressButtons(page, 'Start date');
    await pressDays(page, 'May 22', 'May 20');
    await page.getByRole('alert').waitFor();

    await expect(page.getByRole('checkbox', { name: 'May 31' })).toBeInViewport({ ratio: 1 });
  });
});

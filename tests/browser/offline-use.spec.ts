import { expect } from '@playwright/test';

import { openPreview } from '../../scripts/browser/open-preview';
import { waitUntilIdle } from '../../scripts/browser/page-actions';
import { findAccessibilityViolations } from '../../scripts/browser/page-checks';
import { LOAD_FAILURE_VISIT, WARDROBE_VISITS, WELCOME_VISIT } from '../support/routes';
import { test as baseTest } from './support/fixtures';

const FILE_EXTENSION_PATTERN = /\.\w+($|[?&])/;

/** True for the preview's page and for its static files: scripts, fonts and WebAssembly. */
function isPreviewFileRequest(request, previewUrl) {
  const { origin, pathname, search } = new URL(request.url());
  const isFile = request.isNavigationRequest() || FILE_EXTENSION_PATTERN.test(pathname + search);
  return origin === previewUrl.origin && request.method() === 'GET' && isFile;
}

/** Blocks every other request, and fails the test that made one. */
const test = baseTest.extend({
  context: async ({ context, baseURL }, runTest) => {
    const previewUrl = new URL(baseURL);
    const blockedUrls = [];
    await context.route('**', (route, request) => {
      if (isPreviewFileRequest(request, previewUrl)) return route.continue();
      blockedUrls.push(request.url());
      return route.abort('internetdisconnected');
    });
    // A development server's own sockets carry its reload messages.
    await context.routeWebSocket(
      (url) => url.host !== previewUrl.host,
      (webSocket) => blockedUrls.push(webSocket.url()),
    );
    await runTest(context);
    expect(blockedUrls).toEqual([]);
  },
});

// axe ignores text that a scroll view clips, so a tall viewport checks more of each screen.
test.use({ viewport: { width: 390, height: 1600 } });

async function checkScreen(page, { url, expectedText }) {
  await expect(page).toHaveURL(url);
  const text = page.getByText(expectedText, { exact: true }).filter({ visible: true });
  await expect(text.first()).toBeVisible();
  await waitUntilIdle(page);
  expect.soft(await findAccessibilityViolations(page), `axe violations on ${url}`).toEqual([]);
}

test('renders every route of a loaded wardrobe offline, without axe violations', async ({
  page,
}) => {
  test.slow();
  await openPreview(page);
  for (const visit of WARDROBE_VISITS) {
    await test.step(visit.url, async () => {
      await page.evaluate((url) => window.previewRouter.navigate(url), visit.url);
      await checkScreen(page, visit);
      await page.evaluate(
        () => window.previewRouter.canDismiss() && window.previewRouter.dismiss(),
      );
    });
  }
});

test('renders the welcome screen offline, without axe violations', async ({ page }) => {
  await openPreview(page, { fixture: null });
  await checkScreen(page, WELCOME_VISIT);
});

test('renders the load failure screen offline, without axe violations', async ({ page }) => {
  await openPreview(page, { fixture: 'empty', fault: 'load-failure' });
  await checkScreen(page, LOAD_FAILURE_VISIT);
});

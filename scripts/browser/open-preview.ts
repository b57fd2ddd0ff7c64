import type { Page, Response } from '@playwright/test';

import type { Fault, FixtureName } from '../../dev/preview/preview-options';

export const PREVIEW_TODAY = '2027-01-22';
const DEFAULT_NOW = `${PREVIEW_TODAY}T09:41:00Z`;
/** A development server compiles the bundle during the first page load. */
const LOAD_TIMEOUT_MILLISECONDS = 90_000;

export interface PreviewLocation {
  /** A route, with its own query if it has one. Defaults to `/`. */
  path?: string;
  /** Defaults to `sample`. Null keeps the browser's own data, which starts as a fresh install. */
  fixture?: FixtureName | null;
  now?: string;
  fault?: Fault;
  fontScale?: number;
  /** Keeps changes to the fixture across `reloadPreview`. */
  persist?: true;
}

/** Runs `navigate` and waits for the splash screen to hide. Rejects on a page or bundle error. */
async function loadApp(page: Page, navigate: () => Promise<unknown>): Promise<void> {
  const { promise, resolve, reject } = Promise.withResolvers<void>();
  const readyDocument = page.locator('html[data-ready]');

  function handleResponse(response: Response): void {
    if (response.status() < 400 || response.request().resourceType() !== 'script') return;
    response
      .text()
      .then((body) => reject(new Error(`Bundle error: ${body.slice(0, 600)}`)), reject);
  }

  page.setDefaultNavigationTimeout(LOAD_TIMEOUT_MILLISECONDS);
  page.on('pageerror', reject).on('response', handleResponse);
  navigate()
    .then(() => readyDocument.waitFor({ state: 'attached', timeout: LOAD_TIMEOUT_MILLISECONDS }))
    .then(resolve, reject);
  await promise.finally(() => page.off('pageerror', reject).off('response', handleResponse));
}

/** Opens the preview at the context's `baseURL`, and resolves once the app has loaded. */
export async function openPreview(page: Page, location: PreviewLocation = {}): Promise<void> {
  const { path = '/', fixture = 'sample', now = DEFAULT_NOW, fault, fontScale, persist } = location;
  const [pathname, query] = path.split('?');
  const parameters = new URLSearchParams(query);
  for (const [name, value] of Object.entries({ fixture, now, fault, fontScale, persist })) {
    if (value) parameters.set(name, String(value));
  }
  await loadApp(page, () => page.goto(`${pathname}?${parameters}`));
}

/** The browser's equivalent of an app restart. */
export async function reloadPreview(page: Page): Promise<void> {
  await loadApp(page, () => page.reload());
}

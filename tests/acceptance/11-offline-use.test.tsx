import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createSampleWardrobe } from '../../dev/fixtures/sample-wardrobe';
import { TEST_TODAY } from '../support/builders';
import { renderApp } from '../support/render-app';
import { LOAD_FAILURE_VISIT, WARDROBE_VISITS, WELCOME_VISIT } from '../support/routes';

const NETWORK_API_NAMES = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const RENDER_DELAY_MILLISECONDS = 300;

const networkSpy = jest.fn(() => {
  throw new TypeError('Network request failed');
});

// The first `renderApp` loads the screens, so a request at import time also reaches the spy.
beforeEach(() => {
  for (const apiName of NETWORK_API_NAMES) {
    Object.defineProperty(globalThis, apiName, { value: networkSpy, configurable: true });
  }
});

function isRendered(app, { url, expectedText }) {
  return app.getPathname() === url && screen.queryAllByText(expectedText).length > 0;
}

it('renders every route of a loaded wardrobe without a network call', async () => {
  const app = await renderApp({ wardrobe: createSampleWardrobe(TEST_TODAY) });
  const failedUrls = [];
  for (const visit of WARDROBE_VISITS) {
    await app.navigate(visit.url);
    await app.advanceTime(RENDER_DELAY_MILLISECONDS);
    if (!isRendered(app, visit)) failedUrls.push(visit.url);
    if (router.canDismiss()) await act(() => router.dismiss());
  }
  expect(failedUrls).toEqual([]);
  expect(networkSpy).not.toHaveBeenCalled();
});

it('renders the welcome screen without a network call', async () => {
  await renderApp({ wardrobe: null });
  expect(await screen.findByText(WELCOME_VISIT.expectedText)).toBeOnTheScreen();
  expect(networkSpy).not.toHaveBeenCalled();
});

it('renders the load failure screen without a network call', async () => {
  await renderApp({ prepareServices: ({ database }) => database.corruptFile() });
  expect(await screen.findByText(LOAD_FAILURE_VISIT.expectedText)).toBeOnTheScreen();
  expect(networkSpy).not.toHaveBeenCalled();
});

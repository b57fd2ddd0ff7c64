import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';

import { createFakeServices } from '../../dev/fakes/fake-services';
import { saveWardrobe } from '../../dev/fixtures/save-wardrobe';
import { ServicesContext } from '../../src/services/services';
import { buildWardrobe, TEST_NOW } from './builders';
import { readWardrobe } from './read-wardrobe';
import { pressBackButton, setAppState } from './system-events';

/** Runs the fake timers. The fake clock does not move: use `services.clock.setCurrentTime`. */
async function advanceTime(milliseconds) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

async function launchApp(services, initialUrl) {
  services.operatingSystem.showSplashScreen();
  const renderResult = await renderRouter('src/app', {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await waitFor(() => expect(services.operatingSystem.isSplashScreenVisible()).toBe(false));
  await advanceTime(100);
  return renderResult;
}

/**
 * Mounts the app's routes on a new fake device, and resolves once the splash screen has hidden.
 * `wardrobe: null` is a fresh install. `prepareServices` runs after seeding and before the launch.
 */
export async function renderApp({
  wardrobe = buildWardrobe(),
  initialUrl = '/',
  now = TEST_NOW,
  prepareServices = undefined,
} = {}) {
  const services = await createFakeServices(now);
  await AsyncStorage.clear();
  if (wardrobe) await saveWardrobe(services.database, wardrobe);
  await prepareServices?.(services);
  let renderResult = await launchApp(services, initialUrl);

  return {
    services,
    advanceTime,
    setAppState,
    pressBack: pressBackButton,
    getPathname: () => renderResult.getPathname(),
    async navigate(url) {
      await act(() => router.navigate(url));
    },
    async readWardrobe() {
      await advanceTime(0);
      return readWardrobe(services.database);
    },
    /** Remounts the app over the same services. `prepareServices` runs while it is unmounted. */
    async restart(options = {}) {
      await renderResult.unmount();
      await options.prepareServices?.(services);
      renderResult = await launchApp(services, options.initialUrl ?? '/');
    },
  };
}

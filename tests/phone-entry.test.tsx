import { render, screen } from '@testing-library/react-native';
import 'expo-router/testing-library';
import * as SplashScreen from 'expo-splash-screen';
import { AppRegistry } from 'react-native';

import { saveWardrobe } from '../dev/fixtures/save-wardrobe';
import { createDeviceDatabase } from '../src/device/device-database';
import { buildItem, buildWardrobe } from './support/builders';

jest.mock('expo-sqlite', () => jest.requireActual('./support/expo-mocks/sqlite'));
jest.mock('expo-notifications', () => jest.requireActual('./support/expo-mocks/notifications'));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
// The runtime connects to Metro on import.
jest.mock('@expo/metro-runtime', () => ({}));

let PhoneApp;
/** Read on import, because Jest clears the recorded calls before each test. */
let preventAutoHideCallCount;

beforeAll(async () => {
  const items = [buildItem({ name: 'Trench coat' })];
  await saveWardrobe(createDeviceDatabase(), buildWardrobe({ items }));
  jest.spyOn(AppRegistry, 'registerComponent').mockImplementation((_appKey, getComponent) => {
    PhoneApp = getComponent();
  });
  jest.requireActual('../index');
  preventAutoHideCallCount = SplashScreen.preventAutoHideAsync.mock.calls.length;
  jest.useFakeTimers();
});

it('prevents the splash screen from hiding on import', () => {
  expect(preventAutoHideCallCount).toBe(1);
});

it("shows the wardrobe in the device's database", async () => {
  await render(<PhoneApp />);
  expect(await screen.findByText('Trench coat')).toBeOnTheScreen();
});

it('hides the splash screen once the wardrobe has loaded', async () => {
  await render(<PhoneApp />);
  await screen.findByText('Trench coat');
  expect(SplashScreen.hide).toHaveBeenCalled();
});

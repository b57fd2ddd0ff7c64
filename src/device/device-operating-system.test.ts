import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getCalendars } from 'expo-localization';
import { NavigationBar } from 'expo-navigation-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, Linking, Platform, StatusBar } from 'react-native';

import { deviceOperatingSystem } from './device-operating-system';

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'de-AT', regionCode: 'AT', currencyCode: 'EUR' }],
  getCalendars: jest.fn(() => [{ firstWeekday: 2, uses24hourClock: true }]),
}));
jest.mock('expo-navigation-bar', () => ({ NavigationBar: { setStyle: jest.fn() } }));
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));

const DARK_THEME = { preference: 'dark', isDark: true, backgroundColor: '#131312' };

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Appearance, 'setColorScheme').mockReturnValue();
  jest.spyOn(StatusBar, 'setBarStyle').mockReturnValue();
});

describe('getRegion', () => {
  it('converts the first locale and calendar', () => {
    expect(deviceOperatingSystem.getRegion()).toEqual({
      languageTag: 'de-AT',
      regionCode: 'AT',
      currencyCode: 'EUR',
      firstWeekday: 1,
      uses24HourClock: true,
    });
  });

  it('defaults to Sunday and a 12-hour clock', () => {
    getCalendars.mockReturnValueOnce([{ firstWeekday: null, uses24hourClock: null }]);
    expect(deviceOperatingSystem.getRegion()).toMatchObject({
      firstWeekday: 0,
      uses24HourClock: false,
    });
  });
});

describe('applyTheme', () => {
  it.each([
    ['system', 'auto'],
    ['light', 'light'],
    ['dark', 'dark'],
  ])('sets the native color scheme for preference %s to %s', (preference, expectedScheme) => {
    deviceOperatingSystem.applyTheme({ ...DARK_THEME, preference });
    expect(Appearance.setColorScheme).toHaveBeenCalledWith(expectedScheme);
  });

  it.each([
    [true, 'light-content'],
    [false, 'dark-content'],
  ])('with isDark %s, sets the status bar to %s', (isDark, expectedStyle) => {
    deviceOperatingSystem.applyTheme({ ...DARK_THEME, isDark });
    expect(StatusBar.setBarStyle).toHaveBeenCalledWith(expectedStyle, undefined);
  });

  it('styles the navigation bar on Android only', () => {
    deviceOperatingSystem.applyTheme(DARK_THEME);
    expect(NavigationBar.setStyle.mock.calls).toEqual(
      Platform.select({ ios: [], android: [['light']] }),
    );
  });

  it('colors the root view', () => {
    deviceOperatingSystem.applyTheme(DARK_THEME);
    expect(setBackgroundColorAsync).toHaveBeenCalledWith('#131312');
  });
});

it.each([
  [true, activateKeepAwakeAsync],
  [false, deactivateKeepAwake],
])('forwards isKeptAwake %s to expo-keep-awake', (isKeptAwake, expectedFunction) => {
  deviceOperatingSystem.setScreenKeptAwake(isKeptAwake);
  expect(expectedFunction).toHaveBeenCalledTimes(1);
});

it('reads the version from the app configuration', () => {
  expect(deviceOperatingSystem.getAppVersion()).toBe('1.2.3');
});

it("opens the app's page in the system settings", async () => {
  await deviceOperatingSystem.openAppSettings();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

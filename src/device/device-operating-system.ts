import Constants from 'expo-constants';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getCalendars, getLocales } from 'expo-localization';
import { NavigationBar } from 'expo-navigation-bar';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, Linking, Platform } from 'react-native';

import type { OperatingSystem, Region } from '../services/system';

export const deviceOperatingSystem: OperatingSystem = {
  getRegion() {
    const [{ languageTag, regionCode, currencyCode }] = getLocales();
    const [{ firstWeekday, uses24hourClock }] = getCalendars();
    return {
      languageTag,
      regionCode,
      currencyCode,
      // expo-localization numbers Sunday as 1.
      firstWeekday: ((firstWeekday ?? 1) - 1) as Region['firstWeekday'],
      uses24HourClock: uses24hourClock ?? false,
    };
  },
  getAppVersion: () => Constants.expoConfig?.version ?? '',
  openAppSettings: () => Linking.openSettings(),
  hideSplashScreen: () => SplashScreen.hide(),
  setScreenKeptAwake(isKeptAwake) {
    // Both calls reject on Android while the app has no activity, and therefore no screen.
    (isKeptAwake ? activateKeepAwakeAsync() : deactivateKeepAwake()).catch(() => undefined);
  },
  applyTheme({ preference, isDark, backgroundColor }) {
    const barContentStyle = isDark ? 'light' : 'dark';
    Appearance.setColorScheme(preference === 'system' ? 'auto' : preference);
    StatusBar.setStyle(barContentStyle);
    if (Platform.OS === 'android') NavigationBar.setStyle(barContentStyle);
    void setBackgroundColorAsync(backgroundColor);
  },
};

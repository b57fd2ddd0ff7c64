export type HapticEffect = 'selection' | 'success' | 'warning';

export interface Haptics {
  playEffect: (effect: HapticEffect) => void;
}

export interface Clock {
  getCurrentTime: () => Date;
}

export interface IdGenerator {
  generateId: () => string;
}

export interface Region {
  /** BCP 47 tag, for number formats. */
  languageTag: string;
  regionCode: string | null;
  currencyCode: string | null;
  /** 0 is Sunday. */
  firstWeekday: 0 | 1 | 2 | 3 | 4 | 5 | 6;
  uses24HourClock: boolean;
}

export interface OperatingSystem {
  getRegion: () => Region;
  getAppVersion: () => string;
  openAppSettings: () => Promise<void>;
  hideSplashScreen: () => void;
  /** Disables the automatic screen lock, which would suspend the app, while `isKeptAwake` is true. */
  setScreenKeptAwake: (isKeptAwake: boolean) => void;
  /** Themes the status bar, the navigation bar, the keyboard and the root view. */
  applyTheme: (theme: {
    preference: 'system' | 'light' | 'dark';
    isDark: boolean;
    backgroundColor: string;
  }) => void;
}

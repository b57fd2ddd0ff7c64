import type {
  Clock,
  HapticEffect,
  Haptics,
  IdGenerator,
  OperatingSystem,
  Region,
} from '../../src/services/system';

type AppliedTheme = Parameters<OperatingSystem['applyTheme']>[0];

export interface FakeHaptics extends Haptics {
  readonly playedEffects: readonly HapticEffect[];
}

export interface FakeClock extends Clock {
  setCurrentTime: (time: string | Date) => void;
}

export interface FakeOperatingSystem extends OperatingSystem {
  setRegion: (overrides: Partial<Region>) => void;
  getAppliedTheme: () => AppliedTheme | null;
  getAppSettingsOpenCount: () => number;
  isScreenKeptAwake: () => boolean;
  isSplashScreenVisible: () => boolean;
  showSplashScreen: () => void;
}

export function createFakeHaptics(): FakeHaptics {
  const playedEffects: HapticEffect[] = [];
  return {
    playEffect(effect) {
      playedEffects.push(effect);
    },
    playedEffects,
  };
}

/** Returns a clock that changes only through `setCurrentTime`. */
export function createFakeClock(initialTime: string | Date): FakeClock {
  let currentTime = initialTime;
  return {
    getCurrentTime: () => new Date(currentTime),
    setCurrentTime(time) {
      currentTime = time;
    },
  };
}

let generatedIdCount = 0;

/** Generates ascending UUIDs from one counter, so two fake devices never share an id. */
export const fakeIdGenerator: IdGenerator = {
  generateId() {
    generatedIdCount += 1;
    return `00000000-0000-4000-8000-${String(generatedIdCount).padStart(12, '0')}`;
  },
};

export function createFakeOperatingSystem(): FakeOperatingSystem {
  let region: Region = {
    languageTag: 'en-US',
    regionCode: 'US',
    currencyCode: 'USD',
    firstWeekday: 0,
    uses24HourClock: false,
  };
  let appliedTheme: AppliedTheme | null = null;
  let appSettingsOpenCount = 0;
  let isScreenKeptAwake = false;
  let isSplashScreenVisible = true;

  return {
    getRegion: () => region,
    getAppVersion: () => '1.0.0',
    async openAppSettings() {
      appSettingsOpenCount += 1;
    },
    hideSplashScreen() {
      isSplashScreenVisible = false;
    },
    setScreenKeptAwake(isKeptAwake) {
      isScreenKeptAwake = isKeptAwake;
    },
    applyTheme(theme) {
      appliedTheme = theme;
    },
    setRegion(overrides) {
      region = { ...region, ...overrides };
    },
    getAppliedTheme: () => appliedTheme,
    getAppSettingsOpenCount: () => appSettingsOpenCount,
    isScreenKeptAwake: () => isScreenKeptAwake,
    isSplashScreenVisible: () => isSplashScreenVisible,
    showSplashScreen() {
      isSplashScreenVisible = true;
    },
  };
}

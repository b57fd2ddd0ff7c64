import { notificationAsync, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import { deviceHaptics } from './device-haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => undefined),
  performAndroidHapticsAsync: jest.fn(async () => undefined),
  selectionAsync: jest.fn(async () => undefined),
}));

it("plays selection as the platform's touch feedback", () => {
  const expectedFunction = Platform.select({
    ios: selectionAsync,
    android: performAndroidHapticsAsync,
  });
  deviceHaptics.playEffect('selection');
  expect(expectedFunction).toHaveBeenCalledTimes(1);
});

it.each(['success', 'warning'])('plays %s as notification feedback', (effect) => {
  deviceHaptics.playEffect(effect);
  expect(notificationAsync).toHaveBeenLastCalledWith(effect);
});

import { notificationAsync, selectionAsync } from 'expo-haptics';

import { deviceHaptics } from './device-haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => undefined),
  selectionAsync: jest.fn(async () => undefined),
}));

it('plays selection as selection feedback', () => {
  deviceHaptics.playEffect('selection');
  expect(selectionAsync).toHaveBeenCalledTimes(1);
});

it.each(['success', 'warning'])('plays %s as notification feedback', (effect) => {
  deviceHaptics.playEffect(effect);
  expect(notificationAsync).toHaveBeenLastCalledWith(effect);
});

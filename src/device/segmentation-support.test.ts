import { Platform } from 'react-native';

import { isSegmentationSupported } from './segmentation-support';

jest.mock('expo-device', () => ({ __esModule: true }));

const SUPPORTED_DEVICE = {
  totalMemory: 2.8e9,
  osVersion: '18.0',
  platformApiLevel: 34,
  supportedCpuArchitectures: ['arm64-v8a'],
};

const VERSION_CASES = Platform.select({
  ios: [
    [{ osVersion: '16.4.2' }, false],
    [{ osVersion: '16.5' }, false],
    [{ osVersion: '16.5.1' }, true],
    [{ osVersion: '17.0' }, true],
  ],
  android: [
    [{ platformApiLevel: 25 }, false],
    [{ platformApiLevel: 26 }, true],
    [{ platformApiLevel: 30, supportedCpuArchitectures: ['armeabi-v7a'] }, false],
    [{ platformApiLevel: 31, supportedCpuArchitectures: ['armeabi-v7a'] }, true],
  ],
});

it.each([...VERSION_CASES, [{ totalMemory: 2e9 }, false]])(
  'for %j returns %s',
  (device, expected) => {
    Object.assign(jest.requireMock('expo-device'), SUPPORTED_DEVICE, device);
    expect(isSegmentationSupported()).toBe(expected);
  },
);

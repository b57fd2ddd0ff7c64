import * as Device from 'expo-device';
import { Platform } from 'react-native';

/** A phone that is sold with 3 GB reports less, because the system reserves a part. */
const MIN_MEMORY_BYTES = 2.6e9;
const MIN_IOS_VERSION = [16, 5, 1];
const MIN_ANDROID_API_LEVELS = { with64Bits: 26, with32Bits: 31 };

function isSupportedIosVersion(version: string): boolean {
  const parts = version.split('.').map(Number);
  for (const [index, minPart] of MIN_IOS_VERSION.entries()) {
    const part = parts[index] ?? 0;
    if (part !== minPart) return part > minPart;
  }
  return true;
}

function isSupportedAndroidVersion(apiLevel: number): boolean {
  const has64Bits = Device.supportedCpuArchitectures?.some((name) => name.includes('64'));
  return apiLevel >= MIN_ANDROID_API_LEVELS[has64Bits ? 'with64Bits' : 'with32Bits'];
}

/** True when the system's web engine runs WebAssembly SIMD and has memory for the model. */
export function isSegmentationSupported(): boolean {
  if ((Device.totalMemory ?? 0) < MIN_MEMORY_BYTES) return false;
  return Platform.OS === 'ios'
    ? isSupportedIosVersion(Device.osVersion ?? '')
    : isSupportedAndroidVersion(Device.platformApiLevel ?? 0);
}

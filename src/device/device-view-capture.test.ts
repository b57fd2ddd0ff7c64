import { Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';

import { resetFileSystem, writeFile } from '../../tests/support/expo-mocks/file-system';
import { deviceViewCapture } from './device-view-capture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(), releaseCapture: jest.fn() }));

const view = {};
let captureLocation;

beforeEach(() => {
  resetFileSystem();
  const { uri } = writeFile(Paths.cache, 'capture.png', Uint8Array.of(1, 2, 3));
  captureLocation = Platform.OS === 'ios' ? uri.replace('file://', '') : uri;
  captureRef.mockResolvedValue(captureLocation);
});

it('returns the bytes of the capture', async () => {
  expect([...(await deviceViewCapture.capturePng(view))]).toEqual([1, 2, 3]);
});

it('captures the view as a temporary PNG file', async () => {
  await deviceViewCapture.capturePng(view);
  expect(captureRef).toHaveBeenCalledWith(view, { format: 'png', result: 'tmpfile' });
});

it('releases the temporary file', async () => {
  await deviceViewCapture.capturePng(view);
  expect(releaseCapture).toHaveBeenCalledWith(captureLocation);
});

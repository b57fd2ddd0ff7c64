import * as ImagePicker from 'expo-image-picker';

import { devicePhotoPicker } from './device-photo-picker';

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));

const CANCELED_RESULT = { canceled: true, assets: null };

function buildResult(...uris) {
  return { canceled: false, assets: uris.map((uri) => ({ uri, width: 3024, height: 4032 })) };
}

beforeEach(() => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
});

it('returns the URI of the photo that the camera took', async () => {
  ImagePicker.launchCameraAsync.mockResolvedValue(buildResult('file:///a.jpeg'));
  expect(await devicePhotoPicker.takePhoto()).toEqual({
    status: 'picked',
    sourceUris: ['file:///a.jpeg'],
  });
});

it('returns denied without launching the camera when permission is denied', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await devicePhotoPicker.takePhoto()).toEqual({ status: 'denied' });
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

it('returns denied when Android 9 denies the storage permission at launch', async () => {
  const code = 'ERR_USER_REJECTED_PERMISSIONS';
  ImagePicker.launchCameraAsync.mockRejectedValue(Object.assign(new Error(), { code }));
  expect(await devicePhotoPicker.takePhoto()).toEqual({ status: 'denied' });
});

it('rejects when the camera fails for another reason', async () => {
  ImagePicker.launchCameraAsync.mockRejectedValue(new Error('Camera not available'));
  await expect(devicePhotoPicker.takePhoto()).rejects.toThrow('Camera not available');
});

it('returns cancelled when the camera is dismissed', async () => {
  ImagePicker.launchCameraAsync.mockResolvedValue(CANCELED_RESULT);
  expect(await devicePhotoPicker.takePhoto()).toEqual({ status: 'cancelled' });
});

it('requests no permission for the library', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(CANCELED_RESULT);
  await devicePhotoPicker.pickLibraryPhotos(1);
  expect(ImagePicker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
  expect(ImagePicker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
});

it.each([
  [1, false],
  [50, true],
])(
  'with maxPhotoCount %i, sets allowsMultipleSelection to %s',
  async (selectionLimit, allowsMultipleSelection) => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue(CANCELED_RESULT);
    await devicePhotoPicker.pickLibraryPhotos(selectionLimit);
    expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
      expect.objectContaining({ selectionLimit, allowsMultipleSelection }),
    );
  },
);

it('applies maxPhotoCount when the picker ignores selectionLimit', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(buildResult('a', 'b', 'c'));
  expect(await devicePhotoPicker.pickLibraryPhotos(2)).toEqual({
    status: 'picked',
    sourceUris: ['a', 'b'],
  });
});

it.each([
  ['a photo', buildResult('a'), { status: 'picked', sourceUris: ['a'] }],
  ['null', null, { status: 'cancelled' }],
  ['an error', { code: 'ERR_FAILED_TO_READ_FILE', message: '' }, { status: 'cancelled' }],
])('converts a pending result that is %s', async (_description, result, expectedResult) => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(result);
  expect(await devicePhotoPicker.getPendingResult()).toEqual(expectedResult);
});

import { getImageAsync } from 'expo-clipboard';

import { deviceClipboard } from './device-clipboard';

jest.mock('expo-clipboard', () => ({ getImageAsync: jest.fn() }));

it('returns a PNG data URI without line breaks', async () => {
  getImageAsync.mockImplementation(async ({ format }) => ({
    data: `data:image/${format};base64,AAAA\nBBBB\n`,
  }));
  expect(await deviceClipboard.readImageUri()).toBe('data:image/png;base64,AAAABBBB');
});

it('returns null when the clipboard has no image', async () => {
  getImageAsync.mockResolvedValue(null);
  expect(await deviceClipboard.readImageUri()).toBeNull();
});

import { getImageAsync } from 'expo-clipboard';

import type { Clipboard } from '../services/clipboard';

export const deviceClipboard: Clipboard = {
  async readImageUri() {
    const image = await getImageAsync({ format: 'png' });
    // Android wraps the base64 of the data URI into lines.
    return image ? image.data.replaceAll('\n', '') : null;
  },
};

import type { Clipboard } from '../../src/services/clipboard';

export const browserClipboard: Clipboard = {
  async readImageUri() {
    // `read` rejects when the user denies the permission.
    const entries = await navigator.clipboard.read().catch(() => []);
    const imageEntry = entries.find(({ types }) => types.includes('image/png'));
    return imageEntry ? URL.createObjectURL(await imageEntry.getType('image/png')) : null;
  },
};

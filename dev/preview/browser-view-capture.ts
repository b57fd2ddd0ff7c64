import { toBlob } from 'html-to-image';

import type { ViewCapture } from '../../src/services/view-capture';

const PHONE_PIXEL_RATIO = 3;

export const browserViewCapture: ViewCapture = {
  async capturePng(view) {
    if (!(view instanceof HTMLElement)) throw new TypeError('view must be an HTMLElement');
    const blob = await toBlob(view, { pixelRatio: PHONE_PIXEL_RATIO });
    if (!blob) throw new Error('Cannot encode view as PNG');
    return new Uint8Array(await blob.arrayBuffer());
  },
};

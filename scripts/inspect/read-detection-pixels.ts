import type { Sharp } from 'sharp';

import type { RgbaImage } from '../../src/domain/colors/color-histogram';
import { DETECTION_EDGE_PIXELS } from '../../src/domain/colors/detect-colors';

/** Scales and decodes `image` for `detectColors`, as `PhotoStore.readPixels` does on the phone. */
export async function readDetectionPixels(image: Sharp): Promise<RgbaImage> {
  const { data, info } = await image
    .resize(DETECTION_EDGE_PIXELS, DETECTION_EDGE_PIXELS, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .toColorspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, data };
}

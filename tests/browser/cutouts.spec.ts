import { expect } from '@playwright/test';
import sharp from 'sharp';

import {
  createChromiumSegmenter,
  LOCAL_SEGMENTATION_FILES,
} from '../../scripts/browser/chromium-segmenter';
import { createGarmentPhoto } from '../../scripts/browser/garment-photo';
import { openPreview, reloadPreview } from '../../scripts/browser/open-preview';
import { pickLibraryPhotos } from '../../scripts/browser/page-actions';
import { findVisibleBounds } from '../../src/services/visible-bounds';
import { test } from './support/fixtures';

/** In these tests, a `photoUri` is the base64 of the photo. */
function createSegmenter(page, overrides = {}) {
  const readPhotoBase64 = async (photoUri) => photoUri;
  return createChromiumSegmenter(page, {
    ...LOCAL_SEGMENTATION_FILES,
    readPhotoBase64,
    ...overrides,
  });
}

async function createPhotoBase64() {
  return (await createGarmentPhoto('navy')).buffer.toString('base64');
}

test('the page trims the cut-out and pads it evenly', async ({ page }) => {
  const segmenter = await createSegmenter(page);
  const { pngBase64 } = await segmenter.segmentImage(await createPhotoBase64());
  const { data, info } = await sharp(Buffer.from(pngBase64, 'base64'))
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { x, y, width, height } = findVisibleBounds({ ...info, data });
  expect([x, y, info.width - x - width, info.height - y - height]).toEqual([5, 5, 5, 5]);
});

test('the page makes no network request', async ({ page }) => {
  const protocols = new Set();
  page.on('request', (request) => protocols.add(new URL(request.url()).protocol));
  const segmenter = await createSegmenter(page);
  expect((await segmenter.segmentImage(await createPhotoBase64())).status).toBe('segmented');
  expect([...protocols].filter((protocol) => protocol !== 'data:')).toEqual([]);
});

test('the page reports an undecodable image', async ({ page }) => {
  const segmenter = await createSegmenter(page);
  const result = await segmenter.segmentImage(btoa('text'));
  expect(result).toEqual({ status: 'imageFailed', cause: 'undecodableImage' });
});

for (const corruptAssetName of ['model', 'runtime']) {
  test(`a corrupt ${corruptAssetName} fails the session`, async ({ page }) => {
    // ONNX Runtime logs its load errors.
    page.removeAllListeners('console');
    const segmenter = await createSegmenter(page, {
      async readAssetBase64(assetName) {
        const base64 = await LOCAL_SEGMENTATION_FILES.readAssetBase64(assetName);
        return assetName === corruptAssetName ? base64.slice(0, 4000) : base64;
      },
    });
    const result = await segmenter.segmentImage(await createPhotoBase64());
    expect(result).toEqual({ status: 'sessionFailed', cause: 'runtimeError' });
  });
}

test('a saved photo gets its cut-out, also across a restart', async ({ page }) => {
  await openPreview(page, { path: '/items/item-trench-coat/photo', persist: true });
  await pickLibraryPhotos(page, 'navy');
  await page.getByText('Photo saved').waitFor();
  await reloadPreview(page);
  await expect(page.getByRole('radio', { name: 'Cut-out' })).toBeChecked();
});

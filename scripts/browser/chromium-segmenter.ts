import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { ASSET_FILE_NAMES, PAGE_FILE_NAME } from '../../src/services/segmentation/protocol';
import {
  createSegmentationClient,
  type SegmentationClient,
  type SegmentationFiles,
} from '../../src/services/segmentation/segmentation-client';

const ASSET_DIRECTORY = path.join(__dirname, '../../assets/segmentation');

/** Reads the built assets. A `photoUri` is a file path. */
export const LOCAL_SEGMENTATION_FILES: SegmentationFiles = {
  readPageHtml: () => readFile(path.join(ASSET_DIRECTORY, PAGE_FILE_NAME), 'utf8'),
  readAssetBase64: (assetName) =>
    readFile(path.join(ASSET_DIRECTORY, ASSET_FILE_NAMES[assetName]), 'base64'),
  readPhotoBase64: (photoPath) => readFile(photoPath, 'base64'),
};

/** Hosts the segmentation page in `browserPage`, and delivers messages as Android's WebView does. */
export async function createChromiumSegmenter(
  browserPage: Page,
  files = LOCAL_SEGMENTATION_FILES,
): Promise<SegmentationClient> {
  const client = createSegmentationClient(files);
  await browserPage.exposeFunction('receivePageMessage', (message: string) =>
    client.getPage()?.receiveMessage(message),
  );
  await browserPage.addInitScript(
    'window.ReactNativeWebView = { postMessage: (message) => receivePageMessage(message) };',
  );
  browserPage.on('crash', () => client.getPage()?.reportTermination());

  client.subscribeToPage(() => {
    const hostedPage = client.getPage();
    if (!hostedPage) return;
    hostedPage.setMessageSender((message) => {
      browserPage
        .evaluate((data) => document.dispatchEvent(new MessageEvent('message', { data })), message)
        .catch(hostedPage.reportTermination);
    });
    browserPage
      .goto(`data:text/html,${encodeURIComponent(hostedPage.html)}`)
      .catch(hostedPage.reportTermination);
  });
  return client;
}

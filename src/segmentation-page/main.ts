// The entry of the page that runs the model. It runs in a WebView, not in Hermes.
import type { InferenceSession } from 'onnxruntime-web/wasm-core';

import {
  READY_RESPONSE_ID,
  type AssetName,
  type PageRequest,
  type PageResponse,
  type PageResults,
} from '../services/segmentation/protocol';
import { readSquarePixels } from './canvas';
import { cleanMask } from './clean-mask';
import { isConfidentMask } from './mask-confidence';
import { createInferenceSession, MODEL_EDGE_PIXELS, predictForeground } from './model';
import { renderCutout } from './render-cutout';

declare const ReactNativeWebView: { postMessage: (message: string) => void };

/** Each chunk is a binary string: one character for each byte. */
const assetChunks: Record<AssetName, string[]> = { runtime: [], model: [] };
let session: InferenceSession | undefined;

function consumeAssetBytes(assetName: AssetName): Uint8Array<ArrayBuffer> {
  const binaryString = assetChunks[assetName].splice(0).join('');
  return new Uint8Array(binaryString.length).map((_byte, index) => binaryString.charCodeAt(index));
}

function decodeJpeg(base64: string): Promise<HTMLImageElement | null> {
  return new Promise((resolve) => {
    const image = new Image();
    image.onload = () => resolve(image);
    image.onerror = () => resolve(null);
    image.src = `data:image/jpeg;base64,${base64}`;
  });
}

async function segmentImage(jpegBase64: string): Promise<PageResults['segmentImage']> {
  if (!session) throw new Error('segmentImage requires a previous createSession request');
  const image = await decodeJpeg(jpegBase64);
  if (!image) return { status: 'imageFailed', cause: 'undecodableImage' };

  const values = await predictForeground(session, readSquarePixels(image, MODEL_EDGE_PIXELS));
  const rawMask = { edgePixels: MODEL_EDGE_PIXELS, values };
  const mask = cleanMask(rawMask);
  const pngBase64 = renderCutout(image, mask);
  if (pngBase64 === null) return { status: 'imageFailed', cause: 'noForeground' };
  return { status: 'segmented', pngBase64, isConfident: isConfidentMask(rawMask, mask) };
}

async function executeRequest({ method, parameters }: PageRequest): Promise<unknown> {
  switch (method) {
    case 'appendChunk':
      assetChunks[parameters.assetName].push(atob(parameters.base64));
      return null;
    case 'createSession':
      session = await createInferenceSession(
        consumeAssetBytes('runtime'),
        consumeAssetBytes('model'),
      );
      return null;
    case 'segmentImage':
      return segmentImage(parameters.jpegBase64);
  }
}

function sendResponse(response: PageResponse): void {
  ReactNativeWebView.postMessage(JSON.stringify(response));
}

function handleMessage(event: Event): void {
  const request = JSON.parse((event as MessageEvent<string>).data) as PageRequest;
  executeRequest(request).then(
    (result) => sendResponse({ id: request.id, result }),
    (error: unknown) => sendResponse({ id: request.id, error: String(error) }),
  );
}

// react-native-webview dispatches on `document` on Android and on `window` on iOS, without bubbling.
document.addEventListener('message', handleMessage);
window.addEventListener('message', handleMessage);
sendResponse({ id: READY_RESPONSE_ID, result: null });

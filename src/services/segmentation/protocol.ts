import type { SegmentationResult } from '../image-segmenter';

export const PAGE_FILE_NAME = 'page.html';
/** Android derives resource names from base names, so these must differ without the extension. */
export const ASSET_FILE_NAMES = { runtime: 'runtime.wasm', model: 'model.onnx' };

export type AssetName = keyof typeof ASSET_FILE_NAMES;

/** The page reports that it has loaded with an unrequested response that has this id. */
export const READY_RESPONSE_ID = 0;

export type PageCall =
  | { method: 'appendChunk'; parameters: { assetName: AssetName; base64: string } }
  | { method: 'createSession'; parameters: null }
  | { method: 'segmentImage'; parameters: { jpegBase64: string } };

export interface PageResults {
  appendChunk: null;
  createSession: null;
  segmentImage: Exclude<SegmentationResult, { status: 'sessionFailed' }>;
}

export type PageRequest = PageCall & { id: number };

export type PageResponse = { id: number; result: unknown } | { id: number; error: string };

import type { ImageSegmenter, SegmentationResult } from '../image-segmenter';
import {
  createPageConnection,
  SessionError,
  type HostedPage,
  type PageConnection,
} from './page-connection';
import type { AssetName } from './protocol';

/** A multiple of 4, so that each chunk is valid base64. */
const CHUNK_LENGTH = 512 * 1024;

export interface SegmentationFiles {
  readPageHtml: () => Promise<string>;
  readAssetBase64: (assetName: AssetName) => Promise<string>;
  readPhotoBase64: (photoUri: string) => Promise<string>;
}

export interface SegmentationClient extends Pick<
  ImageSegmenter,
  'segmentImage' | 'releaseSession'
> {
  /** Returns the page to host, or null while there is no session. */
  getPage: () => HostedPage | null;
  subscribeToPage: (listener: () => void) => () => void;
}

/** The client of the page protocol. A WebView, an iframe or a browser tab hosts the page. */
export function createSegmentationClient(files: SegmentationFiles): SegmentationClient {
  const listeners = new Set<() => void>();
  let activeConnection: PageConnection | null = null;
  let sessionController = new AbortController();

  function setActiveConnection(connection: PageConnection | null): void {
    activeConnection = connection;
    listeners.forEach((listener) => listener());
  }

  function releaseSession(): void {
    sessionController.abort();
    sessionController = new AbortController();
    activeConnection?.close('released');
    setActiveConnection(null);
  }

  async function sendAsset(connection: PageConnection, assetName: AssetName): Promise<void> {
    const assetBase64 = await files.readAssetBase64(assetName);
    for (let offset = 0; offset < assetBase64.length; offset += CHUNK_LENGTH) {
      const base64 = assetBase64.slice(offset, offset + CHUNK_LENGTH);
      await connection.sendRequest({ method: 'appendChunk', parameters: { assetName, base64 } });
    }
  }

  async function openSession(signal: AbortSignal): Promise<PageConnection> {
    const connection = createPageConnection(await files.readPageHtml());
    if (signal.aborted) throw new SessionError('released');
    setActiveConnection(connection);
    await connection.waitUntilReady();
    await sendAsset(connection, 'runtime');
    await sendAsset(connection, 'model');
    await connection.sendRequest({ method: 'createSession', parameters: null });
    return connection;
  }

  async function segmentImage(photoUri: string): Promise<SegmentationResult> {
    const { signal } = sessionController;
    const jpegBase64 = await files.readPhotoBase64(photoUri).catch(() => null);
    if (signal.aborted) return { status: 'sessionFailed', cause: 'released' };
    if (jpegBase64 === null) return { status: 'imageFailed', cause: 'undecodableImage' };
    try {
      const connection = activeConnection ?? (await openSession(signal));
      return await connection.sendRequest({ method: 'segmentImage', parameters: { jpegBase64 } });
    } catch (error) {
      // After an abort, the active session belongs to a later call.
      if (!signal.aborted) releaseSession();
      const cause = error instanceof SessionError ? error.failureCause : 'runtimeError';
      return { status: 'sessionFailed', cause };
    }
  }

  return {
    segmentImage,
    releaseSession,
    getPage: () => activeConnection,
    subscribeToPage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

import { act, render, screen } from '@testing-library/react-native';
import { Asset } from 'expo-asset';
import { Paths } from 'expo-file-system';

import { resetFileSystem, writeFile } from '../../tests/support/expo-mocks/file-system';
import { createDeviceImageSegmenter } from './device-image-segmenter';

const mockRequests = [];

jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));
jest.mock('react-native-webview', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  const createHandle = () => ({ postMessage: (message) => mockRequests.push(JSON.parse(message)) });
  return {
    WebView({ ref, ...props }) {
      useImperativeHandle(ref, createHandle);
      return <View testID="web-view" {...props} />;
    },
  };
});

const SEGMENTED_RESULT = { status: 'segmented', pngBase64: 'AQID', isConfident: true };
const RUNTIME_CONTENT = 'runtime'.repeat(100_000);
const ASSET_CONTENTS = {
  'page.html': '<page>',
  'runtime.wasm': RUNTIME_CONTENT,
  'model.onnx': 'model',
};

let segmenter;
let photoUri;

beforeEach(async () => {
  jest.useFakeTimers();
  resetFileSystem();
  mockRequests.length = 0;
  Asset.fromModule.mockImplementation((fileName) => {
    const { uri } = writeFile(Paths.cache, fileName, ASSET_CONTENTS[fileName]);
    return { downloadAsync: async () => ({ localUri: uri }) };
  });
  photoUri = writeFile(Paths.document, 'photo.jpg', 'photo').uri;
  segmenter = createDeviceImageSegmenter();
  await render(<segmenter.Host />);
});

function queryWebView() {
  return screen.queryByTestId('web-view', { includeHiddenElements: true });
}

function advanceTimers(milliseconds = 0) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

async function startRequest() {
  const result = segmenter.segmentImage(photoUri);
  await advanceTimers();
  return { result };
}

async function sendResponse(response) {
  queryWebView().props.onMessage({ nativeEvent: { data: JSON.stringify(response) } });
  await advanceTimers();
}

/** Answers as the page does until the `segmentImage` request has arrived. */
async function loadPage() {
  await sendResponse({ id: 0, result: null });
  while (mockRequests.at(-1).method !== 'segmentImage') {
    await sendResponse({ id: mockRequests.at(-1).id, result: null });
  }
}

it('mounts no WebView before the first request', () => {
  expect(queryWebView()).toBeNull();
});

it('reads no asset before the first request', () => {
  expect(Asset.fromModule).not.toHaveBeenCalled();
});

it('sends an asset in chunks that decode separately', async () => {
  await startRequest();
  await loadPage();
  const chunks = mockRequests
    .filter(({ parameters }) => parameters?.assetName === 'runtime')
    .map(({ parameters }) => atob(parameters.base64));
  expect(chunks).toHaveLength(2);
  expect(chunks.join('')).toBe(RUNTIME_CONTENT);
});

it('resolves with the result that has the id of the request', async () => {
  const { result } = await startRequest();
  await loadPage();
  await sendResponse({ id: 1, result: null });
  await sendResponse({ id: mockRequests.at(-1).id, result: SEGMENTED_RESULT });
  expect(await result).toEqual(SEGMENTED_RESULT);
});

it('reuses the session for the next photo', async () => {
  await startRequest();
  await loadPage();
  await sendResponse({ id: mockRequests.at(-1).id, result: SEGMENTED_RESULT });
  mockRequests.length = 0;
  await startRequest();
  expect(mockRequests).toMatchObject([
    { method: 'segmentImage', parameters: { jpegBase64: 'cGhvdG8=' } },
  ]);
});

it.each([
  ['a minute without a response', 'timeout', () => jest.advanceTimersByTime(60_000)],
  ['onRenderProcessGone', 'rendererTerminated', () => queryWebView().props.onRenderProcessGone()],
  [
    'onContentProcessDidTerminate',
    'rendererTerminated',
    () => queryWebView().props.onContentProcessDidTerminate(),
  ],
  ['releaseSession', 'released', () => segmenter.releaseSession()],
])('after %s, fails with %s and unmounts the WebView', async (_description, cause, endSession) => {
  const { result } = await startRequest();
  await loadPage();
  await act(async () => endSession());
  expect(await result).toEqual({ status: 'sessionFailed', cause });
  expect(queryWebView()).toBeNull();
});

it('times out when the page never loads', async () => {
  const { result } = await startRequest();
  await advanceTimers(60_000);
  expect(await result).toEqual({ status: 'sessionFailed', cause: 'timeout' });
});

it('mounts no WebView when the session is released while files are read', async () => {
  const result = segmenter.segmentImage(photoUri);
  segmenter.releaseSession();
  expect(await result).toEqual({ status: 'sessionFailed', cause: 'released' });
  expect(queryWebView()).toBeNull();
});

it('reports a missing photo file as an undecodable image', async () => {
  const result = await segmenter.segmentImage(`${Paths.document.uri}missing.jpg`);
  expect(result).toEqual({ status: 'imageFailed', cause: 'undecodableImage' });
});

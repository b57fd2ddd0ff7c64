import { useLayoutEffect, useRef, type ReactNode } from 'react';

import type { ImageSegmenter } from '../../src/services/image-segmenter';
import type { HostedPage } from '../../src/services/segmentation/page-connection';
import { createPageSegmenter } from '../../src/services/segmentation/page-segmenter';
import { ASSET_FILE_NAMES, PAGE_FILE_NAME } from '../../src/services/segmentation/protocol';

/** The global that react-native-webview injects into its page. */
const BRIDGE_SCRIPT = `<script>
  window.ReactNativeWebView = { postMessage: (message) => parent.postMessage(message, '*') };
</script>`;

async function fetchBase64(url: string): Promise<string> {
  const blob = await (await fetch(url)).blob();
  const reader = new FileReader();
  await new Promise((resolve, reject) => {
    reader.onload = resolve;
    reader.onerror = reject;
    reader.readAsDataURL(blob);
  });
  return String(reader.result).replace(/^[^,]*,/, '');
}

function SegmentationFrame({ page }: { page: HostedPage }): ReactNode {
  const frameRef = useRef<HTMLIFrameElement>(null);

  useLayoutEffect(() => {
    const frameWindow = frameRef.current?.contentWindow;
    function handleMessage({ source, data }: MessageEvent<string>): void {
      if (source === frameWindow) page.receiveMessage(data);
    }
    page.setMessageSender((message) => frameWindow?.postMessage(message, '*'));
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [page]);

  return (
    <iframe ref={frameRef} hidden sandbox="allow-scripts" srcDoc={BRIDGE_SCRIPT + page.html} />
  );
}

/** Runs the phone's page, protocol client and model, with an iframe in place of the WebView. */
export function createBrowserImageSegmenter(isSupported: boolean): ImageSegmenter {
  return createPageSegmenter({
    isSupported: () => isSupported,
    files: {
      readPageHtml: async () => (await fetch(`/segmentation/${PAGE_FILE_NAME}`)).text(),
      readAssetBase64: (assetName) => fetchBase64(`/segmentation/${ASSET_FILE_NAMES[assetName]}`),
      readPhotoBase64: fetchBase64,
    },
    PageView: SegmentationFrame,
  });
}

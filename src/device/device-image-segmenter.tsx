import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';

import modelAssetId from '../../assets/segmentation/model.onnx';
import pageAssetId from '../../assets/segmentation/page.html';
import runtimeAssetId from '../../assets/segmentation/runtime.wasm';
import type { ImageSegmenter } from '../services/image-segmenter';
import type { HostedPage } from '../services/segmentation/page-connection';
import { createPageSegmenter } from '../services/segmentation/page-segmenter';
import { isSegmentationSupported } from './segmentation-support';

const ASSET_IDS = { runtime: runtimeAssetId, model: modelAssetId };

/** In a release build, `downloadAsync` resolves the file inside the app and uses no network. */
async function getAssetFile(assetId: number): Promise<File> {
  const { name, localUri } = await Asset.fromModule(assetId).downloadAsync();
  if (localUri === null) throw new Error(`Asset ${name} has no localUri`);
  return new File(localUri);
}

function SegmentationWebView({ page }: { page: HostedPage }): ReactNode {
  return (
    <View aria-hidden style={styles.container}>
      <WebView
        ref={(webView) => page.setMessageSender((message) => webView?.postMessage(message))}
        source={{ html: page.html }}
        // Inline HTML requires this value. The page's content security policy blocks every request.
        originWhitelist={['*']}
        onMessage={({ nativeEvent }) => page.receiveMessage(nativeEvent.data)}
        onError={page.reportTermination}
        onRenderProcessGone={page.reportTermination}
        onContentProcessDidTerminate={page.reportTermination}
        // By default, iOS restores the status bar style that was set when the view was created.
        autoManageStatusBarEnabled={false}
      />
    </View>
  );
}

export function createDeviceImageSegmenter(): ImageSegmenter {
  return createPageSegmenter({
    isSupported: isSegmentationSupported,
    files: {
      readPageHtml: async () => (await getAssetFile(pageAssetId)).text(),
      readAssetBase64: async (assetName) => (await getAssetFile(ASSET_IDS[assetName])).base64(),
      readPhotoBase64: async (photoUri) => new File(photoUri).base64(),
    },
    PageView: SegmentationWebView,
  });
}

const styles = StyleSheet.create({
  // iOS suspends the scripts of a web view that is hidden or off screen.
  container: {
    position: 'absolute',
    top: '50%',
    left: 0,
    width: 2,
    height: 2,
    opacity: 0.02,
    pointerEvents: 'none',
  },
});

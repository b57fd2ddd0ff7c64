import '@expo/metro-runtime';
// Installs the bundle loader that `import()` needs.
import 'expo';

import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';

import { isWideWindow, showPhoneFrame } from './preview/phone-frame';
import { consumePreviewOptions } from './preview/preview-options';

async function startPreview(): Promise<void> {
  // expo-router reads the URL on import.
  const options = consumePreviewOptions();
  if (__DEV__) {
    const { installLogBox } = await import('./preview/log-box');
    installLogBox();
  }
  // Skia binds to the CanvasKit global on import, so the app is imported after CanvasKit loads.
  await LoadSkiaWeb({ locateFile: (fileName) => `/${fileName}` });
  const { mountApp } = await import('./preview/mount-app');
  await mountApp(options);
}

if (isWideWindow()) showPhoneFrame();
else void startPreview();

import '@shopify/react-native-skia/jestSetup';
import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';
import loadCanvasKit from 'canvaskit-wasm/bin/full/canvaskit';

import { installNativeLayout } from './native-layout';
import { installSystemEvents } from './system-events';

// expo-router's testing library installs this mock, which omits part of the API.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-svg', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-svg'),
  ...jest.requireActual('./svg-path-mock'),
}));
// Metro resolves these files to asset ids.
jest.mock('../../assets/segmentation/model.onnx', () => 'model.onnx');
jest.mock('../../assets/segmentation/page.html', () => 'page.html');
jest.mock('../../assets/segmentation/runtime.wasm', () => 'runtime.wasm');

// Skia's mock keeps a reference to this object on import, before the WebAssembly module has loaded.
globalThis.CanvasKit = {};
beforeAll(async () => {
  Object.setPrototypeOf(globalThis.CanvasKit, await loadCanvasKit());
});

// Timers are fake in screen tests, so this timeout is simulated time.
configure({ asyncUtilTimeout: 3000 });
installNativeLayout();
beforeEach(installSystemEvents);

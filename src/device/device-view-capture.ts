import { File } from 'expo-file-system';
import { captureRef, releaseCapture } from 'react-native-view-shot';

import type { ViewCapture } from '../services/view-capture';

export const deviceViewCapture: ViewCapture = {
  async capturePng(view) {
    const location = await captureRef(view, { format: 'png', result: 'tmpfile' });
    try {
      // Android returns a file URI, and iOS an absolute path.
      return await new File(location.startsWith('/') ? `file://${location}` : location).bytes();
    } finally {
      releaseCapture(location);
    }
  },
};

import { v4 as generateUuid } from 'uuid';

import type { Services } from '../services/services';
import { deviceClipboard } from './device-clipboard';
import { createDeviceDatabase } from './device-database';
import { deviceFileTransfer } from './device-file-transfer';
import { deviceHaptics } from './device-haptics';
import { createDeviceImageSegmenter } from './device-image-segmenter';
import { deviceOperatingSystem } from './device-operating-system';
import { devicePhotoPicker } from './device-photo-picker';
import { createDevicePhotoStore } from './device-photo-store';
import { deviceReminderScheduler } from './device-reminder-scheduler';
import { deviceViewCapture } from './device-view-capture';

export function createDeviceServices(): Services {
  return {
    database: createDeviceDatabase(),
    photoPicker: devicePhotoPicker,
    photoStore: createDevicePhotoStore(),
    imageSegmenter: createDeviceImageSegmenter(),
    clipboard: deviceClipboard,
    fileTransfer: deviceFileTransfer,
    viewCapture: deviceViewCapture,
    reminderScheduler: deviceReminderScheduler,
    haptics: deviceHaptics,
    clock: { getCurrentTime: () => new Date() },
    idGenerator: { generateId: () => generateUuid() },
    operatingSystem: deviceOperatingSystem,
  };
}

import { createContext, use } from 'react';

import type { Clipboard } from './clipboard';
import type { Database } from './database';
import type { FileTransfer } from './file-transfer';
import type { ImageSegmenter } from './image-segmenter';
import type { PhotoPicker } from './photo-picker';
import type { PhotoStore } from './photo-store';
import type { ReminderScheduler } from './reminder-scheduler';
import type { Clock, Haptics, IdGenerator, OperatingSystem } from './system';
import type { ViewCapture } from './view-capture';

/** Everything that the app needs from the device. Each entry file builds one. */
export interface Services {
  database: Database;
  photoPicker: PhotoPicker;
  photoStore: PhotoStore;
  imageSegmenter: ImageSegmenter;
  clipboard: Clipboard;
  fileTransfer: FileTransfer;
  viewCapture: ViewCapture;
  reminderScheduler: ReminderScheduler;
  haptics: Haptics;
  clock: Clock;
  idGenerator: IdGenerator;
  operatingSystem: OperatingSystem;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}

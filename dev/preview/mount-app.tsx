import { registerRootComponent } from 'expo';
import { router } from 'expo-router';

import { WardrobeApp } from '../../src/wardrobe-app';
import { simulateFontScale } from './font-scale';
import { prepareDatabase } from './prepare-database';
import type { PreviewOptions } from './preview-options';
import { createPreviewServices } from './preview-services';

export async function mountApp(options: PreviewOptions): Promise<void> {
  const services = await createPreviewServices(options);
  await prepareDatabase(services.database, options);
  if (options.fontScale) simulateFontScale(options.fontScale);

  // For browser tests and the console, as in `previewServices.reminderScheduler.tapReminder()`.
  Object.assign(window, { previewServices: services, previewRouter: router });
  registerRootComponent(() => <WardrobeApp services={services} />);
}

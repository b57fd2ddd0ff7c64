import { registerRootComponent } from 'expo';

import { WardrobeApp } from '../../src/wardrobe-app';
import { simulateFontScale } from './font-scale';
import { prepareDatabase } from './prepare-database';
import type { PreviewOptions } from './preview-options';
import { createPreviewServices } from './preview-services';

export async function mountApp(options: PreviewOptions): Promise<void> {
  const services = await createPreviewServices(options);
  await prepareDatabase(services.database, options);
  if (options.fontScale) simulateFontScale(options.fontScale);

  // For the browser console, as in `previewServices.reminderScheduler.tapReminder()`.
  Object.assign(window, { previewServices: services });
  registerRootComponent(() => <WardrobeApp services={services} />);
}

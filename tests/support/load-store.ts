import { createFakeServices } from '../../dev/fakes/fake-services';
import { saveWardrobe } from '../../dev/fixtures/save-wardrobe';
import { createAppStore } from '../../src/state/app-store';
import { loadWardrobe } from '../../src/state/load-wardrobe';
import { wardrobeAtom } from '../../src/state/wardrobe-atoms';
import { buildWardrobe } from './builders';

/** Returns fake services whose database contains `wardrobe`. */
export async function createSeededServices(wardrobe = buildWardrobe()) {
  const services = await createFakeServices();
  await saveWardrobe(services.database, wardrobe);
  return services;
}

/** Launches the state layer without React. A second call with the same `services` is a restart. */
export async function loadStore(services) {
  const store = createAppStore(services);
  await loadWardrobe(store);
  return store;
}

export async function loadStoredWardrobe(services) {
  return (await loadStore(services)).get(wardrobeAtom);
}

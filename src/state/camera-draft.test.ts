import { createGarmentPixels } from '../../dev/fakes/fake-image';
import { createSeededServices, loadStore } from '../../tests/support/load-store';
import { BLANK_ITEM_FIELDS } from '../domain/items/item';
import { createItemFormValues } from '../domain/items/item-form';
import { recoverCameraDraft, recoveredFormValuesAtom, runWithCameraDraft } from './camera-draft';

const formValues = {
  ...createItemFormValues(BLANK_ITEM_FIELDS, '.'),
  price: 'not yet valid',
  photoFileName: 'unsaved.jpg',
};

let services;
let store;

beforeEach(async () => {
  services = await createSeededServices();
  store = await loadStore(services);
});

/** Starts a pick that never returns, then restarts the app. */
async function interruptPick(draft) {
  await new Promise((resolve) => {
    void runWithCameraDraft(store, draft, () => new Promise(() => resolve()));
  });
  store = await loadStore(services);
}

it('recovers unvalidated form values when no photo was taken', async () => {
  await interruptPick({ itemId: null, formValues });
  await recoverCameraDraft(store);
  expect(store.get(recoveredFormValuesAtom)).toEqual(formValues);
});

it('returns the item that the pending photo was taken for', async () => {
  await interruptPick({ itemId: 'shirt', formValues: null });
  services.photoPicker.setPendingPhotos([createGarmentPixels('#222F4F')]);
  expect(await recoverCameraDraft(store)).toEqual({ itemId: 'shirt' });
});

it('discards the cut-out of the photo that the pending photo replaces', async () => {
  const cutoutFields = { cutoutFileName: 'unsaved.png', cutoutStatus: 'applied' };
  await interruptPick({ itemId: null, formValues: { ...formValues, ...cutoutFields } });
  services.photoPicker.setPendingPhotos([createGarmentPixels('#222F4F')]);
  await recoverCameraDraft(store);
  expect(store.get(recoveredFormValuesAtom).cutoutFileName).toBeNull();
});

it('keeps the photo of a draft through the cleanup at launch', async () => {
  services.photoStore.addPhoto('unsaved.jpg');
  await interruptPick({ itemId: null, formValues });
  expect(await services.photoStore.listFileNames()).toEqual(['unsaved.jpg']);
});

it('recovers a draft only once', async () => {
  await interruptPick({ itemId: null, formValues });
  await recoverCameraDraft(store);
  expect(await recoverCameraDraft(store)).toBeNull();
});

it('leaves no draft after a completed pick', async () => {
  await runWithCameraDraft(store, { itemId: null, formValues }, services.photoPicker.takePhoto);
  expect(await recoverCameraDraft(store)).toBeNull();
});

it('runs the pick when the draft cannot be written', async () => {
  services.database.setWriteFailure(true);
  expect(await runWithCameraDraft(store, { itemId: null, formValues }, async () => 'picked')).toBe(
    'picked',
  );
});

import { createFakeImageUri, createGarmentPixels } from '../../dev/fakes/fake-image';
import { createSeededServices, loadStore } from '../../tests/support/load-store';
import { assignPhoto } from '../domain/intake/photo-review';
import { findTemplate } from '../domain/templates/templates';
import { commitTransition } from './commit-transition';
import { eraseAllData } from './erase-all-data';
import {
  batchPhotosAtom,
  discardPhotoBatch,
  failedPhotoCountAtom,
  importBatchPhotos,
  recoverBatchPick,
  runBatchPick,
} from './photo-batch';

const navyUri = createFakeImageUri(createGarmentPixels('#222F4F'));
const redPixels = createGarmentPixels('#C4332D');
const redUri = createFakeImageUri(redPixels);

let services;
let store;

beforeEach(async () => {
  services = await createSeededServices();
  store = await loadStore(services);
});

function getBestColors() {
  return store.get(batchPhotosAtom).map(({ detectedColors }) => detectedColors[0]);
}

function waitForImports() {
  return importBatchPhotos(store, []);
}

it('imports the photos around an unreadable one', async () => {
  await importBatchPhotos(store, [navyUri, 'file:///unreadable.jpg', redUri]);
  expect(getBestColors()).toEqual(['navy', 'red']);
});

it('counts an unreadable photo', async () => {
  await importBatchPhotos(store, ['file:///unreadable.jpg', redUri]);
  expect(store.get(failedPhotoCountAtom)).toBe(1);
});

it('keeps the order of two overlapping imports', async () => {
  await Promise.all([
    importBatchPhotos(store, [navyUri, navyUri]),
    importBatchPhotos(store, [redUri]),
  ]);
  expect(getBestColors()).toEqual(['navy', 'navy', 'red']);
});

it('keeps an unreviewed photo in the batch after a restart', async () => {
  await importBatchPhotos(store, [navyUri]);
  store = await loadStore(services);
  expect(getBestColors()).toEqual(['navy']);
});

it('keeps the file of an unreviewed photo after a restart', async () => {
  await importBatchPhotos(store, [navyUri]);
  store = await loadStore(services);
  expect(await services.photoStore.listFileNames()).toHaveLength(1);
});

it('omits an assigned photo after a restart that preceded its removal', async () => {
  await importBatchPhotos(store, [navyUri, redUri]);
  const [{ fileName }] = store.get(batchPhotosAtom);
  await commitTransition(store, (wardrobe, context) =>
    assignPhoto(
      wardrobe,
      { fileName, colorKey: 'navy' },
      { template: findTemplate('shirt') },
      context,
    ),
  );
  store = await loadStore(services);
  expect(getBestColors()).toEqual(['red']);
});

it('appends the pending photo of an interrupted pick', async () => {
  await importBatchPhotos(store, [navyUri]);
  await new Promise((resolve) => void runBatchPick(store, () => new Promise(() => resolve())));
  services.photoPicker.setPendingPhotos([redPixels]);
  store = await loadStore(services);
  await recoverBatchPick(store);
  await waitForImports();
  expect(getBestColors()).toEqual(['navy', 'red']);
});

it('recovers nothing after a completed pick', async () => {
  await runBatchPick(store, async () => []);
  expect(await recoverBatchPick(await loadStore(services))).toBe(false);
});

it('recovers nothing after a pick that rejected', async () => {
  await runBatchPick(store, () => Promise.reject(new Error('No camera'))).catch(() => undefined);

  expect(await recoverBatchPick(await loadStore(services))).toBe(false);
});

it('leaves no file when the batch is discarded during an import', async () => {
  void importBatchPhotos(store, [navyUri, redUri]);
  await Promise.resolve();
  await discardPhotoBatch(store);
  await waitForImports();
  expect(await services.photoStore.listFileNames()).toEqual([]);
});

it('is empty after eraseAllData', async () => {
  await importBatchPhotos(store, [navyUri]);
  await eraseAllData(store);
  expect(getBestColors()).toEqual([]);
});

import { createFakeServices } from '../../dev/fakes/fake-services';
import { saveWardrobe } from '../../dev/fixtures/save-wardrobe';
import { buildItem, buildWardrobe } from '../../tests/support/builders';
import {
  createSeededServices,
  loadStore,
  loadStoredWardrobe,
} from '../../tests/support/load-store';
import { updateSettings } from '../domain/settings/update-settings';
import { readRecordRows, upsertRecordRows } from '../storage/record-rows';
import { loadStateAtom } from './app-store';
import { commitTransition } from './commit-transition';
import { invalidRecordCountAtom } from './wardrobe-atoms';

const MALFORMED_ITEM_ROW = { collection: 'items', id: 'malformed', json: '{"name":' };

async function insertRow(services, row) {
  await upsertRecordRows(await services.database.getConnection(), [row]);
}

async function executeScript(services, sql) {
  await (await services.database.getConnection()).executeScript(sql);
}

describe('loadWardrobe', () => {
  it('migrates an empty database to a wardrobe with default settings', async () => {
    expect(await loadStoredWardrobe(await createFakeServices())).toMatchObject({
      items: [],
      settings: { tutorialDone: false, points: 0 },
    });
  });

  it.each([
    ['malformed JSON', MALFORMED_ITEM_ROW],
    [
      'a schema violation',
      {
        collection: 'items',
        id: 'a',
        json: JSON.stringify(buildItem({ id: 'a', category: 'hats' })),
      },
    ],
    [
      'an id that differs from its key',
      { collection: 'items', id: 'a', json: JSON.stringify(buildItem({ id: 'b' })) },
    ],
    ['an unknown collection', { collection: 'wishes', id: 'a', json: '{"id":"a"}' }],
  ])('counts a row with %s as invalid', async (_description, row) => {
    const services = await createSeededServices();
    await insertRow(services, row);
    expect((await loadStore(services)).get(invalidRecordCountAtom)).toBe(1);
  });

  it('loads the valid records beside an invalid one', async () => {
    const services = await createSeededServices(
      buildWardrobe({ items: [buildItem({ id: 'shirt' })] }),
    );
    await insertRow(services, MALFORMED_ITEM_ROW);
    expect((await loadStoredWardrobe(services)).items).toMatchObject([{ id: 'shirt' }]);
  });

  it('leaves an invalid settings row untouched when settings are saved', async () => {
    const invalidRow = { collection: 'settings', id: 'settings', json: '{"points":-1}' };
    const services = await createSeededServices();
    await insertRow(services, invalidRow);

    await commitTransition(await loadStore(services), (wardrobe) =>
      updateSettings(wardrobe, { theme: 'dark' }),
    );

    expect(await readRecordRows(await services.database.getConnection())).toContainEqual(
      invalidRow,
    );
  });

  it('reports a corrupt file as unreadable', async () => {
    const services = await createSeededServices();
    services.database.corruptFile();
    expect((await loadStore(services)).get(loadStateAtom)).toEqual({
      status: 'failed',
      cause: 'unreadable',
    });
  });

  it('reports a newer schemaVersion', async () => {
    const services = await createSeededServices();
    await executeScript(services, 'PRAGMA user_version = 99');
    expect((await loadStore(services)).get(loadStateAtom)).toEqual({
      status: 'failed',
      cause: 'newerSchemaVersion',
    });
  });
});

describe('photo cleanup at launch', () => {
  async function createServicesWithPhoto(wardrobe) {
    const services = await createSeededServices(wardrobe);
    await services.photoStore.addPhoto('coat.png');
    return services;
  }

  async function listPhotosAfterLaunch(services) {
    await loadStore(services);
    return services.photoStore.listFileNames();
  }

  it('deletes an unreferenced photo', async () => {
    expect(await listPhotosAfterLaunch(await createServicesWithPhoto())).toEqual([]);
  });

  it.each(['photoFileName', 'cutoutFileName'])('keeps the %s of an item', async (fieldName) => {
    const services = await createServicesWithPhoto(
      buildWardrobe({ items: [buildItem({ [fieldName]: 'coat.png' })] }),
    );
    expect(await listPhotosAfterLaunch(services)).toEqual(['coat.png']);
  });

  it.each([
    [
      'a previous record',
      `INSERT INTO previous_records VALUES ('items', 'a', '{"photoFileName":"coat.png"}')`,
    ],
    ['a draft', `INSERT INTO device_state VALUES ('cameraDraft', '{"photoFileName":"coat.png"}')`],
  ])('keeps a photo that %s references', async (_description, sql) => {
    const services = await createServicesWithPhoto();
    await executeScript(services, sql);
    expect(await listPhotosAfterLaunch(services)).toEqual(['coat.png']);
  });

  it('deletes nothing while a record is invalid', async () => {
    const services = await createServicesWithPhoto();
    await insertRow(services, MALFORMED_ITEM_ROW);
    expect(await listPhotosAfterLaunch(services)).toEqual(['coat.png']);
  });

  it('deletes nothing while a quarantined database exists', async () => {
    const services = await createServicesWithPhoto();
    await services.database.quarantineFile();
    await saveWardrobe(services.database, buildWardrobe());
    expect(await listPhotosAfterLaunch(services)).toEqual(['coat.png']);
  });
});

import { buildItem, buildWardrobe } from '../../tests/support/builders';
import {
  createSeededServices,
  loadStore,
  loadStoredWardrobe,
} from '../../tests/support/load-store';
import { BLANK_ITEM_FIELDS } from '../domain/items/item';
import { addItems, updateItems } from '../domain/items/item-transitions';
import { updateSettings } from '../domain/settings/update-settings';
import { rejectTransition } from '../domain/wardrobe/transition';
import { commitTransition } from './commit-transition';
import { commitWithUndo } from './commit-with-undo';
import { toastsAtom, unlockToastAtom } from './toasts';
import { itemsAtom, settingsAtom } from './wardrobe-atoms';

async function launchApp(wardrobe) {
  const services = await createSeededServices(wardrobe);
  return { services, store: await loadStore(services) };
}

function commitNewItems(store, ...names) {
  const fieldSets = names.map((name) => ({ ...BLANK_ITEM_FIELDS, name }));
  return commitTransition(store, (wardrobe, context) => addItems(wardrobe, fieldSets, context));
}

function getToastMessages(store) {
  return store.get(toastsAtom).map((toast) => toast.message);
}

describe('commitTransition', () => {
  it('stores SQL syntax in a name as text', async () => {
    const { services, store } = await launchApp();
    await commitNewItems(store, "Levi's'); DROP TABLE records; --");
    expect((await loadStoredWardrobe(services)).items).toMatchObject([
      { name: "Levi's'); DROP TABLE records; --" },
    ]);
  });

  it('runs concurrent commits in call order', async () => {
    const { store } = await launchApp();
    await Promise.all([commitNewItems(store, 'Shirt'), commitNewItems(store, 'Jeans')]);
    expect(store.get(itemsAtom)).toMatchObject([{ name: 'Shirt' }, { name: 'Jeans' }]);
  });

  it('writes only the changed record', async () => {
    const { services, store } = await launchApp(
      buildWardrobe({ items: [buildItem({ id: 'shirt' })] }),
    );
    await commitNewItems(store, 'Jeans');
    const runStatement = jest.spyOn(await services.database.getConnection(), 'runStatement');

    await commitTransition(store, (wardrobe, context) =>
      updateItems(wardrobe, ['shirt'], () => ({ size: 'M' }), context),
    );

    expect(runStatement.mock.calls).toEqual([
      [expect.any(String), ['items', 'shirt', expect.stringContaining('"size":"M"')]],
    ]);
  });

  it('shows the message of a rejected transition', async () => {
    const { store } = await launchApp();
    await commitTransition(store, () => rejectTransition('alreadyWorn', 'Already logged'));
    expect(getToastMessages(store)).toEqual(['Already logged']);
  });

  it('fails when a changed record is invalid', async () => {
    const { store } = await launchApp();
    expect(await commitNewItems(store, '')).toMatchObject({ status: 'failed' });
  });

  it('shows the save failure toast when the write fails', async () => {
    const { services, store } = await launchApp();
    services.database.setWriteFailure(true);
    await commitNewItems(store, 'Shirt');
    expect(getToastMessages(store)).toEqual(["Couldn't save, try again"]);
  });

  it('leaves the atoms unchanged when the write fails', async () => {
    const { services, store } = await launchApp();
    services.database.setWriteFailure(true);
    await commitNewItems(store, 'Shirt');
    expect(store.get(itemsAtom)).toEqual([]);
  });

  it('stores no record of a commit that fills the disk', async () => {
    const { services, store } = await launchApp();
    services.database.setDiskFull(true);
    await commitNewItems(store, ...Array(50).fill('Shirt'));
    services.database.setDiskFull(false);

    await commitNewItems(store, 'Jeans');

    expect((await loadStoredWardrobe(services)).items).toMatchObject([{ name: 'Jeans' }]);
  });

  it('fails while the database has a newer schemaVersion', async () => {
    const services = await createSeededServices();
    await (await services.database.getConnection()).executeScript('PRAGMA user_version = 99');
    expect(await commitNewItems(await loadStore(services), 'Shirt')).toMatchObject({
      status: 'failed',
    });
  });

  it('announces an unlock once', async () => {
    const { store } = await launchApp();
    await commitNewItems(store, 'Shirt');
    await commitNewItems(store, 'Jeans');
    expect(store.get(unlockToastAtom)).toMatchObject([{ title: 'First item' }]);
  });

  it.each([
    [true, ['success']],
    [false, []],
  ])('plays the unlock haptic according to haptics = %s', async (haptics, expectedEffects) => {
    const { services, store } = await launchApp(buildWardrobe({ settings: { haptics } }));
    await commitNewItems(store, 'Shirt');
    expect(services.haptics.playedEffects).toEqual(expectedEffects);
  });
});

describe('commitWithUndo', () => {
  function commitDarkTheme(store) {
    return commitWithUndo(store, (wardrobe) => updateSettings(wardrobe, { theme: 'dark' }), {
      message: 'Theme changed',
      undo: (wardrobe) => updateSettings(wardrobe, { theme: 'system' }),
    });
  }

  it('applies the inverse transition to the current wardrobe', async () => {
    const { store } = await launchApp();
    await commitDarkTheme(store);
    await commitNewItems(store, 'Shirt');

    await store.get(toastsAtom)[0].action.onPress();

    expect(store.get(settingsAtom)).toMatchObject({ theme: 'system', points: 5 });
  });

  it('offers the undo again after its write fails', async () => {
    const { services, store } = await launchApp();
    await commitDarkTheme(store);
    services.database.setWriteFailure(true);

    await store.get(toastsAtom)[0].action.onPress();

    expect(store.get(toastsAtom)).toMatchObject([
      { message: "Couldn't save, try again", action: { label: 'Undo' } },
    ]);
  });
});

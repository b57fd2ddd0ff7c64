import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import {
  buildCapsule,
  buildItem,
  buildOutfit,
  buildPackingList,
  buildWardrobe,
} from '../../../../tests/support/builders';
import { renderApp } from '../../../../tests/support/render-app';
import {
  enterText,
  pressButtons,
  pressControl,
  pressDays,
} from '../../../../tests/support/user-actions';

const wardrobe = buildWardrobe({
  items: [
    buildItem({ id: 'coat', name: 'Coat' }),
    buildItem({ id: 'jeans', name: 'Jeans' }),
    buildItem({ id: 'shirt', name: 'Shirt' }),
  ],
  outfits: [buildOutfit({ name: 'Friday', itemIds: ['shirt'] })],
  capsules: [buildCapsule({ name: 'Workweek', itemIds: [] })],
  packingLists: [buildPackingList({ name: 'Lisbon', rows: [] })],
});

/** Opens the Closet and selects the coat and the jeans. */
async function renderSelection() {
  const app = await renderApp({ wardrobe });
  await fireEvent(await screen.findByRole('button', { name: /^Coat/ }), 'longPress');
  await pressControl('checkbox', /^Jeans/);
  return app;
}

async function readItemIds(app, isIncluded = () => true) {
  return (await app.readWardrobe()).items
    .filter(isIncluded)
    .map(({ id }) => id)
    .sort();
}

it('keeps the selection between edits of favorite, seasons and tags', async () => {
  const app = await renderSelection();
  await pressControl('checkbox', 'Favorite');
  await pressButtons('Edit', 'Set seasons');
  await pressControl('checkbox', 'Winter');
  await pressButtons('Save', 'Edit', 'Set tags');
  await enterText('Tags', 'Work');
  await pressButtons('Save');
  const isEdited = (item) =>
    item.favorite && item.seasons.includes('winter') && item.tags.includes('Work');
  expect(await readItemIds(app, isEdited)).toEqual(['coat', 'jeans']);
});

it('sets the availability of all items without a long press', async () => {
  await renderApp({ wardrobe });
  await pressButtons('Select items', 'Select all', 'Edit', /^Set availability/);
  await pressControl('radio', /^In laundry/);
  expect(await screen.findByText('3 in the laundry')).toBeOnTheScreen();
});

it.each([
  [
    'an outfit',
    ['Add to', 'A saved outfit', /^Friday/],
    { outfits: [{ itemIds: ['shirt', 'coat', 'jeans'] }] },
  ],
  [
    'a capsule',
    ['Add to', 'A capsule', /^Workweek/],
    { capsules: [{ itemIds: ['coat', 'jeans'] }] },
  ],
  [
    'a packing list',
    ['Add to', 'A trip', /^Lisbon/],
    { packingLists: [{ rows: [{ itemId: 'coat' }, { itemId: 'jeans' }] }] },
  ],
  ['the wear log', ['Log wear'], { wearEntries: [{ itemIds: ['coat', 'jeans'] }] }],
])('adds the selection to %s', async (_, buttonNames, expectedCollections) => {
  const app = await renderSelection();
  await pressButtons(...buttonNames);
  expect(await app.readWardrobe()).toMatchObject(expectedCollections);
});

it('creates a capsule with the selected items', async () => {
  const app = await renderSelection();
  await pressButtons('Add to', 'A capsule', 'Create a capsule');
  await enterText('Name', 'Weekend');
  await pressButtons('Save capsule');
  expect((await app.readWardrobe()).capsules).toContainEqual(
    expect.objectContaining({ name: 'Weekend', itemIds: ['coat', 'jeans'] }),
  );
});

it('creates a packing list with the selected items', async () => {
  const app = await renderSelection();
  await pressButtons('Add to', 'A trip', 'Plan a trip');
  await enterText('Name', 'Porto');
  await pressDays('January 28', 'January 30');
  await pressButtons('Generate list');
  const { rows } = (await app.readWardrobe()).packingLists.find(({ name }) => name === 'Porto');
  expect(rows.flatMap(({ itemId }) => itemId ?? [])).toEqual(['coat', 'jeans']);
});

it('deletes the selection', async () => {
  const app = await renderSelection();
  await pressButtons('Delete', 'Delete');
  expect(await readItemIds(app)).toEqual(['shirt']);
});

it('restores the deleted selection from the toast', async () => {
  const app = await renderSelection();
  await pressButtons('Delete', 'Delete', 'Undo');
  expect(await readItemIds(app)).toEqual(['coat', 'jeans', 'shirt']);
});

it("restores the tab bar after the platform's exit action", async () => {
  const app = await renderSelection();
  expect(screen.queryByRole('tab', { name: 'Outfits' })).toBeNull();
  await (Platform.OS === 'android' ? app.pressBack() : pressButtons('Stop selecting'));
  expect(await screen.findByRole('tab', { name: 'Outfits' })).toBeOnTheScreen();
});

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
import { enterText, pressButtons, pressControl } from '../../../../tests/support/user-actions';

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

it('applies seasons, tags and favorite to one selection', async () => {
  const app = await renderSelection();
  await pressButtons('Favorite', 'Edit', 'Set seasons');
  await pressControl('checkbox', 'Winter');
  await pressButtons('Save', 'Edit', 'Set tags');
  await enterText('Tags', 'Work');
  await pressButtons('Save');
  const isEdited = (item) =>
    item.favorite && item.seasons.includes('winter') && item.tags.includes('Work');
  expect(await readItemIds(app, isEdited)).toEqual(['coat', 'jeans']);
});

it('sets the status of all items without a long press', async () => {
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
  ['the wear log', ['Worn today'], { wearEntries: [{ itemIds: ['coat', 'jeans'] }] }],
])('adds the selection to %s', async (_, buttonNames, expectedCollections) => {
  const app = await renderSelection();
  await pressButtons(...buttonNames);
  expect(await app.readWardrobe()).toMatchObject(expectedCollections);
});

it('restores the deleted selection from the toast', async () => {
  const app = await renderSelection();
  await pressButtons('Delete', 'Delete');
  expect(await readItemIds(app)).toEqual(['shirt']);
  await pressButtons('Undo');
  expect(await readItemIds(app)).toEqual(['coat', 'jeans', 'shirt']);
});

it("restores the tab bar after the platform's exit action", async () => {
  const app = await renderSelection();
  expect(screen.queryByRole('tab', { name: 'Outfits' })).toBeNull();
  await (Platform.OS === 'android' ? app.pressBack() : pressButtons('Stop selecting'));
  expect(await screen.findByRole('tab', { name: 'Outfits' })).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createFakeImageUri, createGarmentPixels } from '../../../dev/fakes/fake-image';
import { buildItem, buildWardrobe } from '../../../tests/support/builders';
import { renderApp } from '../../../tests/support/render-app';
import { pressButtons, pressControl } from '../../../tests/support/user-actions';

const navyPhoto = createGarmentPixels('#222F4F');
const redPhoto = createGarmentPixels('#C4332D');
const navyBlazer = buildItem({ id: 'blazer', name: 'Wool blazer', colors: ['navy'] });

/** Opens `initialUrl`. Each element of `picks` is the result of one opening of a picker. */
function renderRoute(initialUrl, { picks = [], items = [] } = {}) {
  return renderApp({
    wardrobe: buildWardrobe({ items }),
    initialUrl,
    prepareServices: ({ photoPicker }) =>
      picks.forEach((photos) => photoPicker.queuePhotos(photos)),
  });
}

async function readItemNames(app) {
  return (await app.readWardrobe()).items.map(({ name }) => name).sort();
}

describe('Quick add', () => {
  it('saves one item for each color press that was not removed', async () => {
    const app = await renderRoute('/items/quick-add');
    await pressButtons('Black', 'Black', 'Black', /^Remove one Black T-shirt/);
    await pressControl('radio', 'Jeans');
    await pressButtons('Navy', 'Add 3 items');
    expect(await readItemNames(app)).toEqual(['Black T-shirt', 'Black T-shirt', 'Navy jeans']);
  });

  it('keeps the entries after a failed save', async () => {
    const app = await renderRoute('/items/quick-add');
    app.services.database.setWriteFailure(true);
    await pressButtons('Navy', 'Add 1 item');
    expect(await screen.findByText("Couldn't save, try again")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add 1 item' })).toBeEnabled();
  });

  it('names the colors that the closet already has of the selected garment', async () => {
    const items = [buildItem({ templateId: 't-shirt', colors: ['olive'] })];
    await renderRoute('/items/quick-add', { items });
    expect(screen.getByText('In your closet: olive')).toBeOnTheScreen();
  });

  it('returns from the search to the basics', async () => {
    const app = await renderRoute('/items/quick-add');
    await pressButtons('Search garments');
    await (Platform.OS === 'android' ? app.pressBack() : pressButtons('Cancel'));
    expect(screen.getByRole('radio', { name: 'Basics' })).toBeOnTheScreen();
  });
});

describe('a photo batch', () => {
  const LIBRARY_URL = '/items/photo-batch?source=library';

  it('attaches a photo to an existing item of its color', async () => {
    const app = await renderRoute(LIBRARY_URL, { picks: [[navyPhoto]], items: [navyBlazer] });
    await pressButtons('Attach to Wool blazer');
    expect((await app.readWardrobe()).items).toMatchObject([
      { id: 'blazer', photoFileName: expect.stringMatching(/\.jpg$/) },
    ]);
  });

  it('attaches a photo to an existing item of another color', async () => {
    const app = await renderRoute(LIBRARY_URL, { picks: [[redPhoto]], items: [navyBlazer] });
    await pressButtons('Attach to a closet item');
    await pressControl('checkbox', /^Wool blazer/);
    expect((await app.readWardrobe()).items).toMatchObject([
      { id: 'blazer', photoFileName: expect.stringMatching(/\.jpg$/) },
    ]);
  });

  it('keeps a corrected color after Undo', async () => {
    await renderRoute(LIBRARY_URL, { picks: [[navyPhoto, redPhoto]] });
    await pressButtons('Other color');
    await pressControl('radio', 'Gold');
    await pressButtons('Sweater', 'Undo');
    expect(await screen.findByRole('radio', { name: 'Gold' })).toBeChecked();
  });

  it('discards the remaining photos after a confirmation', async () => {
    await renderRoute(LIBRARY_URL, { picks: [[navyPhoto, redPhoto]] });
    await pressButtons('Sweater', 'More options', 'Discard 1 remaining photo', 'Discard');
    expect(await screen.findByText('1 photo added')).toBeOnTheScreen();
  });

  it('returns to the photo after Undo', async () => {
    const app = await renderRoute(LIBRARY_URL, { picks: [[navyPhoto, redPhoto]] });
    await pressButtons('Sweater');
    await app.advanceTime(500);
    await pressButtons('Undo', 'Shirt');
    expect(await readItemNames(app)).toEqual(['Navy shirt']);
  });

  it('continues with the unreviewed photos after a restart', async () => {
    const app = await renderRoute(LIBRARY_URL, { picks: [[navyPhoto, redPhoto]] });
    await pressButtons('Sweater');
    await app.restart({ initialUrl: '/' });
    await pressButtons('Continue', 'Shirt');
    expect(await readItemNames(app)).toEqual(['Navy sweater', 'Red shirt']);
  });

  it('reports an unreadable photo', async () => {
    const app = await renderRoute('/items/photo-batch');
    app.services.photoPicker.queueResult({
      status: 'picked',
      sourceUris: ['file:///unreadable.jpg', createFakeImageUri(redPhoto)],
    });
    await pressButtons('Choose from library');
    expect(await screen.findByText(/^Couldn't add 1 photo/)).toBeOnTheScreen();
  });

  it('reopens with every photo when the app is destroyed behind the camera', async () => {
    const app = await renderRoute('/items/photo-batch', { picks: [[navyPhoto], [navyPhoto]] });
    app.services.photoPicker.queueResult(new Promise(() => {}));
    await pressButtons('Take photos');
    await screen.findByText('Photo 1 of 2');
    app.services.photoPicker.setPendingPhotos([redPhoto]);
    await app.restart({ initialUrl: '/' });
    expect(await screen.findByText('Photo 1 of 3')).toBeOnTheScreen();
  });
});

describe('Add photos', () => {
  it('saves the camera photo on the item after a skipped one', async () => {
    const items = [navyBlazer, buildItem({ id: 'shirt' })];
    const app = await renderRoute('/items/add-photos', { picks: [[redPhoto]], items });
    await pressButtons('Skip', 'Take photo');
    await screen.findByText('1 photo added');
    const photographedItems = (await app.readWardrobe()).items.filter((item) => item.photoFileName);
    expect(photographedItems).toMatchObject([{ id: 'shirt' }]);
  });
});

describe('color detection in the editor', () => {
  const EDITOR_URL = '/items/new?templateId=shirt';

  it('replaces a preselected color when the photo is replaced', async () => {
    await renderRoute(EDITOR_URL, { picks: [[navyPhoto], [redPhoto]] });
    await pressButtons('Add photo', /^Choose from library/);
    await screen.findByDisplayValue('Navy shirt');
    await pressButtons('Replace photo', /^Choose from library/);
    expect(await screen.findByDisplayValue('Red shirt')).toBeOnTheScreen();
  });

  it('keeps a color that the user chose', async () => {
    await renderRoute(EDITOR_URL, { picks: [[navyPhoto]] });
    await pressControl('checkbox', 'Pink');
    await pressButtons('Add photo', /^Choose from library/);
    expect(await screen.findByRole('radio', { name: 'Navy' })).not.toBeChecked();
    expect(screen.getByRole('checkbox', { name: 'Pink' })).toBeChecked();
  });
});

import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { createGarmentPixels } from '../../../../dev/fakes/fake-image';
import { buildItem, buildWardrobe } from '../../../../tests/support/builders';
import { renderApp } from '../../../../tests/support/render-app';
import { enterText, pressButtons, pressControl } from '../../../../tests/support/user-actions';

const photo = createGarmentPixels('#222F4F');

function openNewItem() {
  return renderApp({ initialUrl: '/items/new?templateId=shirt' });
}

async function openSavedItem() {
  const wardrobe = buildWardrobe({ items: [buildItem({ id: 'shirt' })] });
  const app = await renderApp({ wardrobe, initialUrl: '/items/shirt' });
  await pressButtons('Edit item');
  return app;
}

it.each([
  ['Price (USD)', '49,90', 'Price, $49.90'],
  ['Tags', 'Office', 'Tags, Office'],
])('shows the edited field "%s" on Item detail', async (fieldLabel, text, expectedLabel) => {
  await openSavedItem();
  await pressButtons('More details');
  await enterText(fieldLabel, text);
  await pressButtons('Save');
  expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
});

it('names a blank item after the search text', async () => {
  await renderApp({ initialUrl: '/items/templates' });
  await enterText('Search garments', 'hat & 100% cape');
  await pressButtons('Blank item');
  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Hat & 100% cape');
});

it('does not select a typed name on focus', async () => {
  await openNewItem();
  await enterText('Name', 'Band tee');
  expect(screen.getByLabelText('Name')).toHaveProp('selectTextOnFocus', false);
});

it('does not select a typed name that equals the proposed name', async () => {
  await openNewItem();
  await userEvent.clear(screen.getByLabelText('Name'));
  await userEvent.type(screen.getByLabelText('Name'), 'Shirt');
  expect(screen.getByLabelText('Name')).toHaveProp('selectTextOnFocus', false);
});

it('opens the garment type picker at the current template', async () => {
  await renderApp({ initialUrl: '/items/new?templateId=overshirt' });
  await pressButtons('Garment type');
  expect(await screen.findByRole('radio', { name: 'Overshirt' })).toBeChecked();
});

it('returns to the Closet after a deletion', async () => {
  await openSavedItem();
  await enterText('Name', 'Unsaved name');
  await pressButtons('Delete item', 'Delete');
  expect(await screen.findByRole('heading', { name: 'Your closet is empty' })).toBeOnTheScreen();
});

it('requests confirmation before "Archive instead" discards typed text', async () => {
  await openSavedItem();
  await enterText('Notes', 'Gave it to a friend');
  await pressButtons('Delete item', 'Archive instead');
  expect(await screen.findByRole('heading', { name: 'Discard changes?' })).toBeOnTheScreen();
});

it('opens the template picker after "Save and add another"', async () => {
  const app = await openNewItem();
  await pressButtons('Save and add another');
  await waitFor(() => expect(app.getPathname()).toBe('/items/templates'));
});

it('names the saved item in the toast after "Save and add another"', async () => {
  await openNewItem();
  await pressControl('checkbox', 'Navy');
  await pressButtons('Save and add another');
  expect(await screen.findByText('Added Navy shirt')).toBeOnTheScreen();
});

it('keeps the keyboard open when a typed tag is submitted', async () => {
  await openNewItem();
  await pressButtons('More details');
  await enterText('Tags', 'Office');
  expect(screen.getByLabelText('Tags')).toHaveProp('submitBehavior', 'submit');
});

it('requests confirmation before discarding an added photo', async () => {
  const app = await openNewItem();
  app.services.photoPicker.queuePhotos([photo]);
  await pressButtons('Add photo', 'Choose from library');
  await screen.findByRole('button', { name: 'Remove photo' });
  await pressButtons('Close');
  expect(await screen.findByRole('heading', { name: 'Discard changes?' })).toBeOnTheScreen();
});

it('keeps the form for another attempt when the write fails', async () => {
  const app = await openNewItem();
  await enterText('Name', 'Band tee');
  app.services.database.setWriteFailure(true);
  await pressButtons('Save');
  await screen.findByText("Couldn't save, try again");
  app.services.database.setWriteFailure(false);
  await pressButtons('Save');
  expect((await app.readWardrobe()).items).toMatchObject([{ name: 'Band tee' }]);
});

it('reports an unreadable photo', async () => {
  const app = await openNewItem();
  app.services.photoPicker.queueResult({ status: 'picked', sourceUris: ['file:///corrupt.jpg'] });
  await pressButtons('Add photo', 'Choose from library');
  expect(await screen.findByText(/^Couldn't add that photo/)).toBeOnTheScreen();
});

it('recovers the form and the photo after the app is destroyed behind the camera', async () => {
  const app = await openNewItem();
  app.services.photoPicker.takePhoto = () => new Promise(() => {});
  await enterText('Name', 'Band tee');
  await pressButtons('Add photo', 'Take photo');
  await app.restart({
    prepareServices: ({ photoPicker }) => photoPicker.setPendingPhotos([photo]),
  });
  await pressButtons('Save');
  expect((await app.readWardrobe()).items).toMatchObject([
    { name: 'Band tee', templateId: 'shirt', photoFileName: expect.stringMatching(/\.jpg$/) },
  ]);
});

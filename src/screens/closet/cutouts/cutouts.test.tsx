import { fireEvent, screen } from '@testing-library/react-native';

import { createGarmentPixels } from '../../../../dev/fakes/fake-image';
import { buildItem, buildWardrobe } from '../../../../tests/support/builders';
import { renderApp } from '../../../../tests/support/render-app';
import { pressButtons, pressControl } from '../../../../tests/support/user-actions';

const PHOTO_URL = '/items/coat/photo';
const PENDING = { cutoutStatus: 'pending' };
const CUTOUT_PIXELS = createGarmentPixels('#222F4F', { isTransparent: true });

function renderCoat(fields, options = {}) {
  const item = buildItem({ id: 'coat', name: 'Coat', photoFileName: 'coat.jpg', ...fields });
  return renderApp({ wardrobe: buildWardrobe({ items: [item] }), ...options });
}

async function readCoat(app) {
  return (await app.readWardrobe()).items[0];
}

it('shows progress on the card until the cut-out is applied', async () => {
  const app = await renderCoat(PENDING);
  await screen.findByRole('img', { name: 'Cutting out Coat' });
  app.services.imageSegmenter.finishRequest();
  await app.advanceTime(100);
  expect(screen.queryByRole('img', { name: 'Cutting out Coat' })).toBeNull();
});

it('releases the session in the background', async () => {
  const app = await renderCoat(PENDING);
  await app.advanceTime(2000);
  await app.setAppState('background');
  expect(app.services.imageSegmenter.hasSession()).toBe(false);
});

it('opens a session again in the foreground', async () => {
  const app = await renderCoat(PENDING);
  await app.setAppState('background');
  await app.setAppState('active');
  await app.advanceTime(2000);
  expect(app.services.imageSegmenter.hasSession()).toBe(true);
});

it('repeats the failed jobs of a halted queue after "Try again"', async () => {
  const items = ['a', 'b', 'c', 'd'].map((id) =>
    buildItem({ id, photoFileName: `${id}.jpg`, ...PENDING }),
  );
  const app = await renderApp({ wardrobe: buildWardrobe({ items }) });
  for (let failureCount = 0; failureCount < 3; failureCount += 1) {
    await app.advanceTime(2000);
    app.services.imageSegmenter.finishRequest({ status: 'sessionFailed', cause: 'timeout' });
  }
  await pressButtons('Try again');
  expect(await screen.findByText('Removing 4 backgrounds')).toBeOnTheScreen();
});

it('applies an uncertain cut-out after a review from the Closet', async () => {
  const app = await renderCoat({ cutoutFileName: 'coat.png', cutoutStatus: 'needsReview' });
  await pressButtons('Review', 'Use cut-out');
  expect(await screen.findByText('All cut-outs reviewed')).toBeOnTheScreen();
  expect((await readCoat(app)).cutoutStatus).toBe('applied');
});

it('opens the review of an uncertain cut-out from Item detail', async () => {
  const fields = { cutoutFileName: 'coat.png', cutoutStatus: 'needsReview' };
  await renderCoat(fields, { initialUrl: '/items/coat' });
  await pressButtons('Review');
  expect(await screen.findByRole('button', { name: 'Use cut-out' })).toBeOnTheScreen();
});

it('switches to the original in one tap', async () => {
  const fields = { cutoutFileName: 'coat.png', cutoutStatus: 'applied' };
  const app = await renderCoat(fields, { initialUrl: PHOTO_URL });
  await pressControl('radio', 'Original');
  expect((await readCoat(app)).cutoutStatus).toBe('declined');
});

it.each([
  [PHOTO_URL, ['Rotate photo']],
  ['/items/coat/edit', ['Rotate photo', 'Save']],
])('rotates the original and the cut-out together at %s', async (initialUrl, buttonNames) => {
  const fields = { cutoutFileName: 'coat.png', cutoutStatus: 'declined' };
  const app = await renderCoat(fields, { initialUrl });
  const { photoStore } = app.services;
  for (const fileName of ['coat.jpg', 'coat.png']) photoStore.addPhoto(fileName);
  await pressButtons(...buttonNames);
  const { photoFileName, cutoutFileName } = await readCoat(app);
  expect(await photoStore.readPixels(photoFileName, 64)).toMatchObject({ width: 64, height: 48 });
  expect(await photoStore.readPixels(cutoutFileName, 64)).toMatchObject({ width: 64, height: 48 });
});

it('keeps the unsaved photo of a new item as the original of a pasted cut-out', async () => {
  const app = await renderApp({ initialUrl: '/items/new?templateId=shirt' });
  app.services.photoPicker.queuePhotos([createGarmentPixels()]);
  app.services.clipboard.setImage(CUTOUT_PIXELS);
  await pressButtons('Add photo', 'Choose from library', 'Paste cut-out', 'Save');
  expect((await app.readWardrobe()).items).toMatchObject([
    { photoFileName: expect.stringMatching(/\.jpg$/), cutoutStatus: 'applied' },
  ]);
});

it.each([
  [PHOTO_URL, ['Paste cut-out']],
  ['/items/coat/edit', ['Paste cut-out', 'Save']],
])('pastes a cut-out beside the original at %s', async (initialUrl, buttonNames) => {
  const app = await renderCoat({}, { initialUrl });
  app.services.clipboard.setImage(CUTOUT_PIXELS);
  await pressButtons(...buttonNames);
  expect(await readCoat(app)).toMatchObject({ photoFileName: 'coat.jpg', cutoutStatus: 'applied' });
});

it('refuses to paste an opaque image', async () => {
  const app = await renderCoat({}, { initialUrl: PHOTO_URL });
  app.services.clipboard.setImage(createGarmentPixels());
  await pressButtons('Paste cut-out');
  expect(await screen.findByText(/still has its background/)).toBeOnTheScreen();
  expect((await readCoat(app)).photoFileName).toBe('coat.jpg');
});

describe('with one stored and one missing photo file selected', () => {
  async function openEditMenu() {
    const items = ['missing', 'stored'].map((id) => buildItem({ id, photoFileName: `${id}.jpg` }));
    const app = await renderApp({ wardrobe: buildWardrobe({ items }) });
    app.services.photoStore.addPhoto('stored.jpg');
    await pressButtons('Select items', 'Select all', 'Edit');
    return app;
  }

  it('counts only the stored photo', async () => {
    await openEditMenu();
    expect(await screen.findByText('1 photo to cut out')).toBeOnTheScreen();
  });

  it('queues only the stored photo', async () => {
    const app = await openEditMenu();
    await pressButtons(/^Remove backgrounds/);
    expect((await app.readWardrobe()).items).toMatchObject([
      { id: 'missing', cutoutStatus: 'none' },
      { id: 'stored', cutoutStatus: 'pending' },
    ]);
  });
});

it('turns automatic removal off in Settings', async () => {
  const app = await renderCoat({}, { initialUrl: '/settings' });
  await pressControl('switch', /^Remove backgrounds automatically/);
  expect((await app.readWardrobe()).settings.removeBackgroundsAutomatically).toBe(false);
});

describe('with a missing photo file', () => {
  async function renderMissingPhoto() {
    await renderCoat({}, { initialUrl: PHOTO_URL });
    await screen.findByRole('button', { name: 'Remove background' });
    const image = screen.container.queryAll((node) => node.props.source !== undefined).at(-1);
    await fireEvent(image, 'error', { nativeEvent: { error: 'File not found' } });
  }

  it('offers no background removal', async () => {
    await renderMissingPhoto();
    expect(screen.queryByRole('button', { name: 'Remove background' })).toBeNull();
  });

  it('disables rotation', async () => {
    await renderMissingPhoto();
    expect(screen.getByRole('button', { name: 'Rotate photo' })).toBeDisabled();
  });
});

describe('on an unsupported device', () => {
  const prepareServices = ({ imageSegmenter }) => imageSegmenter.setSupported(false);

  it('shows no progress on the card', async () => {
    await renderCoat(PENDING, { prepareServices });
    await screen.findByText('Coat');
    expect(screen.queryByRole('img', { name: /out Coat$/ })).toBeNull();
  });

  it('offers to paste a cut-out', async () => {
    await renderCoat(PENDING, { prepareServices, initialUrl: PHOTO_URL });
    expect(await screen.findByText(/you can paste a cut-out/)).toBeOnTheScreen();
  });
});

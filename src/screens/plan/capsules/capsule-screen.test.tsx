import { screen } from '@testing-library/react-native';

import { buildCapsule, buildItem, buildWardrobe } from '../../../../tests/support/builders';
import { renderApp } from '../../../../tests/support/render-app';
import { enterText, pressButtons, pressControl } from '../../../../tests/support/user-actions';

async function openCapsule() {
  const wardrobe = buildWardrobe({
    items: [
      buildItem({ id: 'shirt', name: 'Linen shirt' }),
      buildItem({ name: 'Loafers', category: 'shoes' }),
    ],
    capsules: [buildCapsule({ name: 'Spring capsule', itemIds: ['shirt'] })],
  });
  const app = await renderApp({ wardrobe, initialUrl: '/plan' });
  await pressButtons(/^Spring capsule/);
  return app;
}

describe('CapsuleScreen', () => {
  it('opens the item picker filtered to a category that is under target', async () => {
    await openCapsule();

    await pressButtons(/^0 of 2 shoes/);

    expect(await screen.findByRole('checkbox', { name: 'Loafers' })).toBeOnTheScreen();
    expect(screen.queryByRole('checkbox', { name: 'Linen shirt' })).not.toBeOnTheScreen();
  });

  it('requests confirmation before discarding a changed selection in the item picker', async () => {
    await openCapsule();

    await pressButtons('Add pieces');
    await pressControl('checkbox', /^Loafers/);
    await pressButtons('Close');

    expect(await screen.findByRole('heading', { name: 'Discard changes?' })).toBeOnTheScreen();
  });

  it('updates the progress after an item is removed', async () => {
    await openCapsule();

    await pressButtons('Linen shirt', 'Remove from capsule');

    expect(await screen.findByRole('progressbar', { name: '0 of 10 pieces' })).toBeOnTheScreen();
  });

  it('stores the targets of a preset and keeps the items', async () => {
    const app = await openCapsule();

    await pressButtons('Capsule options', /^Edit capsule/);
    await pressControl('radio', 'Work');
    await pressControl('switch', 'Include dresses');
    await pressButtons('Save capsule');

    expect((await app.readWardrobe()).capsules).toMatchObject([
      { categoryTargets: { tops: 30, dresses: 15 }, itemIds: ['shirt'] },
    ]);
  });

  it('requests confirmation before discarding a typed name', async () => {
    await openCapsule();

    await pressButtons('Capsule options', /^Edit capsule/);
    await enterText('Name', 'Summer');
    await pressButtons('Close');

    expect(await screen.findByRole('heading', { name: 'Discard changes?' })).toBeOnTheScreen();
  });

  it('returns to the empty list after a confirmed deletion', async () => {
    await openCapsule();

    await pressButtons('Capsule options', 'Delete capsule', 'Delete');

    expect(await screen.findByRole('heading', { name: 'No capsules yet' })).toBeOnTheScreen();
  });
});

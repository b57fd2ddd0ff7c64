import { screen } from '@testing-library/react-native';

import { createDescribedItems } from '../../../../dev/fixtures/described-items';
import { buildCapsule, buildItem, buildWardrobe } from '../../../../tests/support/builders';
import { renderApp } from '../../../../tests/support/render-app';
import { enterText, pressButtons, pressControl } from '../../../../tests/support/user-actions';

async function openCapsule(itemIds = ['shirt']) {
  const wardrobe = buildWardrobe({
    items: [
      buildItem({ id: 'shirt', name: 'Linen shirt' }),
      buildItem({ id: 'loafers', name: 'Loafers', category: 'shoes' }),
    ],
    capsules: [buildCapsule({ name: 'Spring capsule', itemIds })],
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

  it('closes the item picker without confirmation when only the selection order changed', async () => {
    await openCapsule(['shirt', 'loafers']);

    await pressButtons('Add pieces');
    await pressControl('checkbox', 'Linen shirt');
    await pressControl('checkbox', 'Linen shirt');
    await pressButtons('Close');

    expect(await screen.findByRole('button', { name: 'Add pieces' })).toBeOnTheScreen();
    expect(screen.queryByRole('heading', { name: 'Discard changes?' })).not.toBeOnTheScreen();
  });

  it('has no link to the outfits while the items make none', async () => {
    await openCapsule();

    await screen.findByText('1 piece, 0 outfits');

    expect(screen.queryByRole('button', { name: '1 piece, 0 outfits' })).not.toBeOnTheScreen();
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

describe('NewCapsuleScreen', () => {
  it('creates the capsule with the items of the itemIds parameter', async () => {
    const wardrobe = buildWardrobe({ items: createDescribedItems('shirt, jeans, loafers') });
    await renderApp({ wardrobe, initialUrl: '/capsules/new?itemIds=shirt,jeans' });

    await enterText('Name', 'Basics');
    await pressButtons('Save capsule');

    expect(await screen.findByRole('button', { name: '2 pieces, 1 outfit' })).toBeOnTheScreen();
  });
});

describe('CapsuleFillScreen', () => {
  /** Opens a proposal of the jeans and one of two tops, and unchecks that top. */
  async function declineProposedTop() {
    const wardrobe = buildWardrobe({
      items: createDescribedItems('shirt, cardigan, jeans'),
      capsules: [
        buildCapsule({ id: 'spring', targetCount: 5, categoryTargets: { tops: 20, bottoms: 80 } }),
      ],
    });
    const app = await renderApp({ wardrobe, initialUrl: '/capsules/spring' });
    await pressButtons(/^Fill from my closet/);
    await pressControl('checkbox', 'Shirt');
    return app;
  }

  it('adds only the checked items', async () => {
    const app = await declineProposedTop();

    await pressButtons('Add 1 piece');

    expect((await app.readWardrobe()).capsules[0].itemIds).toEqual(['jeans']);
  });

  it('replaces an unchecked item and keeps the checked ones', async () => {
    const app = await declineProposedTop();

    await pressButtons('Try other pieces', 'Add 2 pieces');

    expect((await app.readWardrobe()).capsules[0].itemIds).toEqual(['jeans', 'cardigan']);
  });

  it('excludes a replaced item from later proposals', async () => {
    await declineProposedTop();

    await pressButtons('Try other pieces', 'Try other pieces');

    expect(screen.queryByRole('checkbox', { name: 'Shirt' })).not.toBeOnTheScreen();
  });
});

import { screen, waitFor } from '@testing-library/react-native';

import { createDescribedItems } from '../../../../dev/fixtures/described-items';
import {
  buildPackingList,
  buildPackingRow,
  buildWardrobe,
  TEST_NOW,
} from '../../../../tests/support/builders';
import { renderApp } from '../../../../tests/support/render-app';
import { pressButtons, pressControl, pressDays } from '../../../../tests/support/user-actions';

const ONE_OUTFIT = 'white t-shirt, blue jeans, white sneakers';

function renderCloset(
  descriptions,
  initialUrl,
  { now = '2027-04-15T12:00:00.000Z', ...collections } = {},
) {
  const items = createDescribedItems(descriptions).map((item) => ({
    ...item,
    id: item.templateId,
  }));
  return renderApp({ wardrobe: buildWardrobe({ items, ...collections }), initialUrl, now });
}

describe('SuggestionView', () => {
  it('links the wear entry of a saved suggestion to its outfit', async () => {
    const app = await renderCloset(ONE_OUTFIT, '/outfits');
    await pressControl('tab', 'Ideas');
    await pressButtons('Save outfit');
    await screen.findByRole('button', { name: 'View saved outfit' });
    await pressButtons('Wear today');
    await screen.findByRole('button', { name: 'Worn today' });
    const { outfits, wearEntries } = await app.readWardrobe();
    expect(wearEntries).toMatchObject([
      { itemIds: ['t-shirt', 'jeans', 'sneakers'], outfitId: outfits[0].id },
    ]);
  });

  it('still shows a logged suggestion as worn after it is saved', async () => {
    await renderCloset(ONE_OUTFIT, '/items/jeans/suggestions');
    await pressButtons('Wear today', 'Save outfit');
    await screen.findByRole('button', { name: 'View saved outfit' });
    expect(screen.getByRole('button', { name: 'Worn today' })).toBeOnTheScreen();
  });

  it('plans the suggestion with a swapped item', async () => {
    const app = await renderCloset(`${ONE_OUTFIT}, beige chinos`, '/items/jeans/suggestions');
    await pressButtons('Blue jeans, pinned', /^Beige chinos/, 'Plan this outfit');
    await pressDays('April 20');
    await screen.findByText('Planned for Apr 20');
    expect((await app.readWardrobe()).plannedOutfits[0].itemIds).toEqual([
      'chinos',
      't-shirt',
      'sneakers',
    ]);
  });

  it('starts with the last selected occasion after a restart', async () => {
    const app = await renderCloset(ONE_OUTFIT, '/items/jeans/suggestions');
    await pressControl('radio', 'Work');
    await app.restart({ initialUrl: '/outfits' });
    await pressControl('tab', 'Ideas');
    expect(await screen.findByRole('radio', { name: 'Work' })).toBeChecked();
  });

  it('persists an excluded pair across a restart', async () => {
    const app = await renderCloset(ONE_OUTFIT, '/items/jeans/suggestions');
    await pressButtons('Blue jeans, pinned', /^Not this pair/, 'White T-shirt');
    await screen.findByText("You won't see those two together again");
    await app.restart({ initialUrl: '/items/jeans/suggestions' });
    expect(await screen.findByText(/a pair you ruled out/)).toBeOnTheScreen();
  });

  it('links to Settings when an excluded pair leaves no outfit', async () => {
    await renderCloset(ONE_OUTFIT, '/items/jeans/suggestions', {
      excludedItemPairs: [{ id: 'pair', itemIds: ['jeans', 't-shirt'] }],
    });
    await pressButtons('Go to Settings');
    expect(await screen.findByRole('button', { name: /^Clear "Not this pair"/ })).toBeOnTheScreen();
  });

  it('offers mild weather when a layer is missing in winter', async () => {
    await renderCloset(ONE_OUTFIT, '/items/jeans/suggestions', { now: TEST_NOW });
    await screen.findByText('A layer is missing');
    await pressButtons('Show ideas for mild weather');
    expect(await screen.findByText('White T-shirt and jeans')).toBeOnTheScreen();
  });
});

describe('sharing', () => {
  it('passes a PNG file to the share sheet', async () => {
    const app = await renderCloset(ONE_OUTFIT, '/items/jeans/suggestions');
    await pressButtons('Share as image', 'Share image');
    await waitFor(() =>
      expect(app.services.fileTransfer.sharedFiles).toMatchObject([
        { name: 'outfit.png', mimeType: 'image/png' },
      ]),
    );
  });

  it('reports a failed write', async () => {
    const app = await renderCloset(ONE_OUTFIT, '/items/jeans/suggestions');
    app.services.fileTransfer.setWriteFailure(true);
    await pressButtons('Share as image', 'Share image');
    expect(await screen.findByText("Couldn't share, try again")).toBeOnTheScreen();
  });
});

it('shows a toast when a shuffle of the mixer changes no item', async () => {
  await renderCloset(ONE_OUTFIT, '/outfits/mixer');
  await pressButtons('Shuffle');
  expect(await screen.findByText("That's the best match. Swipe a row for more.")).toBeOnTheScreen();
});

it('keeps a pin of the mixer after a return from the details step', async () => {
  await renderCloset(ONE_OUTFIT, '/outfits/mixer');
  await pressControl('checkbox', 'Pin bottom');
  await pressButtons('Next', 'Back');
  expect(await screen.findByRole('checkbox', { name: 'Pin bottom' })).toBeChecked();
});

it('keeps the pinned item of the mixer through a shuffle and a save', async () => {
  const app = await renderCloset(`${ONE_OUTFIT}, shorts`, '/outfits/mixer');
  await pressControl('radio', 'Shorts');
  await pressControl('checkbox', 'Pin bottom');
  await pressButtons('Shuffle', 'Next', 'Save outfit');
  await screen.findByRole('button', { name: 'Edit outfit' });
  expect((await app.readWardrobe()).outfits[0].itemIds).toEqual(['shorts', 't-shirt', 'sneakers']);
});

describe('Pack from my closet', () => {
  const rows = [buildPackingRow({ label: 'Blue jeans', itemId: 'jeans', origin: 'closet' })];
  const packingLists = [buildPackingList({ id: 'lisbon', endDate: '2027-06-01', rows })];

  it('lists the replacement of a swapped item with its day', async () => {
    await renderCloset(`${ONE_OUTFIT}, beige chinos`, '/packing/lisbon', { packingLists });
    await pressButtons(/^Pack from my closet/, /^Blue jeans/);
    await pressControl('checkbox', 'Beige chinos');
    await pressButtons('Pack 3 pieces');
    expect(
      await screen.findByRole('checkbox', { name: 'Beige chinos, Tuesday' }),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Blue jeans')).toBeNull();
  });

  it('stores a planned outfit for each day', async () => {
    const app = await renderCloset(ONE_OUTFIT, '/packing/lisbon/proposal', { packingLists });
    await pressButtons('Pack 3 pieces');
    await screen.findByText('Your clothes are on the list');
    expect((await app.readWardrobe()).plannedOutfits).toMatchObject([
      { date: '2027-06-01', packingListId: 'lisbon' },
    ]);
  });
});

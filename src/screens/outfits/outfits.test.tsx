import { screen } from '@testing-library/react-native';

import { buildItem, buildOutfit, buildWardrobe } from '../../../tests/support/builders';
import { buildOutfitWardrobe, OFFICE_WEAR_ENTRIES } from '../../../tests/support/outfit-wardrobe';
import { renderApp } from '../../../tests/support/render-app';
import { enterText, pressButtons, pressControl } from '../../../tests/support/user-actions';

function renderRoute(initialUrl, overrides = {}) {
  return renderApp({ wardrobe: buildOutfitWardrobe(overrides), initialUrl });
}

describe('saved outfits', () => {
  it('lists an only group without "See all"', async () => {
    const outfits = ['First', 'Second', 'Third'].map((name) =>
      buildOutfit({ name, itemIds: ['dress'] }),
    );

    await renderRoute('/outfits', { outfits });

    expect(await screen.findAllByRole('button', { name: /Never worn/ })).toHaveLength(3);
    expect(screen.queryByRole('button', { name: /^See all/ })).toBeNull();
  });

  it('lists a favorite with two occasions once under "Favorites only"', async () => {
    const fields = { name: 'Dinner', itemIds: ['dress'], occasions: ['work', 'party'] };
    await renderRoute('/outfits', { outfits: [buildOutfit({ ...fields, favorite: true })] });

    await pressControl('checkbox', 'Favorites only');

    expect(await screen.findAllByRole('button', { name: /^Dinner/ })).toHaveLength(1);
  });
});

describe('outfit builder', () => {
  it('saves the first outfit under its proposed name', async () => {
    const app = await renderRoute('/outfits', { outfits: [] });

    await pressButtons('Create an outfit');
    await pressControl('checkbox', 'Blue jeans');
    await pressControl('checkbox', 'Oxford shirt');
    await pressButtons('Next');
    await pressControl('checkbox', 'Work');
    await pressButtons('Save outfit');

    expect(
      await screen.findByRole('heading', { name: 'Oxford shirt and jeans' }),
    ).toBeOnTheScreen();
    expect((await app.readWardrobe()).outfits).toMatchObject([
      { itemIds: ['jeans', 'shirt'], occasions: ['work'] },
    ]);
  });

  it('rejects a 13th item with a message', async () => {
    const items = Array.from({ length: 12 }, () => buildItem());
    const newestItem = buildItem({ name: 'Wool scarf', createdAt: '2027-01-22T13:00:00.000Z' });
    await renderApp({
      wardrobe: buildWardrobe({ items: [...items, newestItem] }),
      initialUrl: `/outfits/new?itemIds=${items.map((item) => item.id).join()}`,
    });

    await pressButtons('Change items');
    await pressControl('checkbox', 'Wool scarf');

    expect(await screen.findByText('An outfit holds up to 12 items')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Wool scarf' })).not.toBeChecked();
  });

  it('logs the outfit when "Wore this today" is on', async () => {
    await renderRoute('/outfits/new?itemIds=dress,boots');

    await pressControl('switch', 'Wore this today');
    await pressButtons('Save outfit');

    expect(await screen.findByLabelText('Today last worn')).toBeOnTheScreen();
  });

  it('keeps the typed name after a failed save', async () => {
    const app = await renderRoute('/outfits/office/edit');
    await enterText('Name', 'Client day');
    await app.services.database.setWriteFailure(true);

    await pressButtons('Save outfit');

    expect(await screen.findByText("Couldn't save, try again")).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Client day');
  });
});

describe('outfit detail', () => {
  it('offers "Wore this today" on an incomplete outfit only after an item is added', async () => {
    await renderRoute('/outfits/empty', { outfits: [buildOutfit({ id: 'empty' })] });
    await screen.findByText(/This outfit is incomplete/);
    expect(screen.queryByRole('button', { name: 'Wore this today' })).toBeNull();

    await pressButtons('Add items');
    await pressControl('checkbox', 'Midi dress');
    await pressButtons('Next', 'Save outfit');

    expect(await screen.findByRole('button', { name: 'Wore this today' })).toBeOnTheScreen();
  });

  it('deletes an outfit after confirmation and restores it with Undo', async () => {
    await renderRoute('/outfits');

    await pressButtons('Office, Never worn', 'Outfit options', 'Delete outfit', 'Delete');
    await screen.findByText('Deleted Office');
    await screen.findByText('1 saved');
    await pressButtons('Undo');

    expect(await screen.findByText('2 saved')).toBeOnTheScreen();
  });
});

describe('wear history', () => {
  let app;
  beforeEach(async () => {
    app = await renderRoute('/outfits/office', { wearEntries: OFFICE_WEAR_ENTRIES });
  });

  it('removes an entry through the sheet of its day', async () => {
    await pressButtons('January 4, 2027', 'Remove Office');

    expect((await app.readWardrobe()).wearEntries).toMatchObject([{ id: 'latest' }]);
  });

  it('omits "View outfit" for the outfit that is already open', async () => {
    await pressButtons('January 4, 2027');
    await screen.findByRole('button', { name: 'Edit Office' });

    expect(screen.queryByRole('button', { name: 'View outfit' })).toBeNull();
  });

  it('marks the logged days in "Add a day"', async () => {
    await pressButtons('Add a day');

    const loggedDays = await screen.findAllByRole('checkbox', { name: /logged$/ });

    expect(loggedDays.map((day) => day.props.accessibilityLabel)).toEqual([
      'Monday, January 4, 2027, logged',
      'Friday, January 22, 2027, today, logged',
    ]);
  });
});

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { createDescribedItems } from '../../../../dev/fixtures/described-items';
import {
  buildCapsule,
  buildItem,
  buildOutfit,
  buildPackingList,
  buildPackingRow,
  buildWardrobe,
  TEST_NOW,
} from '../../../../tests/support/builders';
import { renderApp } from '../../../../tests/support/render-app';
import {
  enterText,
  pressButtons,
  pressControl,
  pressDays,
} from '../../../../tests/support/user-actions';
import { ACHIEVEMENTS } from '../../../domain/rewards/achievements';

const SHIRT = buildItem({ id: 'shirt', name: 'Linen shirt' });
const SHIRT_ROW = buildPackingRow({ label: 'Linen shirt', itemId: 'shirt' });
const ROWS = [
  buildPackingRow({ label: 'Tops', order: 0, qty: 5, origin: 'generated', category: 'tops' }),
  buildPackingRow({ label: 'Kite', order: 1, checked: true }),
];

function renderChecklist({ items = [SHIRT], ...listFields } = {}) {
  const wardrobe = buildWardrobe({
    items,
    outfits: [buildOutfit({ name: 'Easy Friday', itemIds: ['shirt'] })],
    capsules: [buildCapsule({ name: 'Spring capsule', itemIds: ['shirt'] })],
    packingLists: [buildPackingList({ id: 'list', rows: ROWS, ...listFields })],
  });
  return renderApp({ wardrobe, initialUrl: '/packing/list' });
}

async function readRows(app) {
  return (await app.readWardrobe()).packingLists[0].rows;
}

/** Blocks every write until the returned function is called. */
function pauseWrites({ database }) {
  const { promise, resolve } = Promise.withResolvers();
  const { getConnection } = database;
  database.getConnection = () => promise.then(getConnection);
  return resolve;
}

describe('checking rows', () => {
  it('shows and stores 20 checks that are made before the first write settles', async () => {
    const rows = Array.from({ length: 20 }, (_value, order) => buildPackingRow({ order }));
    const app = await renderChecklist({ rows });
    const resumeWrites = pauseWrites(app.services);

    for (const checkbox of screen.getAllByRole('checkbox')) await fireEvent.press(checkbox);
    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(20);
    resumeWrites();

    expect((await readRows(app)).filter((row) => row.checked)).toHaveLength(20);
  });

  it('reverts a check whose write fails', async () => {
    const app = await renderChecklist();
    app.services.database.setWriteFailure(true);

    await pressControl('checkbox', 'Tops, ×5');

    expect(await screen.findByText("Couldn't save, try again")).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Tops, ×5' })).not.toBeChecked();
  });
});

describe('checking the last row', () => {
  /** Completes a list that has earned its points, so no achievement unlocks. */
  async function completeListAgain(settings) {
    const wardrobe = buildWardrobe({
      settings,
      packingLists: [buildPackingList({ id: 'list', rows: ROWS, completedAt: TEST_NOW })],
      unlocks: ACHIEVEMENTS.map(({ id }) => ({ id, achievementId: id, unlockedAt: TEST_NOW })),
    });
    const app = await renderApp({ wardrobe, initialUrl: '/packing/list' });
    await pressControl('checkbox', 'Tops, ×5');
    await screen.findByText('All packed. Have a good trip!');
    return app;
  }

  it('shows the points of the first completion', async () => {
    await renderChecklist();

    await pressControl('checkbox', 'Tops, ×5');

    expect(await screen.findByText('All packed. Have a good trip! +5 points')).toBeOnTheScreen();
  });

  it.each([
    ['normal', 1],
    ['off', 0],
  ])('with animationSpeed %s renders %i confetti', async (animationSpeed, expectedCount) => {
    await completeListAgain({ animationSpeed });

    expect(screen.queryAllByTestId('confetti', { includeHiddenElements: true })).toHaveLength(
      expectedCount,
    );
  });

  it.each([
    [true, ['selection', 'success']],
    [false, []],
  ])('with haptics %s plays %j', async (haptics, expectedEffects) => {
    const app = await completeListAgain({ haptics });

    expect(app.services.haptics.playedEffects).toEqual(expectedEffects);
  });
});

describe('editing rows', () => {
  it('stores a new row that is linked to a closet item', async () => {
    const app = await renderChecklist();

    await pressButtons('Add to list', 'Type a row');
    await enterText('What to pack', ' Dinner shirt ');
    await pressButtons(/^Link a closet item/);
    await pressControl('checkbox', 'Linen shirt');
    await pressButtons('Save row');

    expect((await readRows(app))[2]).toMatchObject({ label: 'Dinner shirt', itemId: 'shirt' });
  });

  it('focuses the label input after "Add another"', async () => {
    await renderChecklist();
    await pressButtons('Add to list', 'Type a row');
    await enterText('What to pack', 'Map');
    TextInput.prototype.focus.mockClear();

    await pressButtons('Add another');

    await waitFor(() => expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1));
  });

  it('restores a deleted row with Undo', async () => {
    const app = await renderChecklist();

    await pressButtons('Edit clothes', 'Delete Kite', 'Undo');

    expect(await readRows(app)).toEqual(ROWS);
  });

  it('opens the item of a linked row', async () => {
    const app = await renderChecklist({ rows: [SHIRT_ROW] });

    await pressButtons('Options for Linen shirt', 'View closet item');

    expect(app.getPathname()).toBe('/items/shirt');
  });

  it('moves a row without dragging', async () => {
    await renderChecklist();

    await pressButtons('Options for Kite', 'Move up');

    expect((await screen.findAllByRole('checkbox'))[0]).toHaveAccessibleName('Kite');
  });

  it.each([
    ['An outfit', /^Easy Friday/],
    ['A capsule', /^Spring capsule/],
  ])('replaces one generic top through "%s"', async (actionLabel, recordName) => {
    await renderChecklist();

    await pressButtons('Add to list', actionLabel, recordName);

    expect(await screen.findByRole('checkbox', { name: 'Linen shirt' })).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Tops, ×4' })).toBeOnTheScreen();
  });
});

describe('packing list menu', () => {
  it('offers to regenerate after the climate changes', async () => {
    const app = await renderChecklist();

    await pressButtons('Trip options', 'Edit trip');
    await pressControl('radio', 'Cold');
    await pressButtons('Save trip', 'Regenerate, keep my rows');

    expect((await readRows(app)).map((row) => row.label)).toEqual(
      expect.arrayContaining(['Kite', 'Coat']),
    );
    expect(app.getPathname()).toBe('/packing/list');
  });

  it('opens a duplicate with the new dates', async () => {
    await renderChecklist();

    await pressButtons('Trip options', 'Duplicate with new dates');
    await pressDays('January 23', 'January 25');
    await pressButtons('Create list');

    expect(await screen.findByText('City · January 23–25 · 2 nights · Hot')).toBeOnTheScreen();
  });

  it('shares the list as text', async () => {
    const app = await renderChecklist();

    await pressButtons('Trip options', 'Share as text');

    expect(app.services.fileTransfer.sharedTexts).toEqual([
      expect.stringContaining('[ ] Tops ×5\n[x] Kite'),
    ]);
  });
});

describe('a later endDate', () => {
  async function saveLaterEndDate() {
    await pressButtons('Trip options', 'Edit trip', 'End date');
    await pressDays('June 7');
    await pressButtons('Save trip');
  }

  it.each([
    ['Update quantities', 'Tops, ×7'],
    ['Leave the list as it is', 'Tops, ×5'],
  ])('followed by "%s" shows the row "%s"', async (buttonLabel, expectedLabel) => {
    await renderChecklist();

    await saveLaterEndDate();
    await pressButtons(buttonLabel);

    expect(await screen.findByRole('checkbox', { name: expectedLabel })).toBeOnTheScreen();
  });

  it('keeps a qty that the user edited', async () => {
    await renderChecklist();
    await pressButtons('Options for Tops', 'Edit row', 'Decrease quantity', 'Save row');

    await saveLaterEndDate();

    expect(await screen.findByRole('checkbox', { name: 'Tops, ×4' })).toBeOnTheScreen();
  });
});

it.each([
  ['2027-01-22', 'Linen shirt, In laundry'],
  ['2027-01-21', 'Linen shirt'],
])('with endDate %s labels the row of an unavailable item "%s"', async (endDate, expectedLabel) => {
  const items = [{ ...SHIRT, availabilityStatus: 'laundry' }];
  await renderChecklist({ items, rows: [SHIRT_ROW], startDate: '2027-01-20', endDate });

  expect(screen.getByRole('checkbox')).toHaveAccessibleName(expectedLabel);
});

describe('closing a proposal in which an item was swapped', () => {
  beforeEach(async () => {
    await renderChecklist({
      items: createDescribedItems('shirt, jeans, chinos, sneakers'),
      endDate: '2027-06-01',
      rows: [buildPackingRow({ itemId: 'jeans' })],
    });
    await pressButtons('Pack from my closet', 'Jeans');
    await pressControl('checkbox', 'Chinos');
  });

  it('asks for confirmation', async () => {
    await pressButtons('Close');

    expect(await screen.findByRole('heading', { name: 'Discard changes?' })).toBeOnTheScreen();
  });

  it('needs no confirmation once a shuffle has replaced the swap', async () => {
    await pressButtons('Try other pieces', 'Close');

    expect(await screen.findByRole('button', { name: 'Add to list' })).toBeOnTheScreen();
  });
});

describe('common default rows', () => {
  it('adds a row to its section with one press', async () => {
    const app = await renderApp({ initialUrl: '/packing/defaults' });

    await pressControl('checkbox', 'Vitamins');

    expect(await screen.findByRole('heading', { name: 'Toiletries' })).toBeOnTheScreen();
    expect((await app.readWardrobe()).defaultPackingRows).toMatchObject([
      { label: 'Vitamins', qty: 1, section: 'toiletries' },
    ]);
  });

  it('deletes the row with the same label when a checked option is pressed', async () => {
    const defaultPackingRows = [{ id: 'row', label: 'vitamins', qty: 2, section: 'gear' }];
    const wardrobe = buildWardrobe({ defaultPackingRows });
    const app = await renderApp({ wardrobe, initialUrl: '/packing/defaults' });

    await pressControl('checkbox', 'Vitamins');

    await screen.findByText('Deleted vitamins');
    expect((await app.readWardrobe()).defaultPackingRows).toEqual([]);
  });
});

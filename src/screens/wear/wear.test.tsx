import { screen } from '@testing-library/react-native';

import { buildPlannedOutfit, buildWearEntry } from '../../../tests/support/builders';
import { buildOutfitWardrobe, OFFICE_RECORD } from '../../../tests/support/outfit-wardrobe';
import { renderApp } from '../../../tests/support/render-app';
import { pressButtons, pressControl, pressDays } from '../../../tests/support/user-actions';
import { isInLaundry } from '../../domain/items/laundry';

const LOGGED_DAY_LABEL = 'Monday, January 4, 1 logged';
const wearEntries = [buildWearEntry({ date: '2027-01-04', itemIds: ['shirt', 'jeans'] })];

async function renderCalendar(overrides = {}, options = {}) {
  const app = await renderApp({
    wardrobe: buildOutfitWardrobe(overrides),
    initialUrl: '/outfits',
    ...options,
  });
  await pressControl('tab', 'Calendar');
  return app;
}

function findDay(name) {
  return screen.findByRole('button', { name });
}

describe('wear calendar', () => {
  it('starts the week on the first weekday of the region', async () => {
    await renderCalendar(
      {},
      { prepareServices: ({ operatingSystem }) => operatingSystem.setRegion({ firstWeekday: 1 }) },
    );

    const initials = screen.getAllByText(/^[MTWFS]$/, { includeHiddenElements: true });

    expect(initials.map((text) => text.props.children).join('')).toBe('MTWTFSS');
  });

  it.each([
    ['Tap a day to log or plan it', []],
    ['1 day logged this month', wearEntries],
  ])('has the subtitle "%s"', async (expectedSubtitle, entries) => {
    await renderCalendar({ wearEntries: entries });

    expect(screen.getByText(expectedSubtitle)).toBeOnTheScreen();
  });

  it('plans a saved outfit on a future day', async () => {
    await renderCalendar();

    await pressButtons('Monday, January 25');
    await pressControl('tab', 'Saved outfits');
    await pressButtons('Dinner, Never worn');

    expect(await findDay('Monday, January 25, 1 planned')).toBeOnTheScreen();
  });

  it('opens the log on "Saved outfits" after that segment was used', async () => {
    await renderCalendar();
    await pressButtons('Monday, January 25');
    await pressControl('tab', 'Saved outfits');

    await pressButtons('Close', 'Tuesday, January 26');

    expect(await screen.findByRole('tab', { name: 'Saved outfits' })).toBeSelected();
  });

  it('confirms a plan with one tap after midnight passes while the app is open', async () => {
    const plannedOutfits = [buildPlannedOutfit({ ...OFFICE_RECORD, date: '2027-02-01' })];
    const app = await renderCalendar({ plannedOutfits }, { now: '2027-01-31T23:59:30' });
    expect(screen.queryByRole('button', { name: 'Wore it' })).toBeNull();

    app.services.clock.setCurrentTime('2027-02-01T00:00:00');
    await app.advanceTime(30_000);
    await pressButtons('Wore it');

    expect(await findDay('Monday, February 1, today, 1 logged')).toBeOnTheScreen();
  });

  it.each([
    [['Remove Blue jeans', 'Add Chelsea boots'], { itemIds: ['shirt', 'boots'] }],
    [['Next day'], { date: '2027-01-05' }],
  ])('stores the edit %j of an entry', async (buttonNames, expectedFields) => {
    const app = await renderCalendar({ wearEntries });

    await pressButtons(LOGGED_DAY_LABEL, 'Edit Oxford shirt and jeans', ...buttonNames, 'Save');

    expect((await app.readWardrobe()).wearEntries).toMatchObject([expectedFields]);
  });

  it('requests confirmation before discarding a changed date', async () => {
    await renderCalendar({ wearEntries });

    await pressButtons(LOGGED_DAY_LABEL, 'Edit Oxford shirt and jeans', 'Next day', 'Close');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  it('closes without confirmation after an item is removed and added again', async () => {
    await renderCalendar({ wearEntries });

    await pressButtons(LOGGED_DAY_LABEL, 'Edit Oxford shirt and jeans', 'Remove Oxford shirt');
    await pressButtons('Add Oxford shirt', 'Close');

    expect(await screen.findByRole('button', { name: 'Add to this day' })).toBeOnTheScreen();
  });

  it('moves an overdue plan to today with "Next day"', async () => {
    const plannedOutfits = [buildPlannedOutfit({ ...OFFICE_RECORD, date: '2027-01-04' })];
    const app = await renderCalendar({ plannedOutfits }, { now: '2027-01-09T12:00:00' });

    await pressButtons('Monday, January 4, 1 planned', 'Edit Office', 'Next day', 'Save');

    expect((await app.readWardrobe()).plannedOutfits).toMatchObject([{ date: '2027-01-09' }]);
  });

  it('removes an entry and restores it with Undo', async () => {
    const app = await renderCalendar({ wearEntries });

    await pressButtons(LOGGED_DAY_LABEL, 'Remove Oxford shirt and jeans');
    await screen.findByText('Nothing logged for this day.');
    await pressButtons('Undo');

    expect((await app.readWardrobe()).wearEntries).toEqual(wearEntries);
  });

  it('removes the Undo toast on "Dismiss message"', async () => {
    await renderCalendar({ wearEntries });

    await pressButtons(LOGGED_DAY_LABEL, 'Remove Oxford shirt and jeans', 'Dismiss message');

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  it('moves the top and the bottom of a recent entry to the laundry', async () => {
    const app = await renderCalendar(
      { wearEntries: [buildWearEntry({ ...OFFICE_RECORD, date: '2027-01-04' })] },
      { now: '2027-01-09T12:00:00' },
    );

    await pressButtons(LOGGED_DAY_LABEL, 'Put 2 items in the laundry');

    const { items } = await app.readWardrobe();
    expect(
      items
        .filter(isInLaundry)
        .map(({ id }) => id)
        .sort(),
    ).toEqual(['jeans', 'shirt']);
  });

  it('saves an entry as an outfit whose history has that day', async () => {
    await renderCalendar({ wearEntries });

    await pressButtons(LOGGED_DAY_LABEL, 'Save as outfit', 'Save outfit');

    expect(await findDay('January 4, 2027')).toBeOnTheScreen();
  });
});

describe('overdue plan', () => {
  let app;
  beforeEach(async () => {
    const plannedOutfits = [buildPlannedOutfit({ ...OFFICE_RECORD, date: '2027-01-08' })];
    app = await renderApp({
      wardrobe: buildOutfitWardrobe({ plannedOutfits }),
      initialUrl: '/outfits',
      now: '2027-01-09T08:00:00',
    });
  });

  it.each([
    ['Yes, wore it', [{ ...OFFICE_RECORD, date: '2027-01-08' }]],
    ['No, remove the plan', []],
  ])('is replaced on "%s" by the wear entries %j', async (buttonName, expectedEntries) => {
    await pressButtons(buttonName);

    expect(await app.readWardrobe()).toMatchObject({
      wearEntries: expectedEntries,
      plannedOutfits: [],
    });
  });

  it('can be confirmed from the subtitle of Ideas', async () => {
    await pressControl('tab', 'Ideas');

    await pressButtons('Confirm a plan', 'Wore it');

    expect(await screen.findByText('Logged for yesterday')).toBeOnTheScreen();
  });
});

describe('wear log', () => {
  let app;
  beforeEach(async () => {
    app = await renderApp({
      wardrobe: buildOutfitWardrobe(),
      initialUrl: '/wear/log',
      now: '2027-01-31T23:59:30',
    });
  });

  it('keeps the day of a selection when midnight passes', async () => {
    await pressControl('checkbox', /^Midi dress/);

    app.services.clock.setCurrentTime('2027-02-01T00:00:00');
    await app.advanceTime(30_000);
    await pressButtons('Log 1 item');

    expect((await app.readWardrobe()).wearEntries).toMatchObject([{ date: '2027-01-31' }]);
  });

  it('keeps selected items after an outfit without them is logged', async () => {
    await pressControl('checkbox', /^Midi dress/);

    await pressControl('tab', 'Saved outfits');
    await pressButtons(/^Office/, 'Log 1 item');

    const { wearEntries: entries } = await app.readWardrobe();
    expect(entries.flatMap((entry) => entry.itemIds).sort()).toEqual([
      'boots',
      'dress',
      'jeans',
      'shirt',
    ]);
  });
});

describe('date picker', () => {
  beforeEach(async () => {
    await renderApp({
      wardrobe: buildOutfitWardrobe({ wearEntries }),
      initialUrl: `/wear/${wearEntries[0].id}/edit`,
      now: '2027-01-09T12:00:00',
    });
    await pressButtons('Edit entry, Mon, Jan 4');
  });

  it('labels the selected day with its full date and state', async () => {
    expect(await screen.findByRole('checkbox', { name: 'Monday, January 4, 2027' })).toBeChecked();
  });

  it.each([
    ['checkbox', 'Sunday, January 10, 2027'],
    ['button', 'Next month'],
  ])('disables the %s "%s" after maxDate', async (role, name) => {
    expect(await screen.findByRole(role, { name })).toBeDisabled();
  });

  it('selects a day of an earlier year', async () => {
    await pressButtons('January 2027, choose a month', '2027, choose a year', 'Previous years');
    await pressControl('checkbox', '2012');
    await pressControl('checkbox', 'February 2012');
    await pressDays('February 29');

    expect(await screen.findByText('Feb 29, 2012')).toBeOnTheScreen();
  });
});

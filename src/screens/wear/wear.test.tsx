import { screen } from '@testing-library/react-native';

import { buildPlannedOutfit, buildWearEntry } from '../../../tests/support/builders';
import { buildOutfitWardrobe, OFFICE_RECORD } from '../../../tests/support/outfit-wardrobe';
import { renderApp } from '../../../tests/support/render-app';
import { pressButtons, pressControl } from '../../../tests/support/user-actions';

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

  it('plans a saved outfit on a future day', async () => {
    await renderCalendar();

    await pressButtons('Monday, January 25');
    await pressControl('tab', 'Saved outfits');
    await pressButtons('Dinner, Never worn');

    expect(await findDay('Monday, January 25, 1 planned')).toBeOnTheScreen();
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

  it('edits the items and the date of an entry', async () => {
    const app = await renderCalendar({ wearEntries });

    await pressButtons(LOGGED_DAY_LABEL, 'Edit Oxford shirt and jeans');
    await pressButtons('Remove Blue jeans', 'Add Chelsea boots', 'Next day', 'Save');

    expect((await app.readWardrobe()).wearEntries).toMatchObject([
      { date: '2027-01-05', itemIds: ['shirt', 'boots'] },
    ]);
  });

  it('removes an entry and restores it with Undo', async () => {
    const app = await renderCalendar({ wearEntries });

    await pressButtons(LOGGED_DAY_LABEL, 'Remove Oxford shirt and jeans');
    await screen.findByText('Nothing logged for this day.');
    await pressButtons('Undo');

    expect((await app.readWardrobe()).wearEntries).toEqual(wearEntries);
  });

  it('saves an entry as an outfit whose history has that day', async () => {
    await renderCalendar({ wearEntries });

    await pressButtons(LOGGED_DAY_LABEL, 'Save as outfit', 'Save outfit');

    expect(await screen.findByLabelText('January 2027: 4')).toBeOnTheScreen();
  });
});

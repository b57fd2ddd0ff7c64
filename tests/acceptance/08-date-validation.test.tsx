import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { renderApp } from '../support/render-app';
import { enterText, pressButtons, pressDays } from '../support/user-actions';

describe('date range in a window of regular height', () => {
  beforeEach(async () => {
    await renderApp({ initialUrl: '/packing/new' });
    await enterText('Name', 'Algarve');
    await pressDays('January 27', 'January 25');
  });

  it('disables Generate when the end date is before the start date', () => {
    expect(screen.getByRole('alert')).toHaveTextContent("A trip can't end before it starts");
    expect(screen.getByRole('button', { name: 'Generate list' })).toBeDisabled();
  });

  it('enables Generate when the end date is corrected to the start date', async () => {
    await pressDays('January 27');

    expect(screen.getByRole('button', { name: 'Generate list' })).toBeEnabled();
  });
});

describe('date range in a window of compact height', () => {
  const regularWindow = Dimensions.get('window');

  beforeEach(async () => {
    Dimensions.set({ window: { ...regularWindow, height: 568 } });
    await renderApp({ initialUrl: '/packing/new' });
    await pressButtons('Start date');
  });

  afterEach(() => act(() => Dimensions.set({ window: regularWindow })));

  it('opens the calendar in a sheet', async () => {
    expect(await screen.findByRole('heading', { name: 'Trip dates' })).toBeOnTheScreen();
  });

  it('closes the sheet once both dates are valid', async () => {
    await pressDays('January 23', 'January 25');

    expect(screen.queryByRole('heading', { name: 'Trip dates' })).toBeNull();
  });

  it('renders the date order error once while the sheet is open', async () => {
    await pressDays('January 25', 'January 23');

    expect(
      screen.getAllByText("A trip can't end before it starts", { includeHiddenElements: true }),
    ).toHaveLength(1);
  });

  it('lists the next year on the first page of years', async () => {
    await pressButtons('January 2027, choose a month', '2027, choose a year');

    expect(screen.getByRole('checkbox', { name: '2028' })).toBeOnTheScreen();
  });
});

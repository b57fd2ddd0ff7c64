import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/render-app';
import { enterText, pressDays } from '../support/user-actions';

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

import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/render-app';
import { enterText, pressButtons, pressControl } from '../support/user-actions';

it('shows the five tutorial cards, then the empty Closet', async () => {
  await renderApp({ wardrobe: null });
  await pressButtons('Get started');
  for (const tabLabel of ['Closet', 'Outfits', 'Plan', 'Insights']) {
    expect(await screen.findByText(tabLabel)).toBeOnTheScreen();
    await pressButtons('Next');
  }
  await pressButtons('Open my closet');
  expect(await screen.findByText('Your closet is empty')).toBeOnTheScreen();
});

it('explains the backup file on the last tutorial card', async () => {
  await renderApp({ wardrobe: null });
  await pressButtons('Get started', 'Next', 'Next', 'Next', 'Next');
  expect(
    screen.getByText(/backup file is how your wardrobe reaches a new phone/),
  ).toBeOnTheScreen();
});

it('shows the empty Insights after the tutorial', async () => {
  await renderApp({ wardrobe: null });
  await pressButtons('Get started', 'Skip');

  await pressControl('tab', 'Insights');
  expect(await screen.findByText(/add 3 items/)).toBeOnTheScreen();
  expect(screen.getByText('—')).toBeOnTheScreen();
});

it('stores the name and tutorialDone when the cards are skipped', async () => {
  const app = await renderApp({ wardrobe: null });
  await enterText('Your name', 'Test user ');
  await pressButtons('Get started', 'Skip');
  await screen.findByText('Your closet is empty');
  await app.restart({ initialUrl: '/more' });
  expect(await screen.findByText('Hello, Test user')).toBeOnTheScreen();
});

it('keeps the typed name after a failed write', async () => {
  const app = await renderApp({ wardrobe: null });
  app.services.database.setWriteFailure(true);
  await enterText('Your name', 'Test user');
  await pressButtons('Get started', 'Skip');
  await screen.findByText("Couldn't save, try again");
  await pressButtons('Back');
  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Test user');
});

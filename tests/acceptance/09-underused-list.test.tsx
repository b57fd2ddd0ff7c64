import { screen } from '@testing-library/react-native';

import { buildItem, buildWardrobe, buildWearEntry } from '../support/builders';
import { renderApp } from '../support/render-app';
import { pressButtons } from '../support/user-actions';

const wardrobe = buildWardrobe({
  items: [
    buildItem({ id: 'dress', name: 'Midi dress' }),
    buildItem({ id: 'shirt' }),
    buildItem({ id: 'jeans' }),
  ],
  wearEntries: [buildWearEntry({ itemIds: ['shirt', 'jeans'] })],
});

it('lists a never worn item 20 days after its creation, and opens its detail', async () => {
  const app = await renderApp({ wardrobe, initialUrl: '/insights' });
  expect(await screen.findByText(/Nothing is underused/)).toBeOnTheScreen();

  app.services.clock.setCurrentTime('2027-02-11T12:00:00.000Z');
  await app.setAppState('active');
  expect(await screen.findByRole('button', { name: /^Midi dress/ })).toHaveTextContent(
    /Never worn/,
  );

  await pressButtons('All 1 underused', /^Midi dress, Never worn/);
  expect(await screen.findByRole('heading', { name: 'Midi dress' })).toBeOnTheScreen();
});

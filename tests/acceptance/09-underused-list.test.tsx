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

/** Opens Insights on the creation date of the items, then advances the clock by 20 days. */
async function openInsightsAfter20Days() {
  const app = await renderApp({ wardrobe, initialUrl: '/insights' });
  await screen.findByText(/Nothing is underused/);
  app.services.clock.setCurrentTime('2027-02-11T12:00:00.000Z');
  await app.setAppState('active');
}

it('lists a never worn item 20 days after its creation', async () => {
  await openInsightsAfter20Days();

  expect(await screen.findByRole('button', { name: /^Midi dress/ })).toHaveTextContent(
    /Never worn/,
  );
});

it('opens the detail screen of an underused item', async () => {
  await openInsightsAfter20Days();

  await pressButtons('All 1 underused', /^Midi dress, Never worn/);

  expect(await screen.findByRole('heading', { name: 'Midi dress' })).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';

import { buildItem, buildWardrobe } from '../support/builders';
import { renderApp } from '../support/render-app';
import { enterText, pressButtons, pressControl } from '../support/user-actions';

async function submitTargetsThatSumTo90() {
  const wardrobe = buildWardrobe({ items: [buildItem({ name: 'Linen shirt' })] });
  const app = await renderApp({ wardrobe, initialUrl: '/plan' });
  await pressButtons('New capsule');
  await enterText('Name', 'Spring');
  await pressButtons('Decrease tops target', 'Decrease tops target', 'Save capsule');
  return app;
}

it('blocks saving with a message when the targets sum to 90', async () => {
  const app = await submitTargetsThatSumTo90();

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Targets must add up to 100%: 10% left to assign',
  );
  expect((await app.readWardrobe()).capsules).toEqual([]);
});

it('shows the balance flags after the targets are corrected to 100', async () => {
  await submitTargetsThatSumTo90();

  await pressButtons(
    'Increase shoes target',
    'Increase shoes target',
    'Save capsule',
    'Add pieces',
  );
  await pressControl('checkbox', 'Linen shirt');
  await pressButtons('Done · 1 of 20 pieces');

  expect(
    await screen.findByRole('button', { name: '1 of 6 tops, 100%, Over its 30% share for now' }),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: '0 of 5 shoes, 0%, Under its 25% share' }),
  ).toBeOnTheScreen();
});

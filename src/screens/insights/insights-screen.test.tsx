import { screen } from '@testing-library/react-native';

import { buildAgedItem, buildPastWearEntries } from '../../../tests/support/build-insights';
import { buildWardrobe } from '../../../tests/support/builders';
import { renderApp } from '../../../tests/support/render-app';
import { pressButtons, pressControl } from '../../../tests/support/user-actions';

const mockOnChartLibraryLoad = jest.fn();
jest.mock('victory-native', () => {
  mockOnChartLibraryLoad();
  return jest.requireActual('victory-native');
});

const shirt = buildAgedItem(40, { name: 'Oxford shirt', colors: ['navy'], price: 60 });
const dress = buildAgedItem(200, {
  id: 'dress',
  name: 'Midi dress',
  category: 'dresses',
  colors: ['red'],
});
const wardrobe = buildWardrobe({
  items: [
    dress,
    shirt,
    buildAgedItem(40, { name: 'Sandals', category: 'shoes', seasons: ['summer'] }),
    buildAgedItem(40, { name: 'Old coat', category: 'outerwear', availabilityStatus: 'archived' }),
  ],
  wearEntries: buildPastWearEntries(shirt, 1, 2, 3),
});

// Must run first: a module is evaluated once in each test file.
it('evaluates victory-native only when the tab is opened', async () => {
  await renderApp({ wardrobe });
  expect(mockOnChartLibraryLoad).not.toHaveBeenCalled();
  await pressControl('tab', 'Insights');
  expect(mockOnChartLibraryLoad).toHaveBeenCalledTimes(1);
});

it('gives each figure a text equivalent that excludes archived items', async () => {
  await renderApp({ wardrobe, initialUrl: '/insights' });
  const expectedLabels = [
    '32 style score, Variety 12/40, In rotation 20/30, Outfits 0/30',
    '33%, 30 days, 1 item worn',
    /^Items added per month.*July 2026: 1.*December 2026: 2, January 2027: 0$/,
    /^Oxford shirt,.* \$20\.00/,
  ];
  for (const label of expectedLabels) expect(await screen.findByLabelText(label)).toBeOnTheScreen();
  expect(screen.getByText('Leaves out 2 items without a price')).toBeOnTheScreen();
});

it.each(['Red, 1 item', 'Dresses, 1 item · 33%'])(
  'opens the Closet filtered to "%s"',
  async (label) => {
    const app = await renderApp({ wardrobe, initialUrl: '/insights' });
    await pressButtons(label);
    expect(await screen.findByRole('checkbox', { name: 'Favorite Midi dress' })).toBeOnTheScreen();
    expect(app.getPathname()).toBe('/');
    expect(screen.queryByText('Oxford shirt')).toBeNull();
  },
);

it.each([
  ['33%, 30 days', ['Oxford shirt']],
  ['67%, 90 days', ['Oxford shirt', 'Midi dress']],
])('opens the items of the wear period "%s", last worn first', async (label, expectedNames) => {
  const wearEntries = [...buildPastWearEntries(dress, 60), ...wardrobe.wearEntries];
  await renderApp({ wardrobe: { ...wardrobe, wearEntries }, initialUrl: '/insights' });
  await pressButtons(label);
  const names = await screen.findAllByText(/^(Oxford shirt|Midi dress|Sandals)$/);
  expect(names.map((name) => name.props.children)).toEqual(expectedNames);
});

it('recomputes only once it is focused again', async () => {
  await renderApp({ wardrobe, initialUrl: '/insights' });
  await pressButtons(/^Midi dress/, 'Mark worn today');
  await screen.findByRole('button', { name: 'Undo' });
  expect(
    screen.getByLabelText(/^32 style score/, { includeHiddenElements: true }),
  ).toBeOnTheScreen();

  await pressButtons('Back');
  expect(await screen.findByLabelText(/^42 style score/)).toBeOnTheScreen();
});

it('lists out-of-season items below the other underused items', async () => {
  await renderApp({ wardrobe, initialUrl: '/insights/underused' });
  const texts = await screen.findAllByText(/^(In season|Out of season|Midi dress|Sandals)$/);
  expect(texts.map((text) => text.props.children)).toEqual([
    'In season',
    'Midi dress',
    'Out of season',
    'Sandals',
  ]);
});

it('opens the suggestions for an underused item', async () => {
  const app = await renderApp({ wardrobe, initialUrl: '/insights/underused' });
  await pressButtons('Style this: Midi dress');
  expect(app.getPathname()).toBe('/items/dress/suggestions');
});

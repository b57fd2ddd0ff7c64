import { buildWardrobe } from '../../../tests/support/builders';
import { createDefaultSettings } from './settings';
import { updateSettings } from './update-settings';

it.each([
  ['AU', 'AUD', { currency: 'AUD', hemisphere: 'southern' }],
  ['DE', 'EUR', { currency: 'EUR', hemisphere: 'northern' }],
  [null, null, { currency: 'USD', hemisphere: 'northern' }],
])('derives the defaults from region %s', (regionCode, currencyCode, expectedSettings) => {
  expect(createDefaultSettings('id', { regionCode, currencyCode })).toMatchObject(expectedSettings);
});

it('trims displayName', () => {
  const { wardrobe } = updateSettings(buildWardrobe(), { displayName: ' Test user ' });
  expect(wardrobe.settings.displayName).toBe('Test user');
});

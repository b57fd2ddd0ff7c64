import { dependencies } from '../package.json';
import { collectLicenseNotices } from '../scripts/licenses/collect-notices';
import bundledNotices from '../src/screens/more/license-notices.json';

it('has a notice for each dependency in package.json', () => {
  const noticeNames = bundledNotices.map(({ name }) => name);
  expect(Object.keys(dependencies).filter((name) => !noticeNames.includes(name))).toEqual([]);
});

it('equals the output of `npm run licenses`', () => {
  expect(bundledNotices).toEqual(collectLicenseNotices());
});

it.each([
  ['U2-Netp cut-out model', 'Apache License Version 2.0'],
  ['onnxruntime-web', 'Copyright (c) Microsoft Corporation'],
  ['Fraunces typeface', 'The Fraunces Project Authors'],
  ['Inter typeface', 'The Inter Project Authors'],
])('credits the bundled asset %s', (assetName, expectedText) => {
  expect(bundledNotices.find(({ name }) => name === assetName).text).toContain(expectedText);
});

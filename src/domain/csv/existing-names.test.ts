import { hasMostlyExistingNames } from './existing-names';

const ITEMS = [{ name: 'Cardigan' }, { name: 'Loafers' }];

it.each([
  [['cardigan', 'Loafers', 'Scarf'], true],
  [['Cardigan', 'Scarf'], false],
  [[], false],
])('for the imported names %j returns %s', (names, expectedResult) => {
  const importedItems = names.map((name) => ({ name }));
  expect(hasMostlyExistingNames(importedItems, ITEMS)).toBe(expectedResult);
});

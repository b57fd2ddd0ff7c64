import { globSync } from 'node:fs';
import path from 'node:path';

import { LOAD_FAILURE_VISIT, WARDROBE_VISITS, WELCOME_VISIT } from './support/routes';

/** Converts `(wardrobe)/items/[id]/index.tsx` to `/items/[id]`. */
function convertToPattern(routeFilePath) {
  const segments = routeFilePath.replace(/\.tsx$/, '').split(path.sep);
  return `/${segments.filter((segment) => segment !== 'index' && !segment.startsWith('(')).join('/')}`;
}

it('lists each route file of src/app exactly once', () => {
  const expectedPatterns = globSync('**/*.tsx', { cwd: path.join(__dirname, '../src/app') })
    .filter((routeFilePath) => path.basename(routeFilePath) !== '_layout.tsx')
    .map(convertToPattern);
  const visits = [WELCOME_VISIT, LOAD_FAILURE_VISIT, ...WARDROBE_VISITS];
  expect(visits.map(({ pattern }) => pattern).sort()).toEqual(expectedPatterns.sort());
});

import { atom } from 'jotai';

import { listPastImports } from '../../domain/csv/past-imports';
import { importBatchesAtom, itemsAtom } from '../../state/wardrobe-atoms';

export const pastImportsAtom = atom((get) =>
  listPastImports(get(importBatchesAtom), get(itemsAtom)),
);

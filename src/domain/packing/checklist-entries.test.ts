import fc from 'fast-check';

import { buildPackingRow } from '../../../tests/support/builders';
import { createChecklistEntries, getDropPosition, isSectionEntry } from './checklist-entries';
import { PACKING_SECTIONS } from './packing-list';
import { moveRow } from './packing-rows';

const ROWS = [
  buildPackingRow({ id: 'tent', section: 'gear', order: 0 }),
  buildPackingRow({ id: 'socks', order: 2 }),
  buildPackingRow({ id: 'tops', order: 1 }),
];

function getEntryKeys(rows) {
  return createChecklistEntries(rows).map((entry) => (isSectionEntry(entry) ? entry : entry.id));
}

function dropRow(rows, fromIndex, toIndex) {
  const entries = createChecklistEntries(rows);
  return moveRow(rows, entries[fromIndex].id, getDropPosition(entries, fromIndex, toIndex));
}

describe('createChecklistEntries', () => {
  it('lists each non-empty section before its ordered rows', () => {
    expect(getEntryKeys(ROWS)).toEqual(['clothes', 'tops', 'socks', 'gear', 'tent']);
  });
});

describe('getDropPosition with moveRow', () => {
  it('reorders a row within its section', () => {
    expect(getEntryKeys(dropRow(ROWS, 1, 2))).toEqual(['clothes', 'socks', 'tops', 'gear', 'tent']);
  });

  it('moves a row to the section of the heading above it', () => {
    expect(getEntryKeys(dropRow(ROWS, 1, 3))).toEqual(['clothes', 'socks', 'gear', 'tops', 'tent']);
  });

  it('moves a row above the first heading to the start of the first section', () => {
    expect(getEntryKeys(dropRow(ROWS, 4, 0))).toEqual(['clothes', 'tent', 'tops', 'socks']);
  });

  it('gives the row order of an array move', () => {
    const sections = fc.array(fc.constantFrom(...PACKING_SECTIONS), { minLength: 1 });
    const isRowKey = (key) => !PACKING_SECTIONS.includes(key);
    const property = fc.property(
      sections,
      fc.nat(),
      fc.nat(),
      (rowSections, rowSeed, indexSeed) => {
        const rows = rowSections.map((section, order) => buildPackingRow({ section, order }));
        const keys = getEntryKeys(rows);
        const fromIndex = keys.indexOf(rows[rowSeed % rows.length].id);
        const toIndex = indexSeed % keys.length;
        keys.splice(toIndex, 0, ...keys.splice(fromIndex, 1));

        expect(getEntryKeys(dropRow(rows, fromIndex, toIndex)).filter(isRowKey)).toEqual(
          keys.filter(isRowKey),
        );
      },
    );
    fc.assert(property, { seed: 1 });
  });
});

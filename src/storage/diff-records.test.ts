import fc from 'fast-check';

import { diffRecords } from './diff-records';

const RECORD_VERSIONS = ['a', 'b', 'c', 'd', 'e'].flatMap((id) => [
  { id, version: 1 },
  { id, version: 2 },
]);
const collectionArbitrary = fc.uniqueArray(fc.constantFrom(...RECORD_VERSIONS), {
  selector: (record) => record.id,
});

function indexById(records) {
  return new Map(records.map((record) => [record.id, record]));
}

describe('diffRecords', () => {
  it('returns a diff that turns previousRecords into nextRecords', () => {
    fc.assert(
      fc.property(collectionArbitrary, collectionArbitrary, (previousRecords, nextRecords) => {
        const { changedRecords, removedIds } = diffRecords(previousRecords, nextRecords);
        const keptRecords = previousRecords.filter((record) => !removedIds.includes(record.id));
        expect(indexById([...keptRecords, ...changedRecords])).toEqual(indexById(nextRecords));
      }),
      { seed: 1 },
    );
  });

  it('does not report a record that only changed its index', () => {
    const [first, second] = [{ id: 'a' }, { id: 'b' }];
    expect(diffRecords([first, second], [second])).toEqual({
      changedRecords: [],
      removedIds: ['a'],
    });
  });
});

import type { IdentifiedRecord } from '../domain/wardrobe/records';

interface RecordDiff {
  /** The records of `nextRecords` that are new or replaced. */
  changedRecords: IdentifiedRecord[];
  removedIds: string[];
}

/** Compares two versions of a collection by record reference. */
export function diffRecords(
  previousRecords: readonly IdentifiedRecord[],
  nextRecords: readonly IdentifiedRecord[],
): RecordDiff {
  if (previousRecords === nextRecords) return { changedRecords: [], removedIds: [] };

  // Most commits leave nearly every record at its index, so only the others are hashed.
  const previousCandidates = previousRecords.filter(
    (record, index) => record !== nextRecords[index],
  );
  const nextCandidates = nextRecords.filter((record, index) => record !== previousRecords[index]);
  const storedRecords = new Set(previousCandidates);
  const retainedIds = new Set(nextCandidates.map((record) => record.id));
  return {
    changedRecords: nextCandidates.filter((record) => !storedRecords.has(record)),
    removedIds: previousCandidates.map((record) => record.id).filter((id) => !retainedIds.has(id)),
  };
}

import fc from 'fast-check';

const MAX_MUTATION_COUNT = 5;

/** Generates the mutations of one file. `tokens` are byte sequences with a meaning in its format. */
export function createMutationsArbitrary(tokens) {
  const mutationArbitrary = fc.record({
    offset: fc.nat(),
    deletedByteCount: fc.constantFrom(0, 0, 0, 1, 4, 40, Infinity, 'overwrite', 'overwrite'),
    /** A number inserts a copy of that many of the file's own bytes. */
    content: fc.oneof(
      { arbitrary: fc.constantFrom(...tokens), weight: 6 },
      { arbitrary: fc.integer({ min: 1, max: 200 }), weight: 3 },
      { arbitrary: fc.uint8Array({ maxLength: 4 }), weight: 1 },
    ),
    repeatCount: fc.oneof(
      { arbitrary: fc.constant(1), weight: 300 },
      { arbitrary: fc.constantFrom(2, 29, 61, 499), weight: 90 },
      { arbitrary: fc.constantFrom(9_000, 49_000), weight: 9 },
      { arbitrary: fc.constant(5_000_000), weight: 1 },
    ),
  });
  return fc.array(mutationArbitrary, { minLength: 1, maxLength: MAX_MUTATION_COUNT });
}

/** Returns a copy of `fileContent` with `mutations` applied, of at most `maxByteCount` bytes. */
export function applyMutations(fileContent, mutations, maxByteCount) {
  let bytes = Buffer.from(fileContent);
  for (const { offset, deletedByteCount, content, repeatCount } of mutations) {
    const start = offset % (bytes.length + 1);
    const pattern =
      typeof content === 'number' ? bytes.subarray(start, start + content) : Buffer.from(content);
    const insertedByteCount = Math.min(pattern.length * repeatCount, maxByteCount - bytes.length);
    const end = start + (deletedByteCount === 'overwrite' ? insertedByteCount : deletedByteCount);
    bytes = Buffer.concat([
      bytes.subarray(0, start),
      Buffer.alloc(insertedByteCount, pattern),
      bytes.subarray(end),
    ]);
  }
  return bytes;
}

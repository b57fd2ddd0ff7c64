/** Splits `values` into consecutive chunks. Only the last can be shorter than `chunkLength`. */
export function splitIntoChunks<Value>(values: readonly Value[], chunkLength: number): Value[][] {
  const chunks: Value[][] = [];
  for (let offset = 0; offset < values.length; offset += chunkLength) {
    chunks.push(values.slice(offset, offset + chunkLength));
  }
  return chunks;
}

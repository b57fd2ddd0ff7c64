/** Returns the first `maxCount` of `values` in the order of `compareValues`, without sorting the rest. */
export function selectFirstValues<Value>(
  values: readonly Value[],
  maxCount: number,
  compareValues: (first: Value, second: Value) => number,
): Value[] {
  const firstValues: Value[] = [];
  for (const value of values) {
    const lastValue = firstValues[maxCount - 1];
    if (lastValue !== undefined && compareValues(value, lastValue) >= 0) continue;
    firstValues.push(value);
    firstValues.sort(compareValues).splice(maxCount);
  }
  return firstValues;
}

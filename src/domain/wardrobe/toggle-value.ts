/** Removes `value` from `values` when present, else appends it. */
export function toggleValue<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value)
    ? values.filter((candidate) => candidate !== value)
    : [...values, value];
}

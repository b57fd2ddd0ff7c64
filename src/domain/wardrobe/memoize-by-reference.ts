/** Caches the result of `calculateOutput` for as long as its immutable `input` is reachable. */
export function memoizeByReference<Input extends object, Output>(
  calculateOutput: (input: Input) => Output,
): (input: Input) => Output {
  const cache = new WeakMap<Input, Output>();
  return (input) => {
    let output = cache.get(input);
    if (output === undefined) {
      output = calculateOutput(input);
      cache.set(input, output);
    }
    return output;
  };
}

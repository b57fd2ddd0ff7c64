/** Caches the result of `calculate` for as long as its immutable `input` is reachable. */
export function memoizeByReference<Input extends object, Output>(
  calculate: (input: Input) => Output,
): (input: Input) => Output {
  const cache = new WeakMap<Input, Output>();
  return (input) => {
    let output = cache.get(input);
    if (output === undefined) {
      output = calculate(input);
      cache.set(input, output);
    }
    return output;
  };
}

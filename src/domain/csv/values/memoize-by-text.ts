const MAX_CACHE_SIZE = 2000;

/** Caches the results of `parseText`, because the cells of a column mostly repeat a few values. */
export function memoizeByText<Result>(
  parseText: (text: string) => Result,
): (text: string) => Result {
  const cache = new Map<string, Result>();
  return (text) => {
    const cachedResult = cache.get(text);
    if (cachedResult !== undefined) return cachedResult;
    if (cache.size === MAX_CACHE_SIZE) cache.clear();
    const result = parseText(text);
    cache.set(text, result);
    return result;
  };
}

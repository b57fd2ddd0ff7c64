import { act, renderHook } from '@testing-library/react-native';

import { useInsertedKeys } from './use-inserted-keys';

jest.useFakeTimers();

async function insertCoat(nextFilterKey) {
  const { result, rerender } = await renderHook(
    ({ entries, filterKey }) => useInsertedKeys(entries, ({ id }) => id, filterKey),
    {
      initialProps: { entries: [{ id: 'shirt' }], filterKey: 'all' },
    },
  );
  await rerender({ entries: [{ id: 'coat' }, { id: 'shirt' }], filterKey: nextFilterKey });
  return result;
}

it('returns the key of an inserted entry', async () => {
  expect((await insertCoat('all')).current).toEqual(new Set(['coat']));
});

it('returns no key when filterKey changed', async () => {
  expect((await insertCoat('winter')).current).toEqual(new Set());
});

it('returns no key after the timeout', async () => {
  const result = await insertCoat('all');
  await act(() => jest.advanceTimersByTime(500));
  expect(result.current).toEqual(new Set());
});

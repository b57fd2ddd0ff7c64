import { act, renderHook } from '@testing-library/react-native';

import { useInsertedIds } from './use-inserted-ids';

jest.useFakeTimers();

async function insertCoat(nextFilterKey) {
  const { result, rerender } = await renderHook(
    ({ records, filterKey }) => useInsertedIds(records, filterKey, 500),
    {
      initialProps: { records: [{ id: 'shirt' }], filterKey: 'all' },
    },
  );
  await rerender({ records: [{ id: 'coat' }, { id: 'shirt' }], filterKey: nextFilterKey });
  return result;
}

it('returns the id of an inserted record', async () => {
  expect((await insertCoat('all')).current).toEqual(new Set(['coat']));
});

it('returns no id when filterKey changed', async () => {
  expect((await insertCoat('winter')).current).toEqual(new Set());
});

it('returns no id after the timeout', async () => {
  const result = await insertCoat('all');
  await act(() => jest.advanceTimersByTime(500));
  expect(result.current).toEqual(new Set());
});

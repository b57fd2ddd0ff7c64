import { createStore } from 'jotai';

import { showToast, toastsAtom } from './toasts';

const action = { label: 'Undo', onPress() {} };

function listVisibleMessages(...contents) {
  const store = createStore();
  for (const content of contents) showToast(store, content);
  return store.get(toastsAtom).map((toast) => toast.message);
}

it('replaces a toast without an action', () => {
  expect(listVisibleMessages({ message: 'first' }, { message: 'second' })).toEqual(['second']);
});

it('keeps a toast with an action beside a later one without', () => {
  expect(listVisibleMessages({ message: 'first', action }, { message: 'second' })).toEqual([
    'second',
    'first',
  ]);
});

it('offers only the latest action', () => {
  expect(listVisibleMessages({ message: 'first', action }, { message: 'second', action })).toEqual([
    'second',
  ]);
});

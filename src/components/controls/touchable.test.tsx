import { fireEvent, render, screen } from '@testing-library/react-native';

import { Touchable } from './touchable';

jest.useFakeTimers();

const createPendingPromise = () => new Promise(() => undefined);

it.each([
  ['ignores a second press within the double-tap timeout', 250, {}, 1],
  ['accepts a second press after the timeout', 300, {}, 2],
  ['ignores a second press while the first is pending', 1000, { action: createPendingPromise }, 1],
  ['accepts an immediate second press when repeatable', 0, { isRepeatable: true }, 2],
])('%s', async (_title, intervalMilliseconds, { action, isRepeatable }, expectedCallCount) => {
  const onPress = jest.fn(action);
  await render(<Touchable aria-label="Add" isRepeatable={isRepeatable} onPress={onPress} />);

  await fireEvent.press(screen.getByRole('button'));
  await jest.advanceTimersByTimeAsync(intervalMilliseconds);
  await fireEvent.press(screen.getByRole('button'));

  expect(onPress).toHaveBeenCalledTimes(expectedCallCount);
});

import { render, renderHook } from '@testing-library/react-native';
import { Gesture, GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { Sheet } from './sheet';
import { SheetHost } from './sheet-host';
import { useOpeningRetry } from './use-opening-retry';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));
jest.useFakeTimers();

it('moves the sheet only for a vertical drag', async () => {
  const createPan = jest.spyOn(Gesture, 'Pan');
  await render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <GestureHandlerRootView>
        <SheetHost>
          <Sheet title="Tags" onClose={jest.fn()} />
        </SheetHost>
      </GestureHandlerRootView>
    </SafeAreaInsetsContext>,
  );
  const activationOffsets = createPan.mock.results.map(
    ({ value }) => value.config.activeOffsetYEnd,
  );
  expect(new Set(activationOffsets)).toEqual(new Set([8]));
});

describe('useOpeningRetry', () => {
  async function mountSheet() {
    const { result } = await renderHook(useOpeningRetry);
    const sheet = { snapToIndex: jest.fn() };
    result.current.ref.current = sheet;
    return { sheet, startAnimation: result.current.onAnimate };
  }

  it('keeps opening a sheet whose animation has not started', async () => {
    const { sheet } = await mountSheet();
    jest.advanceTimersByTime(1000);
    expect(sheet.snapToIndex.mock.calls).toEqual([[0], [0]]);
  });

  it('does not open a sheet whose animation has started', async () => {
    const { sheet, startAnimation } = await mountSheet();
    startAnimation();
    jest.advanceTimersByTime(1000);
    expect(sheet.snapToIndex).not.toHaveBeenCalled();
  });
});

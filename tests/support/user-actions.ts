import { act, fireEvent, screen } from '@testing-library/react-native';

import { createLabelPattern } from '../../scripts/browser/label-pattern';
import { DOUBLE_TAP_TIMEOUT_MILLISECONDS } from '../../src/components/controls/double-tap-guard';

const pressedControls = new WeakSet();

/** Waits for the control with `role` whose label starts with the part `name`, then presses it. */
export async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name: createLabelPattern(name) });
  // Timers are fake, so a second press would otherwise be part of a double tap.
  if (pressedControls.has(control)) {
    await act(() => jest.advanceTimersByTimeAsync(DOUBLE_TAP_TIMEOUT_MILLISECONDS));
  }
  pressedControls.add(control);
  await fireEvent.press(control);
}

export async function pressButtons(...names) {
  for (const name of names) await pressControl('button', name);
}

/** Presses each day of the open date picker. `days` have the form "June 1". */
export async function pressDays(...days) {
  for (const day of days) await pressControl('checkbox', new RegExp(`, ${day},`));
}

/** Replaces the text of the input with the accessible `label`. */
export async function enterText(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

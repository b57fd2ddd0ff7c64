import { fireEvent, screen } from '@testing-library/react-native';

/** Waits for the control with `role` and the accessible `name`, then presses it. */
export async function pressControl(role, name) {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

export async function pressButtons(...names) {
  for (const name of names) await pressControl('button', name);
}

/** Replaces the text of the input with the accessible `label`. */
export async function enterText(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

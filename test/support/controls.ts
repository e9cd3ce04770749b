import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits until the control is enabled. With several matches it presses the topmost, the last. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  const controls = await screen.findAllByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(controls.at(-1)!));
}

export async function typeText(label: string | RegExp, text: string): Promise<void> {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

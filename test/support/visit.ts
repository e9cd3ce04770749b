import { fireEvent, screen } from '@testing-library/react-native';

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
}

export async function typeSizes(height: string, diameter: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(/^Height/), height);
  await screen.findByDisplayValue(height);
  fireEvent.changeText(screen.getByLabelText(/^Diameter/), diameter);
  await screen.findByDisplayValue(diameter);
}

import { fireEvent, screen } from '@testing-library/react-native';

import { typeText } from './controls';
import type { Credentials } from './realServer';

/** Fills the open sign-in screen and submits it from the keyboard. */
export async function submitSignIn({ email, password }: Credentials): Promise<void> {
  await typeText('Email', email);
  await typeText('Password', password);
  fireEvent(screen.getByLabelText('Password'), 'submitEditing');
}

import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { createI18n } from '@/i18n/createI18n';

import { Button, DialogProvider, useActionMenu } from '.';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual<object>('react-native-reanimated'),
  useReducedMotion: () => true,
}));

function MenuButton({ onSelect }: { onSelect: () => void }) {
  const showMenu = useActionMenu();
  const actions = [{ label: 'Delete', icon: 'delete', onSelect } as const];
  return <Button label="Actions" onPress={() => showMenu('Tree A-101', actions)} />;
}

it('offers the actions in a dialog when motion is reduced', async () => {
  const onSelect = jest.fn();
  render(
    <I18nextProvider i18n={createI18n('en')}>
      <DialogProvider>
        <MenuButton onSelect={onSelect} />
      </DialogProvider>
    </I18nextProvider>,
  );

  fireEvent.press(screen.getByRole('button', { name: 'Actions' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Delete' }));

  await waitFor(() => expect(onSelect).toHaveBeenCalledTimes(1));
});

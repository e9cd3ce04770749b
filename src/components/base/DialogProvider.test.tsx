import { fireEvent, render, screen } from '@testing-library/react-native';
import { useImperativeHandle, useState, createRef, type ReactNode, type Ref } from 'react';
import { I18nextProvider } from 'react-i18next';

import { createI18n } from '@/i18n/createI18n';

import { spyOnBackButton } from '../../../test/support/backButton';
import { DialogProvider, Sheet, Text, TextField, useDialogs } from '.';
import { pressControl } from '../../../test/support/controls';
import type { Dialogs } from './useDialogs';

const QUESTION = { title: 'Delete the tree?', confirmLabel: 'Delete' };

function DialogsProbe({ ref }: { ref: Ref<Dialogs> }) {
  const dialogs = useDialogs();
  useImperativeHandle(ref, () => dialogs);
  return <Text>Screen content</Text>;
}

function TagSheet() {
  const [isOpen, setIsOpen] = useState(true);
  const [tag, setTag] = useState('');
  return (
    <Sheet visible={isOpen} title="Edit tag" onClose={() => setIsOpen(false)}>
      <TextField label="Tag" value={tag} onChangeText={(text) => setTag(text.toUpperCase())} />
    </Sheet>
  );
}

function renderDialogs(children?: ReactNode): Dialogs {
  const ref = createRef<Dialogs>();
  render(
    <I18nextProvider i18n={createI18n('en')}>
      <DialogProvider>
        <DialogsProbe ref={ref} />
        {children}
      </DialogProvider>
    </I18nextProvider>,
  );
  return ref.current as Dialogs;
}

it.each([
  ['Delete', true],
  ['Cancel', false],
  ['Close', false],
])('resolves confirm after "%s" to %s', async (buttonName, expectedAnswer) => {
  const answer = renderDialogs().askConfirmation(QUESTION);

  await pressControl(buttonName);

  expect(await answer).toBe(expectedAnswer);
});

it('resolves choose to the value of the pressed choice', async () => {
  const choices = [
    { value: 'keep', label: 'Keep on device' },
    { value: 'delete', label: 'Delete' },
  ];
  const answer = renderDialogs().askChoice({ title: 'Sign out?', choices });

  await pressControl('Delete');

  expect(await answer).toBe('delete');
});

it('shows a second dialog only after the first is answered', async () => {
  const { askConfirmation, showMessage } = renderDialogs();
  void askConfirmation(QUESTION);
  void showMessage({ title: 'Second dialog' });

  await pressControl('Cancel');

  expect(await screen.findByText('Second dialog')).toBeOnTheScreen();
});

it('hides the screen from screen readers while a sheet is open', () => {
  renderDialogs(<TagSheet />);

  expect(screen.queryByText('Screen content')).not.toBeOnTheScreen();
});

it('closes only the dialog above a sheet on the back button', async () => {
  const pressBackButton = spyOnBackButton();
  const answer = renderDialogs(<TagSheet />).askConfirmation(QUESTION);
  await screen.findByText(QUESTION.title);

  await pressBackButton();

  expect(await answer).toBe(false);
  expect(screen.getByText('Edit tag')).toBeOnTheScreen();
});

it("shows the owner's value after typing into a field in a sheet", async () => {
  renderDialogs(<TagSheet />);

  fireEvent.changeText(screen.getByLabelText('Tag'), 'a-1');

  expect(await screen.findByDisplayValue('A-1')).toBeOnTheScreen();
});

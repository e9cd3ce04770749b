import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ActionSheetIOS, Platform } from 'react-native';

interface ActionSheetSpy {
  listOptions(): string[];
  chooseOption(label: string): Promise<void>;
}

/** On Android the library renders the sheet, and hides the other buttons from accessibility. */
const ANDROID_SHEET: ActionSheetSpy = {
  listOptions: () => screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel),
  async chooseOption(label) {
    const option = await screen.findByRole('button', { name: label });
    // The sheet ignores a press until it has finished sliding in.
    await waitFor(() => {
      if (screen.queryByRole('button', { name: label }) === option) fireEvent.press(option);
      expect(option).not.toBeOnTheScreen();
    });
  },
};

/** Stands in for the native iOS action sheet. Call it before the sheet opens. */
export function spyOnActionSheet(): ActionSheetSpy {
  if (Platform.OS === 'android') return ANDROID_SHEET;
  const spy = jest
    .spyOn(ActionSheetIOS, 'showActionSheetWithOptions')
    .mockReset()
    .mockImplementation();
  const listOptions = () => spy.mock.lastCall?.[0].options ?? [];

  return {
    listOptions,
    async chooseOption(label) {
      expect(listOptions()).toContain(label);
      act(() => spy.mock.lastCall?.[1](listOptions().indexOf(label)));
    },
  };
}

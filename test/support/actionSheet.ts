import { act } from '@testing-library/react-native';
import { ActionSheetIOS } from 'react-native';

interface ActionSheetSpy {
  listOptions(): string[];
  chooseOption(label: string): void;
}

/** Stands in for the native iOS action sheet. Call it before the sheet opens. */
export function spyOnActionSheet(): ActionSheetSpy {
  const spy = jest
    .spyOn(ActionSheetIOS, 'showActionSheetWithOptions')
    .mockReset()
    .mockImplementation();
  const listOptions = () => spy.mock.lastCall?.[0].options ?? [];

  return {
    listOptions,
    chooseOption(label) {
      expect(listOptions()).toContain(label);
      act(() => spy.mock.lastCall?.[1](listOptions().indexOf(label)));
    },
  };
}

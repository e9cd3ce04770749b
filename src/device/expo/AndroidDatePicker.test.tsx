import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';

import { AndroidDatePicker } from './AndroidDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const openDialog = jest.mocked(DateTimePickerAndroid.open);

beforeEach(() => openDialog.mockClear());

function createPicker(onSelect = jest.fn(), onDismiss = jest.fn()) {
  return (
    <AndroidDatePicker
      value="2026-04-12"
      maximumDate="2026-04-12"
      onSelect={onSelect}
      onDismiss={onDismiss}
    />
  );
}

it('selects the local calendar date', () => {
  const onSelect = jest.fn();
  render(createPicker(onSelect));

  openDialog.mock.calls[0][0].onValueChange?.({} as never, new Date(2026, 3, 1, 23, 59));

  expect(onSelect).toHaveBeenCalledWith('2026-04-01');
});

it('allows the whole of the last day', () => {
  render(createPicker());

  expect(openDialog.mock.calls[0][0].maximumDate).toEqual(new Date(2026, 3, 12, 23, 59, 59, 999));
});

it('does not reset the dialog when its parent renders again', () => {
  render(createPicker());

  screen.rerender(createPicker());

  expect(openDialog).toHaveBeenCalledTimes(1);
});

it('reports a dismissal when the dialog fails to open', () => {
  const onDismiss = jest.fn();
  render(createPicker(jest.fn(), onDismiss));

  openDialog.mock.calls[0][0].onError?.(new Error('No activity'));

  expect(onDismiss).toHaveBeenCalledTimes(1);
});

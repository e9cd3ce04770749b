import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { createI18n } from '@/i18n/createI18n';

import { IosDatePicker } from './IosDatePicker';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('@/components/base/Overlay', () => ({ Overlay: 'Overlay' }));

function renderPickerAndChooseDate() {
  const onSelect = jest.fn();
  render(
    <I18nextProvider i18n={createI18n('en')}>
      <IosDatePicker value="2026-04-12" onSelect={onSelect} onDismiss={jest.fn()} />
    </I18nextProvider>,
  );
  const calendar = screen.UNSAFE_getByProps({ display: 'inline' });
  fireEvent(calendar, 'valueChange', {}, new Date(2026, 2, 5, 0, 1));
  return onSelect;
}

it('selects nothing while the user browses the calendar', () => {
  expect(renderPickerAndChooseDate()).not.toHaveBeenCalled();
});

it('selects the chosen date when the user presses Done', () => {
  const onSelect = renderPickerAndChooseDate();

  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onSelect).toHaveBeenCalledWith('2026-03-05');
});

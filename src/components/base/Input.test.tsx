import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { DeviceEventEmitter, type TextInput } from 'react-native';

import { Input } from './Input';

function emitKeyboardEvent(eventName: 'keyboardDidShow' | 'keyboardDidHide'): void {
  act(() => DeviceEventEmitter.emit(eventName, { endCoordinates: {} }));
}

afterEach(() => emitKeyboardEvent('keyboardDidHide'));

it('takes the focus at once when the keyboard is closed', () => {
  render(<Input autoFocus accessibilityLabel="Name" />);

  expect(screen.getByLabelText('Name')).toHaveProp('autoFocus', true);
});

it('takes the focus only after an open keyboard has closed', () => {
  const ref = createRef<TextInput>();
  emitKeyboardEvent('keyboardDidShow');
  render(<Input ref={ref} autoFocus accessibilityLabel="Name" />);
  const focus = jest.spyOn(ref.current!, 'focus');

  emitKeyboardEvent('keyboardDidHide');

  expect(screen.getByLabelText('Name')).toHaveProp('autoFocus', false);
  expect(focus).toHaveBeenCalledTimes(1);
});

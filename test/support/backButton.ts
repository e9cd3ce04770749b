import { act } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

/** Stands in for Android's back button. Call it before rendering; it returns the press. */
export function spyOnBackButton(): () => Promise<void> {
  let listeners: BackListener[] = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners = [listener, ...listeners];
    return { remove: () => (listeners = listeners.filter((each) => each !== listener)) };
  });
  const event = { type: 'hardwareBackPress', timeStamp: 0 };
  return () => act(async () => void listeners.some((listener) => listener(event)));
}

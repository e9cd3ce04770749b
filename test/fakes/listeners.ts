import type { Unsubscribe } from '@/device/types';

export interface Listeners<Value> {
  addListener(listener: (value: Value) => void): Unsubscribe;
  notifyListeners(value: Value): void;
  countListeners(): number;
}

export function createListeners<Value = void>(): Listeners<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    notifyListeners: (value) => [...listeners].forEach((listener) => listener(value)),
    countListeners: () => listeners.size,
  };
}

import { useEffect } from 'react';

import { useDependencies } from './useDependencies';

/** Keeps the screen on while `isActive`, because locking it suspends the app's work. */
export function useKeepAwake(isActive: boolean): void {
  const { system } = useDependencies().device;
  useEffect(() => (isActive ? system.keepScreenAwake() : undefined), [isActive, system]);
}

import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';

import type { LocationFix } from '@/device/types';
import { canReceiveFixes, getFixState, type FixState } from '@/domain/locationFix';
import { watchCurrentFix } from '@/services/watchCurrentFix';

import { useDependencies } from './useDependencies';
import { useLocationAccess } from './useLocationAccess';

/** Watches the position while the screen is focused. The caller renders again on every fix. */
export function useLocationFix({ enabled = true } = {}): FixState {
  const { device } = useDependencies();
  const { access } = useLocationAccess();
  const isWatching = useIsFocused() && enabled && canReceiveFixes(access);
  const [fix, setFix] = useState<LocationFix | null>(null);

  useEffect(() => {
    if (!isWatching) return;
    const stopWatching = watchCurrentFix(device, setFix);
    return () => {
      stopWatching();
      setFix(null);
    };
  }, [device, isWatching]);

  return useMemo(() => getFixState(fix), [fix]);
}

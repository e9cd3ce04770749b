import type { Device, LocationFix, Unsubscribe } from '@/device/types';
import { isCurrentFix, MAX_FIX_AGE_MS } from '@/domain/locationFix';

/** Reports each current fix, and null once it is stale or the app returns from the background. */
export function watchCurrentFix(
  device: Pick<Device, 'location' | 'clock' | 'system'>,
  listener: (fix: LocationFix | null) => void,
): Unsubscribe {
  let previousFix: LocationFix | null = null;
  let cancelExpiry: Unsubscribe | null = null;

  const stopWatchingPosition = device.location.watchPosition((fix) => {
    const isCurrent = isCurrentFix(fix, previousFix, device.clock.getTimeMs());
    previousFix = fix;
    if (!isCurrent) return;
    cancelExpiry?.();
    cancelExpiry = device.clock.startTimer(() => listener(null), MAX_FIX_AGE_MS);
    listener(fix);
  });
  const stopWatchingForeground = device.system.watchForeground(() => {
    previousFix = null;
    listener(null);
  });

  return () => {
    cancelExpiry?.();
    stopWatchingPosition();
    stopWatchingForeground();
  };
}

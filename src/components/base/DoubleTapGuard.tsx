import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** Slightly above Android's double-tap timeout of 300 ms. */
const DOUBLE_TAP_TIMEOUT_MS = 350;

/**
 * Covers its parent for `DOUBLE_TAP_TIMEOUT_MS` after it mounts, so that the second tap of a double
 * tap misses the controls that the first tap revealed. Render it last; a new `key` restarts it.
 */
export function DoubleTapGuard(): ReactElement | null {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  // React Native removes a view that draws nothing, unless it is not collapsable.
  return isActive ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}

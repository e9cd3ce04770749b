import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '@/styles';

import { Icon } from './Icon';
import { Text } from './Text';

const MIN_DURATION_MS = 3000;
const DURATION_PER_CHARACTER_MS = 70;

export interface ToastContent {
  message: string;
  tone: 'success' | 'danger';
}

interface ToastProps {
  toast: ToastContent;
  onTimeout: () => void;
}

/** Shown below the header, clear of its buttons, the keyboard and the primary action. */
export function Toast({ toast, onTimeout }: ToastProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibilityWithOptions(toast.message, { queue: true });
    const durationMs = Math.max(MIN_DURATION_MS, toast.message.length * DURATION_PER_CHARACTER_MS);
    const timer = setTimeout(onTimeout, durationMs);
    return () => clearTimeout(timer);
  }, [toast, onTimeout]);

  const isError = toast.tone === 'danger';
  const textTone = isError ? 'danger' : 'inverse';
  return (
    <View style={[styles.toast, isError && styles.errorToast, { top: insets.top }]}>
      <Icon name={isError ? 'alert-circle-outline' : 'check-circle-outline'} tone={textTone} />
      <Text variant="label" tone={textTone} style={styles.message}>
        {toast.message}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, sizes, spacing, tones }) => ({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: sizes.touchTarget + spacing.xl,
    padding: spacing.lg,
    borderRadius: radii.lg,
    backgroundColor: colors.inverse,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
  errorToast: { backgroundColor: tones.danger.background },
  message: { flex: 1 },
}));

import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles, useTheme } from '@/styles';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsTextLarge } from './useTextSize';

export type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'text' | 'dangerText' | 'inverse';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** Left out when the text is large. */
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  busy = false,
  disabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const isTextLarge = useIsTextLarge();
  const color = {
    primary: colors.onPrimary,
    secondary: colors.primary,
    danger: colors.onDanger,
    text: colors.primary,
    dangerText: tones.danger.foreground,
    inverse: colors.inverse,
  }[variant];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], busy && styles.busy, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        icon && !isTextLarge && <Icon name={icon} size={22} color={color} />
      )}
      <Text variant="button" align="center" style={[styles.label, { color }]}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  button: {
    maxWidth: '100%',
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
  },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.inputBorder },
  danger: { backgroundColor: colors.danger },
  text: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  dangerText: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  inverse: { backgroundColor: colors.onInverse, minHeight: sizes.touchTarget },
  busy: { opacity: 1 },
  label: { flexShrink: 1 },
}));

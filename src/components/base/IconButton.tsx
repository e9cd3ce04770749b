import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { createStyles, useTheme } from '@/styles';

import { Icon, type IconName } from './Icon';
import type { TextTone } from './textTone';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  /** `floating` is a round button over a map; `primary` is the floating action button. */
  variant?: 'plain' | 'floating' | 'primary';
  tone?: TextTone;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  tone,
  disabled,
  style,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const isPrimary = variant === 'primary';

  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, variant !== 'plain' && styles[variant], style]}
    >
      <Icon
        name={icon}
        size={isPrimary ? 30 : 24}
        tone={tone}
        color={isPrimary ? colors.onPrimary : undefined}
      />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, sizes }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  floating: { backgroundColor: colors.card, boxShadow: shadows.floating },
  primary: {
    width: sizes.floatingAction,
    height: sizes.floatingAction,
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
  },
}));

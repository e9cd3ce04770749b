import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles } from '@/styles';

import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** `inverse` is dark green: use the `inverse` and `inverseMuted` text tones inside it. */
  variant?: 'outlined' | 'inverse' | 'floating';
  padded?: boolean;
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  variant = 'outlined',
  padded = true,
  onPress,
  accessibilityLabel,
  style,
}: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, styles[variant], padded && styles.padded, style];

  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={cardStyle}>
      {children}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  card: { borderRadius: radii.lg, backgroundColor: colors.card },
  outlined: { borderWidth: 1, borderColor: colors.border },
  inverse: { backgroundColor: colors.inverse },
  floating: { boxShadow: shadows.floating },
  padded: { gap: spacing.md, padding: spacing.lg },
}));

import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createStyles, useTheme } from '@/styles';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useFontScale } from './useTextSize';

/** At the default text size. */
const MAX_WIDTH = 260;

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  italic?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  selected = false,
  italic,
  icon,
  trailingIcon,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const { spacing } = useTheme();
  const availableWidth = useWindowDimensions().width - 2 * spacing.lg;
  const maxWidth = Math.min(MAX_WIDTH * useFontScale(), availableWidth);
  const tone = selected ? 'heading' : 'default';

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-selected={selected}
      onPress={() => onPress()}
      style={[styles.target, { maxWidth }]}
    >
      <View style={[styles.chip, selected && styles.selectedChip]}>
        {icon && <Icon name={icon} size={18} tone={tone} />}
        <Text
          variant="label"
          tone={tone}
          italic={italic}
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
          style={styles.label}
        >
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={18} tone={tone} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  selectedChip: { borderColor: colors.primary, backgroundColor: colors.tint },
  label: { flexShrink: 1 },
}));

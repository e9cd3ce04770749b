import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/styles';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsTextLarge } from './useTextSize';

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number | boolean>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const tone = isSelected ? 'success' : 'muted';
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              !isTextLarge && styles.equalSegment,
              isSelected && styles.selectedSegment,
            ]}
          >
            {option.icon && <Icon name={option.icon} size={20} tone={tone} />}
            <Text variant="label" tone={tone} align="center" style={styles.label}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: radii.md,
    backgroundColor: colors.track,
  },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xs,
    borderRadius: radii.md - 3,
  },
  // With large text, a segment is as wide as its label and wraps when the row is full.
  equalSegment: { flexBasis: 0, flexShrink: 1 },
  selectedSegment: { backgroundColor: colors.thumb, boxShadow: shadows.raised },
  label: { flexShrink: 1 },
}));

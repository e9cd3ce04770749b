import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles } from '@/styles';

import { Note } from './Note';
import { Text } from './Text';
import type { TextTone } from './textTone';

export interface FieldProps {
  label: string;
  hint?: string;
  hintTone?: TextTone;
  /** Replaces the hint. */
  error?: string | null;
  /** A control at the end of the label's line. */
  labelAction?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The label, hint and error around any form control. */
export function Field({
  label,
  hint,
  hintTone = 'muted',
  error,
  labelAction,
  style,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.field, style]}>
      <View style={styles.labelRow}>
        <Text variant="label" tone="heading" style={styles.label}>
          {label}
        </Text>
        {labelAction}
      </View>
      {children}
      {error ? (
        <Note
          icon="alert-circle-outline"
          tone="danger"
          text={error}
          announcement={`${label}: ${error}`}
        />
      ) : null}
      {hint && !error ? (
        <Text variant="caption" tone={hintTone}>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  field: { gap: spacing.xs },
  labelRow: { flexDirection: 'row', alignItems: 'flex-end' },
  label: { flex: 1 },
}));

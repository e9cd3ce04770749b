import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/styles';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import type { TextTone } from './textTone';

interface NoteProps {
  icon: IconName;
  text: string;
  tone?: TextTone;
}

/** One small line with an icon, such as "GPS is good". The `danger` tone is announced. */
export function Note({ icon, text, tone = 'muted' }: NoteProps): ReactElement {
  const styles = useStyles();
  const isError = tone === 'danger';
  return (
    <View style={styles.note}>
      <Icon name={icon} size={18} tone={tone} />
      <Text
        role={isError ? 'alert' : undefined}
        aria-live={isError ? 'polite' : undefined}
        variant={tone === 'muted' ? 'caption' : 'captionStrong'}
        tone={tone}
        style={styles.text}
      >
        {text}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  note: { flexDirection: 'row', gap: spacing.xs },
  text: { flexShrink: 1 },
}));

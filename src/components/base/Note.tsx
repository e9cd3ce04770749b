import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/styles';

import type { IconName } from './Icon';
import { LineIcon } from './LineIcon';
import { useAnnouncement } from './screenReader';
import { Text } from './Text';
import type { TextTone } from './textTone';

interface NoteProps {
  icon: IconName;
  text: string;
  tone?: TextTone;
  /** What the `danger` tone reads aloud. Defaults to `text`. */
  announcement?: string;
}

/** One small line with an icon, such as "GPS is good". */
export function Note({ icon, text, tone = 'muted', announcement = text }: NoteProps): ReactElement {
  const styles = useStyles();
  const isError = tone === 'danger';
  useAnnouncement(isError ? announcement : null);
  return (
    <View style={styles.note}>
      <LineIcon name={icon} size={18} tone={tone} />
      <Text
        role={isError ? 'alert' : undefined}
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

import type { ReactElement, ReactNode } from 'react';
import { View, type PressableProps } from 'react-native';

import { createStyles, type Tone } from '@/styles';

import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsTextLarge } from './useTextSize';

export interface ListRowProps extends Pick<
  PressableProps,
  'role' | 'aria-checked' | 'accessibilityLabel' | 'accessibilityHint' | 'disabled'
> {
  /** A string, or nested `Text` elements. */
  title: ReactNode;
  subtitle?: ReactNode;
  /** Truncates the title and the subtitle. Large text gets twice as many lines. */
  maxLineCount?: number;
  /** Left out when the text is large. */
  icon?: IconName;
  iconTone?: Tone;
  /** Replaces the icon tile, for example with a photo. */
  leading?: ReactNode;
  /** Non-interactive content. A pressable row defaults to a chevron; null removes it. */
  trailing?: ReactNode;
  /** A control of its own, outside the row's press target so that screen readers reach it. */
  action?: ReactNode;
  /** Extra lines under the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  maxLineCount,
  icon,
  iconTone,
  leading,
  trailing,
  action,
  children,
  onPress,
  ...pressableProps
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const lineCount = maxLineCount && maxLineCount * (isTextLarge ? 2 : 1);
  const hasChevron = onPress !== undefined && trailing === undefined && !action;
  const contentStyle = [styles.content, action ? styles.contentBesideAction : null];
  const content = (
    <>
      {leading ?? (icon && !isTextLarge && <IconTile icon={icon} tone={iconTone} />)}
      <View style={styles.texts}>
        <Text variant="bodyStrong" numberOfLines={lineCount}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone="muted" numberOfLines={lineCount}>
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {hasChevron ? <Icon name="chevron-right" size={22} tone="muted" /> : trailing}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable {...pressableProps} onPress={() => onPress()} style={contentStyle}>
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {action}
    </View>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  contentBesideAction: { paddingRight: 0 },
  texts: { flex: 1, gap: 1 },
}));

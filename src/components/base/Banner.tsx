import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles, useTheme, type Tone } from '@/styles';

import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { LineIcon } from './LineIcon';
import { useAnnouncement } from './screenReader';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  success: 'check-circle-outline',
  warning: 'alert-outline',
  info: 'information-outline',
  neutral: 'information-outline',
  danger: 'alert-circle-outline',
  attention: 'wrench-outline',
  muted: 'information-outline',
};

interface BannerProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
  /** Makes the whole banner a button. Not to be combined with `action` or `onDismiss`. */
  onPress?: () => void;
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  tone = 'info',
  icon = DEFAULT_ICONS[tone],
  title,
  message,
  action,
  onDismiss,
  onPress,
  children,
  style,
}: BannerProps): ReactElement {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const { tones } = useTheme();
  // A message may hold a live value, such as the GPS accuracy, so only a new title is announced.
  useAnnouncement([title, message].filter(Boolean).join('. '), title ?? message);

  const banner = (
    <View style={[styles.banner, { backgroundColor: tones[tone].background }, style]}>
      <LineIcon name={icon} size={20} tone={tone} />
      <View style={styles.texts}>
        {title ? (
          <Text variant="label" tone={tone}>
            {title}
          </Text>
        ) : null}
        {message ? <Text variant="caption">{message}</Text> : null}
        {children}
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <Text variant="label" tone={tone} style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
      {onDismiss && (
        <IconButton
          icon="close"
          tone={tone}
          label={t('actions.close')}
          onPress={onDismiss}
          style={styles.dismissButton}
        />
      )}
      {onPress && <LineIcon name="chevron-right" size={20} tone={tone} />}
    </View>
  );
  return onPress ? <Touchable onPress={() => onPress()}>{banner}</Touchable> : banner;
}

const useStyles = createStyles(({ radii, sizes, spacing }) => ({
  banner: { flexDirection: 'row', gap: spacing.sm, padding: spacing.md, borderRadius: radii.md },
  texts: { flex: 1, justifyContent: 'center', gap: 2 },
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignSelf: 'flex-start',
    justifyContent: 'center',
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
  actionLabel: { textDecorationLine: 'underline' },
  dismissButton: { margin: -spacing.md, marginLeft: 0 },
}));

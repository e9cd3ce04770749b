import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '@/styles';

import { IconButton } from './IconButton';
import { useTitleFocus } from './screenReader';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Shows a back arrow. */
  onBack?: () => void;
  /** Shows a close cross. */
  onClose?: () => void;
  trailing?: ReactNode;
  /** Shown under the title row, such as a `StepProgress`. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  onClose,
  trailing,
  children,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const titleRef = useTitleFocus(title);

  return (
    <View>
      <View style={styles.row}>
        {onBack && <IconButton icon="arrow-left" label={t('actions.back')} onPress={onBack} />}
        {onClose && <IconButton icon="close" label={t('actions.close')} onPress={onClose} />}
        <View style={[styles.titles, !onBack && !onClose && styles.indented]}>
          <Text
            ref={titleRef}
            role="heading"
            variant="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" tone="muted" numberOfLines={2} maxFontSizeMultiplier={1.4}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {trailing}
      </View>
      {children ? <View style={styles.accessory}>{children}</View> : null}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
  },
  titles: { flex: 1 },
  indented: { paddingLeft: spacing.md },
  accessory: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
}));

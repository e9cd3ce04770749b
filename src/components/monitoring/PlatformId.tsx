import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, Text, Touchable, useDialogs } from '@/components/base';
import { useDependencies } from '@/hooks/useDependencies';
import { createStyles } from '@/styles';

/** The ID as text that copies itself when pressed. */
export function PlatformId({ platformId }: { platformId: string }): ReactElement {
  const { t } = useTranslation('detail');
  const styles = useStyles();
  const { device } = useDependencies();
  const { showToast } = useDialogs();

  async function copyId(): Promise<void> {
    await device.system.copyText(platformId);
    showToast(t('copied'));
  }

  return (
    <Touchable
      aria-label={t('copyId', { platformId })}
      onPress={() => void copyId()}
      style={styles.id}
    >
      <Text variant="caption" tone="muted">
        {platformId}
      </Text>
      <Icon name="content-copy" size={16} tone="muted" />
    </Touchable>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  id: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));

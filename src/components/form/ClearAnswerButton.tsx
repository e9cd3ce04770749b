import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text, Touchable } from '@/components/base';
import { createStyles } from '@/styles';

interface ClearAnswerButtonProps {
  fieldLabel: string;
  onPress: () => void;
}

export function ClearAnswerButton({ fieldLabel, onPress }: ClearAnswerButtonProps): ReactElement {
  const { t } = useTranslation(['forms', 'common']);
  const styles = useStyles();
  return (
    <Touchable
      aria-label={t('answer.clear', { label: fieldLabel })}
      onPress={onPress}
      style={styles.button}
    >
      <Text variant="label" tone="success">
        {t('common:actions.clear')}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  // The touch target overflows the label's line, so the form does not shift when the button appears.
  button: {
    minHeight: sizes.touchTarget,
    justifyContent: 'flex-end',
    marginTop: -spacing.xxl,
    paddingLeft: spacing.lg,
  },
}));

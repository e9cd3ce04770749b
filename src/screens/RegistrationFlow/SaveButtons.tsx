import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Row, type IconName } from '@/components/base';
import { createStyles } from '@/styles';

interface SaveButtonsProps {
  disabled: boolean;
  onSave: () => void;
  /** Saves and does more. Without it, Save is the primary action. */
  primaryAction: { label: string; icon?: IconName; onPress: () => void } | null;
}

/** The buttons stack when their labels do not fit on one line. */
export function SaveButtons({ disabled, onSave, primaryAction }: SaveButtonsProps): ReactElement {
  const { t } = useTranslation('common');
  const styles = useStyles();

  return (
    <Row gap="sm" wrap>
      <Button
        variant={primaryAction ? 'secondary' : 'primary'}
        label={t('actions.save')}
        disabled={disabled}
        style={styles.save}
        onPress={onSave}
      />
      {primaryAction && <Button {...primaryAction} disabled={disabled} style={styles.primary} />}
    </Row>
  );
}

const useStyles = createStyles(() => ({ save: { flexGrow: 1 }, primary: { flexGrow: 5 } }));

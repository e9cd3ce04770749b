import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, IconButton, ListRow, Row, Text } from '@/components/base';
import {
  RegistrationTitle,
  useRegistrationTitle,
} from '@/components/registration/RegistrationTitle';
import { StatusBadge } from '@/components/registration/StatusBadge';
import type { Registration } from '@/domain/registration';
import { createStyles } from '@/styles';

import { RowThumbnail } from './RowThumbnail';
import { useRowText } from './useRowText';

interface RegistrationRowProps {
  registration: Registration;
  /** What the upload waits for, if anything. */
  uploadNote: string | null;
  onOpen: (registration: Registration) => void;
  onShowActions: (registration: Registration) => void;
}

export function RegistrationRow({
  registration,
  uploadNote,
  onOpen,
  onShowActions,
}: RegistrationRowProps): ReactElement {
  const { t } = useTranslation('list');
  const styles = useStyles();
  const getTitle = useRegistrationTitle();
  const { summary, statusNote } = useRowText(registration);

  return (
    <Card padded={false} style={styles.card}>
      <ListRow
        leading={<RowThumbnail registration={registration} />}
        title={<RegistrationTitle registration={registration} />}
        subtitle={summary}
        maxLineCount={2}
        onPress={() => onOpen(registration)}
        action={
          <IconButton
            icon="dots-vertical"
            tone="muted"
            label={t('row.actions', { name: getTitle(registration) })}
            onPress={() => onShowActions(registration)}
          />
        }
      >
        <Row wrap gap="sm" style={styles.status}>
          <StatusBadge status={registration.status} />
          <Text variant="caption" tone="muted">
            {uploadNote ?? statusNote}
          </Text>
        </Row>
      </ListRow>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  status: { marginTop: spacing.xs, rowGap: spacing.xs },
}));

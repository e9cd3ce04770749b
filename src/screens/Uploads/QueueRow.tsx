import type { ReactElement, ReactNode } from 'react';

import { Card, type IconName, ListRow, Row, Text } from '@/components/base';
import { StatusBadge } from '@/components/registration/StatusBadge';
import type { QueueItem } from '@/domain/sync/queueItem';
import { useSyncErrorText } from '@/hooks/useSyncErrorText';
import { useUploadNote } from '@/hooks/useUploadNote';
import { createStyles, STATUS_TONES } from '@/styles';

interface QueueRowProps {
  item: QueueItem;
  icon: IconName;
  title: ReactNode;
  subtitle?: string;
  onPress: () => void;
}

export function QueueRow({ item, ...rowProps }: QueueRowProps): ReactElement {
  const styles = useStyles();
  const note = useUploadNote()(item);
  const getErrorText = useSyncErrorText();

  return (
    <Card padded={false} style={styles.card}>
      <ListRow {...rowProps} iconTone={STATUS_TONES[item.status]}>
        <Row gap="sm" wrap style={styles.status}>
          <StatusBadge status={item.status} />
          {note && (
            <Text variant="caption" tone="muted">
              {note}
            </Text>
          )}
        </Row>
        {item.status === 'error' && <Text variant="caption">{getErrorText(item.errorCode)}</Text>}
      </ListRow>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { marginBottom: spacing.sm },
  status: { paddingVertical: spacing.xs, rowGap: spacing.xs },
}));

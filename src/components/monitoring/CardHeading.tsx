import type { ReactElement } from 'react';

import { Row, Text } from '@/components/base';
import { createStyles } from '@/styles';

export function CardHeading({ title, caption }: { title: string; caption?: string }): ReactElement {
  const styles = useStyles();
  return (
    <Row wrap style={styles.row}>
      <Text role="heading" variant="bodyStrong">
        {title}
      </Text>
      {caption ? (
        <Text variant="caption" tone="muted">
          {caption}
        </Text>
      ) : null}
    </Row>
  );
}

const useStyles = createStyles(() => ({ row: { justifyContent: 'space-between', rowGap: 0 } }));

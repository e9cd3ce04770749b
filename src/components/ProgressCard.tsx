import type { ReactElement } from 'react';

import { Card, ProgressBar, Text } from '@/components/base';
import { useTheme } from '@/styles';

export function ProgressCard({
  label,
  fraction,
}: {
  label: string;
  fraction: number;
}): ReactElement {
  const { spacing } = useTheme();
  return (
    <Card variant="inverse" style={{ gap: spacing.md }}>
      <Text variant="bodyStrong" tone="inverse">
        {label}
      </Text>
      <ProgressBar inverse label={label} fraction={fraction} />
    </Card>
  );
}

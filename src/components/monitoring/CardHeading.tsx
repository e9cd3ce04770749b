import type { ReactElement } from 'react';

import { Text } from '@/components/base';

import { SplitRow } from './SplitRow';

export function CardHeading({ title, caption }: { title: string; caption?: string }): ReactElement {
  return (
    <SplitRow>
      <Text role="heading" variant="bodyStrong">
        {title}
      </Text>
      {caption ? (
        <Text variant="caption" tone="muted">
          {caption}
        </Text>
      ) : null}
    </SplitRow>
  );
}

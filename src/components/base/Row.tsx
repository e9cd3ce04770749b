import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { useTheme, type Theme } from '@/styles';

interface RowProps extends ViewProps {
  gap?: keyof Theme['spacing'];
  wrap?: boolean;
}

export function Row({ gap = 'md', wrap, style, ...viewProps }: RowProps): ReactElement {
  const { spacing } = useTheme();
  return (
    <View
      {...viewProps}
      style={[
        { flexDirection: 'row', alignItems: 'center', gap: spacing[gap] },
        wrap && { flexWrap: 'wrap' },
        style,
      ]}
    />
  );
}

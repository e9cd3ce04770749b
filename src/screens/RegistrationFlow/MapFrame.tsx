import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/styles';

export function MapFrame({
  height,
  children,
}: {
  height: number;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return <View style={[styles.frame, { height }]}>{children}</View>;
}

const useStyles = createStyles(({ colors, radii }) => ({
  frame: { overflow: 'hidden', borderRadius: radii.lg, borderWidth: 1, borderColor: colors.border },
}));

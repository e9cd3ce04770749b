import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createStyles } from '@/styles';

const MAX_WINDOW_FRACTION = 0.3;

export function MapFrame({
  height,
  children,
}: {
  height: number;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_FRACTION;
  return <View style={[styles.frame, { height, maxHeight }]}>{children}</View>;
}

const useStyles = createStyles(({ colors, radii }) => ({
  frame: { overflow: 'hidden', borderRadius: radii.lg, borderWidth: 1, borderColor: colors.border },
}));

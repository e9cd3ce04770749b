import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { createStyles } from '@/styles';

const WIDTH = 320;
const HEIGHT = 190;

export interface DrawingProps {
  /** What the drawing shows, for screen readers. */
  label: string;
}

/** A full-width frame for SVG `children` in a 320 by 190 coordinate system. */
export function Drawing({ label, children }: DrawingProps & { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        {children}
      </Svg>
    </View>
  );
}

const useStyles = createStyles(({ illustration, radii }) => ({
  frame: {
    width: '100%',
    aspectRatio: WIDTH / HEIGHT,
    overflow: 'hidden',
    borderRadius: radii.lg,
    backgroundColor: illustration.backdrop,
  },
}));

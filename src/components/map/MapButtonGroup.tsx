import { Fragment, type ComponentProps, type ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/base';
import { createStyles } from '@/styles';

interface MapButtonGroupProps {
  buttons: ComponentProps<typeof IconButton>[];
}

/** A column of buttons that floats over a map. */
export function MapButtonGroup({ buttons }: MapButtonGroupProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {buttons.map((button, index) => (
        <Fragment key={button.icon}>
          {index > 0 && <View style={styles.divider} />}
          <IconButton {...button} />
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  group: { borderRadius: radii.pill, backgroundColor: colors.card, boxShadow: shadows.floating },
  divider: { height: 1, marginHorizontal: spacing.md, backgroundColor: colors.border },
}));

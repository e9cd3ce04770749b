import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Icon, Text, Touchable, type IconName } from '@/components/base';
import { createStyles, useTheme } from '@/styles';

import { PHOTO_TILE_SIZE } from './PhotoStrip';

interface AddPhotoTileProps {
  icon: IconName;
  label: string;
  busy: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function AddPhotoTile({
  icon,
  label,
  busy,
  disabled,
  onPress,
}: AddPhotoTileProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable aria-label={label} disabled={disabled} onPress={onPress} style={styles.tile}>
      {busy ? (
        <ActivityIndicator color={colors.primary} />
      ) : (
        <Icon name={icon} size={26} tone="primary" />
      )}
      <Text variant="captionStrong" tone="primary">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  tile: {
    minWidth: PHOTO_TILE_SIZE,
    minHeight: PHOTO_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
}));

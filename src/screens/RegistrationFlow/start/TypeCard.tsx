import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RegistrationType } from '@common/types.ts';

import { Icon, IconTile, Text, Touchable } from '@/components/base';
import { TYPE_ICONS } from '@/components/registration/icons';
import { createStyles } from '@/styles';

interface TypeCardProps {
  type: RegistrationType;
  isSelected: boolean;
  onPress: () => void;
}

export function TypeCard({ type, isSelected, onPress }: TypeCardProps): ReactElement {
  const { t } = useTranslation('register');
  const styles = useStyles();

  return (
    <Touchable
      role="radio"
      aria-label={t(`start.${type}.title`)}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected]}
    >
      <View style={styles.icons}>
        <IconTile icon={TYPE_ICONS[type]} tone={isSelected ? 'primary' : 'success'} />
        {isSelected && <Icon name="check-circle" tone="primary" />}
      </View>
      <Text variant="bodyStrong">{t(`start.${type}.title`)}</Text>
      <Text variant="caption" tone="muted">
        {t(`start.${type}.description`)}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  card: {
    flex: 1,
    alignSelf: 'stretch',
    padding: spacing.md + 1,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: {
    padding: spacing.md,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.tint,
  },
  icons: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: spacing.md,
  },
}));

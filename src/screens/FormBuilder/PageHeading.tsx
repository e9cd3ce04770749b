import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, Row, Text } from '@/components/base';
import { createStyles } from '@/styles';

interface PageHeadingProps {
  page: number;
  /** Present for an empty page. */
  onRemove?: () => void;
}

export function PageHeading({ page, onRemove }: PageHeadingProps): ReactElement {
  const { t } = useTranslation('forms');
  const styles = useStyles();
  const pageNumber = page + 1;

  return (
    <View style={styles.container}>
      <Text role="heading" variant="captionStrong" tone="muted" style={styles.title}>
        {t('builder.page', { number: pageNumber })}
      </Text>
      {onRemove && (
        <Row style={styles.placeholder}>
          <Text variant="caption" tone="muted" style={styles.hint}>
            {t('builder.emptyPage')}
          </Text>
          <IconButton
            icon="close"
            tone="muted"
            label={t('builder.removePage', { number: pageNumber })}
            onPress={onRemove}
          />
        </Row>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  container: { gap: spacing.sm, paddingBottom: spacing.sm },
  title: { paddingLeft: spacing.xs },
  placeholder: {
    marginBottom: spacing.xs,
    paddingLeft: spacing.lg,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
  },
  hint: { flex: 1, paddingVertical: spacing.md },
}));

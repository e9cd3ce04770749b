import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { Badge, Icon, ListRow, Text } from '@/components/base';
import { FIELD_ICONS } from '@/components/form/fieldIcons';
import { useValueFormatter } from '@/components/form/useValueFormatter';
import type { FormField } from '@/domain/form/formField';
import { useSettings } from '@/hooks/useSettings';
import { createStyles } from '@/styles';

/** In points at the default text size. Below it, a badge beside the label does not fit. */
const MIN_WIDE_LAYOUT_WIDTH = 360;
const MAX_LINE_COUNT = 3;

interface FieldCardProps {
  field: FormField;
  isDragging: boolean;
  onDragStart: () => void;
  onHandleTap: () => void;
  /** The screen reader's alternative to dragging. */
  onMove: (offset: -1 | 1) => void;
  onPress: () => void;
}

export function FieldCard({
  field,
  isDragging,
  onDragStart,
  onHandleTap,
  onMove,
  onPress,
}: FieldCardProps): ReactElement {
  const { t } = useTranslation('forms');
  const styles = useStyles();
  const formatValue = useValueFormatter();
  const { isAdvancedFormMode } = useSettings();
  const { type, key, defaultValue, staticValue, isPublic } = field;
  const typeName = t(`types.${type}`);
  const label = field.label || typeName;
  const { width, fontScale } = useWindowDimensions();
  const isWide = width / fontScale >= MIN_WIDE_LAYOUT_WIDTH;
  const badge = type !== 'gap' && (
    <Badge
      icon={isPublic ? 'earth' : 'lock-outline'}
      label={t(isPublic ? 'builder.public' : 'answer.private')}
    />
  );

  function getSubtitle(): string | undefined {
    if (type === 'gap') return undefined;
    if (field.isStatic) return staticValue ? formatValue(type, staticValue) : t('builder.noValue');
    return field.required ? t('builder.requiredType', { type: typeName }) : typeName;
  }

  return (
    <View style={[styles.card, isDragging && styles.dragging]}>
      <Pressable
        role="button"
        aria-label={t('builder.reorder', { label })}
        accessibilityActions={[
          { name: 'moveUp', label: t('builder.moveUp') },
          { name: 'moveDown', label: t('builder.moveDown') },
        ]}
        onAccessibilityAction={(event) =>
          onMove(event.nativeEvent.actionName === 'moveUp' ? -1 : 1)
        }
        aria-selected={isDragging}
        onPressIn={onDragStart}
        onPress={onHandleTap}
        style={styles.handle}
      >
        <Icon name="drag-vertical" tone="muted" />
      </Pressable>
      <View style={styles.row}>
        <ListRow
          icon={FIELD_ICONS[type]}
          title={label}
          subtitle={getSubtitle()}
          maxLineCount={MAX_LINE_COUNT}
          trailing={isWide ? badge : null}
          onPress={onPress}
        >
          {isAdvancedFormMode && type !== 'gap' && (
            <Text variant="caption" tone="muted" numberOfLines={MAX_LINE_COUNT}>
              {defaultValue === null
                ? key
                : t('builder.keyWithDefault', { key, value: formatValue(type, defaultValue) })}
            </Text>
          )}
          {!isWide && badge}
        </ListRow>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  card: {
    flexDirection: 'row',
    marginBottom: spacing.md,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  dragging: { borderColor: colors.primary, boxShadow: shadows.floating },
  // The handle overlaps the row's padding, so that it is a full touch target without a wide gap.
  handle: { zIndex: 1, width: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  row: { flex: 1, marginLeft: -spacing.md },
}));

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Field, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { useInputStyles } from './inputStyles';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PickerFieldProps extends FieldProps {
  valueText: string | null;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
}

/** A field that shows its value and opens a picker. */
export function PickerField({
  valueText,
  placeholder,
  icon = 'chevron-down',
  onPress,
  ...fieldProps
}: PickerFieldProps): ReactElement {
  const { t } = useTranslation('common');
  const styles = useInputStyles();
  const text = valueText ?? placeholder ?? t('choose');

  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={fieldProps.label}
        aria-valuetext={text}
        accessibilityHint={fieldProps.error ?? fieldProps.hint}
        onPress={() => onPress()}
        style={[styles.frame, fieldProps.error ? styles.invalidFrame : null]}
      >
        <Text tone={valueText === null ? 'muted' : 'default'} style={styles.value}>
          {text}
        </Text>
        <Icon name={icon} size={22} tone="muted" />
      </Touchable>
    </Field>
  );
}

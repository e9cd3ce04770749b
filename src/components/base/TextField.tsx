import type { ReactElement } from 'react';

import { Field, type FieldProps } from './Field';
import { Input, type InputProps } from './Input';
import { Text } from './Text';

interface TextFieldProps extends FieldProps, Omit<InputProps, 'invalid'> {
  unit?: string;
}

export function TextField({
  label,
  hint,
  hintTone,
  error,
  style,
  unit,
  trailing,
  ...inputProps
}: TextFieldProps): ReactElement {
  const unitText = unit ? (
    <Text variant="caption" tone="muted">
      {unit}
    </Text>
  ) : null;

  return (
    <Field label={label} hint={hint} hintTone={hintTone} error={error} style={style}>
      <Input
        accessibilityLabel={label}
        accessibilityHint={error ?? hint ?? unit}
        invalid={Boolean(error)}
        trailing={trailing ?? unitText}
        {...inputProps}
      />
    </Field>
  );
}

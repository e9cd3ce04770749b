import { useState, type ComponentProps, type ReactElement } from 'react';

import { TextField } from '@/components/base';
import { useFormatters } from '@/hooks/useFormatters';

interface DecimalFieldProps extends ComponentProps<typeof TextField> {
  value: string;
  onChangeText: (text: string) => void;
}

/** Shows a prefilled `value` with the locale's decimal separator, and typed text as it was typed. */
export function DecimalField({
  value,
  onChangeText,
  ...fieldProps
}: DecimalFieldProps): ReactElement {
  const { formatNumber } = useFormatters();
  const [typedText, setTypedText] = useState<string | null>(null);
  const hasDecimalComma = formatNumber(0, 1).includes(',');

  return (
    <TextField
      {...fieldProps}
      value={hasDecimalComma && value !== typedText ? value.replace('.', ',') : value}
      onChangeText={(text) => {
        setTypedText(text);
        onChangeText(text);
      }}
    />
  );
}

import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { DecimalField } from '@/components/DecimalField';
import { parseDecimal } from '@/domain/input/numberParsing';

import { useValueFormatter } from './useValueFormatter';

/** The separator of "1,500" or "1.500" may be meant to group thousands. */
const AMBIGUOUS_NUMBER_PATTERN = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;
/** The iOS number pads have no minus sign, and `numbers-and-punctuation` exists only on iOS. */
const KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export function NumberAnswerField(fieldProps: ComponentProps<typeof DecimalField>): ReactElement {
  const { t } = useTranslation('forms');
  const formatValue = useValueFormatter();
  const text = fieldProps.value.trim();
  const warningProps = AMBIGUOUS_NUMBER_PATTERN.test(text) && {
    hint: t('answer.readAsDecimal', {
      decimal: formatValue('number', String(parseDecimal(text).value)),
      digits: text.replace(/[.,]/, ''),
    }),
    hintTone: 'warning' as const,
  };

  return <DecimalField {...fieldProps} {...warningProps} keyboardType={KEYBOARD_TYPE} />;
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_TEXT_VALUE_LENGTH } from '@common/limits.ts';

import { Field, SegmentedControl, SelectField, TextField } from '@/components/base';
import { DateField } from '@/components/DateField';
import { findAnswerError } from '@/domain/form/formAnswers';
import type { FormField } from '@/domain/form/formField';
import { useTheme } from '@/styles';

import { ClearAnswerButton } from './ClearAnswerButton';
import { NumberAnswerField } from './NumberAnswerField';

interface AnswerInputProps {
  field: Pick<FormField, 'type' | 'label' | 'required' | 'isPublic' | 'options'>;
  text: string;
  onChange: (text: string) => void;
  showsError: boolean;
}

export function AnswerInput({ field, text, onChange, showsError }: AnswerInputProps): ReactElement {
  const { t } = useTranslation('forms');
  const { spacing } = useTheme();
  const errorCode = showsError ? findAnswerError(field, text) : null;
  const fieldProps = {
    label: field.required ? field.label : t('answer.optionalLabel', { label: field.label }),
    hint: field.isPublic ? undefined : t('answer.privateHint'),
    error: errorCode && t(`answer.errors.${errorCode}`, { max: MAX_TEXT_VALUE_LENGTH }),
  };
  // A picker can change its value, but not remove it.
  const pickerProps = {
    ...fieldProps,
    labelAction: !field.required && text !== '' && (
      <ClearAnswerButton fieldLabel={field.label} onPress={() => onChange('')} />
    ),
  };

  switch (field.type) {
    case 'gap':
      return <View style={{ height: spacing.lg }} />;
    case 'text':
      return <TextField {...fieldProps} value={text} onChangeText={onChange} />;
    case 'number':
      return <NumberAnswerField {...fieldProps} value={text} onChangeText={onChange} />;
    case 'date':
      return <DateField {...pickerProps} value={text} onChange={onChange} />;
    case 'dropdown':
      return (
        <SelectField
          {...pickerProps}
          options={field.options.map((option) => ({ value: option, label: option }))}
          value={text}
          onChange={onChange}
        />
      );
    case 'yesno':
      return (
        <Field {...pickerProps}>
          <SegmentedControl
            label={field.label}
            options={[
              { value: 'yes', label: t('answer.yes') },
              { value: 'no', label: t('answer.no') },
            ]}
            value={text}
            onChange={onChange}
          />
        </Field>
      );
  }
}

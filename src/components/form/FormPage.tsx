import type { ReactElement } from 'react';

import { getAnswerText } from '@/domain/form/formAnswers';
import type { FormAnswers, FormField } from '@/domain/form/formField';

import { AnswerInput } from './AnswerInput';

interface FormPageProps {
  fields: FormField[];
  answers: FormAnswers;
  onChange: (answers: FormAnswers) => void;
  showsErrors: boolean;
}

export function FormPage({ fields, answers, onChange, showsErrors }: FormPageProps): ReactElement {
  return (
    <>
      {fields.map((field) => (
        <AnswerInput
          key={field.id}
          field={field}
          text={getAnswerText(field, answers)}
          onChange={(text) => onChange({ ...answers, [field.id]: text })}
          showsError={showsErrors}
        />
      ))}
    </>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, Section } from '@/components/base';
import { FieldValueRow } from '@/components/form/FieldValueRow';
import { areAnswersValid, buildFieldValues, listFormPages } from '@/domain/form/formAnswers';

import type { StepProps } from '../flow';
import { StepRow } from './StepRow';

export function ReviewAnswers({ flow }: StepProps): ReactElement | null {
  const { t } = useTranslation('register');
  const { draft, fields } = flow;
  const pages = listFormPages(fields);
  const fieldValues = buildFieldValues(fields, draft.answers);
  if (pages.length === 0 && fieldValues.length === 0) return null;

  /** A static value is on no page, so its row does not open. */
  function createPageOpener(fieldId: string): (() => void) | undefined {
    const formPageIndex = pages.findIndex((page) => page.some((field) => field.id === fieldId));
    if (formPageIndex < 0) return undefined;
    return () => flow.updateDraft({ step: 'form', formPageIndex });
  }

  return (
    <Section title={t('form.title')}>
      <ListGroup>
        {fieldValues.map((fieldValue) => (
          <FieldValueRow
            key={fieldValue.fieldId}
            fieldValue={fieldValue}
            onPress={createPageOpener(fieldValue.fieldId)}
          />
        ))}
        {(fieldValues.length === 0 || !areAnswersValid(fields, draft.answers)) && (
          <StepRow flow={flow} step="form" icon="form-select" title={t('review.answer')} />
        )}
      </ListGroup>
    </Section>
  );
}

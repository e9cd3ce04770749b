import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Note, Screen } from '@/components/base';
import { FormPage } from '@/components/form/FormPage';
import { areAnswersValid, listFormPages } from '@/domain/form/formAnswers';

import { ContinueButton } from './ContinueButton';
import type { StepProps } from './flow';
import { StepHeader } from './StepHeader';

export function FormStep({ flow }: StepProps): ReactElement {
  const { t } = useTranslation('register');
  const { draft } = flow;
  const pages = listFormPages(flow.fields);
  // The form may have lost pages since the draft was stored.
  const pageIndex = Math.min(draft.formPageIndex, pages.length - 1);
  const pageFields = pages[pageIndex] ?? [];
  const [checkedPageIndex, setCheckedPageIndex] = useState<number | null>(null);
  const isPageValid = areAnswersValid(pageFields, draft.answers);
  const showsErrors = flow.isSingleStepEdit || checkedPageIndex === pageIndex;

  function finishPage(): void {
    if (!isPageValid) setCheckedPageIndex(pageIndex);
    else if (pageIndex < pages.length - 1) flow.updateDraft({ formPageIndex: pageIndex + 1 });
    else flow.goForward({ formPageIndex: 0 });
  }

  const subtitle =
    pages.length > 1 ? t('form.page', { page: pageIndex + 1, total: pages.length }) : undefined;
  return (
    <Screen
      key={pageIndex}
      header={<StepHeader flow={flow} title={t('form.title')} subtitle={subtitle} />}
      footer={
        <>
          {showsErrors && !isPageValid && (
            <Note icon="alert-circle-outline" tone="danger" text={t('checkAnswers')} />
          )}
          <ContinueButton flow={flow} onPress={finishPage} />
        </>
      }
    >
      <FormPage
        fields={pageFields}
        answers={draft.answers}
        onChange={(answers) => flow.updateDraft({ answers })}
        showsErrors={showsErrors}
      />
    </Screen>
  );
}

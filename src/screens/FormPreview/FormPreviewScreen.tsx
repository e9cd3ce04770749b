import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  EmptyState,
  QueryState,
  Screen,
  ScreenHeader,
  useBackButton,
} from '@/components/base';
import { FormPage } from '@/components/form/FormPage';
import { listFormPages } from '@/domain/form/formAnswers';
import type { FormAnswers } from '@/domain/form/formField';
import { useFormFields } from '@/hooks/useFormFields';
import type { RootScreenProps } from '@/navigation/types';

export function FormPreviewScreen({ navigation }: RootScreenProps<'FormPreview'>): ReactElement {
  const { t } = useTranslation(['forms', 'common', 'register']);
  const query = useFormFields();
  const pages = listFormPages(query.data ?? []);
  const [pageIndex, setPageIndex] = useState(0);
  const [answers, setAnswers] = useState<FormAnswers>({});
  const pageFields = pages[pageIndex];
  const isLastPage = pageIndex >= pages.length - 1;
  const showPreviousPage = () => setPageIndex(pageIndex - 1);
  useBackButton(pageIndex > 0, showPreviousPage);

  return (
    // The key resets the scroll offset for each page.
    <Screen
      key={pageIndex}
      header={
        <ScreenHeader
          title={t('preview.title')}
          subtitle={
            pages.length > 1
              ? t('register:form.page', { page: pageIndex + 1, total: pages.length })
              : undefined
          }
          onBack={pageIndex > 0 ? showPreviousPage : navigation.goBack}
        />
      }
      footer={
        <Button
          label={t(isLastPage ? 'common:actions.done' : 'common:actions.continue')}
          onPress={isLastPage ? navigation.goBack : () => setPageIndex(pageIndex + 1)}
        />
      }
    >
      <QueryState query={query}>
        {() =>
          pageFields ? (
            <>
              <Banner tone="info" icon="eye-outline" message={t('preview.note')} />
              <FormPage
                fields={pageFields}
                answers={answers}
                onChange={setAnswers}
                showsErrors={false}
              />
            </>
          ) : (
            <EmptyState
              icon="form-select"
              title={t('preview.empty')}
              message={t('preview.emptyMessage')}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}

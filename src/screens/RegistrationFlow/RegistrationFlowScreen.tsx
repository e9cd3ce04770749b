import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ErrorState, LoadingState, Screen, ScreenHeader } from '@/components/base';
import { EditBlockedError } from '@/domain/editability';
import { useOpenDraft } from '@/hooks/useDrafts';
import type { RootScreenProps } from '@/navigation/types';

import { DraftSteps } from './DraftSteps';

export function RegistrationFlowScreen({
  navigation,
  route,
}: RootScreenProps<'RegistrationFlow'>): ReactElement {
  const { t } = useTranslation(['register', 'common']);
  const { registrationId, step, treeId } = route.params ?? {};
  const { mutate: openDraft, data: activeDraft, error, variables } = useOpenDraft();

  useEffect(
    () => openDraft({ registrationId, step, treeId }),
    [openDraft, registrationId, step, treeId],
  );

  if (activeDraft) {
    return (
      <DraftSteps
        key={activeDraft.draft.id}
        activeDraft={activeDraft}
        isSingleStepEdit={activeDraft.isNewEdit && step !== undefined && step !== 'review'}
        onRegisterAnother={(previousDraft) => openDraft({ previousDraft })}
      />
    );
  }

  const title = registrationId ? t('common:actions.edit') : t('start.title');
  return (
    <Screen header={<ScreenHeader title={title} onClose={navigation.goBack} />}>
      {error instanceof EditBlockedError ? (
        <EmptyState
          icon="lock-outline"
          title={t('blocked.title')}
          message={t(`blocked.${error.blocker}`)}
          action={{ label: t('common:actions.back'), onPress: navigation.goBack }}
        />
      ) : error ? (
        <ErrorState message={t('openFailed')} onRetry={() => openDraft(variables ?? {})} />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}

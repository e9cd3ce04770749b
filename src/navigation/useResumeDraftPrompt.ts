import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialogs } from '@/components/base';
import { useInterruptedDraftId } from '@/hooks/useDrafts';

/** Offers to resume the registration that was open when the app was killed. */
export function useResumeDraftPrompt(): void {
  const { t } = useTranslation(['register', 'common']);
  const navigation = useNavigation();
  const { askConfirmation } = useDialogs();
  const draftId = useInterruptedDraftId();

  const offerDraft = useEffectEvent(async (registrationId: string) => {
    const isAccepted = await askConfirmation({
      title: t('resume.title'),
      message: t('resume.message'),
      confirmLabel: t('common:actions.continue'),
      cancelLabel: t('resume.later'),
    });
    if (isAccepted) navigation.navigate('RegistrationFlow', { registrationId });
  });

  useEffect(() => {
    if (draftId) void offerDraft(draftId);
  }, [draftId]);
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Text, useDialogs } from '@/components/base';
import type { Registration } from '@/domain/registration';
import { findWaitReason } from '@/domain/sync/waitReason';
import { useFormatters } from '@/hooks/useFormatters';
import { useUploadRegistration } from '@/hooks/useRegistrationMutations';
import { useSyncErrorText } from '@/hooks/useSyncErrorText';
import { useUploadConditions } from '@/hooks/useUploadConditions';

import { useConflictDialog } from './useConflictDialog';
import { ACTIVITY_STYLES } from './useSyncSummary';

/** Refusals that the user resolves by editing the registration. */
const EDITABLE_ERROR_CODES = [
  'project_not_found',
  'site_not_found',
  'species_not_found',
  'invalid_photo',
  'invalid_polygon',
  'tree_outside_polygon',
  'invalid_measurement',
  'payload_too_large',
  'taken_at_in_future',
];

/** Says why a queued registration has not uploaded, with the next step. Otherwise empty. */
export function UploadNotice({
  registration,
}: {
  registration: Registration;
}): ReactElement | null {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const { showSaveFailure } = useDialogs();
  const { formatTime } = useFormatters();
  const getErrorText = useSyncErrorText();
  const upload = useUploadRegistration();
  const showConflictDialog = useConflictDialog();
  const reason = findWaitReason(useUploadConditions(), registration);
  if (!reason) return null;

  const { id: registrationId, errorCode } = registration;
  const startUpload = () => upload.mutate(registrationId, { onError: showSaveFailure });

  function chooseAction(): { label: string; onPress: () => void } | undefined {
    if (reason === 'offline' || reason === 'queued') return undefined;
    if (reason === 'signIn') {
      return { label: t('signIn'), onPress: () => navigation.navigate('SignIn') };
    }
    if (reason === 'wifi' || reason === 'confirmation') {
      return { label: t('uploadNow'), onPress: startUpload };
    }
    if (errorCode === 'id_conflict') {
      return {
        label: t('conflict.action'),
        onPress: () => void showConflictDialog(registrationId),
      };
    }
    if (errorCode && EDITABLE_ERROR_CODES.includes(errorCode)) {
      const onPress = () => navigation.navigate('RegistrationFlow', { registrationId });
      return { label: t('queue.editDetails'), onPress };
    }
    return { label: t('retryNow'), onPress: startUpload };
  }

  const time = formatTime(registration.nextAttemptAt ?? '');
  return (
    <Banner
      {...ACTIVITY_STYLES[reason]}
      title={t(`note.${reason}`, { time })}
      message={errorCode ? getErrorText(errorCode) : undefined}
      action={chooseAction()}
    >
      <Text variant="caption">{t(`reason.${reason}`, { time })}</Text>
    </Banner>
  );
}

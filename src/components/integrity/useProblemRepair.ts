import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useDialogs } from '@/components/base';
import type { IntegrityProblem } from '@/domain/integrity';
import { useDownloadAgain, useDropMissingPhoto } from '@/hooks/useIntegrity';

interface ProblemRepair {
  repairProblem: (problem: IntegrityProblem) => Promise<void>;
  downloadAgain: () => Promise<void>;
}

export function useProblemRepair(registrationId: string): ProblemRepair {
  const { t } = useTranslation('integrity');
  const navigation = useNavigation();
  const { askConfirmation, showSaveFailure } = useDialogs();
  const dropMissingPhoto = useDropMissingPhoto(registrationId);
  const download = useDownloadAgain();

  async function repairProblem({ step, treeId, photoId }: IntegrityProblem): Promise<void> {
    if (!photoId) return navigation.navigate('RegistrationFlow', { registrationId, step, treeId });
    const isConfirmed = await askConfirmation({
      title: t('problems.missingPhoto'),
      message: t('missingPhoto.message'),
      confirmLabel: t('missingPhoto.confirm'),
    });
    if (isConfirmed) dropMissingPhoto.mutate(photoId, { onError: showSaveFailure });
  }

  async function downloadAgain(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('uploadedCopy.title'),
      message: t('uploadedCopy.confirmMessage'),
      confirmLabel: t('uploadedCopy.action'),
    });
    if (isConfirmed) download.mutate(registrationId, { onError: showSaveFailure });
  }

  return { repairProblem, downloadAgain };
}

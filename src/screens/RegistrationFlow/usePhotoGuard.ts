import { useTranslation } from 'react-i18next';

import { useDialogs } from '@/components/base';
import { useIsAddingPhoto } from '@/hooks/usePhotos';

/**
 * Returns a function that runs `leaveForm`, unless a photo is being stored. That photo would
 * miss the upload, outlive a deleted draft, or fail with no form left to show the error.
 */
export function usePhotoGuard(): (leaveForm: () => unknown) => void {
  const { t } = useTranslation('photos');
  const { showToast } = useDialogs();
  const isAddingPhoto = useIsAddingPhoto();
  return (leaveForm) => void (isAddingPhoto ? showToast(t('stillSaving')) : leaveForm());
}

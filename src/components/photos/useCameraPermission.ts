import { useTranslation } from 'react-i18next';

import { useDialogs } from '@/components/base';
import { useDependencies } from '@/hooks/useDependencies';
import type { PhotoSource } from '@/services/photos';

/**
 * Returns a function that explains and requests camera access. It resolves to the source to
 * open: the camera, the gallery when the user prefers it after a refusal, or null to skip.
 */
export function useCameraPermission(): () => Promise<PhotoSource | null> {
  const { t } = useTranslation(['photos', 'common']);
  const { camera, system } = useDependencies().device;
  const { askConfirmation, askChoice } = useDialogs();

  return async () => {
    let access = await camera.getAccess();
    if (access === 'undetermined') {
      const isAccepted = await askConfirmation({
        title: t('cameraPrompt.title'),
        message: t('cameraPrompt.message'),
        confirmLabel: t('common:actions.continue'),
      });
      if (!isAccepted) return null;
    }
    if (access === 'undetermined' || access === 'denied') access = await camera.requestAccess();
    if (access === 'granted') return 'camera';

    const choice = await askChoice({
      title: t('cameraDenied.title'),
      message: t('cameraDenied.message'),
      cancelLabel: t('common:actions.skip'),
      choices: [
        { value: 'gallery', label: t('chooseFromGallery') },
        { value: 'settings', label: t('common:actions.openSettings') },
      ],
    });
    if (choice === 'settings') await system.openSettings();
    return choice === 'gallery' ? 'gallery' : null;
  };
}

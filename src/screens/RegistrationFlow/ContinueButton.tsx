import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/base';
import { useIsAddingPhoto } from '@/hooks/usePhotos';

import type { StepProps } from './flow';

export function ContinueButton({
  flow,
  onPress,
}: StepProps & { onPress: () => void }): ReactElement {
  const { t } = useTranslation('common');
  const isAddingPhoto = useIsAddingPhoto();
  return (
    <Button
      label={t(flow.isSingleStepEdit ? 'actions.save' : 'actions.continue')}
      busy={flow.isSaving}
      disabled={isAddingPhoto}
      onPress={onPress}
    />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Note } from '@/components/base';
import { PhotoField } from '@/components/photos/PhotoField';

interface SpeciesPictureFieldProps {
  userSpeciesId: string;
  onBeforeAdd?: () => Promise<boolean>;
}

export function SpeciesPictureField({
  userSpeciesId,
  onBeforeAdd,
}: SpeciesPictureFieldProps): ReactElement {
  const { t } = useTranslation('species');
  return (
    <>
      <PhotoField
        label={t('entry.pictureLabel')}
        ownerRef={userSpeciesId}
        registrationId={null}
        maxCount={1}
        onBeforeAdd={onBeforeAdd}
      />
      <Note icon="lightbulb-outline" text={t('entry.pictureHint')} />
    </>
  );
}

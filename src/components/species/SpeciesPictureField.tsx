import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Note } from '@/components/base';
import { PhotoField } from '@/components/photos/PhotoField';

export function SpeciesPictureField({ userSpeciesId }: { userSpeciesId: string }): ReactElement {
  const { t } = useTranslation('species');
  return (
    <>
      <PhotoField
        label={t('entry.pictureLabel')}
        ownerRef={userSpeciesId}
        registrationId={null}
        maxCount={1}
      />
      <Note icon="lightbulb-outline" text={t('entry.pictureHint')} />
    </>
  );
}

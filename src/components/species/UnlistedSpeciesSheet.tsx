import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Note, Sheet, Text, TextField } from '@/components/base';
import { useDependencies } from '@/hooks/useDependencies';
import { useIsAddingPhoto, usePhotos } from '@/hooks/usePhotos';
import { useAddUnlistedSpecies, useRemoveUserSpecies } from '@/hooks/useSpeciesMutations';

import { SpeciesPictureField } from './SpeciesPictureField';
import { useSpeciesNameForm } from './useSpeciesNameForm';

interface UnlistedSpeciesSheetProps {
  initialName: string;
  onAdd: (speciesName: string) => void;
  /** Also called before `onAdd`. */
  onClose: () => void;
}

export function UnlistedSpeciesSheet({
  initialName,
  onAdd,
  onClose,
}: UnlistedSpeciesSheetProps): ReactElement {
  const { t } = useTranslation(['species', 'common']);
  const { device } = useDependencies();
  const [id] = useState(() => device.system.createUuid());
  const form = useSpeciesNameForm(initialName, true);
  const hasPicture = usePhotos(id).length > 0;
  const isAddingPhoto = useIsAddingPhoto();
  const addSpecies = useAddUnlistedSpecies();
  const removeSpecies = useRemoveUserSpecies();

  function saveSpecies(): void {
    if (!form.validate()) return;
    const onSuccess = () => {
      onClose();
      onAdd(form.name);
    };
    addSpecies.mutate({ id, speciesName: form.name }, { onSuccess });
  }

  async function cancelForm(): Promise<void> {
    if ((form.isChanged || hasPicture) && !(await form.confirmDiscard())) return;
    if (hasPicture) removeSpecies.mutate(id);
    onClose();
  }

  return (
    <Sheet
      visible
      title={t('unlisted.title')}
      onClose={() => void cancelForm()}
      footer={
        <>
          {addSpecies.isError && (
            <Note tone="danger" icon="alert-circle-outline" text={t('common:saveFailed')} />
          )}
          <Button
            label={t('unlisted.use')}
            busy={addSpecies.isPending}
            disabled={isAddingPhoto}
            onPress={saveSpecies}
          />
        </>
      }
    >
      <Text tone="muted">{t('unlisted.introduction')}</Text>
      <TextField label={t('unlisted.nameLabel')} autoCorrect={false} {...form.fieldProps} />
      <SpeciesPictureField userSpeciesId={id} />
    </Sheet>
  );
}

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Note, Sheet, TextField } from '@/components/base';
import { useDiscardConfirmation } from '@/components/useDiscardConfirmation';
import { useDependencies } from '@/hooks/useDependencies';
import { useIsAddingPhoto, usePhotos } from '@/hooks/usePhotos';
import {
  useAddUnlistedSpecies,
  useRemoveUserSpecies,
  useStoreProvisionalSpecies,
} from '@/hooks/useSpeciesMutations';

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
  const confirmDiscard = useDiscardConfirmation();
  const hasPicture = usePhotos(id).length > 0;
  const isAddingPhoto = useIsAddingPhoto();
  const addSpecies = useAddUnlistedSpecies();
  const removeSpecies = useRemoveUserSpecies();
  const storeProvisionally = useStoreProvisionalSpecies();

  /** Android may kill the app while the camera is open. The name is then among My species. */
  async function storeNameForPicture(): Promise<boolean> {
    if (!form.validateName()) return false;
    return storeProvisionally.mutateAsync({ id, speciesName: form.name }).then(
      () => true,
      () => false,
    );
  }

  function saveSpecies(): void {
    if (!form.validateName()) return;
    const onSuccess = () => {
      onClose();
      onAdd(form.name);
    };
    addSpecies.mutate({ id, speciesName: form.name }, { onSuccess });
  }

  async function cancelForm(): Promise<void> {
    if ((form.isChanged || hasPicture) && !(await confirmDiscard())) return;
    if (!storeProvisionally.isIdle) removeSpecies.mutate(id);
    onClose();
  }

  return (
    <Sheet
      visible
      title={t('unlisted.title')}
      onClose={() => void cancelForm()}
      footer={
        <>
          {(addSpecies.isError || storeProvisionally.isError) && (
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
      <TextField
        label={t('unlisted.nameLabel')}
        hint={t('unlisted.nameHint')}
        autoCorrect={false}
        {...form.fieldProps}
      />
      <SpeciesPictureField userSpeciesId={id} onBeforeAdd={storeNameForPicture} />
    </Sheet>
  );
}

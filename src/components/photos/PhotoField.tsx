import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Field, useDialogs } from '@/components/base';
import type { Photo } from '@/domain/registration';
import { useAddPhoto, useDeletePhoto, usePhotos } from '@/hooks/usePhotos';
import type { PhotoSource } from '@/services/photos';

import { AddPhotoTile } from './AddPhotoTile';
import { PhotoStrip } from './PhotoStrip';
import { useCameraPermission } from './useCameraPermission';

interface PhotoFieldProps {
  /** The ID of whatever the photos belong to. Its row need not exist yet. */
  ownerRef: string;
  registrationId: string | null;
  maxCount: number;
  label?: string;
  /** Runs before the camera or the gallery opens. Resolving to false keeps it closed. */
  onBeforeAdd?: () => Promise<boolean> | void;
}

/** Each photo is stored as soon as it is taken, so the surrounding form holds no photo state. */
export function PhotoField({
  ownerRef,
  registrationId,
  maxCount,
  label,
  onBeforeAdd,
}: PhotoFieldProps): ReactElement {
  const { t } = useTranslation(['photos', 'common']);
  const { askConfirmation, showSaveFailure } = useDialogs();
  const photos = usePhotos(ownerRef);
  const addPhoto = useAddPhoto({ ownerRef, registrationId });
  const deletePhoto = useDeletePhoto();
  const requestCamera = useCameraPermission();
  // A ref, because the second press of a double tap can arrive before the tiles are disabled.
  const isSourceOpen = useRef(false);

  async function openSource(requestedSource: PhotoSource): Promise<void> {
    if (isSourceOpen.current) return;
    isSourceOpen.current = true;
    try {
      if ((await onBeforeAdd?.()) === false) return;
      const source = requestedSource === 'camera' ? await requestCamera() : requestedSource;
      // The field shows a failure through `addPhoto.isError`.
      if (source) await addPhoto.mutateAsync(source).catch(() => undefined);
    } finally {
      isSourceOpen.current = false;
    }
  }

  async function removePhoto(photo: Photo): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('remove.title'),
      message: t('remove.message'),
      confirmLabel: t('common:actions.remove'),
      destructive: true,
    });
    if (!isConfirmed) return;
    deletePhoto.mutate(photo.id, { onError: showSaveFailure });
  }

  return (
    <Field
      label={label ?? t('label', { count: maxCount })}
      hint={addPhoto.isPending ? t('saving') : undefined}
      error={addPhoto.isError ? t('saveFailed') : null}
    >
      <PhotoStrip photos={photos} onRemove={(photo) => void removePhoto(photo)}>
        {photos.length < maxCount && (
          <>
            <AddPhotoTile
              icon="camera-outline"
              label={t('camera')}
              busy={addPhoto.isPending && addPhoto.variables === 'camera'}
              disabled={addPhoto.isPending}
              onPress={() => void openSource('camera')}
            />
            <AddPhotoTile
              icon="image-outline"
              label={t('gallery')}
              busy={addPhoto.isPending && addPhoto.variables === 'gallery'}
              disabled={addPhoto.isPending}
              onPress={() => void openSource('gallery')}
            />
          </>
        )}
      </PhotoStrip>
    </Field>
  );
}

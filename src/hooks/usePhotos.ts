import { useIsMutating, useMutation, type UseMutationResult } from '@tanstack/react-query';

import { readPhotos, type PhotoOwner } from '@/database/photos';
import type { Photo } from '@/domain/registration';
import { addPhoto, deletePhoto, type PhotoSource } from '@/services/photos';

import { useDatabaseQuery } from './useDatabaseQuery';
import { useDependencies } from './useDependencies';

const ADD_PHOTO_KEY = ['addPhoto'];

export function usePhotos(ownerRef: string): Photo[] {
  const query = useDatabaseQuery({
    key: ['photos', ownerRef],
    topics: ['photos'],
    readData: (reader) => readPhotos(reader, ownerRef),
  });
  return query.data ?? [];
}

export function useAddPhoto(owner: PhotoOwner): UseMutationResult<void, Error, PhotoSource> {
  const dependencies = useDependencies();
  return useMutation({
    mutationKey: ADD_PHOTO_KEY,
    mutationFn: (source) => addPhoto(dependencies, owner, source),
  });
}

/** A form must not save meanwhile: its record could upload without the photo. */
export function useIsAddingPhoto(): boolean {
  return useIsMutating({ mutationKey: ADD_PHOTO_KEY }) > 0;
}

export function useDeletePhoto(): UseMutationResult<void, Error, string> {
  const dependencies = useDependencies();
  return useMutation({ mutationFn: (id) => deletePhoto(dependencies, id) });
}

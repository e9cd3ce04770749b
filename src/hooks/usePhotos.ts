import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { readPhotos, type PhotoOwner } from '@/database/photos';
import type { Photo } from '@/domain/registration';
import { addPhoto, deletePhoto, type PhotoSource } from '@/services/photos';

import { useDatabaseQuery } from './useDatabaseQuery';
import { useDependencies } from './useDependencies';

export function usePhotos(ownerRef: string): Photo[] {
  const query = useDatabaseQuery({
    key: ['photos', ownerRef],
    topics: ['photos'],
    read: (reader) => readPhotos(reader, ownerRef),
  });
  return query.data ?? [];
}

export function useAddPhoto(owner: PhotoOwner): UseMutationResult<void, Error, PhotoSource> {
  const dependencies = useDependencies();
  return useMutation({ mutationFn: (source) => addPhoto(dependencies, owner, source) });
}

export function useDeletePhoto(): UseMutationResult<void, Error, string> {
  const dependencies = useDependencies();
  return useMutation({ mutationFn: (id) => deletePhoto(dependencies, id) });
}

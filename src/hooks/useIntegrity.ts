import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';

import { readCorruptRegistrations } from '@/database/registrations/corruptRegistrations';
import type { IntegrityProblem } from '@/domain/integrity';
import type { Registration } from '@/domain/registration';
import {
  checkAllRegistrations,
  checkRegistrationIntegrity,
  discardCorruptCopy,
  findIntegrityProblems,
} from '@/services/integrity';
import { deletePhoto } from '@/services/photos';

import { useDatabaseQuery } from './useDatabaseQuery';
import { useDependencies } from './useDependencies';
import { useKeepAwake } from './useKeepAwake';

const MAX_LISTED_COUNT = 50;

/** Checks one registration or all, once per mount. The data is the number checked. */
export function useIntegrityCheck(registrationId: string | undefined): {
  query: UseQueryResult<number>;
  fraction: number;
} {
  const dependencies = useDependencies();
  const [fraction, setFraction] = useState(0);
  const query = useQuery({
    queryKey: ['integrityCheck', registrationId],
    gcTime: 0,
    queryFn: ({ signal }) =>
      registrationId
        ? checkRegistrationIntegrity(dependencies, registrationId).then(() => 1)
        : checkAllRegistrations(dependencies, { signal, onProgress: setFraction }),
  });
  useKeepAwake(query.isFetching);
  return { query, fraction };
}

export function useCorruptRegistrations(
  registrationId: string | undefined,
): UseQueryResult<Registration[]> {
  return useDatabaseQuery({
    key: ['corruptRegistrations', registrationId],
    topics: ['registrations', 'photos', 'species'],
    readData: (reader) => readCorruptRegistrations(reader, MAX_LISTED_COUNT, registrationId),
  });
}

export function useIntegrityProblems(registration: Registration): IntegrityProblem[] {
  const dependencies = useDependencies();
  const query = useQuery({
    queryKey: ['integrityProblems', registration],
    gcTime: 0,
    queryFn: () => findIntegrityProblems(dependencies, registration),
  });
  return query.data ?? [];
}

/** Deletes the row of a photo whose file is missing. The variable is the photo's ID. */
export function useDropMissingPhoto(
  registrationId: string,
): UseMutationResult<void, Error, string> {
  const dependencies = useDependencies();
  return useMutation({
    async mutationFn(photoId) {
      await deletePhoto(dependencies, photoId);
      await checkRegistrationIntegrity(dependencies, registrationId);
    },
  });
}

export function useDownloadAgain(): UseMutationResult<void, Error, string> {
  const dependencies = useDependencies();
  return useMutation({
    mutationFn: (id) => discardCorruptCopy(dependencies, id),
    onSuccess: () => void dependencies.sync.syncRegistrations(),
  });
}

import type { UseQueryResult } from '@tanstack/react-query';

import { readRegistration } from '@/database/registrations/readRegistrations';
import type { Registration } from '@/domain/registration';

import { useDatabaseQuery } from './useDatabaseQuery';

/** The data is null when the registration is not on this phone or belongs to another account. */
export function useRegistration(id: string): UseQueryResult<Registration | null> {
  return useDatabaseQuery({
    key: ['registration', id],
    topics: ['registrations', 'photos', 'projects', 'species'],
    readData: (reader) => readRegistration(reader, id),
  });
}

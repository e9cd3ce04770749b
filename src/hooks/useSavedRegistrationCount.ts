import type { UseQueryResult } from '@tanstack/react-query';

import { countSavedRegistrations } from '@/database/registrations/registrationChunks';

import { useDatabaseQuery } from './useDatabaseQuery';

export function useSavedRegistrationCount(): UseQueryResult<number> {
  return useDatabaseQuery({
    key: ['savedRegistrationCount'],
    topics: ['registrations'],
    readData: countSavedRegistrations,
  });
}

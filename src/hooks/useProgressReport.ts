import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import type { ProgressGroup } from '@/domain/monitoring/progressReport';
import { buildProgressReport } from '@/services/progressReport';

import { useDependencies } from './useDependencies';

/** `fraction` is how much of the running aggregation is done. */
export function useProgressReport(): { query: UseQueryResult<ProgressGroup[]>; fraction: number } {
  const dependencies = useDependencies();
  const [fraction, setFraction] = useState(0);
  const query = useQuery({
    queryKey: ['progressReport'],
    queryFn: ({ signal }) => buildProgressReport(dependencies, { signal, onProgress: setFraction }),
    meta: { topics: ['registrations', 'projects'] },
  });
  return { query, fraction };
}

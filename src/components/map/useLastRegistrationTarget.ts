import { useMemo } from 'react';

import { readLastRegistrationBounds } from '@/database/mapLookups';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

import { createSurroundingTarget, WORLD_TARGET } from './camera';
import type { CameraTarget } from './types';

const SURROUNDING_FACTOR = 3;

/** The newest registration, or the world when there is none. Null while that is being read. */
export function useLastRegistrationTarget(): CameraTarget | null {
  const { data: bounds, isPending } = useDatabaseQuery({
    key: ['lastRegistrationBounds'],
    topics: ['registrations'],
    read: readLastRegistrationBounds,
  });

  return useMemo(() => {
    if (isPending) return null;
    return bounds ? createSurroundingTarget(bounds, SURROUNDING_FACTOR) : WORLD_TARGET;
  }, [bounds, isPending]);
}

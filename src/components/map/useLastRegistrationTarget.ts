import { useMemo } from 'react';

import { useLastRegistrationBounds } from '@/hooks/useMapQueries';

import { createSurroundingTarget, NEIGHBORHOOD_ZOOM, WORLD_TARGET } from './camera';
import type { CameraTarget } from './types';

const SURROUNDING_FACTOR = 3;

/** The newest registration, or the world when there is none. Null while that is being read. */
export function useLastRegistrationTarget(): CameraTarget | null {
  const { data: bounds, isPending } = useLastRegistrationBounds();

  return useMemo(() => {
    if (isPending) return null;
    if (!bounds) return WORLD_TARGET;
    const isPoint = bounds.west === bounds.east;
    return isPoint
      ? { center: [bounds.west, bounds.south], zoom: NEIGHBORHOOD_ZOOM }
      : createSurroundingTarget(bounds, SURROUNDING_FACTOR);
  }, [bounds, isPending]);
}

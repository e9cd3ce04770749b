import { useMemo, useState } from 'react';

import { calculateBoundaryBounds, calculateDistanceM } from '@common/geometry.ts';
import type { Boundary, Position } from '@common/types.ts';

import { WORLD_TARGET } from '@/components/map/camera';
import type { CameraTarget } from '@/components/map/types';
import { useLastRegistrationTarget } from '@/components/map/useLastRegistrationTarget';
import type { LocationFix } from '@/device/types';

const POINT_ZOOM = 18;
/** Smaller movements leave the camera alone, so that GPS noise does not undo the user's zoom. */
const FOLLOW_DISTANCE_M = 30;

/** Shows the user or the stored point; without either, the site or the last registration. */
export function usePointCamera(
  storedPoint: Position | null,
  fix: LocationFix | null,
  boundary: Boundary | null | undefined,
): { cameraTarget: CameraTarget; focusPoint: (point: Position) => void } {
  const lastRegistrationTarget = useLastRegistrationTarget();
  const [center, setCenter] = useState(storedPoint);
  if (fix && (!center || calculateDistanceM(center, fix.point) > FOLLOW_DISTANCE_M)) {
    setCenter(fix.point);
  }

  const ownTarget = useMemo<CameraTarget | null>(() => {
    if (center) return { center, zoom: POINT_ZOOM };
    return boundary ? { bounds: calculateBoundaryBounds(boundary) } : null;
  }, [center, boundary]);

  return {
    cameraTarget: ownTarget ?? lastRegistrationTarget ?? WORLD_TARGET,
    focusPoint: setCenter,
  };
}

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

interface PointCamera {
  cameraTarget: CameraTarget;
  focusPoint: (point: Position) => void;
  setTarget: (target: CameraTarget) => void;
}

/** Shows the user or the stored point; without either, the site or the last registration. */
export function usePointCamera(
  storedPoint: Position | null,
  fix: LocationFix | null,
  boundary: Boundary | null | undefined,
): PointCamera {
  const lastRegistrationTarget = useLastRegistrationTarget();
  const [center, setCenter] = useState(storedPoint);
  const [chosenTarget, setTarget] = useState<CameraTarget | null>(null);
  if (fix && (!center || calculateDistanceM(center, fix.point) > FOLLOW_DISTANCE_M)) {
    setCenter(fix.point);
  }

  const ownTarget = useMemo<CameraTarget | null>(() => {
    if (center) return { center, zoom: POINT_ZOOM };
    return boundary ? { bounds: calculateBoundaryBounds(boundary) } : null;
  }, [center, boundary]);

  return {
    cameraTarget: chosenTarget ?? ownTarget ?? lastRegistrationTarget ?? WORLD_TARGET,
    focusPoint: (point) => setTarget({ center: point, zoom: POINT_ZOOM }),
    setTarget,
  };
}

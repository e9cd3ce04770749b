import { useState } from 'react';

import type { Position } from '@common/types.ts';

import { NEIGHBORHOOD_ZOOM } from '@/components/map/camera';
import type { CameraTarget } from '@/components/map/types';
import { useLastRegistrationTarget } from '@/components/map/useLastRegistrationTarget';

interface HomeCamera {
  /** Null until the last registration has been read. */
  target: CameraTarget | null;
  setTarget: (target: CameraTarget) => void;
  /** Stops the first fix from moving a map that the user has already touched. */
  keepTarget: () => void;
}

/** Starts at the last registration or the world, and moves to the user at the first fix. */
export function useHomeCamera(userPoint: Position | undefined): HomeCamera {
  const lastRegistrationTarget = useLastRegistrationTarget();
  const [chosenTarget, setTarget] = useState<CameraTarget | null>(null);
  if (!chosenTarget && userPoint) setTarget({ center: userPoint, zoom: NEIGHBORHOOD_ZOOM });

  const target = chosenTarget ?? lastRegistrationTarget;
  return { target, setTarget, keepTarget: () => setTarget(target) };
}

import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { DEFAULT_POINT } from '../../test/fakes/location';
import type { PreviewControls } from './types';

const WALK_STEP_DEGREES = 0.00003;
const WALK_TURN_RADIANS = (2 * Math.PI) / 60;

export const useControls = create<PreviewControls>()(
  persist(
    (): PreviewControls => ({
      point: DEFAULT_POINT,
      accuracyM: 5,
      hasSignal: true,
      isWalking: false,
      locationAccess: 'undetermined',
      cameraAccess: 'undetermined',
      connectionType: 'wifi',
      isDiskFull: false,
      ...window.previewOptions?.initialControls,
    }),
    { name: 'previewControls' },
  ),
);

/** While `isWalking` is set, moves about 3 m a second, around a circle that takes one minute. */
export function startWalkSimulation(): void {
  let headingRadians = 0;
  setInterval(() => {
    const { isWalking, point } = useControls.getState();
    if (!isWalking) return;
    headingRadians += WALK_TURN_RADIANS;
    useControls.setState({
      point: [
        point[0] + WALK_STEP_DEGREES * Math.sin(headingRadians),
        point[1] + WALK_STEP_DEGREES * Math.cos(headingRadians),
      ],
    });
  }, 1000);
}

import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { DEMO_PROJECT_PLANS } from '../demo/demoProjects';
import { offsetPosition } from '../demo/shapes';
import type { PreviewControls } from './types';

const WALK_STEP_DEGREES = 0.00003;
const WALK_TURN_RADIANS = (2 * Math.PI) / 60;

const demoProject = DEMO_PROJECT_PLANS[0]!;
const DEMO_SITE_CENTER = offsetPosition(demoProject.center, ...demoProject.sites[0]!.offsetM);

export const useControls = create<PreviewControls>()(
  persist(
    (): PreviewControls => ({
      point: DEMO_SITE_CENTER,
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

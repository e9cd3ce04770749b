import { useState } from 'react';

import { calculateBoundaryBounds, calculateBounds } from '@common/geometry.ts';
import type { Position, Ring } from '@common/types.ts';

import { createSurroundingTarget, WORLD_TARGET } from '@/components/map/camera';
import { createProjection, projectToScreen } from '@/components/map/projection';
import type { CameraTarget, MapViewport } from '@/components/map/types';
import { useLastRegistrationTarget } from '@/components/map/useLastRegistrationTarget';
import type { SampleTreePoint } from '@/domain/outline/outline';
import type { Site } from '@/domain/project';

export interface OutlineCamera {
  target: CameraTarget;
  viewport: MapViewport | null;
  setViewport: (viewport: MapViewport) => void;
  setTarget: (target: CameraTarget) => void;
  centerOn: (point: Position) => void;
  /** Fits the outline and `point`. */
  showWithOutline: (point?: Position) => void;
  isInView: (point: Position) => boolean;
}

/** Keeps the vertices clear of the map's buttons, and leaves a margin to walk into. */
const FIT_SIZE_FACTOR = 1.6;
/** Fractions of the view. They must stay within the margin of a fit, or following stops. */
const EDGE_MARGIN = { x: 0.06, y: 0.18 };

/** What to show while there is no vertex. */
interface Landmarks {
  site?: Site | null;
  sampleTrees: SampleTreePoint[];
}

function getInitialTarget(vertices: Ring, { site, sampleTrees }: Landmarks): CameraTarget | null {
  const points = vertices.length > 0 ? vertices : sampleTrees.map((tree) => tree.point);
  if (points.length > 0) {
    return createSurroundingTarget(calculateBounds(points), FIT_SIZE_FACTOR);
  }
  return site ? { bounds: calculateBoundaryBounds(site.boundary) } : null;
}

/** True in the middle of the map, clear of the header, the buttons and the panel. */
function isNearCenter(viewport: MapViewport, point: Position): boolean {
  const { width, height } = viewport.size;
  const { x, y } = projectToScreen(createProjection(viewport, viewport.size), point);
  return (
    Math.min(x, width - x) >= width * EDGE_MARGIN.x &&
    Math.min(y, height - y) >= height * EDGE_MARGIN.y
  );
}

/** Follows a user who walks out of view, but not after they have panned away from themselves. */
export function useOutlineCamera(
  vertices: Ring,
  userPoint: Position | undefined,
  landmarks: Landmarks,
): OutlineCamera {
  const [target, setTarget] = useState(() => getInitialTarget(vertices, landmarks));
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const [previousUserPoint, setPreviousUserPoint] = useState<Position>();
  const lastRegistrationTarget = useLastRegistrationTarget();

  const isInView = (point: Position): boolean => viewport !== null && isNearCenter(viewport, point);

  function showWithOutline(point?: Position): void {
    const points = point ? [...vertices, point] : vertices;
    if (points.length === 0) return;
    setTarget(createSurroundingTarget(calculateBounds(points), FIT_SIZE_FACTOR));
  }

  if (!target && lastRegistrationTarget) setTarget(lastRegistrationTarget);
  if (userPoint && userPoint !== previousUserPoint) {
    setPreviousUserPoint(userPoint);
    const hasLeftView = !previousUserPoint || (isInView(previousUserPoint) && !isInView(userPoint));
    if (hasLeftView) showWithOutline(userPoint);
  }

  return {
    target: target ?? WORLD_TARGET,
    viewport,
    setViewport,
    setTarget,
    centerOn: (point) => setTarget({ center: point, zoom: viewport?.zoom }),
    showWithOutline,
    isInView,
  };
}

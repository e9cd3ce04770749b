import { useState } from 'react';

import { calculateBoundaryBounds, calculateBounds } from '@common/geometry.ts';
import type { Position, Ring } from '@common/types.ts';

import { createFitTarget, WORLD_TARGET } from '@/components/map/camera';
import { createProjection, projectToScreen } from '@/components/map/projection';
import type { CameraTarget, MapViewport } from '@/components/map/types';
import { useLastRegistrationTarget } from '@/components/map/useLastRegistrationTarget';
import type { SampleTreePoint } from '@/domain/outline/outline';
import type { Site } from '@/domain/project';

import type { OutlineEditor } from './useOutlineEditor';

export interface OutlineCamera {
  target: CameraTarget;
  viewport: MapViewport | null;
  handleViewportChange: (viewport: MapViewport) => void;
  setTarget: (target: CameraTarget) => void;
  centerOn: (point: Position) => void;
  /** Fits the outline and `point`. */
  showWithOutline: (point?: Position) => void;
  isInView: (point: Position) => boolean;
}

/** Less than the margin of `createFitTarget`, so that a walker has some distance until the next fit. */
const VIEW_MARGIN = { x: 68, y: 20 };

/** What to show while there is no vertex. */
interface Landmarks {
  site?: Site | null;
  sampleTrees: SampleTreePoint[];
}

function getInitialTarget(vertices: Ring, { site, sampleTrees }: Landmarks): CameraTarget | null {
  const points = vertices.length > 0 ? vertices : sampleTrees.map((tree) => tree.point);
  if (points.length > 0) return createFitTarget(calculateBounds(points));
  return site ? { bounds: calculateBoundaryBounds(site.boundary) } : null;
}

/** True in the middle of the map, clear of the header, the buttons and the panel. */
function isNearCenter(viewport: MapViewport, point: Position): boolean {
  const { width, height } = viewport.size;
  const { x, y } = projectToScreen(createProjection(viewport, viewport.size), point);
  return Math.min(x, width - x) >= VIEW_MARGIN.x && Math.min(y, height - y) >= VIEW_MARGIN.y;
}

/**
 * Keeps the selected vertex in view. Follows a user who walks out of view, but not after they have
 * panned away from themselves.
 */
export function useOutlineCamera(
  { vertices, selectedIndex }: OutlineEditor,
  userPoint: Position | undefined,
  landmarks: Landmarks,
): OutlineCamera {
  const [target, setTarget] = useState(() => getInitialTarget(vertices, landmarks));
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const [previousUserPoint, setPreviousUserPoint] = useState<Position>();
  const [previousSelectionKey, setPreviousSelectionKey] = useState<string>();
  const lastRegistrationTarget = useLastRegistrationTarget();

  const isInView = (point: Position): boolean => viewport !== null && isNearCenter(viewport, point);

  function showWithOutline(point?: Position): void {
    const points = point ? [...vertices, point] : vertices;
    if (points.length > 0) setTarget(createFitTarget(calculateBounds(points)));
  }

  function centerOn(point: Position): void {
    setTarget({ center: point, zoom: viewport?.zoom });
  }

  function handleViewportChange(next: MapViewport): void {
    setViewport(next);
    // A panel that grows over the user would otherwise end the following, as a pan does.
    const hasShrunk = viewport !== null && next.size.height < viewport.size.height;
    const isUserCovered = userPoint && isInView(userPoint) && !isNearCenter(next, userPoint);
    if (hasShrunk && isUserCovered && selectedIndex === null) showWithOutline(userPoint);
  }

  if (!target && lastRegistrationTarget) setTarget(lastRegistrationTarget);
  if (userPoint && userPoint !== previousUserPoint) {
    setPreviousUserPoint(userPoint);
    const hasLeftView = !previousUserPoint || (isInView(previousUserPoint) && !isInView(userPoint));
    if (hasLeftView) showWithOutline(userPoint);
  }
  // The selected vertex's panel is taller, and can cover the vertex once it is laid out.
  const selectionKey = `${selectedIndex}/${viewport?.size.height}`;
  if (selectionKey !== previousSelectionKey) {
    setPreviousSelectionKey(selectionKey);
    const selectedVertex = selectedIndex === null ? undefined : vertices[selectedIndex];
    if (selectedVertex && !isInView(selectedVertex)) centerOn(selectedVertex);
  }

  return {
    target: target ?? WORLD_TARGET,
    viewport,
    handleViewportChange,
    setTarget,
    centerOn,
    showWithOutline,
    isInView,
  };
}

import clamp from 'lodash/clamp';

import type { Bounds, Position } from '@common/types.ts';

import {
  getPlaneMidpoint,
  getWorldSize,
  MAX_ZOOM,
  MIN_ZOOM,
  projectToWorld,
  unprojectFromWorld,
  type PlanePoint,
} from '@/domain/map/mercator';

import { unprojectFromScreen, type Projection } from './projection';
import type {
  BoundsTarget,
  CameraTarget,
  MapCamera,
  MapPadding,
  MapSize,
  MapViewport,
} from './types';

export const NO_PADDING: MapPadding = { top: 0, right: 0, bottom: 0, left: 0 };
export const WORLD_TARGET: CameraTarget = { center: [15, 10], zoom: MIN_ZOOM };

export const NEIGHBORHOOD_ZOOM = 16;

const DEFAULT_ZOOM = 18;
const MIN_SPAN_DEGREES = 0.0008;
const DEFAULT_FIT_MARGIN = { x: 28, y: 28 };
/** A button column ends 64 points from its edge, and a symbol's radius is up to 23. */
const BUTTON_FIT_MARGIN = { x: 88, y: 40 };
const MIN_FIT_LENGTH = 48;
/** A square of the largest allowed area, 10 km wide, still fits a small phone at this zoom. */
const MIN_PLACING_ZOOM = 12;
const TAP_ZOOM_CHANGE = 3;

/** A target that shows `bounds` with its surroundings: `factor` times its size, at least 90 m. */
export function createSurroundingTarget(bounds: Bounds, factor: number): BoundsTarget {
  const { west, south, east, north } = bounds;
  const getMargin = (span: number): number =>
    (Math.max(span * factor, MIN_SPAN_DEGREES) - span) / 2;
  const x = getMargin(east - west);
  const y = getMargin(north - south);
  return { bounds: { west: west - x, south: south - y, east: east + x, north: north + y } };
}

/** A target that leaves the symbols on the edges of `bounds` clear of the map's buttons. */
export function createFitTarget(bounds: Bounds): CameraTarget {
  return { ...createSurroundingTarget(bounds, 1), margin: BUTTON_FIT_MARGIN };
}

export function getPaddedSize({ width, height }: MapSize, padding: MapPadding): MapSize {
  return {
    width: width - padding.left - padding.right,
    height: height - padding.top - padding.bottom,
  };
}

/** The middle of the area that no floating panel covers. */
export function getPaddedCenter(size: MapSize, padding: MapPadding): PlanePoint {
  return {
    x: (size.width + padding.left - padding.right) / 2,
    y: (size.height + padding.top - padding.bottom) / 2,
  };
}

/** The camera that shows `position` at the screen point `anchor`. */
export function createAnchoredCamera(
  position: Position,
  anchor: PlanePoint,
  requestedZoom: number,
  size: MapSize,
): MapCamera {
  const zoom = clamp(requestedZoom, MIN_ZOOM, MAX_ZOOM);
  const worldSize = getWorldSize(zoom);
  const { x, y } = projectToWorld(position);
  const center = unprojectFromWorld({
    x: x - (anchor.x - size.width / 2) / worldSize,
    y: y - (anchor.y - size.height / 2) / worldSize,
  });
  return { center, zoom };
}

/** Moves the map's content by `deltaX` and `deltaY` screen points. */
export function panCamera(projection: Projection, deltaX: number, deltaY: number): MapCamera {
  const { camera, size } = projection;
  const screenPoint = { x: size.width / 2 - deltaX, y: size.height / 2 - deltaY };
  return { center: unprojectFromScreen(projection, screenPoint), zoom: camera.zoom };
}

/** Zooms by `zoomChange` levels while the position under `anchor` stays in place. */
export function zoomCamera(
  projection: Projection,
  anchor: PlanePoint,
  zoomChange: number,
): MapCamera {
  const position = unprojectFromScreen(projection, anchor);
  const zoom = projection.camera.zoom + zoomChange;
  return createAnchoredCamera(position, anchor, zoom, projection.size);
}

function fitBounds(
  { bounds, margin = DEFAULT_FIT_MARGIN }: BoundsTarget,
  size: MapSize,
  padding: MapPadding,
): MapCamera {
  const northWest = projectToWorld([bounds.west, bounds.north]);
  const southEast = projectToWorld([bounds.east, bounds.south]);
  const { width, height } = getPaddedSize(size, padding);
  const worldSize = Math.min(
    Math.max(width - 2 * margin.x, MIN_FIT_LENGTH) / (southEast.x - northWest.x),
    Math.max(height - 2 * margin.y, MIN_FIT_LENGTH) / (southEast.y - northWest.y),
  );
  return {
    center: unprojectFromWorld(getPlaneMidpoint(northWest, southEast)),
    zoom: Math.log2(worldSize / getWorldSize(0)),
  };
}

export function resolveCameraTarget(
  target: CameraTarget,
  size: MapSize,
  padding: MapPadding,
): MapCamera {
  const { center, zoom = DEFAULT_ZOOM } =
    'bounds' in target ? fitBounds(target, size, padding) : target;
  return createAnchoredCamera(center, getPaddedCenter(size, padding), zoom, size);
}

export function getViewport(projection: Projection, padding: MapPadding): MapViewport {
  const { camera, size, worldSize } = projection;
  const [west, north] = unprojectFromScreen(projection, { x: 0, y: 0 });
  const [, south] = unprojectFromScreen(projection, { x: 0, y: size.height });
  return {
    center: unprojectFromScreen(projection, getPaddedCenter(size, padding)),
    zoom: camera.zoom,
    size: getPaddedSize(size, padding),
    bounds: { west, south, east: west + Math.min(size.width / worldSize, 1) * 360, north },
  };
}

/** True when a fingertip covers kilometers, so that a tap cannot mean a position. */
export function isTooFarOut(viewport: MapViewport | null): boolean {
  return viewport !== null && viewport.zoom < MIN_PLACING_ZOOM;
}

/** Where a tap on `point` moves the camera, or null when the tap can place something. */
export function findZoomInTarget(
  viewport: MapViewport | null,
  point: Position,
): CameraTarget | null {
  if (!viewport || !isTooFarOut(viewport)) return null;
  return { center: point, zoom: viewport.zoom + TAP_ZOOM_CHANGE };
}

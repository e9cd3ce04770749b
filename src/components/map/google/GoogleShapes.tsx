import { memo, type ReactElement } from 'react';
import { Polygon, Polyline } from 'react-native-maps';

import { listBoundaryPolygons } from '@common/geometry.ts';
import { MIN_VERTEX_COUNT } from '@common/limits.ts';
import type { Position, Ring } from '@common/types.ts';

import { useTheme } from '@/styles';

import { getBoundaryPaint, getOutlinePaint, getShapePaint, type Paint } from '../paints';
import type { MapBoundary, MapShape } from '../types';
import { convertToLatLng } from './coordinates';

interface GooglePolygonProps extends Paint {
  testID?: string;
  ring: Position[];
  holes?: Position[][];
  zIndex: number;
}

const Z_INDEXES = { boundary: 1, shape: 2, outline: 3 };

/** Changes whenever a vertex does, and survives reading the same ring from the database again. */
function getGeometryVersion(ring: Position[]): number {
  return ring.reduce((sum, [x, y], index) => sum + (index + 1) * (x + Math.PI * y), 0);
}

/**
 * Android keeps a polygon's first options when it reattaches the map, so a change remounts it.
 * A polygon of under 3 vertices can crash iOS.
 */
function GooglePolygon({ ring, holes, ...props }: GooglePolygonProps): ReactElement | null {
  if (ring.length < MIN_VERTEX_COUNT) return null;
  return (
    <Polygon
      key={`${getGeometryVersion(ring)}/${props.strokeColor}/${props.strokeWidth}`}
      {...props}
      coordinates={ring.map(convertToLatLng)}
      holes={holes?.map((hole) => hole.map(convertToLatLng))}
      tappable={false}
    />
  );
}

/** Always solid: iOS measures dashes in meters, so a long line would have millions of them. */
export function GoogleLine({
  points,
  paint,
}: {
  points: Position[];
  paint: Paint;
}): ReactElement | null {
  if (points.length < 2) return null;
  return (
    <Polyline
      coordinates={points.map(convertToLatLng)}
      strokeColor={paint.strokeColor}
      strokeWidth={paint.strokeWidth}
      zIndex={Z_INDEXES.outline}
    />
  );
}

/** Memoized one by one, so that a pan does not send every vertex to the native map again. */
export const GoogleBoundary = memo(function GoogleBoundary({
  id,
  kind,
  boundary,
}: MapBoundary): ReactElement[] {
  const paint = getBoundaryPaint(useTheme(), kind);
  return listBoundaryPolygons(boundary).map(([ring = [], ...holes], index) => (
    <GooglePolygon
      key={index}
      testID={`boundary-${id}`}
      ring={ring}
      holes={holes}
      zIndex={Z_INDEXES.boundary}
      {...paint}
    />
  ));
});

export const GoogleShape = memo(function GoogleShape({ id, ring, status }: MapShape): ReactElement {
  const paint = getShapePaint(useTheme(), status);
  return <GooglePolygon testID={`shape-${id}`} ring={ring} zIndex={Z_INDEXES.shape} {...paint} />;
});

export const GoogleOutline = memo(function GoogleOutline({
  vertices,
  isClosed,
}: {
  vertices: Ring;
  isClosed: boolean;
}): ReactElement {
  const paint = getOutlinePaint(useTheme());
  return (
    <>
      <GooglePolygon
        ring={vertices}
        zIndex={Z_INDEXES.outline}
        {...paint}
        strokeWidth={isClosed ? paint.strokeWidth : 0}
      />
      {!isClosed && <GoogleLine points={vertices} paint={paint} />}
    </>
  );
});

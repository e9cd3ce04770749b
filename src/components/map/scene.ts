import { isValidPosition } from '@common/coordinates.ts';
import { calculateBounds, getBoundsCenter, listBoundaryPolygons } from '@common/geometry.ts';
import { MIN_VERTEX_COUNT } from '@common/limits.ts';
import type { Position } from '@common/types.ts';

import { MAX_FEATURE_COUNT, type PlanePoint } from '@/domain/map/mercator';

import { selectHandles, type HandleOptions } from './handles';
import { isNearScreen, projectToScreen, type Projection } from './projection';
import { getRingScreenBox, isRingVisible } from './screenRings';
import type { MapBoundary, MapProps, MapShape, MapTarget, MarkerKind } from './types';

/** Everything that decides how a symbol looks. */
export type SymbolAppearance =
  | { type: 'label'; text: string }
  | { type: 'marker'; kind: MarkerKind }
  | { type: 'cluster'; count: number }
  | { type: 'midpoint' }
  | { type: 'vertex'; number: number; isNumbered: boolean; isSelected: boolean }
  | { type: 'problem' }
  | { type: 'user' };

/** Something of a fixed screen size that is drawn at a position. */
export interface PointSymbol {
  key: string;
  point: Position;
  appearance: SymbolAppearance;
  target?: MapTarget;
}

export interface PlacedSymbol extends PointSymbol {
  screenPoint: PlanePoint;
}

/** What a map draws at one camera, apart from the user's position. */
export interface MapScene {
  projection: Projection;
  boundaries: MapBoundary[];
  shapes: MapShape[];
  /** In drawing order: the last one is on top. */
  symbols: PlacedSymbol[];
}

export type SceneContent = HandleOptions &
  Pick<MapProps, 'boundaries' | 'shapes' | 'markers' | 'clusters' | 'problemPoint'>;

/** A boundary that is narrower on screen, in points, is too narrow for its name. */
const MIN_LABELED_WIDTH = 110;
const MAX_NUMBERED_VERTEX_COUNT = 99;

/** Damaged geometry can crash the native map. */
function isDrawable({ ring }: MapShape): boolean {
  return ring.length >= MIN_VERTEX_COUNT && ring.every(isValidPosition);
}

function createLabels(projection: Projection, { id, name, boundary }: MapBoundary): PointSymbol[] {
  const ring = listBoundaryPolygons(boundary)
    .map(([outerRing = []]) => outerRing)
    .find((outerRing) => {
      const [min, max] = getRingScreenBox(projection, outerRing);
      return max.x - min.x >= MIN_LABELED_WIDTH;
    });
  if (!name || !ring) return [];
  const bounds = calculateBounds(ring);
  const point: Position = [getBoundsCenter(bounds)[0], bounds.north];
  return [{ key: `label-${id}`, point, appearance: { type: 'label', text: name } }];
}

function createHandleSymbols(projection: Projection, options: HandleOptions): PointSymbol[] {
  const { vertices, midpoints } = selectHandles(projection, options);
  const isNumbered = options.vertices.length <= MAX_NUMBERED_VERTEX_COUNT;
  return [
    ...midpoints.map<PointSymbol>(({ index, point }) => ({
      key: `midpoint-${index}`,
      point,
      appearance: { type: 'midpoint' },
      target: { type: 'midpoint', edgeIndex: index, point },
    })),
    ...vertices.map<PointSymbol>(({ index, point }) => ({
      key: `vertex-${index}`,
      point,
      appearance: {
        type: 'vertex',
        number: index + 1,
        isNumbered,
        isSelected: index === options.selectedIndex,
      },
      target: { type: 'vertex', vertexIndex: index },
    })),
  ];
}

function placeSymbols(projection: Projection, symbols: PointSymbol[]): PlacedSymbol[] {
  return symbols
    .filter((symbol) => isValidPosition(symbol.point))
    .map((symbol) => ({ ...symbol, screenPoint: projectToScreen(projection, symbol.point) }))
    .filter((symbol) => isNearScreen(projection, symbol.screenPoint))
    .slice(0, MAX_FEATURE_COUNT);
}

export function createScene(projection: Projection, content: SceneContent): MapScene {
  const { shapes = [], markers = [], clusters = [], problemPoint } = content;
  const boundaries = (content.boundaries ?? []).filter(({ boundary }) =>
    listBoundaryPolygons(boundary).some(([ring = []]) => isRingVisible(projection, ring)),
  );
  const layers: PointSymbol[][] = [
    boundaries.flatMap((boundary) => createLabels(projection, boundary)),
    markers.map(({ id, point, kind }) => ({
      key: `marker-${id}`,
      point,
      appearance: { type: 'marker', kind },
      target: { type: 'marker', id },
    })),
    clusters.map(({ id, point, count }) => ({
      key: `cluster-${id}`,
      point,
      appearance: { type: 'cluster', count },
      target: { type: 'cluster', id },
    })),
    createHandleSymbols(projection, content),
    problemPoint ? [{ key: 'problem', point: problemPoint, appearance: { type: 'problem' } }] : [],
  ];
  return {
    projection,
    boundaries,
    shapes: shapes.filter(isDrawable),
    symbols: layers.flatMap((symbols) => placeSymbols(projection, symbols)),
  };
}

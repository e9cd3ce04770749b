import type { Boundary, Bounds, Position, Ring } from '@common/types.ts';

import type { PlanePoint } from '@/domain/map/mercator';
import type { RegistrationStatus } from '@/domain/registration';

/** `zoom` is the Web Mercator level: the world is 256 * 2^zoom points wide. */
export interface MapCamera {
  center: Position;
  zoom: number;
}

export interface MapSize {
  width: number;
  height: number;
}

/** The points at each edge of the map that floating panels cover. */
export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** `center` and `size` describe the area inside the padding; `bounds` covers the whole map. */
export interface MapViewport extends MapCamera {
  size: MapSize;
  bounds: Bounds;
}

/** The map moves whenever it receives a different object. `zoom` defaults to street level. */
export type CameraTarget = BoundsTarget | { center: Position; zoom?: number };

export interface BoundsTarget {
  bounds: Bounds;
  /** The points to leave free on each side of `bounds`, inside the padding. */
  margin?: PlanePoint;
}

export interface MapShape {
  id: string;
  ring: Ring;
  status: RegistrationStatus | 'new';
}

export interface MapBoundary {
  id: string;
  kind: 'project' | 'site';
  name?: string;
  boundary: Boundary;
}

/** A registration's status, `new` while it is entered, a tree's state, or a suggested position. */
export type MarkerKind = RegistrationStatus | 'new' | 'alive' | 'dead' | 'suggested';

export interface MapMarker {
  id: string;
  point: Position;
  kind: MarkerKind;
}

export interface MapCluster {
  id: string;
  point: Position;
  count: number;
}

export interface UserPosition {
  point: Position;
  accuracyM: number | null;
}

/** The polygon that is being captured or edited. */
export interface EditableRing {
  vertices: Ring;
  /** An open ring draws its closing edge as a thin guide line. */
  isClosed: boolean;
  selectedIndex: number | null;
  /** Draws a handle in the middle of each edge that is long enough on screen. */
  hasMidpoints: boolean;
  /** Makes the vertices draggable. Called once per drag, when the vertex is released. */
  onVertexMove?: (vertexIndex: number, point: Position) => void;
}

/** What a press hit. `edgeIndex` is the index of the edge's first vertex. */
export type MapTarget =
  | { type: 'vertex'; vertexIndex: number }
  | { type: 'midpoint'; edgeIndex: number; point: Position }
  | { type: 'cluster' | 'marker' | 'shape'; id: string };

export interface MapPress {
  point: Position;
  /** Everything under the finger: the symbols, nearest first, then the shapes, topmost first. */
  targets: MapTarget[];
}

/** The contract that GoogleMap and GridMap both implement. Keep array identities stable. */
export interface MapProps {
  cameraTarget: CameraTarget;
  accessibilityLabel: string;
  padding?: MapPadding;
  boundaries?: MapBoundary[];
  shapes?: MapShape[];
  markers?: MapMarker[];
  clusters?: MapCluster[];
  editableRing?: EditableRing;
  userPosition?: UserPosition | null;
  /** Marks where a rule is broken, such as the crossing of two edges. */
  problemPoint?: Position | null;
  /** False ignores every touch, so that the map can sit in a scrolling page. Defaults to true. */
  isInteractive?: boolean;
  onPress?: (press: MapPress) => void;
  /** Called after the first layout, and whenever the camera stops moving. */
  onViewportChange?: (viewport: MapViewport) => void;
}

export interface GoogleMapProps extends MapProps {
  layer: 'standard' | 'satellite';
  onReady: () => void;
}

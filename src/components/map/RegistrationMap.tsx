import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isValidPosition } from '@common/coordinates.ts';
import { calculateBounds } from '@common/geometry.ts';
import type { Position, Ring } from '@common/types.ts';

import { WORLD_TARGET } from './camera';
import { MapCanvas } from './MapCanvas';
import type { CameraTarget, MapMarker, MapPadding, MapShape } from './types';

interface RegistrationMapProps {
  point: Position | null;
  polygon: Ring | null;
  /** The sample trees. A single tree is drawn at `point` instead. */
  trees?: { id: string; point: Position; isAlive: boolean }[];
  status: MapShape['status'];
  padding?: MapPadding;
}

const SHAPE_ID = 'registration';

function getCameraTarget(point: Position | null, polygon: Ring | null): CameraTarget {
  const vertices = polygon?.filter(isValidPosition) ?? [];
  if (vertices.length > 0) return { bounds: calculateBounds(vertices) };
  return isValidPosition(point) ? { center: point } : WORLD_TARGET;
}

/** A read-only map of one registration, which fills its parent. */
export function RegistrationMap({
  point,
  polygon,
  trees,
  status,
  padding,
}: RegistrationMapProps): ReactElement {
  const { t } = useTranslation('map');
  const cameraTarget = useMemo(() => getCameraTarget(point, polygon), [point, polygon]);
  const shapes = useMemo(
    () => (polygon ? [{ id: SHAPE_ID, ring: polygon, status }] : []),
    [polygon, status],
  );
  const markers = useMemo<MapMarker[]>(() => {
    if (point) return [{ id: SHAPE_ID, point, kind: status }];
    return (trees ?? []).map((tree) => ({ ...tree, kind: tree.isAlive ? 'alive' : 'dead' }));
  }, [point, trees, status]);

  return (
    <MapCanvas
      accessibilityLabel={t('registrationMap')}
      cameraTarget={cameraTarget}
      padding={padding}
      shapes={shapes}
      markers={markers}
      isInteractive={false}
    />
  );
}

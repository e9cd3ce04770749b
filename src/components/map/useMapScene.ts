import { useMemo } from 'react';

import type { Projection } from './projection';
import { createScene, type MapScene } from './scene';
import type { MapProps } from './types';

/** The scene keeps its identity across a GPS update, so the memoized layers are not redrawn. */
export function useMapScene(props: MapProps, projection: Projection): MapScene {
  const { boundaries, shapes, markers, clusters, problemPoint } = props;
  const { vertices, selectedIndex = null, hasMidpoints = false } = props.editableRing ?? {};

  return useMemo(
    () =>
      createScene(projection, {
        boundaries,
        shapes,
        markers,
        clusters,
        problemPoint,
        vertices: vertices ?? [],
        selectedIndex,
        hasMidpoints,
      }),
    [
      projection,
      boundaries,
      shapes,
      markers,
      clusters,
      problemPoint,
      vertices,
      selectedIndex,
      hasMidpoints,
    ],
  );
}

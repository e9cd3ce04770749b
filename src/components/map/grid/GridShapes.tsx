import { memo, useMemo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { listBoundaryPolygons } from '@common/geometry.ts';
import type { Ring } from '@common/types.ts';

import { useTheme } from '@/styles';

import { getBoundaryPaint, getOutlinePaint, getShapePaint } from '../paints';
import type { Projection } from '../projection';
import type { MapScene } from '../scene';
import { getCountryRings, MAX_COUNTRY_ZOOM } from './countries';
import { GridSurface, PaintedPath } from './GridSurface';
import { createAreaPath, createGridPath, createLinePath } from './svgPaths';

interface GridShapesProps {
  scene: MapScene;
  vertices?: Ring;
  isClosed?: boolean;
}

function Background({ projection }: { projection: Projection }): ReactElement {
  const { map } = useTheme();
  const countryPath = useMemo(
    () =>
      projection.camera.zoom <= MAX_COUNTRY_ZOOM && createAreaPath(projection, getCountryRings()),
    [projection],
  );
  return (
    <>
      <Path d={createGridPath(projection)} stroke={map.gridLine} strokeWidth={1} />
      {countryPath ? (
        <Path testID="countries" d={countryPath} fill={map.land} stroke={map.landBorder} />
      ) : null}
    </>
  );
}

export const GridShapes = memo(function GridShapes({
  scene: { projection, boundaries, shapes },
  vertices = [],
  isClosed = false,
}: GridShapesProps): ReactElement {
  const theme = useTheme();
  const outlinePaint = getOutlinePaint(theme);

  return (
    <GridSurface size={projection.size}>
      <Background projection={projection} />
      {boundaries.map(({ id, kind, boundary }) => (
        <PaintedPath
          key={id}
          testID={`boundary-${id}`}
          path={createAreaPath(projection, listBoundaryPolygons(boundary).flat())}
          paint={getBoundaryPaint(theme, kind)}
        />
      ))}
      {shapes.map(({ id, ring, status }) => (
        <PaintedPath
          key={id}
          testID={`shape-${id}`}
          path={createAreaPath(projection, [ring])}
          paint={getShapePaint(theme, status)}
        />
      ))}
      <PaintedPath
        path={createAreaPath(projection, [vertices])}
        paint={outlinePaint}
        hasStroke={isClosed}
      />
      {!isClosed && (
        <PaintedPath
          path={createLinePath(projection, vertices)}
          paint={outlinePaint}
          hasFill={false}
        />
      )}
    </GridSurface>
  );
});

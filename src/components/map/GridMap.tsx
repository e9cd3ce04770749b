import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { createStyles, useTheme } from '@/styles';

import { GridShapes } from './grid/GridShapes';
import { GridSurface, PaintedPath } from './grid/GridSurface';
import { GridSymbol, GridSymbols, GridUserPosition } from './grid/GridSymbols';
import { createLinePath } from './grid/svgPaths';
import { useGridGestures } from './grid/useGridGestures';
import { getGuide } from './handles';
import { MapControls } from './MapControls';
import { getGuidePaint } from './paints';
import { createProjection, projectToScreen, type Projection } from './projection';
import type { MapCamera, MapProps } from './types';
import { useMapCamera } from './useMapCamera';
import { useMapScene } from './useMapScene';

/** Moves and scales what was drawn with `projection`, so that it lines up with `liveCamera`. */
function getLiveTransform({ camera, size }: Projection, liveCamera: MapCamera): ViewStyle {
  const center = projectToScreen(createProjection(liveCamera, size), camera.center);
  return {
    transform: [
      { translateX: center.x - size.width / 2 },
      { translateY: center.y - size.height / 2 },
      { scale: 2 ** (liveCamera.zoom - camera.zoom) },
    ],
  };
}

/** The map that needs no tiles, key or connection. */
export function GridMap(props: MapProps): ReactElement {
  const { editableRing, userPosition, isInteractive = true } = props;
  const theme = useTheme();
  const styles = useStyles();
  const cameraState = useMapCamera(props);
  const { projection } = cameraState;
  const scene = useMapScene(props, projection);
  const { gesture, liveCamera, drag } = useGridGestures(props, scene, cameraState.moveCamera);
  const guide = editableRing ? getGuide(editableRing, drag, userPosition?.point) : [];

  return (
    <View style={[styles.map, !isInteractive && styles.untouchable]}>
      <GestureDetector gesture={gesture}>
        <View
          testID="grid-map"
          aria-label={props.accessibilityLabel}
          collapsable={false}
          onLayout={cameraState.handleLayout}
          style={StyleSheet.absoluteFill}
        >
          <View
            collapsable={false}
            style={[
              StyleSheet.absoluteFill,
              styles.untouchable,
              liveCamera && getLiveTransform(projection, liveCamera),
            ]}
          >
            <GridShapes
              scene={scene}
              vertices={editableRing?.vertices}
              isClosed={editableRing?.isClosed}
            />
            {guide.length > 0 && (
              <GridSurface size={projection.size}>
                <PaintedPath
                  path={createLinePath(projection, guide)}
                  paint={getGuidePaint(theme)}
                  hasFill={false}
                />
              </GridSurface>
            )}
            {userPosition && <GridUserPosition projection={projection} position={userPosition} />}
            <GridSymbols symbols={scene.symbols} />
            {drag && (
              <GridSymbol
                screenPoint={projectToScreen(projection, drag.point)}
                appearance={{
                  type: 'vertex',
                  number: drag.vertexIndex + 1,
                  isNumbered: true,
                  isSelected: true,
                }}
              />
            )}
          </View>
        </View>
      </GestureDetector>
      <MapControls cameraState={cameraState} hasZoomButtons={isInteractive} />
    </View>
  );
}

const useStyles = createStyles(({ map }) => ({
  map: { flex: 1, overflow: 'hidden', backgroundColor: map.background },
  untouchable: { pointerEvents: 'none' },
}));

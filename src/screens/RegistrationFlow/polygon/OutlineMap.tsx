import { useCallback, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Position } from '@common/types.ts';

import { MapCanvas } from '@/components/map/MapCanvas';
import type {
  MapBoundary,
  MapMarker,
  MapPadding,
  MapPress,
  UserPosition,
} from '@/components/map/types';
import type { OutlineProblem, SampleTreePoint } from '@/domain/outline/outline';
import type { Site } from '@/domain/project';
import { createStyles } from '@/styles';

import type { OutlineCamera } from './useOutlineCamera';
import type { OutlineEditor } from './useOutlineEditor';

interface OutlineMapProps {
  editor: OutlineEditor;
  camera: OutlineCamera;
  padding: MapPadding;
  sampleTrees: SampleTreePoint[];
  site?: Site | null;
  userPosition: UserPosition | null;
  isAiming: boolean;
  onPress: (press: MapPress) => void;
}

const CROSSHAIR_SIZE = 72;

export function getProblemPoint(problem: OutlineProblem | null): Position | undefined {
  if (problem?.code === 'edges_cross') return problem.position;
  return problem?.code === 'trees_outside' ? problem.trees[0]?.point : undefined;
}

export function OutlineMap({
  editor: { vertices, isClosed, selectedIndex, problem, dispatch },
  camera,
  padding,
  sampleTrees,
  site,
  userPosition,
  isAiming,
  onPress,
}: OutlineMapProps): ReactElement {
  const { t } = useTranslation('polygon');
  const styles = useStyles();
  const boundaries = useMemo<MapBoundary[]>(
    () => (site ? [{ ...site, kind: 'site' }] : []),
    [site],
  );
  const markers = useMemo<MapMarker[]>(
    () => sampleTrees.map(({ id, point }) => ({ id, point, kind: 'alive' })),
    [sampleTrees],
  );
  const moveVertex = useCallback(
    (vertexIndex: number, point: Position) => dispatch({ type: 'move', vertexIndex, point }),
    [dispatch],
  );
  const { top, bottom } = padding;

  return (
    <View style={StyleSheet.absoluteFill}>
      <MapCanvas
        accessibilityLabel={t('map')}
        cameraTarget={camera.target}
        padding={padding}
        boundaries={boundaries}
        markers={markers}
        editableRing={{
          vertices,
          isClosed,
          selectedIndex,
          hasMidpoints: isClosed && !isAiming,
          onVertexMove: isAiming ? undefined : moveVertex,
        }}
        userPosition={userPosition}
        problemPoint={getProblemPoint(problem)}
        onPress={isAiming ? undefined : onPress}
        onViewportChange={camera.handleViewportChange}
      />
      {isAiming && (
        <View style={[StyleSheet.absoluteFill, styles.crosshair, { top, bottom }]}>
          <View style={[styles.line, { width: 2, height: CROSSHAIR_SIZE }]} />
          <View style={[styles.line, { width: CROSSHAIR_SIZE, height: 2 }]} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  crosshair: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  line: { position: 'absolute', backgroundColor: colors.text },
}));

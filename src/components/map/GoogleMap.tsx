import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { PROVIDER_GOOGLE, type LatLng } from 'react-native-maps';

import { MAX_ZOOM, MIN_ZOOM } from '@/domain/map/mercator';
import { createStyles, useTheme } from '@/styles';

import { convertToPosition } from './google/coordinates';
import { GoogleBoundary, GoogleLine, GoogleOutline, GoogleShape } from './google/GoogleShapes';
import { GoogleSymbols, GoogleUserPosition } from './google/GoogleSymbols';
import { useGoogleCamera } from './google/useGoogleCamera';
import { getGuide, type VertexDrag } from './handles';
import { createMapPress } from './hitTest';
import { MapControls } from './MapControls';
import { getGuidePaint } from './paints';
import type { GoogleMapProps } from './types';
import { useMapCamera } from './useMapCamera';
import { useMapScene } from './useMapScene';

/** The height of Google's logo, which its terms forbid covering. */
const ATTRIBUTION_HEIGHT = 24;

/** Mount it only when the build has a Google Maps key: without one, Android crashes. */
export function GoogleMap(props: GoogleMapProps): ReactElement {
  const { editableRing, userPosition, isInteractive = true } = props;
  const theme = useTheme();
  const styles = useStyles();
  const cameraState = useMapCamera(props);
  const scene = useMapScene(props, cameraState.projection);
  const { mapRef, initialCamera, handleReady, handleIdle } = useGoogleCamera(cameraState);
  const [drag, setDrag] = useState<VertexDrag | null>(null);
  const guide = editableRing ? getGuide(editableRing, drag, userPosition?.point) : [];

  function handlePress(coordinate: LatLng): void {
    // Holding the camera keeps the map still when the press changes the height of a panel.
    cameraState.moveCamera(cameraState.projection.camera);
    props.onPress?.(createMapPress(scene, convertToPosition(coordinate)));
  }

  return (
    <View
      testID="google-map"
      onLayout={cameraState.handleLayout}
      style={[styles.map, !isInteractive && styles.untouchable]}
    >
      <MapView
        ref={mapRef}
        provider={PROVIDER_GOOGLE}
        accessibilityLabel={props.accessibilityLabel}
        style={StyleSheet.absoluteFill}
        mapType={props.layer === 'satellite' ? 'hybrid' : 'standard'}
        initialCamera={initialCamera}
        mapPadding={cameraState.padding}
        paddingAdjustmentBehavior="never"
        minZoomLevel={MIN_ZOOM}
        maxZoomLevel={MAX_ZOOM}
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        rotateEnabled={false}
        pitchEnabled={false}
        poiClickEnabled={false}
        moveOnMarkerPress={false}
        toolbarEnabled={false}
        showsIndoors={false}
        onMapReady={() => {
          handleReady();
          props.onReady();
        }}
        onRegionChangeComplete={isInteractive ? () => void handleIdle() : undefined}
        onPress={({ nativeEvent }) => {
          // Presses on markers and overlays bubble to this handler with other actions.
          const action: string | undefined = nativeEvent.action;
          if (action === 'press') handlePress(nativeEvent.coordinate);
        }}
        onMarkerPress={({ nativeEvent }) => {
          // `coordinate` is the marker's center, which on a wide label is far from the finger.
          if (nativeEvent.id !== 'label') handlePress(nativeEvent.coordinate);
        }}
      >
        {scene.boundaries.map(({ id, kind, boundary }) => (
          <GoogleBoundary key={id} id={id} kind={kind} boundary={boundary} />
        ))}
        {scene.shapes.map(({ id, ring, status }) => (
          <GoogleShape key={id} id={id} ring={ring} status={status} />
        ))}
        {editableRing && (
          <GoogleOutline vertices={editableRing.vertices} isClosed={editableRing.isClosed} />
        )}
        <GoogleLine points={guide} paint={getGuidePaint(theme)} />
        <GoogleSymbols
          symbols={scene.symbols}
          onDrag={setDrag}
          onVertexMove={editableRing?.onVertexMove}
        />
        {userPosition && <GoogleUserPosition {...userPosition} />}
      </MapView>
      <MapControls
        cameraState={cameraState}
        hasZoomButtons={isInteractive}
        bottomInset={ATTRIBUTION_HEIGHT}
      />
    </View>
  );
}

const useStyles = createStyles(({ map }) => ({
  map: { flex: 1, backgroundColor: map.background },
  untouchable: { pointerEvents: 'none' },
}));

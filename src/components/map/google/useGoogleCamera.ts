import { useEffect, useRef, useState, type RefObject } from 'react';
import type MapView from 'react-native-maps';
import type { Camera } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { getPlaneDistance } from '@/domain/map/mercator';

import { projectToScreen, type Projection } from '../projection';
import type { MapCamera, MapPadding } from '../types';
import type { MapCameraState } from '../useMapCamera';
import { convertFromGoogleCamera, convertToGoogleCamera } from './coordinates';

interface GoogleCamera {
  mapRef: RefObject<MapView | null>;
  initialCamera: Camera;
  handleReady: () => void;
  handleIdle: () => Promise<void>;
}

const ANIMATION_DURATION_MS = 300;

function isSameView(projection: Projection, camera: MapCamera): boolean {
  const shift = getPlaneDistance(
    projectToScreen(projection, camera.center),
    projectToScreen(projection, projection.camera.center),
  );
  return shift < 1 && Math.abs(camera.zoom - projection.camera.zoom) < 0.01;
}

/** Keeps the native camera and `useMapCamera` equal, whichever of the two moves. */
export function useGoogleCamera({ projection, padding, moveCamera }: MapCameraState): GoogleCamera {
  const mapRef = useRef<MapView>(null);
  // What the native map last received or reported.
  const nativeStateRef = useRef<{ camera: MapCamera; padding: MapPadding }>(null);
  const [initialCamera] = useState(() => convertToGoogleCamera(projection, padding));
  // Android reports readiness again after it reattaches the view, and the camera is then set again.
  const [readyCount, setReadyCount] = useState(0);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (readyCount === 0) return;
    const nativeState = nativeStateRef.current;
    const hasSamePadding = nativeState?.padding === padding;
    // Animating to the camera that the map already has would cut off the user's next gesture.
    if (hasSamePadding && nativeState.camera === projection.camera) return;
    nativeStateRef.current = { camera: projection.camera, padding };

    const camera = convertToGoogleCamera(projection, padding);
    // Android applies a new `mapPadding` with moveCamera, which cancels a running animation.
    if (isMotionReduced || !hasSamePadding) mapRef.current?.setCamera(camera);
    else mapRef.current?.animateCamera(camera, { duration: ANIMATION_DURATION_MS });
  }, [readyCount, projection, padding, isMotionReduced]);

  async function handleIdle(): Promise<void> {
    // Until it is ready, the map stays at `initialCamera`, which was computed before the layout.
    if (readyCount === 0) return;
    // getCamera rejects when the native view has gone in the meantime.
    const googleCamera = await mapRef.current?.getCamera().catch(() => undefined);
    if (!googleCamera) return;
    const camera = convertFromGoogleCamera(googleCamera, projection, padding);
    if (isSameView(projection, camera)) return;
    nativeStateRef.current = { camera, padding };
    moveCamera(camera);
  }

  function handleReady(): void {
    nativeStateRef.current = null;
    setReadyCount((count) => count + 1);
  }

  return { mapRef, initialCamera, handleReady, handleIdle };
}

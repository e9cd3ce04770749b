import { useMemo, useRef, useState } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';

import type { PlanePoint } from '@/domain/map/mercator';

import { panCamera, zoomCamera } from '../camera';
import type { VertexDrag } from '../handles';
import { createMapPress, findSymbolsAt } from '../hitTest';
import { createProjection, unprojectFromScreen, type Projection } from '../projection';
import type { MapScene } from '../scene';
import type { MapCamera, MapProps } from '../types';

interface GridGestures {
  gesture: ComposedGesture;
  /** The camera during a pan or pinch. The scene is transformed to it, and redrawn at the end. */
  liveCamera: MapCamera | null;
  drag: VertexDrag | null;
}

/** What the fingers on the map have done so far. It must outlive a render in mid-gesture. */
interface Touch {
  camera: MapCamera | null;
  activeGestureCount: number;
  /** `offset` runs from the finger to the vertex, so that the vertex does not jump. */
  grab: { vertexIndex: number; offset: PlanePoint } | null;
}

/** Above Android's touch slop of 8, so that a tap made while walking does not move a vertex. */
const PAN_THRESHOLD = 10;
const MAX_TAP_DISTANCE = 12;
const DOUBLE_TAP_DELAY_MS = 220;

function findGrab(scene: MapScene, finger: PlanePoint): Touch['grab'] {
  for (const { target, screenPoint } of findSymbolsAt(scene, finger)) {
    if (target?.type !== 'vertex') continue;
    const offset = { x: screenPoint.x - finger.x, y: screenPoint.y - finger.y };
    return { vertexIndex: target.vertexIndex, offset };
  }
  return null;
}

export function useGridGestures(
  { accessibilityLabel, editableRing, onPress, isInteractive = true }: MapProps,
  scene: MapScene,
  moveCamera: (camera: MapCamera) => void,
): GridGestures {
  const [liveCamera, setLiveCamera] = useState<MapCamera | null>(null);
  const [drag, setDrag] = useState<VertexDrag | null>(null);
  const touchRef = useRef<Touch>({ camera: null, activeGestureCount: 0, grab: null });
  const onVertexMove = editableRing?.onVertexMove;
  const isEditing = editableRing !== undefined;

  const gesture = useMemo(() => {
    const { projection } = scene;
    const { size } = projection;

    function getDrag({ x, y }: PlanePoint): VertexDrag | null {
      const { grab } = touchRef.current;
      if (!grab) return null;
      const screenPoint = { x: x + grab.offset.x, y: y + grab.offset.y };
      return { vertexIndex: grab.vertexIndex, point: unprojectFromScreen(projection, screenPoint) };
    }

    function changeLiveCamera(change: (live: Projection) => MapCamera): void {
      const touch = touchRef.current;
      touch.camera = change(createProjection(touch.camera ?? projection.camera, size));
      setLiveCamera(touch.camera);
    }

    function endGesture(): void {
      const touch = touchRef.current;
      touch.activeGestureCount -= 1;
      if (touch.activeGestureCount > 0 || !touch.camera) return;
      moveCamera(touch.camera);
      touch.camera = null;
      setLiveCamera(null);
    }

    const pan = Gesture.Pan()
      .withTestId(`${accessibilityLabel}/pan`)
      .minDistance(PAN_THRESHOLD)
      .averageTouches(true)
      .onBegin((event) => {
        touchRef.current.grab = onVertexMove ? findGrab(scene, event) : null;
      })
      .onStart(() => {
        touchRef.current.activeGestureCount += 1;
      })
      .onChange((event) => {
        // A second finger means a pinch that happened to start on a vertex.
        if (event.numberOfPointers > 1) touchRef.current.grab = null;
        const nextDrag = getDrag(event);
        setDrag(nextDrag);
        if (!nextDrag) changeLiveCamera((live) => panCamera(live, event.changeX, event.changeY));
      })
      .onEnd((event, isCompleted) => {
        const finalDrag = getDrag(event);
        setDrag(null);
        endGesture();
        if (!finalDrag || !isCompleted) return;
        moveCamera(projection.camera);
        onVertexMove?.(finalDrag.vertexIndex, finalDrag.point);
      });

    const pinch = Gesture.Pinch()
      .withTestId(`${accessibilityLabel}/pinch`)
      .onStart(() => {
        touchRef.current.activeGestureCount += 1;
      })
      .onChange(({ focalX, focalY, scaleChange }) => {
        const focus = { x: focalX, y: focalY };
        changeLiveCamera((live) => zoomCamera(live, focus, Math.log2(scaleChange)));
      })
      .onEnd(endGesture);

    const doubleTap = Gesture.Tap()
      .withTestId(`${accessibilityLabel}/double-tap`)
      .numberOfTaps(2)
      .maxDelay(DOUBLE_TAP_DELAY_MS)
      .maxDistance(2 * MAX_TAP_DISTANCE)
      .onStart((event) => moveCamera(zoomCamera(projection, event, 1)));

    const tap = Gesture.Tap()
      .withTestId(`${accessibilityLabel}/tap`)
      .maxDistance(MAX_TAP_DISTANCE)
      .onStart((event) => {
        // Holding the camera keeps the map still when the press changes a panel's height.
        moveCamera(projection.camera);
        onPress?.(createMapPress(scene, unprojectFromScreen(projection, event)));
      });

    for (const each of [pan, pinch, doubleTap, tap]) each.runOnJS(true).enabled(isInteractive);
    // While editing, two quick taps are two vertices.
    const taps = isEditing ? tap : Gesture.Exclusive(doubleTap, tap);
    return Gesture.Race(Gesture.Simultaneous(pan, pinch), taps);
  }, [scene, moveCamera, onPress, onVertexMove, isEditing, isInteractive, accessibilityLabel]);

  return { gesture, liveCamera, drag };
}

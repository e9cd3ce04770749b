import { useCallback, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

import { getViewport, NO_PADDING, resolveCameraTarget } from './camera';
import { createProjection, type Projection } from './projection';
import type { CameraTarget, MapCamera, MapPadding, MapProps, MapSize } from './types';

export interface MapCameraState {
  projection: Projection;
  padding: MapPadding;
  moveCamera: (camera: MapCamera) => void;
  handleLayout: (event: LayoutChangeEvent) => void;
}

/**
 * The camera follows `cameraTarget`, also through layout and padding changes, until `moveCamera`
 * is called. It then stays where it was moved until the next target.
 */
export function useMapCamera(props: MapProps): MapCameraState {
  const { cameraTarget, onViewportChange } = props;
  const { top, right, bottom, left } = props.padding ?? NO_PADDING;
  const padding = useMemo(() => ({ top, right, bottom, left }), [top, right, bottom, left]);

  const window = useWindowDimensions();
  const [{ width, height }, setSize] = useState<MapSize>(window);
  const [lastMove, setLastMove] = useState<{ target: CameraTarget; camera: MapCamera }>();
  const movedCamera = lastMove?.target === cameraTarget ? lastMove.camera : null;

  const projection = useMemo(() => {
    const size = { width, height };
    return createProjection(movedCamera ?? resolveCameraTarget(cameraTarget, size, padding), size);
  }, [movedCamera, cameraTarget, width, height, padding]);

  const reportViewport = useEffectEvent(() => onViewportChange?.(getViewport(projection, padding)));
  useEffect(() => reportViewport(), [projection]);

  const moveCamera = useCallback(
    (camera: MapCamera) => setLastMove({ target: cameraTarget, camera }),
    [cameraTarget],
  );

  const handleLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A hidden tab reports an empty layout.
    if (layout.width > 0 && layout.height > 0) setSize(layout);
  }, []);

  return useMemo(
    () => ({ projection, padding, moveCamera, handleLayout }),
    [projection, padding, moveCamera, handleLayout],
  );
}

import { useEffect, useState, type ComponentType, type ReactElement } from 'react';

import { useDependencies } from '@/hooks/useDependencies';
import { useSettings } from '@/hooks/useSettings';

import { GridMap } from './GridMap';
import type { GoogleMapProps, MapProps } from './types';

export const READY_TIMEOUT_MS = 6000;

interface GoogleMapWithFallbackProps extends Omit<GoogleMapProps, 'onReady'> {
  GoogleMap: ComponentType<GoogleMapProps>;
}

/** Google never becomes ready without Play services, or on a first start offline. */
function GoogleMapWithFallback({ GoogleMap, ...props }: GoogleMapWithFallbackProps): ReactElement {
  const { clock } = useDependencies().device;
  const { layer } = props;
  const [isReady, setIsReady] = useState(false);
  // Choosing another layer tries Google again.
  const [failedLayer, setFailedLayer] = useState<GoogleMapProps['layer'] | null>(null);
  if (failedLayer && failedLayer !== layer) setFailedLayer(null);

  useEffect(() => {
    if (!isReady) return clock.startTimer(() => setFailedLayer(layer), READY_TIMEOUT_MS);
  }, [clock, isReady, layer]);

  if (failedLayer) return <GridMap {...props} />;
  return <GoogleMap {...props} onReady={() => setIsReady(true)} />;
}

/** Fills its parent with Google's map where that works and the user allows it, else the grid. */
export function MapCanvas(props: MapProps): ReactElement {
  const { GoogleMap } = useDependencies();
  const { mapLayer } = useSettings();
  if (!GoogleMap || mapLayer === 'grid') return <GridMap {...props} />;
  return <GoogleMapWithFallback {...props} GoogleMap={GoogleMap} layer={mapLayer} />;
}

import type { Camera, LatLng } from 'react-native-maps';

import type { Position } from '@common/types.ts';

import { createAnchoredCamera, getPaddedCenter } from '../camera';
import { unprojectFromScreen, type Projection } from '../projection';
import type { MapCamera, MapPadding } from '../types';

export function convertToLatLng([longitude, latitude]: Position): LatLng {
  return { latitude, longitude };
}

export function convertToPosition({ latitude, longitude }: LatLng): Position {
  return [longitude, latitude];
}

/** Google centers its camera inside `mapPadding`. Android requires `pitch` and `heading`. */
export function convertToGoogleCamera(projection: Projection, padding: MapPadding): Camera {
  const center = unprojectFromScreen(projection, getPaddedCenter(projection.size, padding));
  return { center: convertToLatLng(center), zoom: projection.camera.zoom, pitch: 0, heading: 0 };
}

export function convertFromGoogleCamera(
  { center, zoom }: Camera,
  { camera, size }: Projection,
  padding: MapPadding,
): MapCamera {
  const anchor = getPaddedCenter(size, padding);
  return createAnchoredCamera(convertToPosition(center), anchor, zoom ?? camera.zoom, size);
}

import type { Settings } from '@/domain/settings';
import { useDependencies } from '@/hooks/useDependencies';
import { useSettings } from '@/hooks/useSettings';

/** The user's layer, or the grid when the build has no Google Maps key. */
export function useMapLayer(): Settings['mapLayer'] {
  const { mapLayer } = useSettings();
  return useDependencies().GoogleMap ? mapLayer : 'grid';
}

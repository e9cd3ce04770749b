import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';

import type { MapViewport } from '@/components/map/types';
import { readMapFeatures, type MapFeatures } from '@/database/map/mapFeatures';
import { readSiteTotals, type SiteTotals } from '@/database/map/mapLookups';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

// The tab stays mounted, so both queries are disabled while another screen is saving registrations.

export function useMapFeatures(viewport: MapViewport | null): UseQueryResult<MapFeatures | null> {
  return useDatabaseQuery({
    key: ['mapFeatures', viewport?.bounds, viewport?.zoom],
    topics: ['registrations'],
    readData: async (reader) => viewport && readMapFeatures(reader, viewport.bounds, viewport.zoom),
    enabled: useIsFocused(),
    keepsPreviousResult: true,
  });
}

export function useSiteTotals(): SiteTotals[] | undefined {
  return useDatabaseQuery({
    key: ['siteTotals'],
    topics: ['registrations'],
    readData: readSiteTotals,
    enabled: useIsFocused(),
  }).data;
}

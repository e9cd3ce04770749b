import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';

import type { Bounds } from '@common/types.ts';

import { readMapFeatures } from '@/database/map/mapFeatures';
import {
  readClusterExtent,
  readClusterMemberIds,
  readLastRegistrationBounds,
  readProjectExtent,
  readSiteTotals,
} from '@/database/map/mapLookups';
import type { MapFeatures } from '@/domain/map/mapFeatures';
import type { SiteTotals } from '@/domain/map/siteTotals';

import { useDatabaseQuery } from './useDatabaseQuery';
import { useDependencies } from './useDependencies';

export function useMapFeatures(
  viewport: { bounds: Bounds; zoom: number } | null,
): UseQueryResult<MapFeatures | null> {
  return useDatabaseQuery({
    key: ['mapFeatures', viewport?.bounds, viewport?.zoom],
    topics: ['registrations'],
    readData: async (reader) => viewport && readMapFeatures(reader, viewport.bounds, viewport.zoom),
    // The tab stays mounted, and would be read again after every commit of another screen.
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

export function useLastRegistrationBounds(): UseQueryResult<Bounds | null> {
  return useDatabaseQuery({
    key: ['lastRegistrationBounds'],
    topics: ['registrations'],
    readData: readLastRegistrationBounds,
  });
}

export interface MapLookups {
  readClusterExtent: (bounds: Bounds) => Promise<Bounds | null>;
  readClusterMemberIds: (bounds: Bounds) => Promise<string[]>;
  readProjectExtent: (projectId: string | null) => Promise<Bounds | null>;
}

/** Uncached reads, for press handlers. */
export function useMapLookups(): MapLookups {
  const { database } = useDependencies();
  return {
    readClusterExtent: (bounds) => readClusterExtent(database, bounds),
    readClusterMemberIds: (bounds) => readClusterMemberIds(database, bounds),
    readProjectExtent: (projectId) => readProjectExtent(database, projectId),
  };
}

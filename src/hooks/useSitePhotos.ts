import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

import { countSitePhotos, type SitePhotoCounts } from '@/database/sync/photoTransfers';
import { downloadSitePhotos } from '@/services/remotePhotos';

import { useDatabaseQuery } from './useDatabaseQuery';
import { useDependencies } from './useDependencies';

interface SitePhotos {
  counts: SitePhotoCounts | undefined;
  download: UseMutationResult<void, Error, void>;
  downloadedFraction: number;
}

export function useSitePhotos(siteId: string): SitePhotos {
  const dependencies = useDependencies();
  const [downloadedFraction, setDownloadedFraction] = useState(0);
  const { data: counts } = useDatabaseQuery({
    key: ['sitePhotoCounts', siteId],
    topics: ['registrations', 'photos'],
    readData: (reader) => countSitePhotos(reader, siteId),
  });
  const download = useMutation({
    mutationFn: () => downloadSitePhotos(dependencies, siteId, setDownloadedFraction),
    onMutate: () => setDownloadedFraction(0),
  });
  return { counts, download, downloadedFraction };
}

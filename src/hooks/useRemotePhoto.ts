import { skipToken, useQuery } from '@tanstack/react-query';

import type { PhotoSize } from '@/api/photos';
import type { Photo } from '@/domain/registration';
import { downloadPhoto, downloadThumbnail } from '@/services/remotePhotos';

import { useAccount } from './useAccount';
import { useDependencies } from './useDependencies';
import { useIsOffline } from './useSyncState';

/** The URI of the local file, or else of a download. It is null while neither is available. */
export function useRemotePhoto(
  { id, fileName, remoteKey }: Photo,
  size: PhotoSize,
): { uri: string | null; isLoading: boolean } {
  const dependencies = useDependencies();
  const sessionId = useAccount()?.sessionId;
  const isOffline = useIsOffline();

  const query = useQuery({
    // A sign-out deletes the downloaded files, so their URIs are valid for one session.
    queryKey: ['remotePhoto', sessionId, id, size],
    queryFn:
      fileName !== null || remoteKey === null
        ? skipToken
        : () =>
            size === 'full'
              ? downloadPhoto(dependencies, { id, remoteKey })
              : downloadThumbnail(dependencies, remoteKey),
    enabled: !isOffline,
  });

  const localUri = fileName && dependencies.device.photoStorage.getUri(fileName);
  return { uri: localUri ?? query.data ?? null, isLoading: query.isLoading };
}

import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { LocationAccess } from '@/device/types';

import { useDependencies } from './useDependencies';

const QUERY_KEY = ['locationAccess'];

interface LocationAccessControls {
  /** Undefined until the first check has finished. */
  access: LocationAccess | undefined;
  /** Opens the system prompt. Call it from a control that explains why, such as LocationNotice. */
  requestAccess: () => Promise<LocationAccess>;
}

export function useLocationAccess(): LocationAccessControls {
  const { device, queryClient } = useDependencies();
  const { data: access, refetch } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => device.location.getAccess(),
    staleTime: 0,
  });

  // The user may have changed the permission in the system settings.
  useEffect(() => device.system.watchForeground(() => void refetch()), [device, refetch]);

  async function requestAccess(): Promise<LocationAccess> {
    const result = await device.location.requestAccess();
    queryClient.setQueryData(QUERY_KEY, result);
    return result;
  }

  return { access, requestAccess };
}

import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { countSavedRegistrations } from '@/database/registrations/registrationChunks';
import type { ExportFormat } from '@/domain/exportFormats';
import { exportRegistrations } from '@/services/exportRegistrations';
import { sendExportFile, type ExportDestination } from '@/services/sendExportFile';

import { useAbortController } from './useAbortController';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useDependencies } from './useDependencies';

interface ExportChoice {
  format: ExportFormat;
  destination: ExportDestination;
}

export function useSavedRegistrationCount(): UseQueryResult<number> {
  return useDatabaseQuery({
    key: ['savedRegistrationCount'],
    topics: ['registrations'],
    readData: countSavedRegistrations,
  });
}

/** The mutation's data is true when the file was saved to a directory. Unmounting aborts it. */
export function useExport(registrationId: string | undefined): {
  mutation: UseMutationResult<boolean, Error, ExportChoice>;
  fraction: number;
} {
  const dependencies = useDependencies();
  const [fraction, setFraction] = useState(0);
  const { createSignal } = useAbortController();

  const mutation = useMutation({
    async mutationFn({ format, destination }: ExportChoice) {
      setFraction(0);
      const request = { format, registrationId, signal: createSignal(), onProgress: setFraction };
      const file = await exportRegistrations(dependencies, request);
      return sendExportFile(file, destination);
    },
  });
  return { mutation, fraction };
}

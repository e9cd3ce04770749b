import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useFileDestination, type ExportDestination } from '@/components/useFileDestination';
import type { ExportFormat } from '@/domain/exportFormats';
import { useAbortController } from '@/hooks/useAbortController';
import { useDependencies } from '@/hooks/useDependencies';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import { exportRegistrations } from '@/services/exportRegistrations';

interface ExportChoice {
  format: ExportFormat;
  destination: ExportDestination;
}

/** Exports one registration or all. Unmounting aborts the export. */
export function useExport(registrationId: string | undefined): {
  mutation: UseMutationResult<void, Error, ExportChoice>;
  fraction: number;
} {
  const dependencies = useDependencies();
  const { sendFile } = useFileDestination();
  const { createSignal } = useAbortController();
  const [fraction, setFraction] = useState(0);

  const mutation = useMutation({
    async mutationFn({ format, destination }: ExportChoice) {
      setFraction(0);
      const request = { format, registrationId, signal: createSignal(), onProgress: setFraction };
      await sendFile(await exportRegistrations(dependencies, request), destination);
    },
  });
  useKeepAwake(mutation.isPending);
  return { mutation, fraction };
}

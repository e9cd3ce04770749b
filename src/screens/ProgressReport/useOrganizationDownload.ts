import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CsvTableName } from '@common/export/tables.ts';

import { useFileDestination } from '@/components/useFileDestination';
import { useAbortController } from '@/hooks/useAbortController';
import { useDependencies } from '@/hooks/useDependencies';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import { downloadOrganizationCsv } from '@/services/organizationCsv';

interface OrganizationDownload {
  mutation: UseMutationResult<void, Error, CsvTableName>;
  receivedByteCount: number;
  cancelDownload: () => void;
}

/** Downloads a table, then asks whether to share or save it. Unmounting aborts the download. */
export function useOrganizationDownload(): OrganizationDownload {
  const { t } = useTranslation('report');
  const dependencies = useDependencies();
  const { chooseDestination, sendFile } = useFileDestination();
  const { createSignal, abortRun } = useAbortController();
  const [receivedByteCount, setReceivedByteCount] = useState(0);

  const mutation = useMutation({
    async mutationFn(tableName: CsvTableName) {
      setReceivedByteCount(0);
      const options = { signal: createSignal(), onProgress: setReceivedByteCount };
      const file = await downloadOrganizationCsv(dependencies, tableName, options);
      const destination = await chooseDestination({
        title: t('download.readyTitle'),
        message: t('download.readyMessage'),
      });
      if (destination) await sendFile(file, destination);
    },
  });
  useKeepAwake(mutation.isPending);

  function cancelDownload(): void {
    abortRun();
    // Detaches the run, so that its rejection is not shown as a failure.
    mutation.reset();
  }

  return { mutation, receivedByteCount, cancelDownload };
}

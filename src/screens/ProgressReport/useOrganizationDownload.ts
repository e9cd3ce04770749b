import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useFileDestination } from '@/components/useFileDestination';
import { useDependencies } from '@/hooks/useDependencies';
import { downloadOrganizationCsv, type OrganizationTable } from '@/services/organizationCsv';

/** Downloads a table, then asks whether to share or save it. */
export function useOrganizationDownload(): UseMutationResult<void, Error, OrganizationTable> {
  const { t } = useTranslation('report');
  const dependencies = useDependencies();
  const { chooseDestination, sendFile } = useFileDestination();

  return useMutation({
    async mutationFn(table) {
      const file = await downloadOrganizationCsv(dependencies, table);
      const destination = await chooseDestination({
        title: t('download.readyTitle'),
        message: t('download.readyMessage'),
      });
      if (destination) await sendFile(file, destination);
    },
  });
}

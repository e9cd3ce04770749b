import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useDialogs } from '@/components/base';
import { useDependencies } from '@/hooks/useDependencies';
import { downloadOrganizationCsv, type OrganizationTable } from '@/services/organizationCsv';

/** Downloads a table, then asks whether to share or save it. */
export function useOrganizationDownload(): UseMutationResult<void, Error, OrganizationTable> {
  const { t } = useTranslation('report');
  const dependencies = useDependencies();
  const { choose, showToast } = useDialogs();

  return useMutation({
    async mutationFn(table) {
      const file = await downloadOrganizationCsv(dependencies, table);
      const destination = await choose({
        title: t('download.readyTitle'),
        message: t('download.readyMessage'),
        choices: [
          { value: 'share', label: t('download.share') },
          { value: 'save', label: t('download.save') },
        ],
      });
      if (destination === 'share') await file.share();
      if (destination === 'save' && (await file.saveToDirectory())) showToast(t('download.saved'));
    },
  });
}

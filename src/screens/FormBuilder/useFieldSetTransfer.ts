import { useTranslation } from 'react-i18next';

import { useDialogs } from '@/components/base';
import { useFileDestination } from '@/components/useFileDestination';
import { FieldSetError } from '@/domain/form/fieldSetFile';
import type { FormField } from '@/domain/form/formField';
import { useExportFieldSet, useImportFieldSet } from '@/hooks/useFormFields';

interface FieldSetTransfer {
  importFields: () => Promise<void>;
  exportFields: () => Promise<void>;
}

export function useFieldSetTransfer(fields: FormField[]): FieldSetTransfer {
  const { t } = useTranslation(['forms', 'export']);
  const { showMessage, showToast } = useDialogs();
  const { chooseDestination, sendFile } = useFileDestination();
  const fieldSetImport = useImportFieldSet();
  const fieldSetExport = useExportFieldSet();

  function describeImportFailure(error: unknown): string {
    if (!(error instanceof FieldSetError)) return t('transfer.problems.unreadable');
    const { problem } = error;
    const cause = problem.code === 'invalidField' ? t(`errors.${problem.error}`) : undefined;
    return t(`transfer.problems.${problem.code}`, { replace: { ...problem, cause } });
  }

  async function importFields(): Promise<void> {
    try {
      const count = await fieldSetImport.mutateAsync();
      if (count > 0) showToast(t('transfer.imported', { count }));
    } catch (error) {
      await showMessage({
        title: t('transfer.importFailed'),
        message: describeImportFailure(error),
      });
    }
  }

  async function exportFields(): Promise<void> {
    const hasPrivateValue = fields.some(
      (field) => !field.isPublic && (field.staticValue ?? field.defaultValue) !== null,
    );
    const destination = await chooseDestination({
      title: t('transfer.exportTitle'),
      message: t(hasPrivateValue ? 'transfer.exportPrivateMessage' : 'transfer.exportMessage'),
    });
    if (!destination) return;
    try {
      await sendFile(await fieldSetExport.mutateAsync(), destination);
    } catch {
      showToast(t('export:failed'), 'danger');
    }
  }

  return { importFields, exportFields };
}

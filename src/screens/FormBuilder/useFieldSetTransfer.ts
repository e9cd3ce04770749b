import compact from 'lodash/compact';
import { useTranslation } from 'react-i18next';

import { useDialogs } from '@/components/base';
import { useFileDestination } from '@/components/useFileDestination';
import { FieldSetError, type FieldSet } from '@/domain/form/fieldSetFile';
import type { FormField } from '@/domain/form/formField';
import { useExportFieldSet, useImportFieldSet } from '@/hooks/useFormFields';

export interface FieldSetTransfer {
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

  /** A dialog reports what the list does not show: renamed keys, and fields on the other tab. */
  async function showImportSummary({
    fields: importedFields,
    renamedKeys,
  }: FieldSet): Promise<void> {
    const title = t('transfer.imported', { count: importedFields.length });
    const staticCount = importedFields.filter((field) => field.isStatic).length;
    const message = compact([
      renamedKeys.length > 0 &&
        t('transfer.renamed', { count: renamedKeys.length, key: renamedKeys[0] }),
      staticCount > 0 && t('transfer.static', { count: staticCount }),
    ]).join('\n\n');
    if (message) await showMessage({ title, message });
    else showToast(title);
  }

  async function importFields(): Promise<void> {
    try {
      const fieldSet = await fieldSetImport.mutateAsync();
      if (fieldSet) await showImportSummary(fieldSet);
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

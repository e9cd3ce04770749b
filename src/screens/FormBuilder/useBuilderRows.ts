import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialogs } from '@/components/base';
import {
  arrangeFields,
  countPages,
  listBuilderRows,
  type BuilderRow,
} from '@/domain/form/builderRows';
import type { FormField } from '@/domain/form/formField';
import { useArrangeFormFields } from '@/hooks/useFormFields';

interface BuilderRows {
  rows: BuilderRow[];
  pageCount: number;
  addPage: () => void;
  arrangeRows: (rows: BuilderRow[]) => void;
}

/** A trailing empty page is not stored, so it lasts only while the builder is open. */
export function useBuilderRows(storedFields: FormField[], isStatic: boolean): BuilderRows {
  const { t } = useTranslation('common');
  const { showToast } = useDialogs();
  const arrangement = useArrangeFormFields();
  const [minPageCount, setMinPageCount] = useState(1);
  // Shown until the stored fields change, so that a dropped row does not jump back meanwhile.
  const [pending, setPending] = useState<{ base: FormField[]; fields: FormField[] } | null>(null);

  const fields = useMemo(() => {
    const arrangedFields = pending?.base === storedFields ? pending.fields : [];
    const isArranged = arrangedFields[0]?.isStatic === isStatic;
    if (isArranged) return arrangedFields;
    const shownFields = storedFields.filter((field) => field.isStatic === isStatic);
    return isStatic ? shownFields.map((field) => ({ ...field, page: 0 })) : shownFields;
  }, [isStatic, pending, storedFields]);
  const pageCount = isStatic ? 1 : Math.max(countPages(fields), minPageCount);
  const rows = useMemo(() => listBuilderRows(fields, pageCount), [fields, pageCount]);

  function arrangeRows(arrangedRows: BuilderRow[]): void {
    const arrangedFields = arrangeFields(arrangedRows);
    if (!isStatic) setMinPageCount(arrangedRows.length - arrangedFields.length + 1);
    setPending({ base: storedFields, fields: arrangedFields });
    arrangement.mutate(arrangedFields, {
      onError() {
        setPending(null);
        showToast(t('saveFailed'), 'danger');
      },
    });
  }

  return { rows, pageCount, addPage: () => setMinPageCount(pageCount + 1), arrangeRows };
}

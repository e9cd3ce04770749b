import { useState } from 'react';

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
export function useBuilderRows(allFields: FormField[], isStatic: boolean): BuilderRows {
  const { showSaveFailure } = useDialogs();
  const arrangement = useArrangeFormFields();
  const [minPageCount, setMinPageCount] = useState(1);
  const fields = allFields.filter((field) => field.isStatic === isStatic);
  const pageCount = isStatic ? 1 : Math.max(countPages(fields), minPageCount);
  const rows: BuilderRow[] = isStatic
    ? fields.map((field) => ({ kind: 'field', field }))
    : listBuilderRows(fields, pageCount);

  function arrangeRows(arrangedRows: BuilderRow[]): void {
    if (!isStatic) setMinPageCount(arrangedRows.filter(({ kind }) => kind === 'page').length + 1);
    arrangement.mutate(arrangeFields(arrangedRows), {
      onError: showSaveFailure,
    });
  }

  return { rows, pageCount, addPage: () => setMinPageCount(pageCount + 1), arrangeRows };
}

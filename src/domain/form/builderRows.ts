import range from 'lodash/range';

import type { FormField } from './formField';

/** The builder shows one flat list, so that a field can be dragged past a page break. */
export type BuilderRow =
  { kind: 'page'; page: number; isEmpty: boolean } | { kind: 'field'; field: FormField };

export function countPages(fields: FormField[]): number {
  return Math.max(0, ...fields.map((field) => field.page)) + 1;
}

/** The first page has no row, because no field may be dragged above it. */
export function listBuilderRows(fields: FormField[], pageCount: number): BuilderRow[] {
  return range(pageCount).flatMap((page) => {
    const rows: BuilderRow[] = fields
      .filter((field) => field.page === page)
      .map((field) => ({ kind: 'field', field }));
    return page === 0 ? rows : [{ kind: 'page', page, isEmpty: rows.length === 0 }, ...rows];
  });
}

/** Gives each field the page and the order of its position in `rows`. */
export function arrangeFields(rows: BuilderRow[]): FormField[] {
  let page = 0;
  return rows.flatMap((row, order) => {
    if (row.kind === 'field') return { ...row.field, page, order };
    page += 1;
    return [];
  });
}

export function moveRow(rows: BuilderRow[], fromIndex: number, toIndex: number): BuilderRow[] {
  const movedRows = [...rows];
  movedRows.splice(Math.max(0, toIndex), 0, ...movedRows.splice(fromIndex, 1));
  return movedRows;
}

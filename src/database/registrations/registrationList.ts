import type { ListEntry } from '@/domain/listEntry';
import type { RegistrationStatus } from '@/domain/registration';
import type { RegistrationFilter } from '@/domain/registrationFilter';

import type { Reader } from '../database';
import { readRegistrations } from './readRegistrations';
import { readSearchCondition, type SearchCondition, type SqlCondition } from './registrationSearch';

export const LIST_PAGE_SIZE = 20;

/** A row's position in the list. `sortKey` is its creation instant, or the date its visit is due. */
export interface ListCursor {
  sortKey: string;
  id: string;
}

export interface ListPage {
  entries: ListEntry[];
  nextCursor: ListCursor | null;
}

/** The column whose index narrows the list most. SQLite has no statistics to choose it from. */
function chooseIndexedColumn(filter: RegistrationFilter, search: SearchCondition | null): string {
  if (search && !search.isBroad) return 'id';
  if (filter.status !== null && filter.status !== 'uploaded') return 'status';
  if (filter.visitDueBy !== null) return 'next_visit_date';
  if (filter.projectId !== null) return 'project_id';
  return filter.status === null ? 'type' : 'status';
}

function listConditions(
  filter: RegistrationFilter,
  search: SearchCondition | null,
): SqlCondition[] {
  const indexedColumn = chooseIndexedColumn(filter, search);
  const comparisons = [
    ['status', '=', filter.status],
    ['type', '=', filter.type],
    ['project_id', '=', filter.projectId],
    ['next_visit_date', '<=', filter.visitDueBy],
  ] as const;
  const conditions: SqlCondition[] = comparisons
    .filter(([, , value]) => value !== null)
    .map(([column, operator, value]) => ({
      // A unary plus stops SQLite from using the column's index.
      sql: `${column === indexedColumn ? '' : '+'}${column} ${operator} ?`,
      parameters: [value],
    }));

  if (filter.visitDueBy !== null) conditions.push({ sql: "status != 'draft'", parameters: [] });
  if (search) conditions.push(search);
  return conditions;
}

/** Reads the page after `cursor`, or the first page when it is null. */
export async function readListPage(
  reader: Reader,
  filter: RegistrationFilter,
  cursor: ListCursor | null,
): Promise<ListPage> {
  const isSortedByDueDate = filter.visitDueBy !== null;
  const [sortColumn, direction, operator] = isSortedByDueDate
    ? ['next_visit_date', 'ASC', '>']
    : ['created_at', 'DESC', '<'];
  const searchText = filter.searchText.trim();
  const search = searchText === '' ? null : await readSearchCondition(reader, searchText);
  const conditions = listConditions(filter, search);
  if (cursor) {
    conditions.push({
      sql: `(${sortColumn}, id) ${operator} (?, ?)`,
      parameters: [cursor.sortKey, cursor.id],
    });
  }

  const rows = await reader.selectRows<ListCursor>(
    `SELECT id, ${sortColumn} AS sortKey FROM visible_registrations
     WHERE ${conditions.map(({ sql }) => sql).join(' AND ') || 'TRUE'}
     ORDER BY ${sortColumn} ${direction}, id ${direction} LIMIT ${LIST_PAGE_SIZE}`,
    conditions.flatMap(({ parameters }) => parameters),
  );
  const sortKeys = new Map(rows.map(({ id, sortKey }) => [id, sortKey]));
  const registrations = await readRegistrations(reader, [...sortKeys.keys()]);

  return {
    entries: registrations.map((registration) => ({
      registration,
      dueDate: isSortedByDueDate ? (sortKeys.get(registration.id) ?? null) : null,
    })),
    nextCursor: rows[LIST_PAGE_SIZE - 1] ?? null,
  };
}

export async function countRegistrationsWithStatus(
  reader: Reader,
  status: RegistrationStatus,
): Promise<number> {
  const row = await reader.selectFirstRow<{ count: number }>(
    'SELECT count(*) AS count FROM visible_registrations WHERE status = ?',
    [status],
  );
  return row?.count ?? 0;
}

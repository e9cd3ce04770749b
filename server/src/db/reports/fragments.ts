import { TOTAL_NAMES } from '../../reports/totals.ts';
import type { ReportScope } from '../../reports/types.ts';

/** Filters the report tables by the first four query parameters: `listScopeValues(scope)`. */
export const SCOPE_CONDITION = `
  ($1::uuid IS NULL OR organization_id = $1) AND ($2::uuid IS NULL OR project_id = $2)
  AND ($3::date IS NULL OR plant_date >= $3)
  AND ($4::date IS NULL OR plant_date < ($4 + interval '1 month')::date)`;

export function listScopeValues({ organizationId, projectId, from, to }: ReportScope): unknown[] {
  return [organizationId, projectId, from && `${from}-01`, to && `${to}-01`];
}

/** Repeats an SQL expression for each column of `Totals`, separated by commas. */
export function listTotalColumns(createSql: (column: string, property: string) => string): string {
  return TOTAL_NAMES.map((property) => {
    const column = property.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
    return createSql(column, `"${property}"`);
  }).join(', ');
}

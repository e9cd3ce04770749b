import type { CalendarDate, RegistrationType } from '@common/types.ts';

import type { RegistrationStatus } from './registration';

/** Null, or an empty `searchText`, does not restrict the list. */
export interface RegistrationFilter {
  status: RegistrationStatus | null;
  type: RegistrationType | null;
  projectId: string | null;
  /** Keeps the registrations with a visit due on or before this date, longest overdue first. */
  visitDueBy: CalendarDate | null;
  searchText: string;
}

export const EMPTY_FILTER: RegistrationFilter = {
  status: null,
  type: null,
  projectId: null,
  visitDueBy: null,
  searchText: '',
};

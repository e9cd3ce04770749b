import { createRegistrationTables } from './001-registrations';
import { createSpeciesTables } from './002-species';
import { createFormTables } from './003-forms';
import { createMapIndexes } from './004-map';
import { createListIndexes } from './005-list';
import { createMonitoringTables } from './006-monitoring';
import { createSyncTables } from './007-sync';
import { addAwaitedSites } from './008-awaited-sites';

/** `PRAGMA user_version` counts the applied entries. Append only: a released entry never changes. */
export const MIGRATIONS: readonly string[] = [
  createRegistrationTables,
  createSpeciesTables,
  createFormTables,
  createMapIndexes,
  createListIndexes,
  createMonitoringTables,
  createSyncTables,
  addAwaitedSites,
];

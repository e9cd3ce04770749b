import type { QueueState } from './uploadState';

export const QUEUE_TABLES = ['registrations', 'measurements'] as const;

/** Both tables have the same queue columns. */
export type QueueTable = (typeof QUEUE_TABLES)[number];

export interface QueueItem extends QueueState {
  tableName: QueueTable;
  id: string;
  registrationId: string;
  /** Null for a registration that was made while signed out and is not yet confirmed. */
  ownerId: string | null;
  errorCode: string | null;
}

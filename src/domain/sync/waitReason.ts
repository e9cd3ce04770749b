import type { Account } from '../account';
import type { Registration } from '../registration';
import { isWaitingInQueue } from './uploadState';

/** Why a queued item is not being sent, in the order in which the user can act on it. */
const WAIT_REASONS = [
  'storage',
  'signIn',
  'confirmation',
  'manual',
  'offline',
  'wifi',
  'server',
  'retryAt',
  'queued',
] as const;
export type WaitReason = (typeof WAIT_REASONS)[number];

export interface UploadConditions {
  account: Account | null;
  isOffline: boolean;
  isWaitingForWifi: boolean;
  isServerUnreachable: boolean;
  hasStorageError: boolean;
}

export type WaitingItem = Pick<Registration, 'status' | 'ownerId' | 'nextAttemptAt'>;

/** Null unless the item is pending or failed. */
export function findWaitReason(
  conditions: UploadConditions,
  { status, ownerId, nextAttemptAt }: WaitingItem,
): WaitReason | null {
  if (!isWaitingInQueue(status)) return null;
  if (conditions.hasStorageError) return 'storage';
  if (!conditions.account?.hasToken) return 'signIn';
  if (ownerId === null) return 'confirmation';
  if (status === 'error' && nextAttemptAt === null) return 'manual';
  if (conditions.isOffline) return 'offline';
  if (conditions.isWaitingForWifi) return 'wifi';
  if (conditions.isServerUnreachable) return 'server';
  return status === 'error' ? 'retryAt' : 'queued';
}

/** The first of `WAIT_REASONS` that applies to any of `items`, with the number of those items. */
export function findMainWaitReason(
  conditions: UploadConditions,
  items: WaitingItem[],
): { reason: WaitReason; itemCount: number } | null {
  const reasons = items.map((item) => findWaitReason(conditions, item));
  const reason = WAIT_REASONS.find((candidate) => reasons.includes(candidate));
  if (!reason) return null;
  return { reason, itemCount: reasons.filter((other) => other === reason).length };
}

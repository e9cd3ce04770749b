import {
  findMainWaitReason,
  findWaitReason,
  type UploadConditions,
  type WaitingItem,
} from './waitReason';

const account = {
  userId: 'user',
  email: 'planter@example.org',
  organizationId: 'organization',
  organizationName: 'Highland Forest Trust',
  sessionId: 'session',
  hasToken: true,
};
const READY: UploadConditions = {
  account,
  isOffline: false,
  isWaitingForWifi: false,
  isServerUnreachable: false,
  hasStorageError: false,
};
const PENDING: WaitingItem = { status: 'pending', ownerId: 'user', nextAttemptAt: null };
const REFUSED: WaitingItem = { ...PENDING, status: 'error' };
const SCHEDULED: WaitingItem = { ...REFUSED, nextAttemptAt: '2026-06-15T09:01:00.000Z' };

it.each<[string | null, Partial<UploadConditions>, WaitingItem]>([
  [null, { isOffline: true }, { ...PENDING, status: 'local' }],
  ['storage', { hasStorageError: true }, PENDING],
  ['signIn', { account: { ...account, hasToken: false }, isOffline: true }, PENDING],
  ['confirmation', {}, { ...PENDING, ownerId: null }],
  ['manual', { isOffline: true }, REFUSED],
  ['offline', { isOffline: true }, SCHEDULED],
  ['wifi', { isWaitingForWifi: true }, PENDING],
  ['server', { isServerUnreachable: true }, PENDING],
  ['retryAt', {}, SCHEDULED],
  ['queued', {}, PENDING],
])('findWaitReason returns %s under the conditions %j', (expected, conditions, item) => {
  expect(findWaitReason({ ...READY, ...conditions }, item)).toBe(expected);
});

it('findMainWaitReason prefers the items that need the user', () => {
  expect(findMainWaitReason(READY, [PENDING, SCHEDULED, REFUSED, REFUSED])).toEqual({
    reason: 'manual',
    itemCount: 2,
  });
});

import type { Registration } from './registration';

export type EditBlocker = 'uploaded' | 'awaitingReply';

/** Why a registration can be neither edited nor deleted now, or null when it can. */
export function findEditBlocker(
  registration: Pick<Registration, 'platformId' | 'status' | 'isAwaitingReply'>,
): EditBlocker | null {
  if (registration.platformId !== null) return 'uploaded';
  if (registration.isAwaitingReply || registration.status === 'uploading') return 'awaitingReply';
  return null;
}

export class EditBlockedError extends Error {
  constructor(
    registrationId: string,
    readonly blocker: EditBlocker | 'missing',
  ) {
    super(`Registration ${registrationId} cannot be changed: ${blocker}`);
  }
}

import { findEditBlocker } from './editability';
import type { Registration } from './registration';

export type RegistrationAction =
  | 'continueDraft'
  | 'fix'
  | 'remeasure'
  | 'upload'
  | 'editDetails'
  | 'editPolygon'
  | 'keepLocal'
  | 'allowUpload'
  | 'export'
  | 'delete'
  | 'withdraw';

type ActionContext = Pick<
  Registration,
  'status' | 'type' | 'keepLocal' | 'platformId' | 'authorId' | 'isAwaitingReply'
> & { plantLocations: unknown[] };

/** These change the record, so they wait while a request may have reached the server. */
const LOCKABLE_ACTIONS: RegistrationAction[] = [
  'editDetails',
  'editPolygon',
  'keepLocal',
  'delete',
];

/** The actions to offer, in menu order. `userId` is null when signed out. */
export function listRegistrationActions(
  registration: ActionContext,
  userId: string | null,
): RegistrationAction[] {
  const { status, type, keepLocal, platformId, authorId, plantLocations } = registration;
  if (status === 'draft') return ['continueDraft', 'delete'];

  const isUnsent = platformId === null;
  const isIntact = status !== 'corrupt';
  const availability: Partial<Record<RegistrationAction, boolean>> = {
    fix: !isIntact,
    remeasure: isIntact && plantLocations.length > 0,
    upload: isUnsent && isIntact && !keepLocal && status !== 'uploading',
    editDetails: isUnsent,
    editPolygon: isUnsent && type === 'multiple',
    keepLocal: isUnsent && isIntact && !keepLocal,
    allowUpload: isUnsent && keepLocal,
    export: isIntact,
    delete: isUnsent,
    withdraw: !isUnsent && userId !== null && authorId === userId,
  };
  return (Object.keys(availability) as RegistrationAction[]).filter(
    (action) => availability[action],
  );
}

export function isActionLocked(action: RegistrationAction, registration: ActionContext): boolean {
  return findEditBlocker(registration) === 'awaitingReply' && LOCKABLE_ACTIONS.includes(action);
}

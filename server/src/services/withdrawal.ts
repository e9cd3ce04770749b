import type { ServerContext } from '../context.ts';
import { recordChanges } from '../db/changeFeed.ts';
import { runTransaction } from '../db/pool.ts';
import { findRegistration, findRegistrationByPlatformId } from '../db/registrationLookup.ts';
import { updateWithdrawal } from '../db/registrationUpdates.ts';
import type { Member } from '../db/sessions.ts';
import { ApiError, OperatorError } from '../errors.ts';

async function setWithdrawal(
  { pool }: ServerContext,
  id: string,
  isWithdrawn: boolean,
): Promise<void> {
  await runTransaction(pool, async (transaction) => {
    const isChanged = await updateWithdrawal(transaction, id, isWithdrawn);
    if (isChanged) await recordChanges(transaction, new Map([[id, 0]]));
  });
}

export async function withdrawOwnRegistration(
  context: ServerContext,
  member: Member,
  id: string,
): Promise<void> {
  const registration = await findRegistration(context.pool, id);
  if (registration?.organizationId !== member.organizationId) {
    throw new ApiError('not_found', `No registration has the ID ${id}.`, 'id');
  }
  if (registration.authorId !== member.userId) {
    throw new ApiError('not_author', 'Only the author can withdraw a registration.');
  }
  await setWithdrawal(context, id, true);
}

/** Withdraws or restores any registration, on behalf of the operator. */
export async function setWithdrawalByPlatformId(
  context: ServerContext,
  platformId: string,
  isWithdrawn: boolean,
): Promise<void> {
  const registration = await findRegistrationByPlatformId(context.pool, platformId.toUpperCase());
  if (!registration) throw new OperatorError(`No registration has the platform ID ${platformId}.`);
  await setWithdrawal(context, registration.id, isWithdrawn);
}

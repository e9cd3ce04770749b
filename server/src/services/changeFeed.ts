import type { ServerContext } from '../context.ts';
import { assignFeedPositions, countChanges, selectChanges } from '../db/changeFeed.ts';
import { selectRegistrations } from '../db/registrationReads.ts';
import type { Member } from '../db/sessions.ts';
import { selectDatabaseEpoch, selectMissingIds } from '../db/uploadCheck.ts';
import { ApiError } from '../errors.ts';
import type { FeedPage } from '../schemas/changeFeed.ts';

/** A phone parses and stores a page in one step, so both its count and its size are bounded. */
const PAGE_LIMITS = { itemCount: 250, byteCount: 4_000_000 };

function parseCursor(cursor: string): number {
  if (!/^\d{0,16}$/.test(cursor)) {
    throw new ApiError('invalid_cursor', 'cursor was not issued by this feed.', 'cursor');
  }
  return Number(cursor);
}

export async function readFeedPage(
  { pool }: ServerContext,
  { organizationId }: Member,
  cursor = '',
): Promise<FeedPage> {
  const afterPosition = parseCursor(cursor);
  await assignFeedPositions(pool, organizationId);
  const changes = await selectChanges(pool, organizationId, afterPosition, PAGE_LIMITS);
  const ids = changes.map((change) => change.registrationId);
  const lastPosition = changes.at(-1)?.position ?? afterPosition;

  const [registrations, remainingCount, databaseEpoch] = await Promise.all([
    selectRegistrations(pool, ids),
    countChanges(pool, organizationId, lastPosition),
    selectDatabaseEpoch(pool),
  ]);
  const registrationsById = new Map(registrations.map((item) => [item.id, item]));
  const resumeCursor = String(lastPosition);
  return {
    items: ids.map((id) => registrationsById.get(id) ?? { id, withdrawn: true }),
    nextCursor: remainingCount > 0 ? resumeCursor : null,
    resumeCursor,
    remainingCount,
    databaseEpoch,
  };
}

export function findMissingUploads(
  { pool }: ServerContext,
  { organizationId }: Member,
  ids: string[],
): Promise<string[]> {
  return selectMissingIds(pool, organizationId, ids);
}

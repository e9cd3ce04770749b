import type { ServerContext } from '../context.ts';
import { getViolatedConstraint } from '../db/failures.ts';
import { runTransaction } from '../db/pool.ts';
import {
  findRegistration,
  inspectUpload,
  type StoredRegistration,
} from '../db/registrationLookup.ts';
import { insertRegistration, type RegistrationContent } from '../db/registrationWrites.ts';
import type { Member } from '../db/sessions.ts';
import { ApiError } from '../errors.ts';
import type { RegistrationReceipt, RegistrationUpload } from '../schemas/registrations.ts';
import { markSpeciesReferenced } from './catalogue.ts';
import { computeSha256 } from './hashing.ts';
import { assertSameUpload } from './idempotency.ts';
import { generatePlatformId } from './platformIds.ts';
import { assertReferencesExist, listReferences } from './registrationReferences.ts';
import { normalizeRegistration } from './registrationRules.ts';
import { summarizeRegistration } from './registrationSummary.ts';

function rethrowViolation(error: unknown): never {
  const constraint = getViolatedConstraint(error);
  if (constraint === 'plant_locations_pkey' || constraint === 'measurements_pkey') {
    const message = 'An ID in plantLocations belongs to another registration.';
    throw new ApiError('id_conflict', message, 'plantLocations');
  }
  // The photo cleanup ran between the inspection and the insert.
  if (constraint === 'measurement_photos_photo_id_fkey') {
    const message = 'A photo in plantLocations was deleted. Upload the photos again.';
    throw new ApiError('photo_not_found', message, 'plantLocations');
  }
  throw error;
}

/** Returns false, having stored nothing, when the ID or the platform ID is taken. */
async function storeRegistration(
  { pool }: ServerContext,
  identity: StoredRegistration,
  content: RegistrationContent,
): Promise<boolean> {
  const references = listReferences(content);
  const inspection = await inspectUpload(pool, identity, references);
  if (inspection.isIdTaken) return false;
  assertReferencesExist(content, inspection);

  if (inspection.hasSpeciesOutsideFeed) {
    await runTransaction(pool, (transaction) =>
      markSpeciesReferenced(transaction, references.speciesIds),
    );
  }
  const summary = summarizeRegistration(content);
  return insertRegistration(pool, identity, content, summary).catch(rethrowViolation);
}

/** Stores the registration once. A repeat, even a simultaneous one, gets the same receipt. */
export async function uploadRegistration(
  context: ServerContext,
  member: Member,
  upload: RegistrationUpload,
): Promise<RegistrationReceipt> {
  const content = normalizeRegistration(upload);
  const identity = {
    id: content.id,
    platformId: generatePlatformId(),
    organizationId: member.organizationId,
    authorId: member.userId,
    contentHash: computeSha256(JSON.stringify(content)),
  };
  const isInserted = await storeRegistration(context, identity, content);
  const stored = isInserted ? identity : await findRegistration(context.pool, content.id);
  // The ID is free, so the random platform ID was the one taken.
  if (!stored) return uploadRegistration(context, member, upload);

  assertSameUpload(stored, identity);
  return {
    platformId: stored.platformId,
    plantLocations: content.plantLocations.map(({ id }, index) => ({
      id,
      platformId: `${stored.platformId}-${index + 1}`,
    })),
  };
}

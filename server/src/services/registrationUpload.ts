import type { ServerContext } from '../context.ts';
import { getViolatedConstraint } from '../db/failures.ts';
import { insertMeasurements } from '../db/measurements.ts';
import { runTransaction, type Transaction } from '../db/pool.ts';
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
import { assertSameUpload, createIdConflictError } from './idempotency.ts';
import { generatePlatformId } from './platformIds.ts';
import {
  assertReferencesExist,
  listSpeciesIds,
  lockReferencedPhotos,
} from './registrationReferences.ts';
import { normalizeRegistration } from './registrationRules.ts';
import { summarizeRegistration } from './registrationSummary.ts';

function rethrowTreeIdConflict(error: unknown): never {
  if (getViolatedConstraint(error) !== 'plant_locations_pkey') throw error;
  const message = 'An ID in plantLocations belongs to another registration.';
  throw new ApiError('id_conflict', message, 'plantLocations');
}

async function insertTreeMeasurements(
  transaction: Transaction,
  { plantLocations }: RegistrationContent,
): Promise<void> {
  const measurements = plantLocations.flatMap((tree) =>
    tree.measurements.map((measurement, index) => ({
      ...measurement,
      plantLocationId: tree.id,
      isInitial: index === 0,
    })),
  );
  const insertedIds = await insertMeasurements(transaction, measurements);
  const conflicting = measurements.find(({ id }) => !insertedIds.has(id));
  if (conflicting) throw createIdConflictError(conflicting.id, 'plantLocations');
}

/** Returns false, having stored nothing, when the ID or the platform ID is taken. */
async function storeRegistration(
  { pool }: ServerContext,
  identity: StoredRegistration,
  content: RegistrationContent,
): Promise<boolean> {
  const { id, organizationId } = identity;
  const { projectId, siteId } = content;
  const speciesIds = listSpeciesIds(content);
  const known = await inspectUpload(pool, { id, organizationId, projectId, siteId, speciesIds });
  if (known.isIdTaken) return false;
  assertReferencesExist(content, known);

  const summary = summarizeRegistration(content);
  return runTransaction(pool, async (transaction) => {
    await lockReferencedPhotos(transaction, organizationId, content);
    if (!(await insertRegistration(transaction, identity, content, summary))) return false;
    await insertTreeMeasurements(transaction, content);
    await markSpeciesReferenced(transaction, speciesIds);
    return true;
  }).catch(rethrowTreeIdConflict);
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

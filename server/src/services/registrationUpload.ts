import type { ServerContext } from '../context.ts';
import { getViolatedConstraint } from '../db/failures.ts';
import { runTransaction } from '../db/pool.ts';
import {
  findRegistration,
  selectPrivacyFlags,
  type StoredRegistration,
} from '../db/registrationLookup.ts';
import {
  insertRegistration,
  type RegistrationContent,
  type RegistrationSummary,
} from '../db/registrationInsert.ts';
import type { Member } from '../db/sessions.ts';
import { ApiError } from '../errors.ts';
import type { RegistrationReceipt, RegistrationUpload } from '../schemas/registrations.ts';
import { markSpeciesReferenced } from './catalogue.ts';
import { computeSha256 } from './hashing.ts';
import { assertSameUpload } from './idempotency.ts';
import { generatePlatformId } from './platformIds.ts';
import { assertReferencesExist } from './registrationReferences.ts';
import { normalizeRegistration } from './registrationRules.ts';
import { summarizeRegistration } from './registrationSummary.ts';

function rethrowViolation(error: unknown): never {
  const constraint = getViolatedConstraint(error);
  if (constraint === 'plant_locations_pkey' || constraint === 'measurements_pkey') {
    const message = 'An ID in plantLocations belongs to another registration.';
    throw new ApiError('id_conflict', message, 'plantLocations');
  }
  // The photo cleanup committed while the insert ran.
  if (constraint === 'measurement_photos_photo_id_fkey') {
    const message = 'A photo in plantLocations was deleted. Upload the photos again.';
    throw new ApiError('photo_not_found', message, 'plantLocations');
  }
  // An operator deleted the project or the site while the insert ran.
  if (constraint === 'registrations_project_id_fkey') {
    throw new ApiError('project_not_found', 'The project in projectId was deleted.', 'projectId');
  }
  if (constraint === 'registrations_site_id_fkey') {
    throw new ApiError('site_not_found', 'The site in siteId was deleted.', 'siteId');
  }
  throw error;
}

/** Returns the stored registration, which is an earlier one when the ID is taken. */
async function storeRegistration(
  context: ServerContext,
  upload: Omit<StoredRegistration, 'platformId'>,
  content: RegistrationContent,
  summary: RegistrationSummary,
): Promise<StoredRegistration> {
  const { pool } = context;
  const identity = { ...upload, platformId: generatePlatformId() };
  const outcome = await insertRegistration(pool, identity, content, summary).catch(
    rethrowViolation,
  );
  const stored = outcome.isInserted ? identity : await findRegistration(pool, content.id);
  if (stored) return stored;

  assertReferencesExist(content, outcome);
  // Two causes remain: a species that phones do not receive yet, or a platform ID collision.
  if (!outcome.areSpeciesInFeed) {
    await runTransaction(pool, (transaction) =>
      markSpeciesReferenced(transaction, summary.speciesIds),
    );
  }
  return storeRegistration(context, upload, content, summary);
}

/** A field can become private between two attempts, so its flag does not make other content. */
async function hashWithStoredPrivacy(
  { pool }: ServerContext,
  content: RegistrationContent,
): Promise<Buffer> {
  const storedFlags = await selectPrivacyFlags(pool, content.id);
  const fieldValues = content.fieldValues.map((fieldValue, index) => ({
    ...fieldValue,
    isPrivate: storedFlags[index],
  }));
  return computeSha256(JSON.stringify({ ...content, fieldValues }));
}

/** Stores the registration once. A repeat, even a simultaneous one, gets the same receipt. */
export async function uploadRegistration(
  context: ServerContext,
  member: Member,
  upload: RegistrationUpload,
): Promise<RegistrationReceipt> {
  const content = normalizeRegistration(upload);
  const contentJson = JSON.stringify(content);
  const identity = {
    id: content.id,
    organizationId: member.organizationId,
    authorId: member.userId,
    contentHash: computeSha256(contentJson),
  };
  const summary = summarizeRegistration(content, contentJson.length);
  const stored = await storeRegistration(context, identity, content, summary);
  const contentHash = stored.contentHash.equals(identity.contentHash)
    ? identity.contentHash
    : await hashWithStoredPrivacy(context, content);
  assertSameUpload(stored, { ...identity, contentHash });
  return {
    platformId: stored.platformId,
    plantLocations: content.plantLocations.map(({ id }, index) => ({
      id,
      platformId: `${stored.platformId}-${index + 1}`,
    })),
  };
}

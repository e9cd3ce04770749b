import { ApiError } from '@/api/apiError';
import { postRegistration } from '@/api/registrations';
import { isAwaitingSite } from '@/database/containingSites';
import { readRegistration } from '@/database/registrations/readRegistrations';
import { freezePayloads, markRegistrationUploaded } from '@/database/sync/uploadPayloads';
import type { UploadFailure } from '@/domain/sync/uploadState';
import { checkRegistrationIntegrity } from '@/services/integrity';
import { type SessionContext, writeInSession } from '@/services/session';

import { downloadProjects } from '../download/downloadProjects';
import { applyCurrentPrivacy, buildRegistrationPayload } from './registrationPayload';
import { toUploadFailure } from './uploadFailure';
import { uploadPhotos } from './uploadPhotos';

/** The site cannot change after the upload, so a failed project download fails the attempt. */
async function resolveAwaitedSite(context: SessionContext, id: string): Promise<void> {
  if (!(await isAwaitingSite(context.database, id))) return;
  await downloadProjects(context).catch((error: unknown) => {
    if (!(error instanceof ApiError && ['transient', 'refused'].includes(error.kind))) throw error;
    throw new ApiError('transient', 'projects_unavailable', error.message);
  });
}

/** Sends a claimed registration: its photos, then its payload. A corrupt one leaves the queue. */
export async function sendRegistration(
  context: SessionContext,
  id: string,
): Promise<UploadFailure[]> {
  try {
    const problems = await checkRegistrationIntegrity(context, id);
    if (problems.length > 0) return [];

    await resolveAwaitedSite(context, id);

    const photoFailures = await uploadPhotos(context, 'registrations', [id]);
    if (photoFailures.length > 0) return photoFailures;

    const payload = await writeInSession(context, ['registrations'], async (transaction) => {
      const registration = await readRegistration(transaction, id);
      if (!registration) return undefined;
      const [frozenPayload] = await freezePayloads(transaction, 'registrations', [
        buildRegistrationPayload(registration),
      ]);
      return frozenPayload && applyCurrentPrivacy(frozenPayload, registration);
    });
    if (!payload) return [];

    const receipt = await postRegistration(context.api, context.session.token, payload);
    await writeInSession(context, ['registrations'], (transaction) =>
      markRegistrationUploaded(transaction, id, receipt),
    );
    return [];
  } catch (error) {
    return [toUploadFailure(id, error)];
  }
}

import { readRegistration } from '@/database/readRegistrations';
import { writeRegistrationState } from '@/database/registrationState';
import { findRecordProblems, type IntegrityProblem } from '@/domain/integrity';
import type { Registration } from '@/domain/registration';

import type { ServiceContext } from './context';

type IntegrityContext = Pick<ServiceContext, 'device' | 'database'>;

/** A photo that the server already holds is not missing. */
async function findMissingPhotos(
  { device }: IntegrityContext,
  registration: Registration,
): Promise<IntegrityProblem[]> {
  const problems: IntegrityProblem[] = [];
  for (const tree of registration.plantLocations) {
    for (const photo of tree.measurements[0]?.photos ?? []) {
      if (photo.remoteKey !== null) continue;
      if (photo.fileName !== null && (await device.photoStorage.hasFile(photo.fileName))) continue;
      problems.push({ code: 'missingPhoto', treeId: tree.id, photoId: photo.id });
    }
  }
  return problems;
}

/** Marks the registration corrupt when it has a problem. Drafts and sent records are exempt. */
export async function checkRegistrationIntegrity(
  context: IntegrityContext,
  id: string,
): Promise<IntegrityProblem[]> {
  const registration = await readRegistration(context.database, id);
  if (!registration || registration.status === 'draft' || registration.isAwaitingReply) return [];
  const problems = [
    ...findRecordProblems(registration),
    ...(await findMissingPhotos(context, registration)),
  ];
  if (problems.length > 0) {
    await context.database.write(['registrations'], (transaction) =>
      writeRegistrationState(transaction, id, { status: 'corrupt' }),
    );
  }
  return problems;
}

import { deleteRegistrationRows } from '@/database/registrations/deleteRegistrationRows';
import { rebuildDerivedColumns, rebuildRunningSums } from '@/database/registrations/derivedValues';
import { readRegistration } from '@/database/registrations/readRegistrations';
import { scanRegistrations, type ScanOptions } from '@/database/registrations/registrationChunks';
import { writeStatusIfUnchanged } from '@/database/registrations/registrationState';
import { writeFeedCursor } from '@/database/session';
import { findRecordProblems, getTreeStep, type IntegrityProblem } from '@/domain/integrity';
import type { Registration, RegistrationStatus } from '@/domain/registration';

import type { StorageContext } from './context';
import { deletePhotoFiles } from './photos';

/** A photo that the server already holds is not missing. */
async function findMissingPhotos(
  { device }: StorageContext,
  registration: Registration,
): Promise<IntegrityProblem[]> {
  const step = getTreeStep(registration);
  const problems: IntegrityProblem[] = [];
  for (const tree of registration.plantLocations) {
    for (const photo of tree.measurements[0]?.photos ?? []) {
      if (photo.remoteKey !== null) continue;
      if (photo.fileName !== null && (await device.photoStorage.hasFile(photo.fileName))) continue;
      problems.push({ code: 'missingPhoto', step, treeId: tree.id, photoId: photo.id });
    }
  }
  return problems;
}

/** A draft is unfinished, not damaged; a sent record is resent from its stored payload. */
export async function findIntegrityProblems(
  context: StorageContext,
  registration: Registration,
): Promise<IntegrityProblem[]> {
  if (registration.status === 'draft' || registration.isAwaitingReply) return [];
  return [...findRecordProblems(registration), ...(await findMissingPhotos(context, registration))];
}

function getCheckedStatus(registration: Registration, hasProblems: boolean): RegistrationStatus {
  if (hasProblems) return 'corrupt';
  if (registration.status !== 'corrupt') return registration.status;
  return registration.platformId === null ? 'local' : 'uploaded';
}

async function updateIntegrityStatus(
  context: StorageContext,
  registration: Registration,
): Promise<IntegrityProblem[]> {
  const problems = await findIntegrityProblems(context, registration);
  const status = getCheckedStatus(registration, problems.length > 0);
  if (status !== registration.status) {
    await context.database.runTransaction(['registrations'], (transaction) =>
      writeStatusIfUnchanged(transaction, registration, status),
    );
  }
  return problems;
}

/** Marks a damaged registration corrupt, and a repaired one local or uploaded. */
export async function checkRegistrationIntegrity(
  context: StorageContext,
  id: string,
): Promise<IntegrityProblem[]> {
  const registration = await readRegistration(context.database, id);
  return registration ? updateIntegrityStatus(context, registration) : [];
}

/** Checks every registration, rebuilds the derived values, and returns how many it checked. */
export async function checkAllRegistrations(
  context: StorageContext,
  options: ScanOptions = {},
): Promise<number> {
  const { database } = context;
  let checkedCount = 0;
  await scanRegistrations(database, options, async (registrations) => {
    for (const registration of registrations) await updateIntegrityStatus(context, registration);
    const ids = registrations.map(({ id }) => id);
    // No topic: the last transaction invalidates the queries once for all chunks.
    await database.runTransaction([], (transaction) => rebuildDerivedColumns(transaction, ids));
    checkedCount += ids.length;
  });
  await database.runTransaction(['registrations'], rebuildRunningSums);
  return checkedCount;
}

/** Deletes the phone's copy of an uploaded registration, which the next download restores. */
export async function discardCorruptCopy(context: StorageContext, id: string): Promise<void> {
  const fileNames = await context.database.runTransaction(
    ['registrations', 'photos'],
    async (transaction) => {
      await writeFeedCursor(transaction, null);
      return deleteRegistrationRows(transaction, [id], { keepsUnsentRemeasurements: true });
    },
  );
  await deletePhotoFiles(context, fileNames);
}

import type { Reader } from '@/database/database';
import { readDraft, writeDraft } from '@/database/drafts';
import { readFormFields } from '@/database/formFields';
import { readRegistration } from '@/database/readRegistrations';
import { writeRegistrationState } from '@/database/registrationState';
import { readSettings } from '@/database/settings';
import {
  createDraft,
  createDraftFromSaved,
  createFollowingDraft,
  type DraftEnvironment,
  type RegistrationDraft,
} from '@/domain/draft/registrationDraft';
import type { FlowStep } from '@/domain/flowSteps';
import { listFieldsForEditing } from '@/domain/form/formAnswers';
import type { FormField } from '@/domain/form/formField';

import type { ServiceContext } from '../context';
import { readEditableRegistration } from '../registrations';

export type DraftContext = Pick<ServiceContext, 'device' | 'database'>;

export interface DraftRequest {
  registrationId?: string;
  step?: FlowStep;
  treeId?: string;
  /** A saved single tree whose choices the new draft takes over. */
  previousDraft?: RegistrationDraft;
}

export interface OpenedDraft {
  draft: RegistrationDraft;
  fields: FormField[];
  /** False for a new draft, which is stored with its first change. */
  isStored: boolean;
  /** True when this call started the edit of a saved registration. */
  isNewEdit: boolean;
}

async function readEnvironment(
  { device }: DraftContext,
  reader: Reader,
): Promise<DraftEnvironment> {
  return {
    createUuid: () => device.system.createUuid(),
    nowMs: device.clock.getTimeMs(),
    units: (await readSettings(reader)).units,
  };
}

async function readDraftFields(reader: Reader, draft: RegistrationDraft): Promise<FormField[]> {
  const formFields = await readFormFields(reader);
  if (draft.previousStatus === null) return formFields;
  const saved = await readRegistration(reader, draft.id);
  return listFieldsForEditing(saved?.fieldValues ?? [], formFields);
}

/** A saved registration becomes a draft at once, which keeps it out of the upload queue. */
function openStoredDraft(
  context: DraftContext,
  id: string,
  { step, treeId }: DraftRequest,
): Promise<OpenedDraft> {
  return context.database.write(['registrations'], async (transaction) => {
    const registration = await readEditableRegistration(transaction, id);
    const storedDraft = await readDraft(transaction, id);
    const base =
      storedDraft ??
      createDraftFromSaved(registration, await readEnvironment(context, transaction));
    const draft = {
      ...base,
      isOpen: true,
      // A draft whose document was damaged has no saved version to return to.
      previousStatus: base.previousStatus === 'draft' ? null : base.previousStatus,
      step: step ?? base.step,
      openSampleTree: base.sampleTrees.find((tree) => tree.id === treeId) ?? base.openSampleTree,
    };
    await writeRegistrationState(transaction, id, { status: 'draft' });
    await writeDraft(transaction, draft);
    const fields = await readDraftFields(transaction, draft);
    return { draft, fields, isStored: true, isNewEdit: registration.status !== 'draft' };
  });
}

/** Starts a registration, resumes a draft, or starts editing an unsent registration. */
export async function openDraft(
  context: DraftContext,
  request: DraftRequest,
): Promise<OpenedDraft> {
  const { registrationId, previousDraft } = request;
  if (registrationId) return openStoredDraft(context, registrationId, request);

  const environment = await readEnvironment(context, context.database);
  const draft = previousDraft
    ? createFollowingDraft(previousDraft, environment)
    : createDraft(environment);
  const fields = await readDraftFields(context.database, draft);
  return { draft, fields, isStored: false, isNewEdit: false };
}

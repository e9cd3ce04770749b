import type { Reader } from '@/database/database';
import { beginPhotoEdit } from '@/database/editedPhotos';
import { readFormFields } from '@/database/form/formFields';
import { readDraftDocument, writeDraft } from '@/database/registrations/drafts';
import { readRegistration } from '@/database/registrations/readRegistrations';
import { writeRegistrationState } from '@/database/registrations/registrationState';
import { readSettings } from '@/database/settings';
import { parseDraftDocument } from '@/domain/draft/draftDocument';
import { listSteps } from '@/domain/draft/draftSteps';
import type { FlowStep } from '@/domain/draft/flowSteps';
import {
  createDraft,
  createDraftFromSaved,
  createFollowingDraft,
  type DraftEnvironment,
  type RegistrationDraft,
} from '@/domain/draft/registrationDraft';
import { listFieldsForEditing } from '@/domain/form/formAnswers';
import type { FormField } from '@/domain/form/formField';

import type { StorageContext } from '../context';
import { readEditableRegistration } from '../registrations';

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
  { device }: StorageContext,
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
  context: StorageContext,
  id: string,
  { step, treeId }: DraftRequest,
): Promise<OpenedDraft> {
  return context.database.runTransaction(['registrations'], async (transaction) => {
    const registration = await readEditableRegistration(transaction, id);
    const isNewEdit = registration.status !== 'draft';
    const base = parseDraftDocument(
      isNewEdit ? '' : await readDraftDocument(transaction, id),
      createDraftFromSaved(registration, await readEnvironment(context, transaction)),
    );
    const fields = await readDraftFields(transaction, base);
    const requestedStep = step ?? base.step;
    const draft: RegistrationDraft = {
      ...base,
      isOpen: true,
      // The form's last field may have been deleted while the draft was on that step.
      step: listSteps(base, fields).includes(requestedStep) ? requestedStep : 'review',
      openSampleTree: base.sampleTrees.find((tree) => tree.id === treeId) ?? base.openSampleTree,
    };
    if (isNewEdit) await beginPhotoEdit(transaction, id);
    await writeRegistrationState(transaction, id, { status: 'draft' });
    await writeDraft(transaction, draft);
    return { draft, fields, isStored: true, isNewEdit };
  });
}

/** Starts a registration, resumes a draft, or starts editing an unsent registration. */
export async function openDraft(
  context: StorageContext,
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

import { createStore, type StoreApi } from 'zustand/vanilla';

import { readAccount } from '@/database/account';
import { deferSiteWithoutProjects } from '@/database/containingSites';
import type { Topic, Transaction } from '@/database/database';
import { commitPhotoEdit, hasEditedPhotos, revertPhotoEdit } from '@/database/editedPhotos';
import { deleteUnownedPhotoRows } from '@/database/photos';
import { deleteRegistrationRows } from '@/database/registrations/deleteRegistrationRows';
import {
  deleteDraftRow,
  deleteMeasurementsOfRemovedTrees,
  writeDraft,
} from '@/database/registrations/drafts';
import { writeRegistrationState } from '@/database/registrations/registrationState';
import { writeRegistrations } from '@/database/registrations/writeRegistrations';
import { buildRecord } from '@/domain/draft/draftRecord';
import { findIncompleteStep } from '@/domain/draft/draftSteps';
import { hasDifferentEntries, type RegistrationDraft } from '@/domain/draft/registrationDraft';
import { buildFieldValues } from '@/domain/form/formAnswers';
import type { RegistrationStatus } from '@/domain/registration';

import type { StorageContext } from '../context';
import { checkRegistrationIntegrity } from '../integrity';
import { deletePhotoFiles } from '../photos';
import { readEditableRegistration } from '../registrations';
import type { OpenedDraft } from './openDraft';

const ALL_TOPICS: Topic[] = ['registrations', 'drafts', 'photos'];

interface DraftSessionState {
  draft: RegistrationDraft;
  /** True while the latest change exists only in memory, as on a full disk. */
  hasWriteFailed: boolean;
}

/** One open draft. The first call that saves, keeps or discards it ends the session; later ones reject. */
export interface DraftSession {
  store: StoreApi<DraftSessionState>;
  /** Applies `changes` at once and stores them in the background. */
  updateDraft(changes: Partial<RegistrationDraft>): void;
  /** False when leaving would lose nothing that the user entered. */
  hasChanges(): Promise<boolean>;
  saveRegistration(status: 'local' | 'pending'): Promise<void>;
  keepDraft(): Promise<void>;
  discardDraft(): Promise<void>;
}

export function createDraftSession(context: StorageContext, opened: OpenedDraft): DraftSession {
  const { database, device } = context;
  const { id, previousStatus } = opened.draft;
  const store = createStore<DraftSessionState>(() => ({
    draft: opened.draft,
    hasWriteFailed: false,
  }));
  let isStored = opened.isStored;
  let isEnded = false;
  let queuedDraft: RegistrationDraft | null = null;

  async function writeRecord(transaction: Transaction, status: RegistrationStatus): Promise<void> {
    const { draft } = store.getState();
    const saved = previousStatus === null ? null : await readEditableRegistration(transaction, id);
    const ownerId = saved ? saved.ownerId : ((await readAccount(transaction))?.userId ?? null);
    // After this refusal, the user corrects the clock and saves the registration again.
    const replacesFutureTimes = saved?.errorCode === 'taken_at_in_future';
    const fieldValues = status === 'draft' ? [] : buildFieldValues(opened.fields, draft.answers);
    const now = new Date(device.clock.getTimeMs()).toISOString();
    await writeRegistrations(transaction, [
      buildRecord(draft, { ownerId, status, fieldValues, now, replacesFutureTimes }),
    ]);
    await deleteMeasurementsOfRemovedTrees(transaction, id);
  }

  /** The rows of a new draft show it in the list; those of an edit keep the saved version. */
  async function storeDraft(draft: RegistrationDraft, updatesRows: boolean): Promise<void> {
    const writesRows = updatesRows && previousStatus === null;
    queuedDraft = draft;
    await database.runTransaction(
      writesRows ? ['registrations'] : ['drafts'],
      async (transaction) => {
        if (writesRows) await writeRecord(transaction, 'draft');
        // A later change that is already queued makes this write unnecessary.
        if (writesRows || draft === queuedDraft) await writeDraft(transaction, draft);
      },
    );
    isStored = true;
  }

  async function endSession(finish: () => Promise<string[] | void>): Promise<void> {
    if (isEnded) throw new Error(`The session of draft ${id} has already ended`);
    isEnded = true;
    const fileNames = await finish().catch((error: unknown) => {
      isEnded = false;
      throw error;
    });
    await deletePhotoFiles(context, fileNames ?? []);
    if (previousStatus !== 'corrupt') return;
    // A repair can leave a problem that no step shows, such as a missing photo file.
    // The check runs again before an upload, so its failure does not fail the committed change.
    await checkRegistrationIntegrity(context, id).catch((error: unknown) => console.warn(error));
  }

  return {
    store,

    updateDraft(changes) {
      if (isEnded) return;
      const previous = store.getState().draft;
      const draft = { ...previous, ...changes };
      store.setState({ draft });
      if (!isStored && draft.step === 'start') return;
      storeDraft(draft, !isStored || draft.step !== previous.step).then(
        () => store.setState({ hasWriteFailed: false }),
        () => store.setState({ hasWriteFailed: true }),
      );
    },

    async hasChanges() {
      const { draft } = store.getState();
      if (opened.isStored && !opened.isNewEdit) return true;
      return hasDifferentEntries(draft, opened.draft) || hasEditedPhotos(database, id);
    },

    saveRegistration: (status) =>
      endSession(() =>
        database.runTransaction(ALL_TOPICS, async (transaction) => {
          const { draft } = store.getState();
          const incompleteStep = findIncompleteStep(draft, opened.fields);
          if (incompleteStep) throw new Error(`Draft ${id} is incomplete at ${incompleteStep}`);
          await writeRecord(transaction, draft.keepLocal ? 'local' : status);
          if (previousStatus === null) await deferSiteWithoutProjects(transaction, id);
          await deleteDraftRow(transaction, id);
          await commitPhotoEdit(transaction, id);
          return deleteUnownedPhotoRows(transaction, [id]);
        }),
      ),

    keepDraft: () =>
      endSession(() => storeDraft({ ...store.getState().draft, isOpen: false }, true)),

    discardDraft: () =>
      endSession(() =>
        database.runTransaction(ALL_TOPICS, async (transaction) => {
          if (previousStatus === null) return deleteRegistrationRows(transaction, [id]);
          await writeRegistrationState(transaction, id, { status: previousStatus });
          await deleteDraftRow(transaction, id);
          return revertPhotoEdit(transaction, id);
        }),
      ),
  };
}

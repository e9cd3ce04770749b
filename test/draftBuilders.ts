import type { Database } from '@/database/database';
import { writeFormFields } from '@/database/form/formFields';
import { writeDraft } from '@/database/registrations/drafts';
import { buildRecord } from '@/domain/draft/draftRecord';
import { createDraft, type RegistrationDraft } from '@/domain/draft/registrationDraft';
import { createTreeDraft, type TreeDraft } from '@/domain/draft/treeDraft';
import type { FormField } from '@/domain/form/formField';
import type { NamedSpecies } from '@/domain/registration';

import { buildUuid, POINT_INSIDE_SQUARE, PRUNUS, seedRegistrations, SQUARE } from './builders';

export const NAMED_PRUNUS: NamedSpecies = {
  speciesId: PRUNUS.id,
  speciesName: null,
  scientificName: PRUNUS.scientificName,
  alias: null,
};

export function buildTreeDraft(overrides: Partial<TreeDraft> = {}): TreeDraft {
  return {
    ...createTreeDraft(buildUuid, 'metric'),
    point: POINT_INSIDE_SQUARE,
    accuracyM: 4,
    species: NAMED_PRUNUS,
    heightText: '1.24',
    diameterText: '2.1',
    ...overrides,
  };
}

/** Complete, and open at Review. */
export function buildSingleDraft(overrides: Partial<RegistrationDraft> = {}): RegistrationDraft {
  const nowMs = Date.parse('2026-06-15T08:00:00Z');
  return {
    ...createDraft({ createUuid: buildUuid, nowMs, units: 'metric' }),
    isOpen: false,
    step: 'review',
    singleTree: buildTreeDraft(),
    ...overrides,
  };
}

export function buildAreaDraft(overrides: Partial<RegistrationDraft> = {}): RegistrationDraft {
  return buildSingleDraft({
    type: 'multiple',
    singleTree: createTreeDraft(buildUuid, 'metric'),
    polygon: SQUARE,
    plantedSpecies: [{ species: NAMED_PRUNUS, countText: '1000' }],
    ...overrides,
  });
}

export function buildFormField(overrides: Partial<FormField> = {}): FormField {
  return {
    id: buildUuid(),
    page: 0,
    order: 0,
    type: 'text',
    label: 'Soil',
    key: 'soil',
    defaultValue: null,
    required: false,
    isPublic: true,
    isStatic: false,
    staticValue: null,
    options: [],
    ...overrides,
  };
}

export async function seedDraft(database: Database, draft: RegistrationDraft): Promise<void> {
  const options = {
    ownerId: null,
    status: 'draft' as const,
    fieldValues: [],
    now: draft.createdAt,
  };
  await seedRegistrations(database, [buildRecord(draft, options)]);
  await database.runTransaction(['drafts'], (transaction) => writeDraft(transaction, draft));
}

/** Stores `fields` in the given order. */
export function seedFormFields(database: Database, fields: FormField[]): Promise<void> {
  const orderedFields = fields.map((field, order) => ({ ...field, order }));
  return database.runTransaction(['forms'], (transaction) =>
    writeFormFields(transaction, orderedFields),
  );
}

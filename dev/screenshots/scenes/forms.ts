import range from 'lodash/range';

import { MAX_FORM_FIELD_COUNT } from '@common/limits.ts';

import { writeSettings } from '@/database/settings';
import { serializeFieldSet } from '@/domain/form/fieldSetFile';
import type { FormField } from '@/domain/form/formField';

import {
  buildFormField,
  buildSingleDraft,
  seedDraft,
  seedFormFields,
} from '../../../test/draftBuilders';
import { pressButton } from '../../../test/support/browser/controls';
import type { Phone } from '../../../test/support/browser/phone';
import type { Scene } from '../scene';

type ShowState = NonNullable<Scene['showState']>;

const SOIL = buildFormField({
  label: 'Soil type',
  key: 'soil_type',
  type: 'dropdown',
  options: ['Clay', 'Loam', 'Sand'],
  required: true,
});
const SPACING = buildFormField({
  label: 'Spacing in meters',
  key: 'spacing_m',
  type: 'number',
  defaultValue: '2.5',
  isPublic: false,
});
const GAP = buildFormField({ label: '', key: 'gap', type: 'gap', page: 1 });
const NURSERY = buildFormField({
  label: 'Nursery',
  key: 'nursery',
  isStatic: true,
  staticValue: 'Nursery A',
});
const FIELDS = [
  SOIL,
  SPACING,
  buildFormField({ label: 'Fenced', key: 'fenced', type: 'yesno' }),
  buildFormField({ label: 'Landowner', key: 'owner', page: 1, required: true, isPublic: false }),
  GAP,
  buildFormField({
    label: 'Date on which the ground was last cleared of weeds',
    key: 'cleared_on',
    type: 'date',
    page: 1,
    defaultValue: '2026-03-01',
  }),
  NURSERY,
  buildFormField({ label: 'Funder', key: 'funder', isStatic: true, isPublic: false }),
];
const DRAFT = buildSingleDraft({ step: 'form' });

function seedFields(fields: FormField[] = FIELDS, isAdvancedFormMode = false): Scene['seed'] {
  return async ({ database }) => {
    await seedFormFields(database, fields);
    await database.runTransaction([], (transaction) =>
      writeSettings(transaction, { isAdvancedFormMode }),
    );
  };
}

const seedFormDraft: Scene['seed'] = async ({ database }) => {
  await seedFormFields(database, FIELDS);
  await seedDraft(database, DRAFT);
};

/** Runs `steps` in order. A string is the name of a button to press. */
function runSteps(...steps: (ShowState | string)[]): ShowState {
  return async (phone) => {
    for (const step of steps)
      await (typeof step === 'string' ? pressButton(phone.page, step) : step(phone));
  };
}

const openBuilder: ShowState = ({ openScreen }) => openScreen('FormBuilder');
const openPreview: ShowState = ({ openScreen }) => openScreen('FormPreview');
const openDraft: ShowState = ({ openScreen }) =>
  openScreen('RegistrationFlow', { registrationId: DRAFT.id });
const selectStaticTab: ShowState = ({ page }) =>
  page.getByRole('radio', { name: 'Static' }).click();
const blockDatabase: ShowState = (phone) => phone.blockDatabase();

function openEditor(field?: FormField): ShowState {
  return ({ openScreen }) => openScreen('FieldEditor', { fieldId: field?.id });
}

function typeText(label: RegExp, text: string): ShowState {
  return ({ page }) => page.getByRole('textbox', { name: label }).fill(text);
}

function waitForText(text: string): ShowState {
  return ({ page }) => page.getByText(text).first().waitFor();
}

function importFile(text: string): ShowState {
  return async ({ page }: Phone) => {
    await pressButton(page, 'More actions');
    const chooser = page.waitForEvent('filechooser');
    await page.getByRole('dialog').getByRole('button', { name: 'Import fields' }).click();
    const file = { name: 'fields.json', mimeType: 'application/json', buffer: Buffer.from(text) };
    await (await chooser).setFiles(file);
  };
}

export const scenes: Scene[] = [
  { name: 'builder-empty', showState: runSteps(openBuilder, waitForText('No questions yet')) },
  { name: 'builder-loading', showState: runSteps(blockDatabase, openBuilder) },
  {
    name: 'builder-error',
    seed: ({ database }) =>
      database.runTransaction([], (transaction) =>
        transaction.executeScript('DROP VIEW visible_form_fields'),
      ),
    showState: runSteps(openBuilder, waitForText('Try again')),
  },
  {
    name: 'builder-pages',
    seed: seedFields(),
    showState: runSteps(openBuilder, waitForText('Page 2')),
  },
  {
    name: 'builder-new-page',
    seed: seedFields([SOIL]),
    showState: runSteps(openBuilder, 'Add page'),
  },
  {
    name: 'builder-advanced',
    seed: seedFields([SOIL, SPACING], true),
    showState: runSteps(openBuilder, waitForText('soil_type')),
  },
  { name: 'builder-static', seed: seedFields(), showState: runSteps(openBuilder, selectStaticTab) },
  { name: 'builder-static-empty', showState: runSteps(openBuilder, selectStaticTab) },
  {
    name: 'builder-limit',
    seed: seedFields(
      range(1, MAX_FORM_FIELD_COUNT + 1).map((index) =>
        buildFormField({ label: `Question ${index}`, key: `question_${index}` }),
      ),
    ),
    showState: runSteps(openBuilder, 'Add field', waitForText('at most 200 fields')),
  },
  {
    name: 'export',
    seed: seedFields(),
    showState: runSteps(
      openBuilder,
      waitForText('Page 2'),
      'More actions',
      'Export fields',
      waitForText('Share it only'),
    ),
  },
  {
    name: 'import-summary',
    seed: seedFields(),
    showState: runSteps(
      openBuilder,
      importFile(serializeFieldSet(FIELDS)),
      waitForText('8 fields imported'),
    ),
  },
  {
    name: 'import-refused',
    showState: runSteps(openBuilder, importFile('{'), waitForText('The fields were not imported')),
  },
  { name: 'editor-new', showState: runSteps(openEditor(), waitForText('Required')) },
  { name: 'editor-types', showState: runSteps(openEditor(), 'Type') },
  {
    name: 'editor-errors',
    seed: seedFields([SPACING], true),
    showState: runSteps(
      openEditor(SPACING),
      typeText(/^Label/, ''),
      typeText(/^Default value/, '2 m'),
      typeText(/^Field name/, 'Spacing (m)'),
      'Save',
    ),
  },
  {
    name: 'editor-dropdown',
    seed: seedFields([SOIL], true),
    showState: runSteps(openEditor(SOIL), waitForText('Choices')),
  },
  {
    name: 'editor-static',
    seed: seedFields(),
    showState: runSteps(openEditor(NURSERY), waitForText('Required')),
  },
  {
    name: 'editor-gap',
    seed: seedFields(),
    showState: runSteps(openEditor(GAP), waitForText('A gap adds')),
  },
  {
    name: 'editor-make-private',
    seed: seedFields(),
    showState: runSteps(
      openEditor(SOIL),
      ({ page }) => page.getByRole('switch', { name: /^Public/ }).click(),
      'Save',
    ),
  },
  {
    name: 'editor-delete',
    seed: seedFields(),
    showState: runSteps(openEditor(SOIL), 'Delete field'),
  },
  {
    name: 'editor-discard',
    showState: runSteps(openEditor(), typeText(/^Label/, 'Slope'), 'Close'),
  },
  {
    name: 'preview-first-page',
    seed: seedFields(),
    showState: runSteps(openPreview, ({ page }) =>
      page.getByRole('radio', { name: 'Yes' }).click(),
    ),
  },
  { name: 'preview-last-page', seed: seedFields(), showState: runSteps(openPreview, 'Continue') },
  {
    name: 'preview-empty',
    seed: seedFields([NURSERY]),
    showState: runSteps(openPreview, waitForText('No questions to show')),
  },
  {
    name: 'page-errors',
    seed: seedFormDraft,
    showState: runSteps(openDraft, typeText(/^Spacing/, '1,500'), 'Continue'),
  },
  { name: 'page-choices', seed: seedFormDraft, showState: runSteps(openDraft, 'Soil type') },
];

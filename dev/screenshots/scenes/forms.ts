import {
  buildFormField,
  buildSingleDraft,
  seedDraft,
  seedFormFields,
} from '../../../test/draftBuilders';
import type { Phone } from '../../../test/support/browser/phone';
import type { Scene } from '../scene';

const SOIL = buildFormField({
  label: 'Soil type',
  key: 'soil_type',
  type: 'dropdown',
  options: ['Clay', 'Loam', 'Sand'],
  required: true,
});
const FIELDS = [
  SOIL,
  buildFormField({ label: 'Planting crew size', key: 'crew', type: 'number', isPublic: false }),
  buildFormField({ label: 'Fenced', key: 'fenced', type: 'yesno' }),
  buildFormField({ label: 'Landowner', key: 'owner', page: 1, required: true, isPublic: false }),
  buildFormField({ label: 'Nursery', key: 'nursery', isStatic: true, staticValue: 'Nursery A' }),
];
const DRAFT = buildSingleDraft({ step: 'form' });

const seedFields: Scene['seed'] = async ({ database }) => {
  await seedFormFields(database, FIELDS);
  await seedDraft(database, DRAFT);
};

export const scenes: Scene[] = [
  {
    name: 'builder-empty',
    async showState({ page, openScreen }: Phone): Promise<void> {
      await openScreen('FormBuilder');
      await page.getByText('No questions yet').waitFor();
    },
  },
  {
    name: 'builder',
    seed: seedFields,
    async showState({ page, openScreen }: Phone): Promise<void> {
      await openScreen('FormBuilder');
      await page.getByRole('button', { name: 'Add page' }).click();
    },
  },
  {
    name: 'builder-static',
    seed: seedFields,
    async showState({ page, openScreen }: Phone): Promise<void> {
      await openScreen('FormBuilder');
      await page.getByRole('radio', { name: 'Static' }).click();
    },
  },
  {
    name: 'import-refused',
    async showState({ page, openScreen }: Phone): Promise<void> {
      await openScreen('FormBuilder');
      await page.getByRole('button', { name: 'More actions' }).click();
      const chooser = page.waitForEvent('filechooser');
      await page.getByRole('button', { name: 'Import fields' }).click();
      const file = { name: 'fields.json', mimeType: 'application/json', buffer: Buffer.from('{') };
      await (await chooser).setFiles(file);
      await page.getByText('The fields were not imported').waitFor();
    },
  },
  {
    name: 'editor',
    seed: seedFields,
    async showState({ page, openScreen }: Phone): Promise<void> {
      await openScreen('FormBuilder');
      await page.getByRole('switch', { name: /Advanced mode/ }).click();
      await openScreen('FieldEditor', { fieldId: SOIL.id });
      await page.getByLabel('Field name', { exact: true }).waitFor();
    },
  },
  {
    name: 'editor-errors',
    async showState({ page, openScreen }: Phone): Promise<void> {
      await openScreen('FieldEditor', { isStatic: true });
      await page.getByRole('button', { name: 'Save' }).click();
    },
  },
  {
    name: 'preview',
    seed: seedFields,
    async showState({ page, openScreen }: Phone): Promise<void> {
      await openScreen('FormPreview');
      await page.getByRole('radio', { name: 'Yes' }).click();
    },
  },
  {
    name: 'page-errors',
    seed: seedFields,
    async showState({ page, openScreen }: Phone): Promise<void> {
      await openScreen('RegistrationFlow', { registrationId: DRAFT.id });
      await page.getByRole('button', { name: 'Continue' }).click();
    },
  },
];

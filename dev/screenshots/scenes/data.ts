import {
  buildAreaRegistration,
  buildFieldValue,
  buildPlantLocation,
  buildSingleRegistration,
  seedRegistrations,
} from '../../../test/builders';
import type { Phone } from '../../../test/support/browser/phone';
import type { Scene } from '../scene';

const DAMAGED_AREA = buildAreaRegistration({
  status: 'corrupt',
  plantLocations: [buildPlantLocation({ speciesId: 'unlisted', tag: 'A-103' })],
  fieldValues: [buildFieldValue({ label: 'Soil type', value: '', isRequired: true })],
});
const DAMAGED_COPY = buildAreaRegistration({
  status: 'uploaded',
  platformId: 'RM-7K4Q2M',
  polygon: null,
});

const seedIntact: Scene['seed'] = ({ database }) =>
  seedRegistrations(database, [buildSingleRegistration(), buildAreaRegistration()]);
const seedDamaged: Scene['seed'] = ({ database }) =>
  seedRegistrations(database, [DAMAGED_COPY, DAMAGED_AREA]);

function showScreen(name: 'Export' | 'IntegrityCheck', expectedText: string): Scene['show'] {
  return async ({ page, navigate }) => {
    await navigate(name);
    await page.getByText(expectedText).waitFor();
  };
}

export const scenes: Scene[] = [
  { name: 'export-empty', show: showScreen('Export', 'Nothing to export yet') },
  { name: 'export', seed: seedIntact, show: showScreen('Export', 'File type') },
  {
    name: 'export-writing',
    seed: seedIntact,
    async show({ page, navigate, blockDatabase }: Phone): Promise<void> {
      await navigate('Export');
      await page.getByText('File type').waitFor();
      await blockDatabase();
      await page.getByRole('button', { name: 'Share' }).click();
    },
  },
  { name: 'check-intact', seed: seedIntact, show: showScreen('IntegrityCheck', 'is in order') },
  { name: 'check-damaged', seed: seedDamaged, show: showScreen('IntegrityCheck', 'Tree A-103') },
  {
    name: 'damaged-detail',
    seed: seedDamaged,
    async show({ page, navigate }: Phone): Promise<void> {
      await navigate('RegistrationDetail', { registrationId: DAMAGED_AREA.id });
      await page.getByText('A required answer is missing').waitFor();
    },
  },
];

import {
  buildAreaRegistration,
  buildFieldValue,
  buildPlantLocation,
  buildSingleRegistration,
  seedRegistrations,
} from '../../../test/builders';
import type { Phone } from '../../../test/support/browser/phone';
import type { TestContext } from '../../../test/support/testContext';
import { dropTable } from '../monitoringFixtures';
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

function showScreen(name: 'Export' | 'IntegrityCheck', expectedText: string): Scene['showState'] {
  return async ({ page, openScreen }) => {
    await openScreen(name);
    await page.getByText(expectedText).last().waitFor();
  };
}

export const scenes: Scene[] = [
  { name: 'export-empty', showState: showScreen('Export', 'Nothing to export yet') },
  { name: 'export', seed: seedIntact, showState: showScreen('Export', 'File type') },
  {
    name: 'export-writing',
    seed: seedIntact,
    async showState({ page, openScreen, blockDatabase }: Phone): Promise<void> {
      await openScreen('Export');
      await page.getByText('File type').waitFor();
      await blockDatabase();
      await page.getByRole('button', { name: 'Share' }).click();
    },
  },
  {
    name: 'export-disk-full',
    seed: seedIntact,
    async showState({ page, openScreen, setControls }: Phone): Promise<void> {
      await openScreen('Export');
      await setControls({ isDiskFull: true });
      await page.getByRole('button', { name: 'Share' }).click();
      await page.getByText(/could not be written/).waitFor();
    },
  },
  { name: 'check-empty', showState: showScreen('IntegrityCheck', 'Nothing to check yet') },
  {
    name: 'check-running',
    async showState({ blockDatabase, openScreen }: Phone): Promise<void> {
      await blockDatabase();
      await openScreen('IntegrityCheck');
    },
  },
  {
    name: 'check-error',
    async seed(context: TestContext): Promise<void> {
      await seedIntact?.(context);
      await dropTable('field_values')(context);
    },
    showState: showScreen('IntegrityCheck', 'Try again'),
  },
  {
    name: 'check-intact',
    seed: seedIntact,
    showState: showScreen('IntegrityCheck', 'is in order'),
  },
  {
    name: 'check-damaged',
    seed: seedDamaged,
    showState: showScreen('IntegrityCheck', 'Tree A-103'),
  },
  {
    name: 'damaged-detail',
    seed: seedDamaged,
    async showState({ page, openScreen }: Phone): Promise<void> {
      await openScreen('RegistrationDetail', { registrationId: DAMAGED_AREA.id });
      await page.getByText('A required answer is missing').waitFor();
    },
  },
];

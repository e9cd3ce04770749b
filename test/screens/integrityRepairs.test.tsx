import { act, screen } from '@testing-library/react-native';

import {
  buildAreaRegistration,
  buildFieldValue,
  buildPlantLocation,
  buildSingleRegistration,
  POINT_INSIDE_SQUARE,
  seedRegistrations,
  SQUARE,
} from '../builders';
import { pressControl, typeText } from '../support/controls';
import {
  chooseSpecies,
  fillTreeForm,
  movePhone,
  waitForSavedRegistrations,
} from '../support/registrationFlow';
import { renderApp, type RenderedApp } from '../support/renderApp';

interface RepairCase {
  damageSql: string;
  problemText: string;
  /** Everything that the user does before the final Save. */
  repairRecord?: (app: RenderedApp) => Promise<void>;
}

async function addPlantedSpecies(): Promise<void> {
  await chooseSpecies('Add a species');
  await typeText(/^Number of trees/, '100');
}

async function typeVertices(firstIndex: number): Promise<void> {
  for (const [longitude, latitude] of SQUARE.slice(firstIndex)) {
    await pressControl('Type coordinates');
    await typeText('Latitude', String(latitude));
    await typeText('Longitude', String(longitude));
    await pressControl('Use these coordinates');
  }
}

const SHARED_CASES: RepairCase[] = [
  {
    damageSql: "UPDATE registrations SET plant_date = ''",
    problemText: 'The plant date is missing',
    async repairRecord({ device }) {
      await pressControl('Plant date');
      await act(async () => device.getOpenDatePicker()!.onSelect('2026-04-12'));
    },
  },
  {
    damageSql: "UPDATE plant_locations SET species_id = 'unlisted'",
    problemText: 'The species is missing',
    repairRecord: () => chooseSpecies('Choose a species'),
  },
  {
    damageSql: 'DELETE FROM measurements',
    problemText: 'The height or diameter is missing',
    async repairRecord() {
      await typeText(/^Height/, '1.2');
      await typeText(/^Diameter/, '2.1');
    },
  },
  { damageSql: "UPDATE field_values SET value = ''", problemText: 'A saved answer is empty' },
  {
    damageSql: "UPDATE field_values SET value = '', is_required = 1, type = 'dropdown'",
    problemText: 'A required answer is missing',
    repairRecord: () => typeText('Soil', 'loam'),
  },
  {
    damageSql: "UPDATE field_values SET type = 'date'",
    problemText: 'A saved answer cannot be read',
    repairRecord: () => pressControl('Clear Soil'),
  },
  {
    damageSql: `UPDATE registrations SET created_at = '';
      UPDATE measurements SET taken_at = 'x', visit_date = 'x'`,
    problemText: 'The time of registration cannot be read',
  },
];

const SINGLE_TREE_CASES: RepairCase[] = [
  { damageSql: "UPDATE registrations SET point = '['", problemText: 'The location cannot be read' },
  {
    damageSql: "UPDATE registrations SET point = '['; UPDATE plant_locations SET point = '['",
    problemText: 'The location cannot be read',
    repairRecord: () => typeVertices(SQUARE.length - 1),
  },
  {
    damageSql: 'DELETE FROM plant_locations',
    problemText: 'The tree’s details are missing',
    repairRecord: () => fillTreeForm(),
  },
];

const AREA_CASES: RepairCase[] = [
  {
    damageSql: "UPDATE registrations SET polygon = '[['",
    problemText: 'The location cannot be read',
    repairRecord: () => typeVertices(0),
  },
  {
    damageSql: `UPDATE registrations SET polygon = '${JSON.stringify(SQUARE.slice(0, 2))}'`,
    problemText: 'The outline has fewer than 3 points',
    repairRecord: () => typeVertices(2),
  },
  {
    damageSql: 'DELETE FROM planted_species',
    problemText: 'The number of trees planted is missing',
    repairRecord: addPlantedSpecies,
  },
  {
    damageSql: "UPDATE planted_species SET species_id = 'unlisted'",
    problemText: 'A planted species is not in the catalogue',
    async repairRecord() {
      await pressControl(/^Remove /);
      await addPlantedSpecies();
    },
  },
  {
    damageSql: "UPDATE plant_locations SET point = '['",
    problemText: 'The tree’s position cannot be read',
    repairRecord: (app) => movePhone(app, POINT_INSIDE_SQUARE),
  },
];

describe.each([
  ['a single tree', buildSingleRegistration, SINGLE_TREE_CASES],
  ['an area', buildAreaRegistration, AREA_CASES],
])('the step that a problem of %s opens', (_, buildRegistration, cases) => {
  it.each([...SHARED_CASES, ...cases])(
    'repairs it after $damageSql',
    async ({ damageSql, problemText, repairRecord }) => {
      const record = buildRegistration({
        plantLocations: [buildPlantLocation()],
        fieldValues: [buildFieldValue()],
      });
      const app = await renderApp({
        async seed({ database }) {
          await seedRegistrations(database, [record]);
          await database.runTransaction([], (transaction) => transaction.executeScript(damageSql));
        },
      });
      app.openScreen('IntegrityCheck');
      await pressControl(new RegExp(problemText));

      await repairRecord?.(app);
      await pressControl('Save');

      await screen.findByText('Everything is in order');
      expect(await waitForSavedRegistrations(app)).toMatchObject([
        { status: 'local', plantLocations: [{ point: expect.any(Array) }] },
      ]);
    },
  );
});

import { act, screen, waitFor } from '@testing-library/react-native';
import times from 'lodash/times';

import type { RegistrationRecord } from '@/domain/registrationRecord';

import {
  buildAreaRegistration,
  buildFieldValue,
  buildPlantLocation,
  buildSingleRegistration,
  seedRegistrations,
} from '../builders';
import { buildRemeasuredTree, buildRemeasurement } from '../monitoringBuilders';
import { spyOnActionSheet } from '../support/actionSheet';
import { pressControl, typeText } from '../support/controls';
import { renderApp, type RenderedApp } from '../support/renderApp';

const UPLOADED = { status: 'uploaded', platformId: 'RM-7K4Q2M' } as const;

async function openDetail(record: RegistrationRecord, damageSql?: string): Promise<RenderedApp> {
  const app = await renderApp({
    async seed({ database }) {
      await seedRegistrations(database, [record]);
      if (damageSql) await database.runTransaction([], (writer) => writer.executeScript(damageSql));
    },
  });
  app.openScreen('RegistrationDetail', { registrationId: record.id });
  return app;
}

function buildSampledArea(): RegistrationRecord {
  const buildTree = (state: number | 'drought' | 'not_found') =>
    buildRemeasuredTree([buildRemeasurement('2026-05-20', state)]);
  return buildAreaRegistration({
    plantLocations: [
      ...times(7, () => buildTree(0.8)),
      buildTree('drought'),
      ...times(2, () => buildTree('not_found')),
      ...times(2, () => buildPlantLocation()),
    ],
  });
}

describe('a planted area', () => {
  it('shows survival with its sample size, interval and visited count', async () => {
    await openDetail(buildSampledArea());

    expect(await screen.findByText('70%')).toBeOnTheScreen();
    expect(screen.getByText(/between 40% and 89%.*n\s=\s10/)).toBeOnTheScreen();
    expect(screen.getByText('10 of 12 sample trees visited')).toBeOnTheScreen();
  });

  it('shows no survival figure before a remeasurement', async () => {
    await openDetail(buildAreaRegistration({ plantLocations: [buildPlantLocation()] }));

    expect(await screen.findByText('Not remeasured yet')).toBeOnTheScreen();
  });

  it('describes the growth chart to screen readers', async () => {
    await openDetail(buildSampledArea());

    expect(
      await screen.findByLabelText('0.42 m in Apr 2026, 0.80 m in May 2026'),
    ).toBeOnTheScreen();
  });

  it('opens the last of 1,000 sample trees through the search', async () => {
    const plantLocations = times(1000, (index) => buildPlantLocation({ tag: `T${index + 1}` }));
    await openDetail(buildAreaRegistration({ plantLocations }));

    await pressControl('Show all 1,000 trees');
    await typeText('Tag, species or ID', 't1000');
    await pressControl(/^T1000/);

    expect(await screen.findByRole('heading', { name: 'T1000' })).toBeOnTheScreen();
  });
});

describe('an uploaded registration', () => {
  it('copies its platform ID', async () => {
    const app = await openDetail(buildSingleRegistration(UPLOADED));

    await pressControl('Copy platform ID RM-7K4Q2M');

    expect(app.device.system.copiedTexts).toEqual(['RM-7K4Q2M']);
  });

  it('shares its public link', async () => {
    const app = await openDetail(buildSingleRegistration(UPLOADED));

    await pressControl('Share public link');

    expect(app.device.system.sharedLinks).toEqual([`${app.apiBaseUrl}/r/RM-7K4Q2M`]);
  });
});

describe('an unsent remeasurement', () => {
  async function chooseHistoryAction(label: string): Promise<RenderedApp> {
    const remeasurement = buildRemeasurement('2026-06-01', 1, { status: 'pending' });
    const plantLocations = [buildRemeasuredTree([remeasurement])];
    const app = await openDetail(buildSingleRegistration({ plantLocations }));
    const sheet = spyOnActionSheet();
    await pressControl('Change the remeasurement of Jun 1, 2026');
    await sheet.chooseOption(label);
    return app;
  }

  it('shows its corrected date', async () => {
    const app = await chooseHistoryAction('Correct the date');

    act(() => app.device.getOpenDatePicker().onSelect('2026-05-30'));

    expect(await screen.findByText('May 30, 2026')).toBeOnTheScreen();
  });

  it('cannot be moved to a future date', async () => {
    const app = await chooseHistoryAction('Correct the date');

    expect(app.device.getOpenDatePicker().maximumDate).toBe('2026-06-15');
  });

  it('leaves the history when it is deleted', async () => {
    await chooseHistoryAction('Delete');

    await pressControl('Delete');

    await waitFor(() => expect(screen.queryByText('Jun 1, 2026')).toBeNull());
  });
});

it('does not show a remeasurement as waiting when its registration never uploads', async () => {
  const remeasurement = buildRemeasurement('2026-06-01', 1, { status: 'pending' });
  const plantLocations = [buildRemeasuredTree([remeasurement])];

  await openDetail(buildSingleRegistration({ status: 'local', keepLocal: true, plantLocations }));

  expect(await screen.findAllByText('On device')).toHaveLength(2);
});

it('marks a private answer', async () => {
  await openDetail(
    buildSingleRegistration({ fieldValues: [buildFieldValue({ isPrivate: true })] }),
  );

  expect(await screen.findByText('Private')).toBeOnTheScreen();
});

it('closes after its registration is deleted', async () => {
  await openDetail(buildSingleRegistration());
  const sheet = spyOnActionSheet();
  await pressControl('More actions');
  await sheet.chooseOption('Delete');

  await pressControl('Delete');

  expect(await screen.findByRole('tab', { name: 'Menu' })).toBeOnTheScreen();
});

it('does not show the registration of another account', async () => {
  await openDetail(buildSingleRegistration({ ownerId: 'another-user' }));

  expect(await screen.findByText('This is no longer on this phone')).toBeOnTheScreen();
});

it.each([
  `UPDATE registrations SET polygon = '[[', area_m2 = NULL; UPDATE plant_locations SET point = ''`,
  `UPDATE registrations SET polygon = '[]', plant_date = '', created_at = ''`,
  `UPDATE measurements SET height_m = NULL, visit_date = 'x', taken_at = ''`,
  `DELETE FROM measurements; DELETE FROM planted_species; DELETE FROM species`,
])('shows a record that was damaged by %s', async (damageSql) => {
  await openDetail({ ...buildSampledArea(), status: 'corrupt' }, damageSql);

  expect(await screen.findByText('Needs fixing')).toBeOnTheScreen();
  expect(screen.queryByText(/NaN|undefined/)).toBeNull();
});

import { screen } from '@testing-library/react-native';

import type { PlantLocationRecord } from '@/domain/registrationRecord';

import { buildAreaRegistration, buildPlantLocation, seedRegistrations } from '../builders';
import type { FakeDevice } from '../fakes/device';
import { pressControl, typeText } from './controls';
import { renderApp, type RenderedApp } from './renderApp';

/** The phone starts at 36.8, -1.3: Near is 11 m east of it, Middle 44 m and Far 89 m. */
export const TREES = [
  buildPlantLocation({ tag: 'Far', point: [36.8008, -1.3] }),
  buildPlantLocation({ tag: 'Near', point: [36.8001, -1.3] }),
  buildPlantLocation({ tag: 'Middle', point: [36.8004, -1.3] }),
];
export const REGISTRATION_ID = buildAreaRegistration().id;

export async function openVisit(
  prepareDevice?: (device: FakeDevice) => void,
  plantLocations: PlantLocationRecord[] = TREES,
): Promise<RenderedApp> {
  const record = buildAreaRegistration({ id: REGISTRATION_ID, plantLocations });
  const app = await renderApp({
    async seed({ database, device }) {
      await seedRegistrations(database, [record]);
      prepareDevice?.(device);
    },
  });
  app.openScreen('Visit', { registrationId: REGISTRATION_ID });
  await screen.findByText('How is the tree?');
  return app;
}

export async function openNearTree(
  prepareDevice?: (device: FakeDevice) => void,
): Promise<RenderedApp> {
  const app = await openVisit(prepareDevice);
  await screen.findByText('11 m east');
  return app;
}

export async function saveSizes(height = '0.9', diameter = '1.4'): Promise<void> {
  await typeText(/^Height/, height);
  await typeText(/^Diameter/, diameter);
  await pressControl(/^Save/);
}

export const findTreeHeading = (name: string): ReturnType<typeof screen.findByRole> =>
  screen.findByRole('heading', { name });
export const readRemeasurements = ({ database }: RenderedApp): Promise<unknown[]> =>
  database.selectRows(`SELECT * FROM measurements WHERE status = 'pending'`);

import { waitFor } from '@testing-library/react-native';

import { readUserSpecies } from '@/database/species/userSpecies';

import type { RenderedApp } from './renderApp';

export async function waitForUserSpecies(
  { database }: RenderedApp,
  expectedEntries: object[],
): Promise<void> {
  await waitFor(async () => expect(await readUserSpecies(database)).toMatchObject(expectedEntries));
}

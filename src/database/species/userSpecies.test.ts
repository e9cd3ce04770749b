import {
  buildAreaRegistration,
  buildPlantLocation,
  buildSingleRegistration,
  GREVILLEA,
  PRUNUS,
  seedRegistrations,
} from '../../../test/builders';
import { seedCatalogue, seedUserSpecies } from '../../../test/speciesBuilders';
import { createTestContext } from '../../../test/support/testContext';
import type { Database } from '../database';
import { readRecentSpecies, readUserSpecies } from './userSpecies';

let database: Database;

beforeEach(async () => {
  ({ database } = await createTestContext());
  await seedCatalogue(database);
});

function switchAccount(userId: string | null): Promise<void> {
  return database.runTransaction(['account'], async (transaction) => {
    await transaction.runStatement('DELETE FROM account');
    await transaction.runStatement(
      `INSERT INTO account (singleton, user_id, email, organization_id, organization_name,
         session_id, has_token)
       SELECT 1, ?1, '', '', '', '', 1 WHERE ?1 IS NOT NULL`,
      [userId],
    );
  });
}

async function readAliases(): Promise<(string | null)[]> {
  return (await readUserSpecies(database)).map(({ alias }) => alias);
}

it('keeps one entry when a species is added twice', async () => {
  const firstId = await seedUserSpecies(database, PRUNUS.id);

  expect(await seedUserSpecies(database, PRUNUS.id)).toBe(firstId);
});

it("hides an account's species from another account", async () => {
  await switchAccount('planter');
  await seedUserSpecies(database, PRUNUS.id, 'Muiri');

  await switchAccount('colleague');

  expect(await readAliases()).toEqual([]);
});

it('shows a species that was added while signed out to any account', async () => {
  await seedUserSpecies(database, PRUNUS.id, 'Muiri');

  await switchAccount('colleague');

  expect(await readAliases()).toEqual(['Muiri']);
});

it("prefers the account's entry to one that was added while signed out", async () => {
  await switchAccount('planter');
  await seedUserSpecies(database, PRUNUS.id, 'Muiri');
  await switchAccount(null);
  await seedUserSpecies(database, PRUNUS.id, 'Red stinkwood');

  await switchAccount('planter');

  expect(await readAliases()).toEqual(['Muiri']);
});

it('lists each recently registered species once, newest first', async () => {
  const grevillea = buildPlantLocation({ speciesId: GREVILLEA.id });
  await seedRegistrations(database, [
    buildAreaRegistration({ createdAt: '2026-01-01T00:00:00.000Z' }),
    buildSingleRegistration({ createdAt: '2026-02-01T00:00:00.000Z' }),
    buildSingleRegistration({ createdAt: '2026-03-01T00:00:00.000Z', plantLocations: [grevillea] }),
  ]);

  const recentSpecies = await readRecentSpecies(database);

  expect(recentSpecies.map(({ speciesId }) => speciesId)).toEqual([GREVILLEA.id, PRUNUS.id]);
});

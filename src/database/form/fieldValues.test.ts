import {
  buildFieldValue,
  buildSingleRegistration,
  seedRegistrations,
} from '../../../test/builders';
import { createTestContext } from '../../../test/support/testContext';
import { readPublicFieldKeys } from './fieldValues';

function buildRecord(keys: string[], { isPrivate = false, ownerId = null as string | null } = {}) {
  const fieldValues = keys.map((key) => buildFieldValue({ key, isPrivate }));
  return buildSingleRegistration({ ownerId, fieldValues });
}

describe('readPublicFieldKeys', () => {
  it('lists each key once that has a public value in a visible registration', async () => {
    const { database } = await createTestContext();
    await seedRegistrations(database, [
      buildRecord(['soil', 'slope']),
      buildRecord(['soil']),
      buildRecord(['planter', 'soil'], { isPrivate: true }),
      buildRecord(['nursery', 'slope'], { ownerId: 'other' }),
    ]);

    expect(await readPublicFieldKeys(database)).toEqual(['slope', 'soil']);
  });

  it('lists only the keys of registrationId when it is given', async () => {
    const { database } = await createTestContext();
    const record = buildRecord(['soil']);
    await seedRegistrations(database, [record, buildRecord(['slope'])]);

    expect(await readPublicFieldKeys(database, record.id)).toEqual(['soil']);
  });
});

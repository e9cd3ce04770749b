import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it, vi } from 'vitest';

import { runTransaction } from '../src/db/pool.ts';
import { generatePlatformId } from '../src/services/platformIds.ts';
import {
  buildFieldValue,
  buildMeasurement,
  buildPlantedArea,
  buildSingleTree,
  buildTree,
  buildTrees,
  PRUNUS_ID,
} from './support/builders.ts';
import {
  createMember,
  insertTestProject,
  insertTestSpecies,
  type TestMember,
} from './support/fixtures.ts';
import { waitForBlockedStatement } from './support/locks.ts';
import {
  fetchRegistrations,
  postRegistration,
  uploadTestPhoto,
  uploadTestRegistration,
} from './support/requests.ts';
import { startTestServer } from './support/server.ts';

vi.mock('../src/services/platformIds.ts', { spy: true });

const server = await startTestServer();
await insertTestSpecies(server.context);
let member: TestMember;
beforeEach(async () => {
  member = await createMember(server);
});

async function selectSummary(id: string): Promise<Record<string, number>> {
  const { rows } = await server.context.pool.query('SELECT * FROM registrations WHERE id = $1', [
    id,
  ]);
  return rows[0];
}

describe('POST /registrations', () => {
  it('assigns a platform ID to the registration and numbers its trees', async () => {
    const trees = buildTrees(2);

    const receipt = await uploadTestRegistration(
      member,
      buildPlantedArea({ plantLocations: trees }),
    );

    expect(receipt.platformId).toMatch(/^RM-[0-9A-Z]{6}$/);
    expect(receipt.plantLocations).toEqual([
      { id: trees[0]?.id, platformId: `${receipt.platformId}-1` },
      { id: trees[1]?.id, platformId: `${receipt.platformId}-2` },
    ]);
  });

  it('stores every property of a planted area', async () => {
    const photoKeys = [await uploadTestPhoto(member), await uploadTestPhoto(member)];
    const measurements = [buildMeasurement({ photoKeys, visitDate: '2025-04-13' })];
    const upload = buildPlantedArea({
      ...(await insertTestProject(server.context, member.organizationId)),
      plantLocations: [buildTree({ accuracyM: 4.5, measurements }), buildTree()],
      fieldValues: [buildFieldValue({ isPrivate: true }), buildFieldValue({ key: 'crew' })],
    });

    const receipt = await uploadTestRegistration(member, upload);

    const registrations = await fetchRegistrations(member);
    expect(registrations).toMatchObject([{ ...upload, authorId: member.userId }]);
    expect(registrations).toMatchObject([receipt]);
  });

  it('stores a single tree of a species that is not in the list', async () => {
    const tree = buildTree({ speciesId: null, speciesName: 'Mukinduri' });
    const upload = buildSingleTree({ plantLocations: [tree] });

    await uploadTestRegistration(member, upload);

    expect(await fetchRegistrations(member)).toMatchObject([upload]);
  });

  it('rounds sizes half-up', async () => {
    const measurements = [buildMeasurement({ heightM: 1.005, diameterCm: 0.05 })];
    const plantLocations = [buildTree({ measurements })];

    await uploadTestRegistration(member, buildSingleTree({ plantLocations }));

    expect(await fetchRegistrations(member)).toMatchObject([
      { plantLocations: [{ measurements: [{ heightM: 1.01, diameterCm: 0.1 }] }] },
    ]);
  });

  it.each(['=1+1', '<b>x</b>', "'; --", '\\u0000 "🌳"'])('keeps the text %s', async (text) => {
    const upload = buildSingleTree({
      plantLocations: [buildTree({ tag: text })],
      fieldValues: [buildFieldValue({ label: text, value: text })],
    });

    await uploadTestRegistration(member, upload);

    expect(await fetchRegistrations(member)).toMatchObject([upload]);
  });

  it('measures a polygon that crosses the antimeridian', async () => {
    const upload = buildPlantedArea({
      polygon: [
        [179.9995, -16.8],
        [-179.9995, -16.8],
        [-179.9995, -16.799],
        [179.9995, -16.799],
      ],
      plantLocations: [buildTree({ point: [179.9999, -16.7995] })],
    });

    await uploadTestRegistration(member, upload);

    expect((await selectSummary(upload.id)).area_m2).toBeCloseTo(11_796.9, 0);
  });

  it('sums the largest tree counts without overflow', async () => {
    const plantedSpecies = Array(200).fill({ speciesId: PRUNUS_ID, treeCount: 100_000_000 });
    const upload = buildPlantedArea({ plantedSpecies, plantLocations: buildTrees(1000) });

    await uploadTestRegistration(member, upload);

    expect((await selectSummary(upload.id)).tree_count).toBe(20_000_000_000);
  });

  it("adds its species to the phones' catalogue feed", async () => {
    await uploadTestRegistration(member, buildSingleTree());

    const { body } = await server.request.get('/species');

    expect(body.items).toMatchObject([{ id: PRUNUS_ID }]);
  });

  it('draws another platform ID when the first is taken', async () => {
    const first = await uploadTestRegistration(member, buildSingleTree());
    vi.mocked(generatePlatformId).mockReturnValueOnce(first.platformId);

    const second = await uploadTestRegistration(member, buildSingleTree());

    expect(second.platformId).not.toBe(first.platformId);
  });
});

describe('a repeated registration', () => {
  it('gets the same receipt and is stored once', async () => {
    const upload = buildPlantedArea();
    const receipt = await uploadTestRegistration(member, upload);

    expect(await uploadTestRegistration(member, upload)).toEqual(receipt);
    expect(await fetchRegistrations(member)).toHaveLength(1);
  });

  it('gets the same receipt when the requests are simultaneous', async () => {
    const upload = buildPlantedArea({ plantLocations: buildTrees(10) });

    const receipts = await Promise.all(
      Array.from({ length: 20 }, () => uploadTestRegistration(member, upload)),
    );

    expect(new Set(receipts.map((receipt) => receipt.platformId)).size).toBe(1);
    expect(await fetchRegistrations(member)).toMatchObject([upload]);
  });

  it('is recognized with its properties in another order', async () => {
    const upload = buildPlantedArea();
    const receipt = await uploadTestRegistration(member, upload);

    const reordered = Object.fromEntries(Object.entries(upload).reverse());

    expect(await uploadTestRegistration(member, reordered)).toEqual(receipt);
  });

  it('gets 409 when its content differs', async () => {
    const upload = buildPlantedArea();
    await uploadTestRegistration(member, upload);

    const response = await postRegistration(member, { ...upload, plantDate: '2025-04-13' });

    expect(response.status).toBe(409);
    expect(response.body.error).toMatchObject({ code: 'id_conflict', field: 'id' });
  });

  it.each([
    ['tree', { measurements: [buildMeasurement()] }],
    ['measurement', { id: randomUUID() }],
  ])('gets 409 and stores nothing when it reuses the ID of a %s', async (_, changes) => {
    const tree = buildTree();
    await uploadTestRegistration(member, buildPlantedArea({ plantLocations: [tree] }));

    const upload = buildPlantedArea({ plantLocations: [{ ...tree, ...changes }] });
    await postRegistration(member, upload).expect(409);

    expect(await fetchRegistrations(member)).toHaveLength(1);
  });
});

describe('POST /registrations while an operator deletes', () => {
  it.each([
    { subject: 'its site', deletesProject: false, expectedCode: 'site_not_found' },
    { subject: 'its project', deletesProject: true, expectedCode: 'project_not_found' },
  ])('$subject gives $expectedCode', async ({ deletesProject, expectedCode }) => {
    const { pool } = server.context;
    const project = await insertTestProject(server.context, member.organizationId);

    const { upload } = await runTransaction(pool, async (transaction) => {
      await transaction.query('DELETE FROM sites WHERE id = $1', [project.siteId]);
      if (deletesProject)
        await transaction.query('DELETE FROM projects WHERE id = $1', [project.projectId]);
      const upload = postRegistration(member, buildPlantedArea(project)).then(({ body }) => body);
      await waitForBlockedStatement(pool);
      return { upload };
    });

    expect(await upload).toMatchObject({ error: { code: expectedCode } });
  });
});

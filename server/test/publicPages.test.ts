import { describe, expect, it } from 'vitest';

import type { Position } from '../../common/types.ts';
import type { MapShape } from '../src/pages/shapes.ts';
import { setProjectVisibility } from '../src/services/projectAdministration.ts';
import {
  buildFieldValue,
  buildMeasurement,
  buildPlantedArea,
  buildRemeasurement,
  buildSingleTree,
  buildTree,
  buildTrees,
  GREVILLEA_ID,
  PRUNUS_ID,
} from './support/builders.ts';
import { insertTestSpecies } from './support/fixtures.ts';
import {
  createTestProject,
  fetchPageText,
  fetchPublic,
  fetchPublicBody,
  type TestProject,
} from './support/pages.ts';
import { postMeasurements, uploadTestRegistration } from './support/requests.ts';
import { startTestServer } from './support/server.ts';

const server = await startTestServer();
await insertTestSpecies(server.context);

async function uploadArea(project: TestProject, overrides: object = {}) {
  const upload = buildPlantedArea({ ...project.references, ...overrides });
  return { ...upload, ...(await uploadTestRegistration(project.member, upload)) };
}

async function uploadRemeasuredArea(project: TestProject, treeCount: number, aliveCount: number) {
  const plantedSpecies = [{ speciesId: PRUNUS_ID, treeCount }];
  const area = await uploadArea(project, { plantedSpecies, plantLocations: buildTrees(10) });
  await postMeasurements(
    project.member,
    area.plantLocations.map(({ id }, index) =>
      buildRemeasurement(id, { alive: index < aliveCount }),
    ),
  );
  return area;
}

describe('figures', () => {
  it('weights survival by planted count', async () => {
    const project = await createTestProject(server);
    await uploadRemeasuredArea(project, 9000, 9);
    await uploadRemeasuredArea(project, 1000, 5);
    expect(await fetchPageText(server, project.path)).toContain(
      'Survival 86% 95% interval 58.3–96.4% n = 20, for 10,000 trees',
    );
  });

  it("shows a registration's survival at its tree's platform ID, in any case", async () => {
    const { platformId } = await uploadRemeasuredArea(await createTestProject(server), 1200, 8);
    expect(await fetchPageText(server, `/r/${platformId.toLowerCase()}-3`)).toContain(
      'Survival 80% 95% interval 49–94.3%',
    );
  });

  it('shows no survival figure before a remeasurement', async () => {
    const project = await createTestProject(server);
    await uploadArea(project);
    expect(await fetchPageText(server, project.path)).toContain('Survival Not remeasured yet');
  });

  it("shows a dead single tree's cause and no size", async () => {
    const { member } = await createTestProject(server);
    const measurements = [buildMeasurement(), buildRemeasurement('', { alive: false })];
    const upload = buildSingleTree({ plantLocations: [buildTree({ measurements })] });
    const { platformId } = await uploadTestRegistration(member, upload);
    expect(await fetchPageText(server, `/r/${platformId}`)).toContain(
      'Latest visit Died of drought',
    );
  });

  it('counts a synonym and a typed name under the accepted species', async () => {
    await server.context.pool.query(
      `INSERT INTO species (id, scientific_name, search_name, source, accepted_id)
       VALUES ('synonym', 'Pygeum africanum', 'pygeum africanum', 'wcvp', $1)`,
      [PRUNUS_ID],
    );
    const project = await createTestProject(server);
    const plantedSpecies = [
      { speciesId: GREVILLEA_ID, treeCount: 250 },
      { speciesId: 'synonym', treeCount: 700 },
      { speciesId: null, speciesName: 'prunus africana', treeCount: 50 },
    ];
    await uploadArea(project, { plantedSpecies });
    expect(await fetchPageText(server, project.path)).toContain('Prunus africana 750 75%');
  });
});

describe('freshness', () => {
  it('shows an upload on the next request', async () => {
    const project = await createTestProject(server);
    expect(await fetchPageText(server, project.path)).toContain('No trees registered yet');
    await uploadArea(project);
    expect(await fetchPageText(server, project.path)).toContain('Trees planted 1,200');
  });

  it('counts a hidden project again once it is shown', async () => {
    const project = await createTestProject(server, 'Paused');
    const { slug } = project.member.organization;
    await uploadArea(project);
    await setProjectVisibility(server.context, slug, 'Paused', true);
    expect(await fetchPageText(server, `/o/${slug}`)).toContain('No trees registered yet');
    await setProjectVisibility(server.context, slug, 'Paused', false);
    expect(await fetchPageText(server, `/o/${slug}`)).toContain('Trees planted 1,200');
  });

  it('counts each upload once when readers and writers overlap', async () => {
    const project = await createTestProject(server);
    const uploadAndRead = () => uploadArea(project).then(() => fetchPageText(server, project.path));
    await Promise.all(Array.from({ length: 20 }, uploadAndRead));
    expect(await fetchPageText(server, project.path)).toContain('Trees planted 24,000');
  });
});

describe('period', async () => {
  const project = await createTestProject(server);
  for (const plantDate of ['2024-12-31', '2025-01-01', '2025-03-31', '2025-04-01']) {
    await uploadArea(project, { plantDate });
  }

  it.each([
    ['from=2025-01&to=2025-03', 'Trees planted 2,400'],
    ['from=2025-03&to=2025-01', 'Trees planted 2,400'],
    ['from=&to=2024-12', 'Trees planted 1,200'],
    ['from=2026-01', 'No trees were planted in this period'],
  ])('covers whole months for %s', async (query, expectedText) => {
    expect(await fetchPageText(server, `${project.path}?${query}`)).toContain(expectedText);
  });

  it.each([
    '?from=2025-13',
    '?to=0000-01',
    '?from=a&from=b',
    '/shapes.json?bbox=1,2,x,4',
    '/plantings?page=0',
  ])('answers 400 for %s', async (suffix) => {
    expect((await fetchPublic(server, project.path + suffix)).status).toBe(400);
  });
});

describe('map', async () => {
  const project = await createTestProject(server);
  for (let index = 0; index < 301; index += 1) {
    const point: Position = [index % 2 ? 179.999 : -179.999, -16.8 + index * 0.0001];
    const upload = { ...project.references, point, plantLocations: [buildTree({ point })] };
    await uploadTestRegistration(project.member, buildSingleTree(upload));
  }

  async function fetchShapes(bbox: string): Promise<MapShape[]> {
    return JSON.parse(await fetchPublicBody(server, `${project.path}/shapes.json?bbox=${bbox}`));
  }

  it.each(['179,-18,181,-16', '179.98,-16.81,180.02,-16.76', '-541,-18,-539,-16'])(
    'clusters every tree when more than 300 are inside %s',
    async (bbox) => {
      const counts = (await fetchShapes(bbox)).map((shape) => parseInt(shape.label ?? ''));
      expect(counts.reduce((sum, count) => sum + count)).toBe(301);
    },
  );

  it.each([
    ['from=2000-01', 2],
    ['to=2000-01', 0],
  ])('clusters only the trees of the period %s', async (query, expectedClusterCount) => {
    expect(await fetchShapes(`179,-18,181,-16&${query}`)).toHaveLength(expectedClusterCount);
  });

  it('returns the trees themselves when few are in the viewport', async () => {
    const shapes = await fetchShapes('179.99,-16.80005,180.01,-16.79985');
    expect(shapes).toMatchObject([{ kind: 'tree' }, { kind: 'tree' }]);
  });
});

describe('the world map', () => {
  it('clusters even one planting when zoomed out', async () => {
    const point: Position = [-70, 10];
    const { member } = await createTestProject(server);
    await uploadTestRegistration(
      member,
      buildSingleTree({ point, plantLocations: [buildTree({ point })] }),
    );

    const shapes = JSON.parse(await fetchPublicBody(server, '/shapes.json?bbox=-80,0,-60,20'));

    expect(shapes).toMatchObject([{ kind: 'cluster', label: '1 tree', spanDegrees: 1 / 64 }]);
  });
});

describe('the list of plantings', async () => {
  const project = await createTestProject(server);
  const oldest = await uploadArea(project, { plantDate: '2024-01-01' });
  await Promise.all(Array.from({ length: 48 }, () => uploadArea(project)));

  async function fetchPlatformIds(query: string): Promise<string[]> {
    return (
      (await fetchPageText(server, `${project.path}/plantings?${query}`)).match(/RM-\w+/g) ?? []
    );
  }

  it('is linked from a project with more plantings than its page shows', async () => {
    expect(await fetchPageText(server, project.path)).toContain('See all 49 plantings');
  });

  it('fills the first page', async () => {
    expect(new Set(await fetchPlatformIds('')).size).toBe(48);
  });

  it.each(['page=2', 'page=99', 'to=2024-12'])('holds only the oldest for %s', async (query) => {
    expect(await fetchPlatformIds(query)).toEqual([oldest.platformId]);
  });
});

describe('the lookup', () => {
  it("redirects a sample tree's ID to that tree on its registration's page", async () => {
    const { platformId } = await uploadArea(await createTestProject(server));

    const response = await server.request.get('/r').query({ id: `${platformId}-1` });

    expect(response.headers.location).toBe(`/r/${platformId}#${platformId}-1`);
  });
});

it.each([
  ['date', '2025-03-01', '1 Mar 2025'],
  ['date', 'spring', 'spring'],
  ['yesno', 'no', 'No'],
] as const)('shows the %s value %s as %s', async (type, value, expectedText) => {
  const fieldValues = [buildFieldValue({ label: 'Answer', type, value })];
  const { platformId } = await uploadArea(await createTestProject(server), { fieldValues });
  expect(await fetchPageText(server, `/r/${platformId}`)).toContain(`Answer ${expectedText} `);
});

describe('not found', () => {
  it.each(['/o/absent', '/o/%00', '/p/not-a-uuid', '/r/RM-ABSENT', '/r/%00', '/r?id=', '/absent'])(
    'shows a page for %s',
    async (path) => {
      const response = await fetchPublic(server, path);
      expect(response.status).toBe(404);
      expect(await response.text()).toContain('Page not found');
    },
  );

  it('keeps the JSON error for a client that does not ask for HTML', async () => {
    const { body } = await server.request.get('/absent').expect(404);
    expect(body.error.code).toBe('not_found');
  });
});

it('serves the country outlines that the map loads', async () => {
  const { body } = await server.request.get('/assets/atlas/countries-110m.json').expect(200);
  expect(body.objects).toHaveProperty('countries');
});

it('serves every asset that a page links to', async () => {
  const project = await createTestProject(server);
  await uploadArea(project);
  const assetPaths = (await fetchPublicBody(server, project.path)).match(/\/assets\/[^"]+/g) ?? [];
  const responses = await Promise.all(assetPaths.map((path) => fetchPublic(server, path)));
  expect(new Set(responses.map((response) => response.status))).toEqual(new Set([200]));
});

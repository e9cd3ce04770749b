import { describe, expect, it } from 'vitest';

import {
  buildImage,
  buildMeasurement,
  buildPlantedArea,
  buildRemeasurement,
  buildTree,
} from './support/builders.ts';
import { createMember, insertTestProject, insertTestSpecies } from './support/fixtures.ts';
import { listOperations } from './support/openApi.ts';
import {
  fetchFeedPage,
  postMeasurements,
  postPhoto,
  postRegistration,
  uploadTestPhoto,
  uploadTestRegistration,
} from './support/requests.ts';
import { startTestServer } from './support/server.ts';

const server = await startTestServer();
await insertTestSpecies(server.context);

const owner = await createMember(server);
const { projectId, siteId } = await insertTestProject(server.context, owner.organizationId);
const photoKey = await uploadTestPhoto(owner);
const tree = buildTree();
const upload = buildPlantedArea({ projectId, siteId, plantLocations: [tree] });
await uploadTestRegistration(owner, upload);

const outsider = await createMember(server);
const outsiderProject = await insertTestProject(server.context, outsider.organizationId);
const outsiderTree = buildTree();
const outsiderUpload = buildPlantedArea({ plantLocations: [outsiderTree] });
await uploadTestRegistration(outsider, outsiderUpload);

async function getRefusalCode(registration: object): Promise<string> {
  return (await postRegistration(outsider, registration)).body.error.code;
}

describe('a member of another organization', () => {
  it('lists only their own projects and sites', async () => {
    const { body } = await outsider.request.get('/projects').expect(200);

    expect(body).toMatchObject({
      projects: [{ id: outsiderProject.projectId, ownerId: outsider.organizationId }],
      sites: [{ id: outsiderProject.siteId, boundary: { type: 'Polygon' } }],
    });
  });

  it('gets only their own registrations from the feed', async () => {
    expect((await fetchFeedPage(outsider)).items).toMatchObject([{ id: outsiderUpload.id }]);
  });

  it('cannot learn that a registration or measurement exists', async () => {
    const ids = [upload.id, tree.measurements[0]?.id];

    const { body } = await outsider.request.post('/uploads/check').send({ ids }).expect(200);

    expect(body.missingIds).toHaveLength(2);
  });

  it('cannot download a photo', async () => {
    await outsider.request.get(`/photos/${photoKey}`).expect(404);
  });

  it('cannot claim a photo by repeating its upload', async () => {
    await postPhoto(outsider, photoKey, await buildImage().jpeg().toBuffer()).expect(409);
  });

  it('cannot get a receipt by repeating a registration', async () => {
    expect(await getRefusalCode(upload)).toBe('id_conflict');
  });

  it('cannot register in a project', async () => {
    expect(await getRefusalCode(buildPlantedArea({ projectId }))).toBe('project_not_found');
  });

  it('cannot register in a site through a project of their own', async () => {
    const registration = buildPlantedArea({ ...outsiderProject, siteId });

    expect(await getRefusalCode(registration)).toBe('site_not_found');
  });

  it('cannot attach a photo to a registration', async () => {
    const measurements = [buildMeasurement({ photoKeys: [photoKey] })];
    const registration = buildPlantedArea({ plantLocations: [buildTree({ measurements })] });

    expect(await getRefusalCode(registration)).toBe('photo_not_found');
  });

  it('cannot reuse the ID of a tree in a new registration', async () => {
    const plantLocations = [buildTree({ id: tree.id })];

    expect(await getRefusalCode(buildPlantedArea({ plantLocations }))).toBe('id_conflict');
  });

  it('cannot attach a photo to a remeasurement', async () => {
    const item = buildRemeasurement(outsiderTree.id, { photoKeys: [photoKey] });

    const results = await postMeasurements(outsider, [item]);

    expect(results).toMatchObject([{ error: { code: 'photo_not_found' } }]);
  });

  it('cannot remeasure a tree', async () => {
    const results = await postMeasurements(outsider, [buildRemeasurement(tree.id)]);

    expect(results).toMatchObject([{ error: { code: 'plant_location_not_found' } }]);
  });

  it('cannot withdraw a registration', async () => {
    await outsider.request.delete(`/registrations/${upload.id}`).expect(404);

    expect((await fetchFeedPage(owner)).items).toMatchObject([{ withdrawn: false }]);
  });
});

describe('a caller without a token', () => {
  const publicPaths = ['/health', '/auth/login', '/species'];
  const operations = listOperations().filter(({ path }) => !publicPaths.includes(path));

  it.each(operations)('gets 401 from $method $path', async ({ method, path }) => {
    const response = await server.request[method](path.replace(/{\w+}/, photoKey));

    expect(response.status).toBe(401);
    expect(response.body.error.code).toBe('unauthorized');
  });
});

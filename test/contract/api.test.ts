import { randomUUID } from 'node:crypto';

import { omit } from 'lodash';

import { postLogin, postLogout } from '@/api/auth';
import { type ApiClient, createApiClient } from '@/api/client';
import { isServerHealthy } from '@/api/health';
import { postMeasurements } from '@/api/measurements';
import { fetchPhoto, postPhoto } from '@/api/photos';
import { fetchProjects } from '@/api/projects';
import {
  deleteRemoteRegistration,
  fetchFeedPage,
  fetchMissingIds,
  postRegistration,
} from '@/api/registrations';
import { fetchSpeciesCandidates, fetchSpeciesPage } from '@/api/species';
import type { Schemas } from '@/api/types';

import { buildFieldValue, PRUNUS, SQUARE } from '../builders';
import { createFakeClock } from '../fakes/clock';
import { JPEG_BYTES } from '../fakes/jpeg';
import { buildAreaUpload, buildRemeasurementUpload, buildTreeUpload } from '../uploadBuilders';
import { CONTRACT_SERVERS, type ContractServer } from './servers';

describe.each(CONTRACT_SERVERS)('the $name server', ({ startServer }) => {
  let server: ContractServer;
  let api: ApiClient;
  let author: Schemas['LoginResponse'];
  let token: string;
  let colleagueToken: string;
  let outsiderToken: string;

  beforeAll(async () => {
    server = await startServer();
    api = createApiClient({ baseUrl: server.baseUrl, device: { clock: createFakeClock() } });
    author = await postLogin(api, server.author);
    token = author.token;
    colleagueToken = (await postLogin(api, server.colleague)).token;
    outsiderToken = (await postLogin(api, server.outsider)).token;
  });

  afterAll(() => server.stop());

  async function uploadArea(overrides?: Partial<Schemas['RegistrationUpload']>) {
    const upload = buildAreaUpload(overrides);
    const receipt = await postRegistration(api, token, upload);
    return { upload, receipt, treeId: upload.plantLocations[0]!.id };
  }

  function uploadPhoto(id: string = randomUUID(), bytes = JPEG_BYTES) {
    return postPhoto(api, token, { id, part: new Blob([bytes], { type: 'image/jpeg' }) });
  }

  async function findFeedItem(id: string, readerToken = colleagueToken) {
    return (await fetchFeedPage(api, readerToken)).items.find((item) => item.id === id);
  }

  function createRefusal(code: string) {
    return { kind: 'refused', code };
  }

  describe('without a token', () => {
    it('reports its health', async () => {
      expect(await isServerHealthy(api)).toBe(true);
    });

    it('pages through and searches the species', async () => {
      expect((await fetchSpeciesPage(api)).items.length).toBeGreaterThan(0);
      expect((await fetchSpeciesCandidates(api, 'Prunus africana'))[0]?.found.id).toBe(PRUNUS.id);
    });

    it('refuses a wrong password', async () => {
      await expect(postLogin(api, { ...server.author, password: 'wrong' })).rejects.toMatchObject({
        code: 'invalid_credentials',
      });
    });

    it('answers 401 after a logout', async () => {
      const session = await postLogin(api, server.author);
      await postLogout(api, session.token);

      await expect(fetchProjects(api, session.token)).rejects.toMatchObject({
        kind: 'unauthorized',
      });
    });
  });

  it("lists only the organization's projects, with their sites", async () => {
    const { projects, sites } = await fetchProjects(api, token);
    const outsiderList = await fetchProjects(api, outsiderToken);

    expect(projects).toMatchObject([{ ownerId: author.user.orgId, name: 'Kijabe Escarpment' }]);
    expect(sites[0]).toMatchObject({ projectId: projects[0]?.id, boundary: { type: 'Polygon' } });
    expect(outsiderList.projects).not.toContainEqual(projects[0]);
  });

  describe('POST /photos', () => {
    it('returns the ID as the key, also for a repeat', async () => {
      const id = randomUUID();

      expect([await uploadPhoto(id), await uploadPhoto(id)]).toEqual([
        { remoteKey: id },
        { remoteKey: id },
      ]);
    });

    it('refuses a file that is not an image', async () => {
      await expect(uploadPhoto(randomUUID(), Uint8Array.of(1, 2, 3))).rejects.toMatchObject(
        createRefusal('invalid_photo'),
      );
    });

    it('serves the photo within the organization only', async () => {
      const photo = { ...(await uploadPhoto()), size: 'thumbnail' } as const;

      expect([...(await fetchPhoto(api, colleagueToken, photo)).slice(0, 2)]).toEqual([0xff, 0xd8]);
      await expect(fetchPhoto(api, outsiderToken, photo)).rejects.toMatchObject(
        createRefusal('not_found'),
      );
    });
  });

  describe('POST /registrations', () => {
    it('numbers each tree under the platform ID', async () => {
      const { receipt, treeId } = await uploadArea();

      expect(receipt.plantLocations).toEqual([
        { id: treeId, platformId: `${receipt.platformId}-1` },
      ]);
    });

    it('returns one receipt for simultaneous repeats', async () => {
      const upload = buildAreaUpload();

      const [first, second] = await Promise.all([
        postRegistration(api, token, upload),
        postRegistration(api, token, upload),
      ]);

      expect(second).toEqual(first);
    });

    it.each([true, false])('keeps isPrivate %s when a repeat inverts it', async (isPrivate) => {
      const fieldValue = omit(buildFieldValue({ isPrivate }), 'isRequired');
      const { upload, receipt } = await uploadArea({ fieldValues: [fieldValue] });
      const fieldValues = [{ ...fieldValue, isPrivate: !isPrivate }];

      const repeat = await uploadArea({ ...upload, fieldValues });

      expect(repeat.receipt).toEqual(receipt);
      expect(await findFeedItem(upload.id)).toMatchObject({ fieldValues: [{ isPrivate }] });
    });

    it('refuses the same ID with other content', async () => {
      const { upload } = await uploadArea();

      await expect(uploadArea({ ...upload, plantDate: '2026-01-01' })).rejects.toMatchObject(
        createRefusal('id_conflict'),
      );
    });

    it.each<[string, Partial<Schemas['RegistrationUpload']>]>([
      ['project_not_found', { projectId: randomUUID() }],
      ['invalid_polygon', { polygon: [SQUARE[0]!, SQUARE[2]!, SQUARE[1]!, SQUARE[3]!] }],
      ['tree_outside_polygon', { plantLocations: [buildTreeUpload({ point: [0, 0] })] }],
      ['invalid_measurement', { plantLocations: [buildTreeUpload({}, { heightM: 151 })] }],
      ['photo_not_found', { plantLocations: [buildTreeUpload({}, { photoKeys: [randomUUID()] })] }],
    ])('answers %s and stores nothing', async (code, overrides) => {
      const id = randomUUID();

      await expect(uploadArea({ ...overrides, id })).rejects.toMatchObject(createRefusal(code));
      expect(await findFeedItem(id)).toBeUndefined();
    });
  });

  describe('POST /measurements', () => {
    it('stores a repeated remeasurement once', async () => {
      const { upload, treeId } = await uploadArea();
      const remeasurement = buildRemeasurementUpload(treeId);
      await postMeasurements(api, token, [remeasurement]);

      const results = await postMeasurements(api, token, [remeasurement]);

      expect(results).toEqual([{ id: remeasurement.id, status: 'stored' }]);
      expect(await findFeedItem(upload.id)).toMatchObject({
        plantLocations: [{ measurements: [{}, { id: remeasurement.id }] }],
      });
    });

    it('rejects each invalid item alone', async () => {
      const { treeId } = await uploadArea();

      const results = await postMeasurements(api, token, [
        buildRemeasurementUpload(treeId, { takenAt: '2999-01-01T00:00:00.000Z' }),
        buildRemeasurementUpload(randomUUID()),
        buildRemeasurementUpload(treeId, { photoKeys: [randomUUID()] }),
        buildRemeasurementUpload(treeId),
      ]);

      expect(results).toMatchObject([
        { error: { code: 'taken_at_in_future' } },
        { error: { code: 'plant_location_not_found' } },
        { error: { code: 'photo_not_found' } },
        { status: 'stored' },
      ]);
    });

    it('confirms a repeat but rejects a new item after a withdrawal', async () => {
      const { upload, treeId } = await uploadArea();
      const stored = buildRemeasurementUpload(treeId);
      await postMeasurements(api, token, [stored]);
      await deleteRemoteRegistration(api, token, upload.id);

      const results = await postMeasurements(api, token, [
        stored,
        buildRemeasurementUpload(treeId),
      ]);

      expect(results).toMatchObject([
        { status: 'stored' },
        { error: { code: 'registration_withdrawn' } },
      ]);
    });
  });

  describe('GET /registrations', () => {
    it('returns an upload unchanged to a colleague, and not to an outsider', async () => {
      const fieldValue = omit(buildFieldValue({ isPrivate: true }), 'isRequired');
      const { upload, receipt } = await uploadArea({ fieldValues: [fieldValue] });

      expect(await findFeedItem(upload.id)).toMatchObject({
        ...upload,
        platformId: receipt.platformId,
        authorId: author.user.id,
      });
      expect(await findFeedItem(upload.id, outsiderToken)).toBeUndefined();
    });

    it('returns only the changes after a cursor', async () => {
      const { resumeCursor } = await fetchFeedPage(api, token);
      const { upload } = await uploadArea();

      expect(await fetchFeedPage(api, token, resumeCursor)).toMatchObject({
        items: [{ id: upload.id }],
        nextCursor: null,
        remainingCount: 0,
      });
    });

    it('refuses a cursor that it did not issue', async () => {
      await expect(fetchFeedPage(api, token, 'unknown')).rejects.toMatchObject(
        createRefusal('invalid_cursor'),
      );
    });
  });

  describe('POST /uploads/check', () => {
    async function uploadRemeasuredArea() {
      const { upload, treeId } = await uploadArea();
      const remeasurement = buildRemeasurementUpload(treeId);
      await postMeasurements(api, token, [remeasurement]);
      return [upload.id, remeasurement.id] as const;
    }

    it('returns only the IDs that it does not hold', async () => {
      const unknownId = randomUUID();
      const ids = [...(await uploadRemeasuredArea()), unknownId];

      expect(await fetchMissingIds(api, token, ids)).toEqual([unknownId]);
    });

    it('does not count a withdrawn registration as missing', async () => {
      const ids = await uploadRemeasuredArea();
      await deleteRemoteRegistration(api, token, ids[0]);

      expect(await fetchMissingIds(api, token, [...ids])).toEqual([]);
    });
  });

  describe('DELETE /registrations/{id}', () => {
    it('is repeatable and appears in the feed', async () => {
      const { id } = (await uploadArea()).upload;

      await deleteRemoteRegistration(api, token, id);
      await deleteRemoteRegistration(api, token, id);

      expect(await findFeedItem(id)).toEqual({ id, withdrawn: true });
    });

    it('is refused to anyone but the author', async () => {
      const { id } = (await uploadArea()).upload;

      await expect(deleteRemoteRegistration(api, colleagueToken, id)).rejects.toMatchObject(
        createRefusal('not_author'),
      );
    });
  });
});

import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { setProjectVisibility } from '../src/services/projectAdministration.ts';
import {
  buildFieldValue,
  buildPlantedArea,
  buildSingleTree,
  buildTree,
} from './support/builders.ts';
import { createMember, insertTestSpecies } from './support/fixtures.ts';
import { createTestProject, fetchPublicBody, parseCsv } from './support/pages.ts';
import { uploadTestRegistration } from './support/requests.ts';
import { startTestServer } from './support/server.ts';

const server = await startTestServer();
await insertTestSpecies(server.context);

describe.each(['/reports/registrations.csv', '/reports/measurements.csv'])(
  'GET %s',
  async (route) => {
    const { member, references } = await createTestProject(server, 'Hidden');
    const fieldValues = [buildFieldValue({ key: 'owner', value: 'Plot 7', isPrivate: true })];
    await uploadTestRegistration(member, buildPlantedArea({ ...references, fieldValues }));
    await setProjectVisibility(server.context, member.organization.slug, 'Hidden', true);

    it('gives a member the private values of a hidden project', async () => {
      const { text } = await member.request.get(route).expect('Content-Type', /^text\/csv/);
      expect(parseCsv(text)).toMatchObject([{ project: 'Hidden', private_field_owner: 'Plot 7' }]);
    });

    it('gives another organization neither rows nor field keys', async () => {
      const outsider = await createMember(server);
      const { text } = await outsider.request
        .get(route)
        .query({ ...references, ...member.organization });
      expect(parseCsv(text)).toEqual([]);
      expect(text).not.toContain('owner');
    });

    it('answers 401 without a token', async () => {
      await server.request.get(route).expect(401);
    });
  },
);

describe('public downloads', () => {
  it('writes every registration once when they span several batches', async () => {
    const { member, references, path } = await createTestProject(server);
    const uploads = Array.from({ length: 200 }, () => buildSingleTree(references));
    await Promise.all(uploads.map((upload) => uploadTestRegistration(member, upload)));

    const { features } = JSON.parse(await fetchPublicBody(server, `${path}/registrations.geojson`));
    expect(features.map(({ id }: { id: string }) => id)).toEqual(
      uploads.map(({ id }) => id).sort(),
    );
  });

  it('answers HEAD without reading a registration', async () => {
    const { path } = await createTestProject(server);
    const query = vi.spyOn(server.context.reportPool, 'query');
    onTestFinished(() => query.mockRestore());
    await server.request.head(`${path}/measurements.csv`).expect(200);
    expect(query).not.toHaveBeenCalledWith(
      expect.stringContaining('report_entries'),
      expect.anything(),
    );
  });

  it('writes an empty FeatureCollection for a period without plantings', async () => {
    const { member, references, path } = await createTestProject(server);
    await uploadTestRegistration(member, buildSingleTree(references));
    const body = await fetchPublicBody(server, `${path}/registrations.geojson?to=2020-01`);
    expect(JSON.parse(body)).toEqual({ type: 'FeatureCollection', features: [] });
  });

  it('keeps formulas, quotes and line breaks as text in CSV', async () => {
    const { member, references, path } = await createTestProject(server);
    const upload = buildSingleTree({
      ...references,
      plantLocations: [buildTree({ tag: '=1+1' })],
      fieldValues: [buildFieldValue({ value: 'clay\n"é"' })],
    });
    await uploadTestRegistration(member, upload);
    const rows = parseCsv(await fetchPublicBody(server, `${path}/measurements.csv`));
    expect(rows).toMatchObject([{ tag: "'=1+1", field_soil: 'clay\n"é"' }]);
  });
});

import { randomUUID } from 'node:crypto';

import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { setProjectVisibility } from '../src/services/projectAdministration.ts';
import {
  buildFieldValue,
  buildImage,
  buildMeasurement,
  buildPlantedArea,
  buildTree,
} from './support/builders.ts';
import { insertTestProject, insertTestSpecies } from './support/fixtures.ts';
import { createTestProject, fetchPublic, fetchPublicBody } from './support/pages.ts';
import { postPhoto, uploadTestPhoto, uploadTestRegistration } from './support/requests.ts';
import { startTestServer } from './support/server.ts';

const MARKUP = `<b>x</b>"'; --`;

const SHAPES_FILE = 'shapes.json?bbox=36.79,-1.31,36.81,-1.29';

const server = await startTestServer();
await insertTestSpecies(server.context);
const { member, references, path: projectPath } = await createTestProject(server, MARKUP);

async function uploadArea(name: string, projectReferences: object, photoKey?: string) {
  const photoKeys = [photoKey ?? (await uploadTestPhoto(member))];
  const species = { speciesId: null, speciesName: name };
  const upload = buildPlantedArea({
    ...projectReferences,
    plantedSpecies: [{ ...species, treeCount: 100 }],
    plantLocations: [
      buildTree({ ...species, tag: name, measurements: [buildMeasurement({ photoKeys })] }),
    ],
    fieldValues: [
      buildFieldValue({ key: name.toLowerCase().replace(/\W/g, ''), label: name, value: name }),
      buildFieldValue({ key: 'secret', label: 'Secret', value: 'Secret owner', isPrivate: true }),
    ],
  });
  const { platformId } = await uploadTestRegistration(member, upload);
  return { id: upload.id, platformId, photoPath: `/public/photos/${photoKeys[0]}` };
}

function listRoutes(pagePath: string): string[] {
  const files = ['map.json', 'registrations.geojson', 'registrations.csv', 'measurements.csv'];
  if (!pagePath.startsWith('/r/')) files.push(SHAPES_FILE, 'plantings');
  return [pagePath, ...files.map((file) => `${pagePath}/${file}`)];
}

const exifPhotoId = randomUUID();
const exifPhoto = buildImage().withExif({ IFD0: { Artist: 'Collector' } });
await postPhoto(member, exifPhotoId, await exifPhoto.jpeg().toBuffer()).expect(200);
const visible = await uploadArea(MARKUP, references, exifPhotoId);

const withdrawn = await uploadArea('WithdrawnArea', references);
const hiddenProject = await insertTestProject(
  server.context,
  member.organizationId,
  'HiddenProject',
);
const hidden = await uploadArea('HiddenArea', hiddenProject);
// The totals already hold both records when they leave the public pages.
await fetchPublicBody(server, '/');
await member.request.delete(`/registrations/${withdrawn.id}`).expect(204);
await setProjectVisibility(server.context, member.organization.slug, 'HiddenProject', true);

const pagePaths = [`/o/${member.organization.slug}`, projectPath, `/r/${visible.platformId}`];

describe.each(['/', '/map.json', `/${SHAPES_FILE}`, ...pagePaths.flatMap(listRoutes)])(
  'GET %s',
  (route) => {
    it('carries no private value, key or label', async () => {
      expect(await fetchPublicBody(server, route)).not.toMatch(/secret/i);
    });

    it("carries neither the collector's email nor their user ID", async () => {
      expect(await fetchPublicBody(server, route)).not.toMatch(
        new RegExp(`@example\\.org|${member.userId}`),
      );
    });

    it('carries nothing of a withdrawn registration', async () => {
      expect(await fetchPublicBody(server, route)).not.toMatch(
        new RegExp(`WithdrawnArea|${withdrawn.platformId}|${withdrawn.photoPath}`, 'i'),
      );
    });

    it('carries nothing of a hidden project', async () => {
      const patterns = [
        'Hidden(Area|Project)',
        hidden.platformId,
        hidden.photoPath,
        hiddenProject.projectId,
      ];
      expect(await fetchPublicBody(server, route)).not.toMatch(new RegExp(patterns.join('|'), 'i'));
    });
  },
);

describe.each(['/', ...pagePaths])('the page %s', (pagePath) => {
  it('escapes user text', async () => {
    const html = await fetchPublicBody(server, pagePath);
    expect(html).toContain('&lt;b&gt;x&lt;/b&gt;&quot;&#39;; --');
    expect(html).not.toContain('<b>');
  });

  it('allows no inline code and no other host', async () => {
    const policy = (await fetchPublic(server, pagePath)).headers.get('Content-Security-Policy');
    expect(policy).toContain("default-src 'self'");
    expect(policy).not.toMatch(/unsafe|https:|\*/);
  });
});

it.each([
  ...listRoutes(`/r/${withdrawn.platformId}`),
  ...listRoutes(`/r/${hidden.platformId}`),
  ...listRoutes(`/p/${hiddenProject.projectId}`),
  `/r?id=${hidden.platformId}`,
  withdrawn.photoPath,
  hidden.photoPath,
])('answers 404 for the withdrawn or hidden %s', async (route) => {
  expect((await fetchPublic(server, route)).status).toBe(404);
});

it("omits a hidden project's boundaries from the organization's map", async () => {
  const { boundaries } = JSON.parse(await fetchPublicBody(server, `${pagePaths[0]}/map.json`));
  expect(boundaries).toHaveLength(1);
});

it('answers 404 for a photo that no registration refers to', async () => {
  const response = await fetchPublic(server, `/public/photos/${await uploadTestPhoto(member)}`);
  expect(response.status).toBe(404);
});

it.each(['full', 'thumbnail'])('serves a %s photo without EXIF data', async (size) => {
  const response = await fetchPublic(server, `${visible.photoPath}?size=${size}`);
  const metadata = await sharp(await response.arrayBuffer()).metadata();
  expect(metadata.exif).toBeUndefined();
});

it('makes caches revalidate a public photo', async () => {
  const response = await fetchPublic(server, visible.photoPath);
  expect(response.headers.get('Cache-Control')).toBe('no-cache');
});

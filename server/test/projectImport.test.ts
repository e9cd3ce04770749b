import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { expect, it } from 'vitest';

import { createOrganization } from '../src/services/organizations.ts';
import {
  importProject,
  listProjectListings,
  setProjectVisibility,
  type ProjectImportOptions,
  type ProjectImportResult,
} from '../src/services/projectImports.ts';
import { startTestServer } from './support/server.ts';
import { buildZip } from './support/wcvp.ts';

const { context } = await startTestServer();
const { slug } = await createOrganization(context, 'trust', 'Trust');

const SQUARE = '0,0,1800 0.001,0,1800 0.001,0.001,1800 0,0.001,1800 0,0,1800';
const BOW_TIE = '0,0 1,1 1,0 0,1 0,0';

function buildKml(coordinatesByName: Record<string, string>): string {
  const placemarks = Object.entries(coordinatesByName).map(
    ([name, coordinates]) =>
      `<Placemark><name>${name}</name><Polygon><outerBoundaryIs><LinearRing>
         <coordinates>${coordinates}</coordinates>
       </LinearRing></outerBoundaryIs></Polygon></Placemark>`,
  );
  return `<?xml version="1.0" encoding="UTF-8"?>
    <kml xmlns="http://www.opengis.net/kml/2.2"><Folder>${placemarks.join('')}</Folder></kml>`;
}

async function importContent(
  content: string | Buffer,
  options: Partial<ProjectImportOptions> = {},
): Promise<ProjectImportResult> {
  const filePath = path.join(context.photoDirectory, randomUUID());
  await writeFile(filePath, content);
  return importProject(context, filePath, { organization: slug, name: randomUUID(), ...options });
}

async function findListing(name: string): Promise<unknown> {
  return (await listProjectListings(context, slug)).find((project) => project.name === name);
}

it("returns each site's name and area for KML with a byte order mark", async () => {
  const { sites } = await importContent(`\uFEFF${buildKml({ Ridge: SQUARE })}`);
  expect(sites).toEqual([{ name: 'Ridge', areaM2: expect.closeTo(12_309, -1), isNew: true }]);
});

it('reads the KML inside a KMZ archive', async () => {
  const { sites } = await importContent(buildZip(buildKml({ Ridge: SQUARE }), 'layers/sites.kml'));
  expect(sites).toMatchObject([{ name: 'Ridge' }]);
});

it('updates and keeps sites on a second import, without duplicates', async () => {
  await importContent(buildKml({ Ridge: SQUARE, Valley: SQUARE }), { name: 'Twice' });
  const result = await importContent(buildKml({ Ridge: SQUARE }), { name: 'Twice' });

  expect(result).toMatchObject({ sites: [{ isNew: false }], keptNames: ['Valley'] });
  expect(await findListing('Twice')).toMatchObject({ siteCount: 2 });
});

it('creates no site for the outline feature', async () => {
  const { sites } = await importContent(buildKml({ All: SQUARE, Ridge: SQUARE }), {
    outline: 'All',
  });
  expect(sites).toMatchObject([{ name: 'Ridge' }]);
});

it('stores nothing when one feature is invalid', async () => {
  const content = buildKml({ Ridge: SQUARE, Valley: BOW_TIE });
  await expect(importContent(content, { name: 'Refused' })).rejects.toThrow('"Valley"');
  expect(await findListing('Refused')).toBeUndefined();
});

it.each([
  ['over the size limit', Buffer.alloc(20 * 1024 * 1024 + 1), 'limit of 20 MB'],
  ['with truncated JSON', '{"type":', 'not valid GeoJSON'],
  ['with truncated KML', '<kml><Placemark>', 'not valid KML'],
  ['with a damaged archive', 'PK\x03\x04', 'cannot be read'],
  ['that is a zipped shapefile', buildZip('shapes', 'sites.shp'), 'no .kml file'],
  ['without content', '', 'empty'],
])('refuses a file %s', async (_, content, expectedMessage) => {
  await expect(importContent(content)).rejects.toThrow(expectedMessage);
});

it('keeps a project hidden after a second import', async () => {
  await importContent(buildKml({ Ridge: SQUARE }), { name: 'Hidden' });
  await setProjectVisibility(context, slug, 'Hidden', true);
  await importContent(buildKml({ Ridge: SQUARE }), { name: 'Hidden' });
  expect(await findListing('Hidden')).toMatchObject({ isHidden: true });
});

it('refuses to hide a project that does not exist', async () => {
  await expect(setProjectVisibility(context, slug, 'Absent', true)).rejects.toThrow('"Absent"');
});

import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { expect, it } from 'vitest';

import { listBoundaryPolygons } from '../../common/geometry.ts';
import { createOrganization } from '../src/services/organizations.ts';
import {
  listProjectListings,
  setProjectVisibility,
} from '../src/services/projectAdministration.ts';
import {
  importProject,
  type ProjectImportOptions,
  type ProjectImportResult,
} from '../src/services/projectImports.ts';
import type { MapOverview } from '../src/services/publicMap.ts';
import { buildSingleTree } from './support/builders.ts';
import { insertTestSpecies } from './support/fixtures.ts';
import { createTestProject, fetchPublicBody } from './support/pages.ts';
import { uploadTestRegistration } from './support/requests.ts';
import { startTestServer } from './support/server.ts';
import { buildZip } from './support/wcvp.ts';

const server = await startTestServer();
const { context } = server;
await insertTestSpecies(context);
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
  ['with a semicolon in a KML position', buildKml({ Ridge: '0,0 1;0 1,1 0,1' }), /"1;0" .* line 3/],
  ['with decimal commas in KML', buildKml({ Ridge: '0,0 1,5,0,5 1,1 0,1' }), '"1,5,0,5"'],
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

it('reads KML positions with spaces after their commas', async () => {
  const { sites } = await importContent(buildKml({ Ridge: SQUARE.replaceAll(',', ', ') }));
  expect(sites).toMatchObject([{ areaM2: expect.closeTo(12_309, -1) }]);
});

it('creates no site for a KML image overlay', async () => {
  const overlay = `<GroundOverlay><name>Drone photo</name><LatLonBox>
    <north>1</north><south>0</south><east>1</east><west>0</west></LatLonBox></GroundOverlay>`;
  const content = buildKml({ Ridge: SQUARE }).replace('<Folder>', `<Folder>${overlay}`);
  expect((await importContent(content)).sites).toMatchObject([{ name: 'Ridge' }]);
});

it('reports a KML polygon with two vertices as skipped', async () => {
  const { skippedNames } = await importContent(buildKml({ Ridge: SQUARE, Line: '0,0 1,1' }));
  expect(skippedNames).toEqual(['Line']);
});

it('deletes a site that the file lacks when pruning', async () => {
  await importContent(buildKml({ Ridge: SQUARE, Typo: SQUARE }), { name: 'Pruned' });
  const result = await importContent(buildKml({ Ridge: SQUARE }), { name: 'Pruned', prune: true });
  expect(result).toMatchObject({ keptNames: [], deletedNames: ['Typo'] });
});

it('keeps a site with a registration when pruning', async () => {
  const { member, references } = await createTestProject(server, 'Used');
  await uploadTestRegistration(member, buildSingleTree(references));
  const options = { organization: member.organization.slug, name: 'Used', prune: true };
  const result = await importContent(buildKml({ Ridge: SQUARE }), options);
  expect(result).toMatchObject({ keptNames: ['North slope'], deletedNames: [] });
});

it('serves simplified outlines and sites to the public map', async () => {
  const denseSquare = SQUARE.replace(' ', ' 0.0003,0 0.0006,0 ');
  const content = buildKml({ All: denseSquare, Ridge: denseSquare });
  const { projectId } = await importContent(content, { outline: 'All' });

  const overview: MapOverview = JSON.parse(
    await fetchPublicBody(server, `/p/${projectId}/map.json`),
  );
  const positionCounts = overview.boundaries.map(
    ({ boundary }) => listBoundaryPolygons(boundary).flat(2).length,
  );
  expect(positionCounts).toEqual([5, 5]);
});

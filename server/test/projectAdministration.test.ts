import { expect, it } from 'vitest';

import {
  deleteProject,
  listProjectListings,
  renameProject,
  setProjectVisibility,
} from '../src/services/projectAdministration.ts';
import { buildSingleTree } from './support/builders.ts';
import { insertTestProject, insertTestSpecies } from './support/fixtures.ts';
import { createTestProject, fetchPageText } from './support/pages.ts';
import { uploadTestRegistration } from './support/requests.ts';
import { startTestServer } from './support/server.ts';

const server = await startTestServer();
const { context } = server;
await insertTestSpecies(context);

it('shows the new name at the same address after a rename', async () => {
  const { member, path } = await createTestProject(server, 'Karuar');
  await renameProject(context, member.organization.slug, 'Karuar', 'Karura');
  expect(await fetchPageText(server, path)).toContain('Karura');
});

it('refuses a new name that the organization already uses', async () => {
  const { member } = await createTestProject(server, 'First');
  await insertTestProject(context, member.organizationId, 'Second');
  const renaming = renameProject(context, member.organization.slug, 'First', 'Second');
  await expect(renaming).rejects.toThrow('already has a project named "Second"');
});

it('deletes a project that has sites but no registration', async () => {
  const { member } = await createTestProject(server, 'Trial');
  await deleteProject(context, member.organization.slug, 'Trial');
  expect(await listProjectListings(context, member.organization.slug)).toEqual([]);
});

it('refuses to delete a project with a registration', async () => {
  const { member, references } = await createTestProject(server, 'Used');
  await uploadTestRegistration(member, buildSingleTree(references));
  const deletion = deleteProject(context, member.organization.slug, 'Used');
  await expect(deletion).rejects.toThrow('has registrations');
});

it("refuses to hide another organization's project", async () => {
  await createTestProject(server, 'Foreign');
  const { member } = await createTestProject(server);
  const hiding = setProjectVisibility(context, member.organization.slug, 'Foreign', true);
  await expect(hiding).rejects.toThrow('no project named "Foreign"');
});

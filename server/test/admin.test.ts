import { describe, expect, it } from 'vitest';

import { buildSingleTree } from './support/builders.ts';
import { createMember, insertTestSpecies } from './support/fixtures.ts';
import { runScript, type CommandResult } from './support/processes.ts';
import { fetchFeedPage, uploadTestRegistration } from './support/requests.ts';
import { startTestServer } from './support/server.ts';

const server = await startTestServer();
await insertTestSpecies(server.context);
const existing = await createMember(server);
const existingSlug = existing.organization.slug;

function runAdmin(commandLine: string, stdin?: string): Promise<CommandResult> {
  return runScript(['src/admin.ts', ...commandLine.split(' ')], server.environment, stdin);
}

async function getLoginStatus(email: string, password: string): Promise<number> {
  return (await server.request.post('/auth/login').send({ email, password })).status;
}

describe('admin organization', () => {
  it('lists an organization after creating it', async () => {
    await runAdmin('organization create eden --name Eden');

    expect((await runAdmin('organization list')).stdout).toMatch(/^eden +Eden +0 +0$/m);
  });

  it('shows the new name at the same address after a rename', async () => {
    const { slug } = (await createMember(server)).organization;

    await runAdmin(`organization rename ${slug} Evergreen`);

    expect((await server.request.get(`/o/${slug}`)).text).toContain('Evergreen');
  });
});

describe('admin user', () => {
  it('creates a user who can sign in with the password from standard input', async () => {
    await runAdmin(
      `user create Planter@example.org --organization ${existingSlug} --password-stdin`,
      'correct horse\r\n\r\n',
    );

    expect(await getLoginStatus('planter@example.org', 'correct horse')).toBe(200);
  });

  it("lists only the chosen organization's users", async () => {
    const member = await createMember(server);

    const { stdout } = await runAdmin(`user list --organization ${member.organization.slug}`);

    expect(stdout).toContain(member.email);
    expect(stdout).not.toContain(existing.email);
  });

  it('replaces the password and ends the sessions at a reset', async () => {
    const { email, password, request } = await createMember(server);

    await runAdmin(`user reset-password ${email} --password-stdin`, 'battery staple');

    await request.get('/projects').expect(401);
    expect(await getLoginStatus(email, password)).toBe(401);
    expect(await getLoginStatus(email, 'battery staple')).toBe(200);
  });

  it('blocks a deactivated user until they are activated', async () => {
    const { email, password, request } = await createMember(server);

    await runAdmin(`user deactivate ${email}`);
    expect(await getLoginStatus(email, password)).toBe(401);

    await runAdmin(`user activate ${email}`);
    expect(await getLoginStatus(email, password)).toBe(200);
    await request.get('/projects').expect(401);
  });

  it('keeps the sessions when an active user is activated', async () => {
    const { email, request } = await createMember(server);

    await runAdmin(`user activate ${email}`);

    await request.get('/projects').expect(200);
  });
});

describe('admin registration', () => {
  it('sends a withdrawal and then the restored registration to phones', async () => {
    const { platformId } = await uploadTestRegistration(existing, buildSingleTree());

    await runAdmin(`registration withdraw ${platformId}`);
    const firstPage = await fetchFeedPage(existing);
    await runAdmin(`registration restore ${platformId}`);
    const secondPage = await fetchFeedPage(existing, firstPage.resumeCursor);

    expect(firstPage.items).toMatchObject([{ withdrawn: true }]);
    expect(secondPage.items).toMatchObject([{ withdrawn: false, platformId }]);
  });
});

describe('a refused command', () => {
  const createUser = `user create --organization ${existingSlug} --password-stdin`;

  it.each([
    ['already exists', `organization create ${existingSlug} --name Again`, ''],
    ['lower-case letters', 'organization create Green_Belt --name Green', ''],
    ['already exists', `${createUser} ${existing.email}`, 'correct horse'],
    ['not an email address', `${createUser} colleague`, 'correct horse'],
    ['8 to 1024 characters', `${createUser} colleague@example.org`, 'short'],
    ['one line', `${createUser} colleague@example.org`, 'correct\nhorse'],
    ['No organization', 'user list --organization missing', ''],
    ['No user', 'user deactivate missing@example.org', ''],
    ['No registration', 'registration withdraw RM-000000', ''],
    ['from 1 to 9999', 'photo cleanup --older-than 0', ''],
  ])('exits with 1 and says "%s" without a stack trace', async (message, commandLine, stdin) => {
    const { exitCode, stderr } = await runAdmin(commandLine, stdin);

    expect(exitCode).toBe(1);
    expect(stderr).toContain(message);
    expect(stderr).not.toContain('    at ');
  });
});

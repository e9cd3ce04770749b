import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { buildSingleTree } from './support/builders.ts';
import { createTemporaryContext, type TemporaryContext } from './support/context.ts';
import { terminateConnections } from './support/database.ts';
import { runDuplicateUploads } from './support/duplicateUploads.ts';
import { createAccount, insertTestSpecies } from './support/fixtures.ts';
import { runScript, startServerProcess } from './support/processes.ts';

let temporary: TemporaryContext;
beforeEach(async () => {
  temporary = await createTemporaryContext();
});
afterEach(() => temporary.dispose());

describe('start-up', () => {
  it('says what to set when DATABASE_URL is missing', async () => {
    const result = await runScript(['src/main.ts'], { DATABASE_URL: '' });

    expect(result.exitCode).toBe(1);
    expect(result.stderr).toMatch(/^DATABASE_URL is not set\. Set it to .*\n$/);
  });

  it('names the range of an invalid PORT', async () => {
    const result = await runScript(['src/main.ts'], { ...temporary.environment, PORT: 'http' });

    expect(result.stderr).toBe('PORT must be an integer from 0 to 65535\n');
  });

  it('says what to check when the database does not exist', async () => {
    const url = new URL(temporary.environment.DATABASE_URL);
    url.pathname += '_missing';

    const result = await runScript(['src/main.ts'], { DATABASE_URL: url.href });

    expect(result.exitCode).toBe(1);
    expect(result.stderr).toMatch(/^Cannot connect to the database .* does not exist.*\n$/);
  });

  it('names a PHOTO_DIRECTORY that is not a directory', async () => {
    const environment = { ...temporary.environment, PHOTO_DIRECTORY: import.meta.filename };

    const result = await runScript(['src/main.ts'], environment);

    expect(result.exitCode).toBe(1);
    expect(result.stderr).toContain('Cannot write to PHOTO_DIRECTORY');
  });

  it('says to migrate when a migration is pending', async () => {
    await temporary.context.pool.query('DROP TABLE migrations');

    const result = await runScript(['src/main.ts'], { ...temporary.environment, PORT: '0' });

    expect(result.exitCode).toBe(1);
    expect(result.stderr).toContain('npm run migrate');
  });
});

describe('shutdown', () => {
  it('finishes a request that is in progress at SIGTERM', async () => {
    const { baseUrl, stop } = await startServerProcess(temporary.environment);
    await insertTestSpecies(temporary.context);
    const { token } = await createAccount(temporary.context);
    const request = createRequest(`${baseUrl}/registrations`, {
      method: 'POST',
      headers: {
        Authorization: `Bearer ${token}`,
        'Content-Type': 'application/json',
        Expect: '100-continue',
      },
    });
    await once(request, 'continue');

    const exitCode = stop('SIGTERM');
    await vi.waitFor(() => expect(fetch(`${baseUrl}/health`)).rejects.toThrow(), 10_000);
    const [response] = await once(request.end(JSON.stringify(buildSingleTree())), 'response');

    expect(response.resume().statusCode).toBe(200);
    expect(await exitCode).toBe(0);
  });
});

describe('two processes', () => {
  it('store each acknowledged upload once while one is killed and connections drop', async () => {
    const outcome = await runDuplicateUploads(temporary, 60, () =>
      terminateConnections(temporary.environment.DATABASE_URL),
    );

    expect(outcome.retryCount).toBeGreaterThan(0);
    expect(outcome.storedIds).toHaveLength(60);
    expect(outcome.storedIds).toEqual(outcome.acknowledgedIds);
    expect(outcome.rowCounts).toEqual(outcome.expectedRowCounts);
  });
});

import { pino } from 'pino';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';

import { buildFieldValue, buildSingleTree } from './support/builders.ts';
import { terminateConnections } from './support/database.ts';
import { createMember, insertTestSpecies } from './support/fixtures.ts';
import { fetchRegistrations, postRegistration } from './support/requests.ts';
import { startTestServer } from './support/server.ts';

let log = '';
const server = await startTestServer({ logger: pino({}, { write: (line) => (log += line) }) });
await insertTestSpecies(server.context);
beforeEach(() => {
  log = '';
});

/** Makes the last insert of an upload fail with the SQLSTATE. */
async function failMeasurementInserts(sqlState: string): Promise<void> {
  await server.context.pool.query(`
    CREATE FUNCTION fail_insert() RETURNS trigger LANGUAGE plpgsql
      AS $$ BEGIN RAISE 'injected failure' USING ERRCODE = '${sqlState}'; END $$;
    CREATE TRIGGER fail_insert BEFORE INSERT ON measurements EXECUTE FUNCTION fail_insert()`);
  onTestFinished(async () => {
    await server.context.pool.query('DROP FUNCTION fail_insert CASCADE');
  });
}

describe('every response', () => {
  it('carries security headers and no CORS header', async () => {
    const { headers } = await server.request.get('/health').set('Origin', 'https://example.org');

    expect(headers['x-content-type-options']).toBe('nosniff');
    expect(headers['content-security-policy']).toContain("default-src 'self'");
    expect(headers).not.toHaveProperty('access-control-allow-origin');
    expect(headers).not.toHaveProperty('x-powered-by');
  });

  it('carries the request ID of its log line', async () => {
    const { headers } = await server.request.get('/health').expect(200, { status: 'ok' });

    await vi.waitFor(() => expect(log).toContain(`"id":"${headers['x-request-id']}"`));
  });

  it('has the error shape for an unknown route', async () => {
    const response = await server.request.post('/trees').expect(404);

    expect(response.body.error.code).toBe('not_found');
  });
});

describe('the log', () => {
  it('holds no password, token, email or field value', async () => {
    const member = await createMember(server);
    const { email, password, token } = member;
    await failMeasurementInserts('XX000');

    await server.request.post('/auth/login').send({ email, password });
    await server.request.post('/auth/login').type('json').send(`{"password":${password}}`);
    await postRegistration(member, buildSingleTree({ fieldValues: [buildFieldValue()] }));

    await vi.waitFor(() => expect(log).toContain('injected failure'));
    for (const secret of [email, password.slice(0, 8), token, 'clay']) {
      expect(log).not.toContain(secret);
    }
  });
});

describe('a database fault', () => {
  it.each([
    ['53100', 507, 'storage_full'],
    ['57P01', 503, 'database_unavailable'],
    ['XX000', 500, 'internal_error'],
  ])('with SQLSTATE %s gives %i %s and stores nothing', async (sqlState, status, code) => {
    const member = await createMember(server);
    await failMeasurementInserts(sqlState);

    const response = await postRegistration(member, buildSingleTree()).expect(status);

    expect(response.body.error.code).toBe(code);
    expect(response.text).not.toContain('injected failure');
    expect(await fetchRegistrations(member)).toEqual([]);
  });

  it('ends when the database accepts connections again', async () => {
    await server.request.get('/health').expect(200);

    await terminateConnections(server.environment.DATABASE_URL);

    await vi.waitFor(() => server.request.get('/health').expect(200), 10_000);
  });
});

import supertest, { type Test } from 'supertest';
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';

import { startHttpServer } from '../src/httpServer.ts';
import { createMember, type TestMember } from './support/fixtures.ts';
import { startTestServer } from './support/server.ts';

const server = await startTestServer({ trustedProxyCount: 1 });
const { pool } = server.context;
let member: TestMember;
beforeEach(async () => {
  member = await createMember(server);
});

interface Attempt {
  email?: string;
  password?: string;
  address?: string;
  baseUrl?: string;
}

function postLogin({ address = '192.0.2.1', baseUrl = server.baseUrl, ...body }: Attempt): Test {
  return supertest(baseUrl)
    .post('/auth/login')
    .set('X-Forwarded-For', address)
    .send({ email: member.email, password: member.password, ...body });
}

async function failLogins(count: number, attempt: Attempt = {}): Promise<number[]> {
  const responses = await Promise.all(
    Array.from({ length: count }, () => postLogin({ ...attempt, password: 'incorrect' })),
  );
  return responses.map((response) => response.status);
}

async function startSecondServer(trustedProxyCount: number): Promise<string> {
  const context = { ...server.context, trustedProxyCount };
  const { port, close } = await startHttpServer(context, { host: '127.0.0.1', port: 0 });
  onTestFinished(close);
  return `http://127.0.0.1:${port}`;
}

async function ageSessions(interval: string): Promise<void> {
  await pool.query(
    'UPDATE sessions SET last_used_at = last_used_at - $1::interval WHERE user_id = $2',
    [interval, member.userId],
  );
}

describe('POST /auth/login', () => {
  it('returns the user and a token that works', async () => {
    const { body } = await postLogin({}).expect(200);

    expect(body.user).toEqual({
      id: member.userId,
      email: member.email,
      orgId: member.organizationId,
      orgName: member.organization.name,
    });
    await server.request.get('/projects').auth(body.token, { type: 'bearer' }).expect(200);
  });

  it('ignores the case of the email and spaces around it', async () => {
    await postLogin({ email: ` ${member.email.toUpperCase()} ` }).expect(200);
  });

  it('answers an incorrect password and an unknown email alike', async () => {
    const incorrectPassword = await postLogin({ password: 'incorrect' }).expect(401);
    const unknownEmail = await postLogin({ email: 'nobody@example.org' }).expect(401);

    expect(incorrectPassword.body.error.code).toBe('invalid_credentials');
    expect(unknownEmail.body).toEqual(incorrectPassword.body);
  });

  it('stores only hashes of the password and the token', async () => {
    const { rows } = await pool.query(
      'SELECT password_hash, token_hash FROM users JOIN sessions ON user_id = id WHERE id = $1',
      [member.userId],
    );

    expect(rows[0].password_hash).toMatch(/^\$argon2id\$/);
    expect(rows[0].token_hash.toString('base64url')).not.toBe(member.token);
  });
});

describe('login throttling', () => {
  it('allows only ten failures, also when they are simultaneous', async () => {
    const statuses = await failLogins(15);

    expect(statuses.filter((status) => status === 401)).toHaveLength(10);
    expect(statuses.filter((status) => status === 429)).toHaveLength(5);
  });

  it('holds on another server instance', async () => {
    await failLogins(10);

    const response = await postLogin({ baseUrl: await startSecondServer(1) });

    expect(response.body.error.code).toBe('too_many_attempts');
  });

  it('admits a colleague at the same address however often one user retries', async () => {
    await failLogins(310);
    const { email, password } = await createMember(server, member.organization);

    await postLogin({ email, password }).expect(200);
  });

  it('admits the user at another address', async () => {
    await failLogins(11);

    await postLogin({ address: '192.0.2.2' }).expect(200);
  });

  it('ignores X-Forwarded-For when no proxy is trusted', async () => {
    const baseUrl = await startSecondServer(0);
    await failLogins(10, { baseUrl });

    await postLogin({ baseUrl, address: '192.0.2.2' }).expect(429);
  });

  it('does not count successful logins', async () => {
    for (let index = 0; index < 12; index++) await postLogin({}).expect(200);
  });

  it('admits the user again after the window', async () => {
    await failLogins(11);

    await pool.query('UPDATE login_attempts SET expire = expire - 15 * 60 * 1000');

    await postLogin({}).expect(200);
  });
});

describe('a session', () => {
  it('ends at logout, which can be repeated', async () => {
    await member.request.post('/auth/logout').expect(204);
    await member.request.post('/auth/logout').expect(204);

    await member.request.get('/projects').expect(401);
  });

  it('outlasts months offline and is renewed by use', async () => {
    await ageSessions('170 days');
    await member.request.get('/projects').expect(200);

    await ageSessions('170 days');
    await member.request.get('/projects').expect(200);
  });

  it('stays expired after 180 days without use', async () => {
    await ageSessions('181 days');

    await member.request.get('/projects').expect(401);
    await member.request.get('/projects').expect(401);
  });
});

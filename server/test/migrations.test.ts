import { readFileSync } from 'node:fs';
import supertest from 'supertest';
import { describe, expect, it } from 'vitest';

import { applyMigrations } from '../src/db/migrations.ts';
import { computeSha256 } from '../src/services/hashing.ts';
import { fetchPageText } from './support/pages.ts';
import { fetchFeedPage, uploadTestRegistration } from './support/requests.ts';
import { startTestServer } from './support/server.ts';

/** A database that has applied a file never reads it again, so a change needs a new migration. */
const RELEASED_CHECKSUMS = {
  '001_accounts.sql': 'd35aa3d9d691234f',
  '002_species.sql': 'e41c4550e4cd439c',
  '003_registrations.sql': '86e262bd4cdc2f56',
  '004_reports.sql': '4ebc64f2fe136912',
};
const FIRST_RELEASE_MIGRATION_COUNT = 4;

function readText(relativePath: string): string {
  return readFileSync(new URL(relativePath, import.meta.url), 'utf8').replaceAll('\r\n', '\n');
}

it.each(Object.entries(RELEASED_CHECKSUMS))('keeps the released %s unchanged', (name, checksum) => {
  expect(computeSha256(readText(`../migrations/${name}`)).toString('hex', 0, 8)).toBe(checksum);
});

const server = await startTestServer();
const { pool } = server.context;
await pool.query('DROP SCHEMA public CASCADE; CREATE SCHEMA public');
await applyMigrations(pool, FIRST_RELEASE_MIGRATION_COUNT);
await pool.query(readText('release/rows.sql'));
await applyMigrations(pool);

describe('a database of the first release, after every migration', () => {
  const { upload, receipt, feedItems } = JSON.parse(readText('release/exchanges.json'));
  const member = {
    request: supertest.agent(server.baseUrl).auth('released-token', { type: 'bearer' }),
  };

  it('accepts the stored password', async () => {
    const credentials = { email: 'planter@example.org', password: 'correct horse' };

    await server.request.post('/auth/login').send(credentials).expect(200);
  });

  it('serves the same registrations and withdrawals to the stored session', async () => {
    expect((await fetchFeedPage(member)).items).toMatchObject(feedItems);
  });

  it('answers a repeated upload with its first receipt', async () => {
    expect(await uploadTestRegistration(member, upload)).toMatchObject(receipt);
  });

  it('shows the stored totals on the public page', async () => {
    expect(await fetchPageText(server, `/p/${upload.projectId}`)).toMatch(
      /Trees planted 1,200 .*Survival 100% .*Growth a year 0\.96 m/,
    );
  });
});

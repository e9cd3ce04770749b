import { randomUUID } from 'node:crypto';
import supertest from 'supertest';

import { closeRing } from '../../../common/geometry.ts';
import type { ServerContext } from '../../src/context.ts';
import type { Organization } from '../../src/db/organizations.ts';
import type { Member } from '../../src/db/sessions.ts';
import { createOrganization } from '../../src/services/organizations.ts';
import { startSession } from '../../src/services/sessions.ts';
import { createUser } from '../../src/services/users.ts';
import { GREVILLEA_ID, PRUNUS_ID, SQUARE } from './builders.ts';

export interface TestAccount extends Member {
  organization: Organization;
  email: string;
  password: string;
  token: string;
}

export interface TestMember extends TestAccount {
  /** A client that sends the member's token. */
  request: ReturnType<typeof supertest.agent>;
}

/** Creates a signed-in user, in a new organization unless one is given. */
export async function createAccount(
  context: ServerContext,
  existingOrganization?: Organization,
): Promise<TestAccount> {
  const organization =
    existingOrganization ?? (await createOrganization(context, randomUUID(), 'Green Belt'));
  const email = `${randomUUID()}@example.org`;
  const password = randomUUID();
  const organizationSlug = organization.slug;
  const userId = await createUser(context, { email, organizationSlug, password });
  const token = await startSession(context, userId);
  return { userId, organizationId: organization.id, organization, email, password, token };
}

export async function createMember(
  { context, baseUrl }: { context: ServerContext; baseUrl: string },
  existingOrganization?: Organization,
): Promise<TestMember> {
  const account = await createAccount(context, existingOrganization);
  return { ...account, request: supertest.agent(baseUrl).auth(account.token, { type: 'bearer' }) };
}

export async function insertTestSpecies({ pool }: ServerContext): Promise<void> {
  await pool.query(
    `INSERT INTO species (id, scientific_name, search_name, source)
     VALUES ($1, 'Prunus africana', 'prunus africana', 'ncbi'),
       ($2, 'Grevillea robusta', 'grevillea robusta', 'ncbi')
     ON CONFLICT DO NOTHING`,
    [PRUNUS_ID, GREVILLEA_ID],
  );
}

/** Inserts a project with one site, whose boundary is SQUARE. */
export async function insertTestProject(
  { pool }: ServerContext,
  organizationId: string,
  name = 'Karura Forest',
): Promise<{ projectId: string; siteId: string }> {
  const { rows } = await pool.query(
    `WITH project AS (INSERT INTO projects (organization_id, name) VALUES ($1, $2) RETURNING id)
     INSERT INTO sites (project_id, name, boundary) SELECT id, 'North slope', $3 FROM project
     RETURNING project_id AS "projectId", id AS "siteId"`,
    [organizationId, name, { type: 'Polygon', coordinates: [closeRing(SQUARE)] }],
  );
  return rows[0];
}

export async function countRows({ pool }: ServerContext, table: string): Promise<number> {
  const { rows } = await pool.query(`SELECT count(*) FROM ${table}`);
  return rows[0].count;
}

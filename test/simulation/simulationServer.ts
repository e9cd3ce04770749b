import { randomUUID } from 'node:crypto';

import { Pool } from 'pg';

import { type Credentials, startRealServer } from '../support/realServer';

export interface Member extends Credentials {
  id: string;
  organizationId: string;
  projectId: string;
}

export interface SimulationServer {
  baseUrl: string;
  pool: Pool;
  /** Two members of a new organization and one of another, so that runs share no records. */
  createMembers(): Promise<Member[]>;
  stop(): Promise<void>;
}

// SQL instead of the admin command, which takes a process start per row.
const CREATE_ORGANIZATION_SQL = `
  WITH organization AS (
    INSERT INTO organizations (slug, name) VALUES ($1, $1) RETURNING id
  ), project AS (
    INSERT INTO projects (organization_id, name) SELECT id, $1 FROM organization RETURNING id
  )
  INSERT INTO users (organization_id, email, password_hash)
  SELECT organization.id, number || '@' || $1, password_hash
  FROM organization, generate_series(1, $2) AS number, users WHERE email = $3
  RETURNING id, email, organization_id AS "organizationId", (SELECT id FROM project) AS "projectId"`;

export async function startSimulationServer(): Promise<SimulationServer> {
  const server = await startRealServer();
  const template = await server.createMember('template@example.org', 'template');
  const pool = new Pool({ connectionString: server.databaseUrl });

  async function createOrganization(memberCount: number): Promise<Member[]> {
    const parameters = [`${randomUUID()}.example.org`, memberCount, template.email];
    const { rows } = await pool.query<Member>(CREATE_ORGANIZATION_SQL, parameters);
    return rows.map((row) => ({ ...row, password: template.password }));
  }

  return {
    baseUrl: server.baseUrl,
    pool,
    createMembers: async () => [...(await createOrganization(2)), ...(await createOrganization(1))],
    async stop() {
      await pool.end();
      await server.stop();
    },
  };
}

import { parse } from 'csv-parse/sync';

import { createMember, insertTestProject, type TestMember } from './fixtures.ts';
import type { TestServer } from './server.ts';

export interface TestProject {
  member: TestMember;
  /** Spread it into an upload. */
  references: { projectId: string; siteId: string };
  path: string;
}

/** A project with one site, in a new organization. */
export async function createTestProject(server: TestServer, name?: string): Promise<TestProject> {
  const member = await createMember(server);
  const references = await insertTestProject(server.context, member.organizationId, name);
  return { member, references, path: `/p/${references.projectId}` };
}

/** Requests `path` as a browser without a session. */
export function fetchPublic({ baseUrl }: TestServer, path: string): Promise<Response> {
  return fetch(baseUrl + path, { headers: { Accept: 'text/html,*/*;q=0.8' } });
}

export async function fetchPublicBody(server: TestServer, path: string): Promise<string> {
  const response = await fetchPublic(server, path);
  if (!response.ok) throw new Error(`GET ${path} returned status ${response.status}`);
  return response.text();
}

/** The page's text without tags, with single spaces. */
export async function fetchPageText(server: TestServer, path: string): Promise<string> {
  return (await fetchPublicBody(server, path)).replace(/<[^>]*>/g, ' ').replace(/\s+/g, ' ');
}

export function parseCsv(text: string): Record<string, string>[] {
  return parse(text, { bom: true, columns: true });
}

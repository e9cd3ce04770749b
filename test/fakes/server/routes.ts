import { randomUUID } from 'node:crypto';

import type { SpeciesPage } from '@/api/species';
import type { Schemas } from '@/api/types';

import { FAKE_ACCOUNTS, type FakeAccount } from './fixtures';
import { storeRemeasurements } from './measurements';
import { findMissingIds, markWithdrawn, readFeedPage, storeRegistration } from './registrations';
import { parseCursor, RouteError, type ServerState } from './state';

export interface FakeRequest {
  /** The method and path, such as `POST /registrations`. */
  route: string;
  query: URLSearchParams;
  token: string;
  /** One character per byte for a multipart body, UTF-8 otherwise. */
  body: string;
}

/** An object is sent as JSON, a buffer as JPEG, a string as CSV and undefined as 204. */
export type ReplyBody = object | Buffer | string | undefined;

function startSession(
  state: ServerState,
  { email, password }: Schemas['LoginRequest'],
): Schemas['LoginResponse'] {
  const account = Object.values(FAKE_ACCOUNTS).find(
    (candidate) => candidate.email === email.trim().toLowerCase(),
  );
  if (account?.password !== password) throw new RouteError(401, 'invalid_credentials');
  const token = randomUUID();
  state.accountsByToken.set(token, account);
  const { id, orgId, orgName } = account;
  return { token, user: { id, email: account.email, orgId, orgName } };
}

function listProjects(state: ServerState, { orgId }: FakeAccount): Schemas['ProjectList'] {
  const projects = state.projects.filter(({ ownerId }) => ownerId === orgId);
  const sites = state.sites.filter(({ projectId }) => projects.some(({ id }) => id === projectId));
  return { projects, sites };
}

function listSpecies(state: ServerState, query: URLSearchParams): SpeciesPage {
  const searchText = query.get('q')?.toLowerCase();
  if (searchText !== undefined) {
    const items = [...state.species, ...state.uncachedSpecies].filter(({ scientificName }) =>
      scientificName.toLowerCase().includes(searchText),
    );
    return { items, nextCursor: null, resumeCursor: '0', remainingCount: 0 };
  }
  const startIndex = parseCursor(query.get('cursor'));
  const items = state.species.slice(startIndex, startIndex + state.pageSize);
  const resumeCursor = String(startIndex + items.length);
  const remainingCount = Math.max(state.species.length - startIndex - items.length, 0);
  const nextCursor = remainingCount > 0 ? resumeCursor : null;
  return { items, nextCursor, resumeCursor, remainingCount };
}

function readMultipartField(body: string, name: string): string {
  const delimiter = body.slice(0, body.indexOf('\r\n'));
  const part = body.split(delimiter).find((text) => text.includes(`; name="${name}"`));
  if (!part) throw new RouteError(400, 'invalid_request');
  return part.slice(part.indexOf('\r\n\r\n') + 4, -2);
}

function storePhoto(state: ServerState, { orgId }: FakeAccount, body: string): ReplyBody {
  const id = readMultipartField(body, 'id');
  const bytes = Buffer.from(readMultipartField(body, 'photo'), 'latin1');
  const hasJpegSignature = bytes[0] === 0xff && bytes[1] === 0xd8;
  if (!hasJpegSignature) throw new RouteError(422, 'invalid_photo');
  const existing = state.photos.get(id);
  if (existing && (existing.orgId !== orgId || !existing.bytes.equals(bytes))) {
    throw new RouteError(409, 'id_conflict');
  }
  state.photos.set(id, { orgId, bytes });
  return { remoteKey: id };
}

function readPhoto(state: ServerState, { orgId }: FakeAccount, key: string): Buffer {
  const photo = state.photos.get(key);
  if (photo?.orgId !== orgId) throw new RouteError(404, 'not_found');
  return photo.bytes;
}

export function handleRequest(state: ServerState, request: FakeRequest): ReplyBody {
  const { route, query, token, body } = request;
  if (route === 'GET /health') return { status: 'ok' };
  if (route === 'GET /species') return listSpecies(state, query);
  if (route === 'POST /auth/login') return startSession(state, JSON.parse(body));

  const account = state.accountsByToken.get(token);
  if (!account) throw new RouteError(401, 'unauthorized');
  const id = route.slice(route.lastIndexOf('/') + 1);

  switch (route) {
    case 'POST /auth/logout':
      return void state.accountsByToken.delete(token);
    case 'GET /projects':
      return listProjects(state, account);
    case 'POST /photos':
      return storePhoto(state, account, body);
    case `GET /photos/${id}`:
      return readPhoto(state, account, id);
    case 'POST /registrations':
      return storeRegistration(state, account, JSON.parse(body));
    case 'POST /uploads/check':
      return { missingIds: findMissingIds(state, account, JSON.parse(body).ids) };
    case 'GET /registrations':
      return readFeedPage(state, account, query.get('cursor'));
    case `DELETE /registrations/${id}`:
      return void markWithdrawn(state, account, id);
    case 'POST /measurements':
      return { results: storeRemeasurements(state, account, JSON.parse(body).measurements) };
    case 'GET /reports/registrations.csv':
    case 'GET /reports/measurements.csv':
      return '\ufeffplatform_id\r\n';
    default:
      throw new RouteError(404, 'not_found');
  }
}

import { z } from 'zod';

import { createFakeClock } from '../../test/fakes/clock';
import { type FakeServer, startFakeServer } from '../../test/fakes/server';
import { createReplyError } from './apiError';
import { createApiClient } from './client';
import { deleteRemoteRegistration } from './registrations';
import { fetchPhoto } from './photos';

let server: FakeServer;

beforeEach(async () => {
  server = await startFakeServer();
});

afterEach(() => server.stop());

function setUpClient() {
  const clock = createFakeClock();
  const api = createApiClient({ baseUrl: server.baseUrl, device: { clock }, adapter: 'http' });
  const fetchHealth = () => api.requestJson({ path: '/health' }, z.object({ status: z.string() }));
  return { api, clock, fetchHealth };
}

describe('createApiClient', () => {
  it.each([
    ['offline', 'unreachable', 'no_connection'],
    ['captivePortal', 'unreachable', 'invalid_reply'],
    ['serverError', 'transient', 'server_error'],
    ['unauthorized', 'unauthorized', 'unauthorized'],
  ] as const)('classifies the fault %s as %s', async (type, kind, code) => {
    server.addFault({ type });

    await expect(setUpClient().fetchHealth()).rejects.toMatchObject({ kind, code });
  });

  it('aborts a request after its timeout', async () => {
    const { clock, fetchHealth } = setUpClient();
    server.addFault({ type: 'slow' });
    const reply = fetchHealth();
    await server.waitForRequest('GET /health');

    clock.advanceTime(30_000);

    await expect(reply).rejects.toMatchObject({ kind: 'transient', code: 'timeout' });
  });

  it("rejects a captive portal's page in place of a photo", async () => {
    server.addFault({ type: 'captivePortal' });

    const reply = fetchPhoto(setUpClient().api, 'token', { remoteKey: 'key', size: 'full' });

    await expect(reply).rejects.toMatchObject({ code: 'invalid_reply' });
  });

  it("rejects a captive portal's page in place of a 204", async () => {
    server.addFault({ type: 'captivePortal' });

    const reply = deleteRemoteRegistration(setUpClient().api, 'token', 'id');

    await expect(reply).rejects.toMatchObject({ code: 'invalid_reply' });
  });
});

describe('createReplyError', () => {
  it.each([
    [302, 'unreachable'],
    [401, 'unreachable'],
    [403, 'unreachable'],
    [408, 'transient'],
    [413, 'refused'],
    [429, 'transient'],
    [502, 'transient'],
    [511, 'unreachable'],
  ])('classifies status %i without an API error body as %s', (status, expectedKind) => {
    expect(createReplyError(status, undefined).kind).toBe(expectedKind);
  });

  it("gives the server's full disk its own code, and retries it", () => {
    expect(createReplyError(507, undefined)).toMatchObject({
      kind: 'transient',
      code: 'storage_full',
    });
  });
});

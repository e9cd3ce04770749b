import type { IncomingMessage, ServerResponse } from 'node:http';
import { buffer } from 'node:stream/consumers';

import { type LocalServer, startLocalServer } from '../../support/localServer';
import { createListeners } from '../listeners';
import { type FakeRequest, handleRequest, type ReplyBody } from './routes';
import { createServerState, RouteError, type ServerState } from './state';

export { FAKE_ACCOUNTS, FAKE_PROJECTS, FAKE_SITES } from './fixtures';

export interface Fault {
  /**
   * `slow` processes the request and holds its reply until `clearFaults`. `lostReply` processes
   * it and closes the connection. The others do not process it.
   */
  type: 'slow' | 'lostReply' | 'offline' | 'unauthorized' | 'serverError' | 'captivePortal';
  /** Limits the fault to one route, such as `POST /registrations`. */
  route?: string;
  /** Limits the fault to requests whose body contains this text. */
  bodyText?: string;
  /** Limits the fault to this number of requests. */
  count?: number;
}

export interface FakeServer extends LocalServer {
  state: ServerState;
  requests: FakeRequest[];
  addFault(fault: Fault): void;
  clearFaults(): void;
  countRequests(route: string): number;
  /** Resolves when the next request to `route` has been processed. */
  waitForRequest(route: string): Promise<void>;
}

interface Reply {
  status: number;
  contentType: string;
  body?: string | Buffer;
}

async function readRequest(message: IncomingMessage): Promise<FakeRequest> {
  const [path, queryText] = (message.url ?? '').split('?');
  const isMultipart = message.headers['content-type']?.startsWith('multipart/');
  return {
    route: `${message.method} ${path}`,
    query: new URLSearchParams(queryText),
    token: message.headers.authorization?.replace('Bearer ', '') ?? '',
    body: (await buffer(message)).toString(isMultipart ? 'latin1' : 'utf8'),
  };
}

function encodeReply(body: ReplyBody, status = 200): Reply {
  if (body === undefined) return { status: 204, contentType: 'text/plain' };
  if (typeof body === 'string') return { status, contentType: 'text/csv', body };
  if (Buffer.isBuffer(body)) return { status, contentType: 'image/jpeg', body };
  return { status, contentType: 'application/json', body: JSON.stringify(body) };
}

function createReply(state: ServerState, request: FakeRequest, faultType?: Fault['type']): Reply {
  if (faultType === 'captivePortal') {
    return { status: 200, contentType: 'text/html', body: '<h1>Accept the terms to connect</h1>' };
  }
  try {
    if (faultType === 'unauthorized') throw new RouteError(401, 'unauthorized');
    if (faultType === 'serverError') throw new RouteError(500, 'internal_error');
    return encodeReply(handleRequest(state, request));
  } catch (error) {
    if (!(error instanceof RouteError)) throw error;
    return encodeReply({ error: { code: error.code, message: error.message } }, error.status);
  }
}

/** Serves the API's routes from memory on a free port of 127.0.0.1. */
export async function startFakeServer(): Promise<FakeServer> {
  const state = createServerState();
  const requests: FakeRequest[] = [];
  const routeListeners = createListeners<string>();
  let faults: Required<Fault>[] = [];
  let heldReplies: (() => void)[] = [];

  function consumeFault(request: FakeRequest): Fault['type'] | undefined {
    const fault = faults.find(
      ({ route, bodyText, count }) =>
        count > 0 && request.route.startsWith(route) && request.body.includes(bodyText),
    );
    if (fault) fault.count -= 1;
    return fault?.type;
  }

  async function serveRequest(message: IncomingMessage, response: ServerResponse): Promise<void> {
    // A client that aborts mid-body makes the read fail.
    const request = await readRequest(message).catch(() => null);
    if (!request) return;
    requests.push(request);
    const faultType = consumeFault(request);
    const reply = faultType === 'offline' ? null : createReply(state, request, faultType);
    routeListeners.notifyListeners(request.route);

    if (faultType === 'slow') await new Promise<void>((resolve) => heldReplies.push(resolve));
    if (!reply || faultType === 'lostReply') response.destroy();
    else response.writeHead(reply.status, { 'Content-Type': reply.contentType }).end(reply.body);
  }

  return {
    ...(await startLocalServer((message, response) => void serveRequest(message, response))),
    state,
    requests,
    addFault: (fault) => faults.push({ route: '', bodyText: '', count: Infinity, ...fault }),
    clearFaults() {
      heldReplies.forEach((sendReply) => sendReply());
      faults = [];
      heldReplies = [];
    },
    countRequests: (route) => requests.filter((request) => request.route.startsWith(route)).length,
    waitForRequest: (expectedRoute) =>
      new Promise((resolve) => {
        routeListeners.addListener((route) => route.startsWith(expectedRoute) && resolve());
      }),
  };
}

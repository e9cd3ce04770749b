import supertest from 'supertest';
import { afterAll } from 'vitest';

import type { ServerContext } from '../../src/context.ts';
import { startHttpServer } from '../../src/httpServer.ts';
import { createTemporaryContext, type ServerEnvironment } from './context.ts';

export interface TestServer {
  context: ServerContext;
  environment: ServerEnvironment;
  baseUrl: string;
  /** A client without a token. */
  request: ReturnType<typeof supertest>;
}

/** Call it at the top level of a test file. The server and its database end with the file. */
export async function startTestServer(overrides: Partial<ServerContext> = {}): Promise<TestServer> {
  const { context: defaultContext, environment, dispose } = await createTemporaryContext();
  const context = { ...defaultContext, ...overrides };
  const server = await startHttpServer(context, { host: '127.0.0.1', port: 0 });
  afterAll(async () => {
    await server.close();
    await dispose();
  });
  const baseUrl = `http://127.0.0.1:${server.port}`;
  return { context, environment, baseUrl, request: supertest(baseUrl) };
}

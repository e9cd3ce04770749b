import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { EXPO_CLI_PATH, EXPO_ENVIRONMENT, ROOT_DIRECTORY, runNode } from '../commands';
import { type LocalServer, startLocalServer } from '../localServer';

const EXPORT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/dist');

/** The types that a browser does not infer from the content. */
const CONTENT_TYPES: Record<string, string> = {
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.wasm': 'application/wasm',
};

/** Builds the static preview into dev/dist. */
export async function exportPreview(): Promise<void> {
  const args = ['export', '--platform', 'web', '--max-workers', '2', '--output-dir', 'dist', 'dev'];
  // Under Jest's NODE_ENV, Babel would compile the bundle for tests.
  await runNode([EXPO_CLI_PATH, ...args], {
    environment: { ...EXPO_ENVIRONMENT, NODE_ENV: 'production' },
  });
}

export function servePreview(): Promise<LocalServer> {
  return startLocalServer((request, response) => {
    const { pathname } = new URL(request.url ?? '/', 'http://localhost');
    const filePath = path.join(EXPORT_DIRECTORY, pathname === '/' ? 'index.html' : pathname);
    const contentType = CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream';
    readFile(filePath).then(
      (content) => response.writeHead(200, { 'content-type': contentType }).end(content),
      () => response.writeHead(404).end(),
    );
  });
}

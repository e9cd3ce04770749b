// Writes openapi.json from the zod schemas. With --check, fails when the file is out of date.
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { SERVER_DIRECTORY } from '../src/paths.ts';
import { createOpenApiDocument } from '../src/schemas/document.ts';

const filePath = path.join(SERVER_DIRECTORY, 'openapi.json');
const expectedText = `${JSON.stringify(createOpenApiDocument(), null, 2)}\n`;

if (!process.argv.includes('--check')) {
  await writeFile(filePath, expectedText);
} else if ((await readFile(filePath, 'utf8')) !== expectedText) {
  console.error('openapi.json is out of date. Run `npm run openapi --prefix server`.');
  process.exitCode = 1;
}

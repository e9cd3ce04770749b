import { createRequire } from 'node:module';
import path from 'node:path';

/** The directory of package.json, whether the code runs from src/ or from dist/. */
export const SERVER_DIRECTORY = path.dirname(createRequire(import.meta.url).resolve('#package'));

/** Resolves against the operator's directory; `npm run --prefix` changes the working directory. */
export function resolveOperatorPath(filePath: string): string {
  return path.resolve(process.env.INIT_CWD ?? '', filePath);
}

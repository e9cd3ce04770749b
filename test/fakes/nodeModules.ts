import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import type { AxiosStatic } from 'axios';
import { once } from 'lodash';

import type { DownloadSource } from '@/device/types';

/** Node's own `require`. Jest's cannot load ES modules, and selects React Native builds. */
export const requireInNode = process.getBuiltinModule('module').createRequire(__filename);

export const loadSqliteInNode = once((): Promise<Sqlite3Static> => {
  const sqliteModule = requireInNode('@sqlite.org/sqlite-wasm') as {
    default: () => Promise<Sqlite3Static>;
  };
  return sqliteModule.default();
});

/** Reads bytes, because axios drops a byte order mark from text. */
export async function fetchTextInNode({ url, headers }: DownloadSource): Promise<string> {
  const axios = requireInNode('axios') as AxiosStatic;
  return (await axios.get<Buffer>(url, { headers, responseType: 'arraybuffer' })).data.toString();
}

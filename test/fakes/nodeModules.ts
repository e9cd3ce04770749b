import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import { once } from 'lodash';

/** Node's own `require`. Jest's cannot load ES modules, and selects React Native builds. */
export const requireInNode = process.getBuiltinModule('module').createRequire(__filename);

export const loadSqliteInNode = once((): Promise<Sqlite3Static> => {
  const sqliteModule = requireInNode('@sqlite.org/sqlite-wasm') as {
    default: () => Promise<Sqlite3Static>;
  };
  return sqliteModule.default();
});

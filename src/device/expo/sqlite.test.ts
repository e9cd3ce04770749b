import { openDatabaseAsync } from 'expo-sqlite';

import { openSqlite } from './sqlite';

jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: jest.fn(async () => ({ runAsync: async () => ({ changes: 2 }) })),
}));

it('opens a connection of its own that is safe to close with FTS5', async () => {
  await openSqlite();

  expect(openDatabaseAsync).toHaveBeenCalledWith('rootmark.db', {
    useNewConnection: true,
    finalizeUnusedStatementsBeforeClosing: false,
  });
});

it('reports the number of rows that a statement changed', async () => {
  const connection = await openSqlite();

  expect(await connection.runStatement('DELETE FROM photos', [])).toEqual({ changedRowCount: 2 });
});

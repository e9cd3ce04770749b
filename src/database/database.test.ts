import { createFakeDevice } from '../../test/fakes/device';
import { openDatabase } from './openDatabase';

const CREATE_NOTES = 'CREATE TABLE notes (text TEXT)';
const insertNote = (transaction, text) =>
  transaction.runStatement('INSERT INTO notes (text) VALUES (?)', [text]);

it('rolls back a failed write without affecting a simultaneous one', async () => {
  const database = await openDatabase(createFakeDevice(), [CREATE_NOTES]);

  await Promise.allSettled([
    database.runTransaction([], async (transaction) => {
      await insertNote(transaction, 'failed');
      throw new Error('Simulated failure');
    }),
    database.runTransaction([], (transaction) => insertNote(transaction, 'committed')),
  ]);

  expect(await database.selectRows('SELECT text FROM notes')).toEqual([{ text: 'committed' }]);
});

it('notifies no listener when the commit fails', async () => {
  const device = createFakeDevice();
  const database = await openDatabase(device, [CREATE_NOTES]);
  const listener = jest.fn();
  database.watchChanges(listener);
  device.disk.isFull = true;

  await database
    .runTransaction(['forms'], (transaction) => insertNote(transaction, 'x'))
    .catch(() => null);

  expect(listener).not.toHaveBeenCalled();
});

it('keeps stored rows through a later migration', async () => {
  const device = createFakeDevice();
  const oldDatabase = await openDatabase(device, [CREATE_NOTES]);
  await oldDatabase.runTransaction([], (transaction) => insertNote(transaction, 'old'));
  device.killApp();

  const database = await openDatabase(device, [CREATE_NOTES, 'ALTER TABLE notes ADD author TEXT']);

  expect(await database.selectRows('SELECT * FROM notes')).toEqual([{ text: 'old', author: null }]);
});

it('refuses a database from a newer release', async () => {
  const device = createFakeDevice();
  await openDatabase(device, [CREATE_NOTES]);
  device.killApp();

  await expect(openDatabase(device, [])).rejects.toThrow('user_version 1 is newer');
});

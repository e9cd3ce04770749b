import { createFakeDevice } from './device';

async function openDatabaseWithTable() {
  const device = createFakeDevice();
  const connection = await device.openSqlite();
  await connection.executeScript('PRAGMA journal_mode = WAL; CREATE TABLE trees (tag TEXT);');
  return { device, connection };
}

it('keeps committed rows and drops an open transaction when the app is killed', async () => {
  const { device, connection } = await openDatabaseWithTable();
  await connection.runStatement('INSERT INTO trees VALUES (?)', ['A-1']);
  await connection.executeScript("BEGIN IMMEDIATE; INSERT INTO trees VALUES ('A-2');");

  device.killApp();

  const reopenedConnection = await device.openSqlite();
  expect(await reopenedConnection.selectRows('SELECT * FROM trees', [])).toEqual([{ tag: 'A-1' }]);
});

it('rolls a transaction back when the disk is full', async () => {
  const { device, connection } = await openDatabaseWithTable();
  device.disk.isFull = true;
  await connection.executeScript("BEGIN IMMEDIATE; INSERT INTO trees VALUES ('A-1');");

  await expect(connection.executeScript('COMMIT')).rejects.toThrow('disk is full');

  expect(await connection.selectRows('SELECT * FROM trees', [])).toEqual([]);
});

it('frees the database when the device is disposed', async () => {
  const { device } = await openDatabaseWithTable();

  await device.dispose();

  const connection = await device.openSqlite();
  expect(await connection.selectRows('SELECT * FROM sqlite_schema', [])).toEqual([]);
});

it('delivers one location fix per second of the clock', () => {
  const { clock, location } = createFakeDevice({ startTimeMs: 0 });
  const timestampsMs: number[] = [];
  location.watchPosition((fix) => timestampsMs.push(fix.timestampMs));

  clock.advanceTime(3500);

  expect(timestampsMs).toEqual([1000, 2000, 3000]);
});

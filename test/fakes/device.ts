import type { Device } from '@/device/types';

import { createFakeCamera, type FakeCamera } from './camera';
import { createFakeClock, type FakeClock } from './clock';
import { createFakeDatePicker, type FakeDatePicker } from './datePicker';
import type { FakeDisk } from './disk';
import { createFakeDocuments, type FakeDocuments } from './documents';
import { createFakeLocation, type FakeLocation } from './location';
import { createFakeNetwork, type FakeNetwork } from './network';
import { fetchTextInNode, loadSqliteInNode } from './nodeModules';
import { createFakePhotoStorage, type FakePhotoStorage } from './photoStorage';
import { createFakeSqlite, type FakeSqlite } from './sqlite';
import { createFakeSystem, type FakeSystem } from './system';
import { createFakeTokenStorage, type FakeTokenStorage } from './tokenStorage';

export interface FakeDevice extends Device, FakeDatePicker {
  disk: FakeDisk;
  sqlite: FakeSqlite;
  clock: FakeClock;
  location: FakeLocation;
  camera: FakeCamera;
  photoStorage: FakePhotoStorage;
  documents: FakeDocuments;
  network: FakeNetwork;
  tokenStorage: FakeTokenStorage;
  system: FakeSystem;
  /** Ends the app's connection and timers. The database, photos and token stay. */
  killApp(): void;
  /** Also frees the database file, which the garbage collector cannot reach. */
  dispose(): Promise<void>;
}

/** A phone for Jest and Node: on Wi-Fi, with every permission granted and a 5 m GPS fix. */
export function createFakeDevice({ startTimeMs }: { startTimeMs?: number } = {}): FakeDevice {
  const disk = { isFull: false };
  const clock = createFakeClock(startTimeMs);
  const sqlite = createFakeSqlite(loadSqliteInNode, disk);

  function killApp(): void {
    sqlite.disconnect();
    clock.cancelTimers();
  }

  return {
    disk,
    sqlite,
    openSqlite: sqlite.openConnection,
    clock,
    location: createFakeLocation(clock),
    camera: createFakeCamera(),
    photoStorage: createFakePhotoStorage(disk),
    documents: createFakeDocuments(disk, fetchTextInNode),
    network: createFakeNetwork(),
    tokenStorage: createFakeTokenStorage(),
    system: createFakeSystem(),
    ...createFakeDatePicker(),
    killApp,
    async dispose() {
      killApp();
      await sqlite.replaceFile(new Uint8Array(0));
    },
  };
}

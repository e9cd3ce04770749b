import { mapValues } from 'lodash';

import { createApiClient } from '@/api/client';
import { openDatabase } from '@/database/openDatabase';
import { createSyncEngine } from '@/sync/engine';

import { createFakeDevice, type FakeDevice } from '../fakes/device';
import type { SyncPhone } from '../support/syncPhones';
import { createApiOptions } from '../support/testContext';
import type { FaultyNetwork } from './faultyNetwork';

/** One run of the app's process. */
export interface AppProcess extends SyncPhone {
  isKilled(): boolean;
}

export interface SimulatedPhone {
  device: FakeDevice;
  killCount: number;
  /** Launches the app unless it is running. */
  getApp(): Promise<AppProcess>;
  /** Kills the app after `statementCount` more SQL statements. Infinity cancels that. */
  scheduleKill(statementCount: number): void;
  dispose(): Promise<void>;
}

export function createSimulatedPhone(serverUrl: string, network: FaultyNetwork): SimulatedPhone {
  const device = createFakeDevice();
  let runningApp: AppProcess | null = null;
  let statementsBeforeKill = Infinity;

  function killApp(): void {
    statementsBeforeKill = Infinity;
    runningApp?.sync.stop();
    runningApp = null;
    device.killApp();
  }

  device.sqlite.onBeforeStatement = () => {
    if (statementsBeforeKill-- > 0) return;
    phone.killCount += 1;
    killApp();
  };

  async function launchApp(): Promise<AppProcess> {
    const isKilled = (): boolean => runningApp !== app;

    // The promises of a killed app keep running in this process, so they must lose all effects.
    function guardCall<Value>(value: Value): Value {
      if (typeof value !== 'function') return value;
      return ((...args: unknown[]) =>
        isKilled() ? Promise.reject(new Error('The app was killed')) : value(...args)) as Value;
    }

    const appDevice = {
      ...device,
      tokenStorage: mapValues(device.tokenStorage, guardCall),
      photoStorage: {
        ...mapValues(device.photoStorage, guardCall),
        // The app logs a failed deletion, and a killed app logs nothing.
        deleteFile: async (fileName) => {
          if (!isKilled()) await device.photoStorage.deleteFile(fileName);
        },
      },
    } as FakeDevice;
    const { apiAdapter } = createApiOptions(device, serverUrl);
    const adapter = guardCall(network.wrapAdapter(apiAdapter, device.clock));
    const context = {
      device: appDevice,
      database: await openDatabase(device),
      api: createApiClient({ baseUrl: serverUrl, device, adapter }),
    };
    const app: AppProcess = { ...context, sync: createSyncEngine(context), isKilled };
    runningApp = app;
    app.sync.start();
    return app;
  }

  const phone: SimulatedPhone = {
    device,
    killCount: 0,
    async getApp() {
      const previousKillCount = phone.killCount;
      try {
        return runningApp ?? (await launchApp());
      } catch (error) {
        // A scheduled kill can also hit the launch itself.
        if (phone.killCount > previousKillCount) return phone.getApp();
        throw error;
      }
    },
    scheduleKill(statementCount) {
      statementsBeforeKill = statementCount;
    },
    async dispose() {
      killApp();
      await device.dispose();
    },
  };
  return phone;
}

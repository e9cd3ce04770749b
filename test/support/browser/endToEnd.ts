import type { Browser } from 'playwright-core';

import { createFakeDevice } from '../../fakes/device';
import type { ServerBuild } from '../commands';
import { type RealServer, startRealServer } from '../realServer';
import type { PhoneOptions } from '../testContext';
import { launchChromium } from './chromium';
import { openPhone, type Phone, type PhoneDisplay } from './phone';

const START_TIMEOUT_MS = 300_000;

interface EndToEndEnvironment {
  browser: Browser;
  server: RealServer;
  /** Opens a phone that has the real time and talks to `server`. It closes after the test. */
  openPhone(options?: PhoneOptions, display?: PhoneDisplay): Promise<Phone>;
}

/**
 * Starts Chromium and the real server for the tests of this file. A test fails when one of its
 * phones throws an uncaught error. `browser` and `server` are set once the tests run.
 */
export function setUpEndToEnd(build?: ServerBuild): EndToEndEnvironment {
  const phones: Phone[] = [];
  const environment = {
    async openPhone(options, display) {
      const phone = await openPhone(
        environment.browser,
        {
          device: createFakeDevice({ startTimeMs: Date.now() }),
          apiBaseUrl: environment.server.baseUrl,
          ...options,
        },
        display,
      );
      phones.push(phone);
      return phone;
    },
  } as EndToEndEnvironment;

  beforeAll(async () => {
    environment.browser = await launchChromium();
    environment.server = await startRealServer(build);
  }, START_TIMEOUT_MS);

  afterEach(async () => {
    const closedPhones = phones.splice(0);
    await Promise.all(closedPhones.map((phone) => phone.close()));
    expect(closedPhones.flatMap((phone) => phone.pageErrors)).toEqual([]);
  });

  afterAll(() => Promise.all([environment.browser?.close(), environment.server?.stop()]));

  return environment;
}

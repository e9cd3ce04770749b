import type { Browser, Page } from 'playwright-core';

import type { RootStackParamList } from '@/navigation/types';

import type { PreviewControls } from '../../../dev/preview/types';
import { createSeededDevice, type PhoneOptions } from '../testContext';
import { startCorsProxy } from './corsProxy';
import { servePreview } from './previewExport';
import { createPreviewOptions } from './previewOptions';

const ACTION_TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 200;

export interface PhoneDisplay {
  viewport: { width: number; height: number };
  insets: { top: number; bottom: number };
  colorScheme: 'light' | 'dark';
  deviceScaleFactor?: number;
  /** The phone's text size setting, where 2 is 200%. */
  fontScale?: number;
}

export const DEFAULT_DISPLAY: PhoneDisplay = {
  viewport: { width: 390, height: 844 },
  insets: { top: 47, bottom: 34 },
  colorScheme: 'light',
};

/** The preview in its own browser context, so with its own storage. */
export interface Phone {
  page: Page;
  /** The uncaught errors of the page so far. */
  pageErrors: Error[];
  openScreen<Name extends keyof RootStackParamList>(
    name: Name,
    params?: RootStackParamList[Name],
  ): Promise<void>;
  setControls(changes: Partial<PreviewControls>): Promise<void>;
  /** Polls the app's database until `sql` returns a row. */
  waitForRow<Row>(sql: string): Promise<Row>;
  /** Keeps the storage and the controls. */
  restartApp(): Promise<void>;
  /** Holds the database queue from now on, so that the next screen stays in its loading state. */
  blockDatabase(): Promise<void>;
  close(): Promise<void>;
}

/** `options.seed` runs in Node on a fake device, which is then copied into the browser. */
export async function openPhone(
  browser: Browser,
  options: PhoneOptions = {},
  { insets, fontScale, ...display }: PhoneDisplay = DEFAULT_DISPLAY,
): Promise<Phone> {
  const device = await createSeededDevice(options);
  const servers = await Promise.all([servePreview(), startCorsProxy(options.apiBaseUrl)]);
  const [preview, apiProxy] = servers;
  const context = await browser.newContext({
    ...display,
    isMobile: fontScale !== undefined,
    reducedMotion: 'reduce',
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  context.once('close', () => void Promise.all(servers.map((server) => server.stop())));
  const previewOptions = { ...(await createPreviewOptions(device, apiProxy.baseUrl)), fontScale };
  await context.addInitScript(`window.previewOptions = ${JSON.stringify(previewOptions)}`);

  const page = await context.newPage();
  const pageErrors: Error[] = [];
  page.on('pageerror', (error) => pageErrors.push(error));
  const session = await context.newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });

  async function loadApp(): Promise<void> {
    await page.goto(preview.baseUrl);
    await page.waitForFunction('window.preview?.navigation.isReady()').catch(async () => {
      const text = await page.innerText('body');
      throw new Error(`The app did not start. Page text: ${text}\n${pageErrors.join('\n')}`);
    });
  }
  await loadApp();

  return {
    page,
    pageErrors,
    openScreen: (name, params) =>
      page.evaluate(
        `window.preview.navigation.navigate(...${JSON.stringify([name, params ?? {}])})`,
      ),
    setControls: (changes) =>
      page.evaluate((values) => window.preview.setControls(values), changes),
    async waitForRow<Row>(sql: string) {
      for (let elapsedMs = 0; elapsedMs < ACTION_TIMEOUT_MS; elapsedMs += POLL_INTERVAL_MS) {
        const row = await page.evaluate(
          (text) => window.preview.dependencies.database.selectFirstRow(text),
          sql,
        );
        if (row) return row as Row;
        await page.waitForTimeout(POLL_INTERVAL_MS);
      }
      throw new Error(`No row within ${ACTION_TIMEOUT_MS} ms: ${sql}`);
    },
    async restartApp() {
      await page.evaluate(() => window.preview.flushStorage());
      await loadApp();
    },
    blockDatabase: () =>
      page.evaluate(() => {
        void window.preview.dependencies.database.runTransaction(
          [],
          () => new Promise(() => undefined),
        );
      }),
    close: () => context.close(),
  };
}

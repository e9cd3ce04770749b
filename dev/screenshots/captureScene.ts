import type { Browser, Page } from 'playwright-core';

import type { Language } from '@/domain/settings';

import {
  DEFAULT_DISPLAY,
  openPhone,
  type Phone,
  type PhoneDisplay,
} from '../../test/support/browser/phone';
import { auditPage } from './auditPage';
import type { Scene } from './scene';
import { switchLanguage } from './switchLanguage';

const SETTLE_INTERVAL_MS = 250;
/** Bounds the wait on a screen that never settles, such as one with a spinner. */
const MAX_SETTLE_ATTEMPT_COUNT = 8;
const ACTION_TIMEOUT_MS = 15_000;

export const VARIANTS: Record<string, PhoneDisplay> = {
  light: DEFAULT_DISPLAY,
  dark: { ...DEFAULT_DISPLAY, colorScheme: 'dark' },
  small: {
    viewport: { width: 320, height: 568 },
    insets: { top: 20, bottom: 0 },
    colorScheme: 'light',
  },
  large: { ...DEFAULT_DISPLAY, fontScale: 2 },
};

/** Captures until two consecutive pictures are equal, so queries and transitions have ended. */
async function saveSettledScreenshot(page: Page, path: string): Promise<void> {
  let previousPicture: Buffer | undefined;
  for (let attempt = 0; attempt < MAX_SETTLE_ATTEMPT_COUNT; attempt += 1) {
    await page.waitForTimeout(SETTLE_INTERVAL_MS);
    const picture = await page.screenshot({ path });
    if (previousPicture?.equals(picture)) return;
    previousPicture = picture;
  }
}

/**
 * Returns the audit's findings. It also saves the picture when `scene.showState` fails, since that
 * shows where the scene stopped.
 */
export async function captureScene(
  browser: Browser,
  scene: Scene,
  display: PhoneDisplay,
  path: string,
  language?: Language,
): Promise<string[]> {
  const server = await scene.startServer?.();
  let phone: Phone | undefined;
  try {
    phone = await openPhone(browser, { ...scene, apiBaseUrl: server?.baseUrl }, display);
    phone.page.setDefaultTimeout(ACTION_TIMEOUT_MS);
    try {
      await scene.showState?.(phone);
      // Scenes find controls by their English names, so the language changes last.
      if (language) await switchLanguage(phone.page, language);
    } finally {
      await saveSettledScreenshot(phone.page, path);
    }
    if (phone.pageErrors[0]) throw phone.pageErrors[0];
    return await auditPage(phone.page);
  } finally {
    await phone?.close();
    await server?.stop();
  }
}

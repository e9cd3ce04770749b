import path from 'node:path';

import axe from 'axe-core';
import type { Browser, BrowserContextOptions, Page } from 'playwright-core';

import { launchChromium } from '../../test/support/browser/chromium';
import { ROOT_DIRECTORY } from '../../test/support/commands';
import { startRealServer } from '../../test/support/realServer';
import { DEMO_ORGANIZATION } from '../demo/demoAccounts';
import { DEMO_PROJECT_PLANS } from '../demo/demoProjects';
import { seedDemoOrganization } from '../demo/seedDemoOrganization';

// Usage: npm run screenshots:pages
// Writes screenshots/pages-<scene>-<variant>.png, and fails on an accessibility violation.

type PageScenes = Record<string, (page: Page) => Promise<unknown>>;

const PHONE = { width: 390, height: 844 };
const DESKTOP = { width: 1280, height: 800 };
const VARIANTS: Record<string, BrowserContextOptions> = {
  small: { viewport: { width: 320, height: 568 } },
  phone: { viewport: PHONE },
  'phone-dark': { viewport: PHONE, colorScheme: 'dark' },
  desktop: { viewport: DESKTOP },
  'desktop-dark': { viewport: DESKTOP, colorScheme: 'dark' },
  // The desktop window at 200% zoom.
  zoom: { viewport: { width: 640, height: 400 }, deviceScaleFactor: 2 },
};

const ORGANIZATION_PATH = `/o/${DEMO_ORGANIZATION.slug}`;

async function openProject(page: Page, suffix = ''): Promise<void> {
  await page.goto(ORGANIZATION_PATH);
  const link = page.getByRole('link', { name: DEMO_PROJECT_PLANS[0]!.name });
  await page.goto(`${await link.getAttribute('href')}${suffix}`);
}

/** The download lists the oldest registration first, and that has the most visits. */
async function openOldestRegistration(page: Page, kind: string): Promise<void> {
  const response = await page.request.get(`${ORGANIZATION_PATH}/registrations.geojson`);
  const { features }: { features: { properties: Record<string, string> }[] } =
    await response.json();
  const feature = features.find(({ properties }) => properties.kind === kind);
  await page.goto(`/r/${feature?.properties.platformId}`);
}

const EMPTY_SERVER_SCENES: PageScenes = {
  'home-empty': (page) => page.goto('/'),
  'not-found': (page) => page.goto('/r/RM-000000'),
};

const DEMO_SCENES: PageScenes = {
  home: (page) => page.goto('/'),
  organization: (page) => page.goto(ORGANIZATION_PATH),
  'organization-empty': (page) => page.goto('/o/highland'),
  project: (page) => openProject(page),
  'project-empty-period': (page) => openProject(page, '?to=2000-01'),
  'project-invalid-period': (page) => openProject(page, '?to=spring'),
  'project-map-failed': async (page) => {
    await page.route('**/map.json', (route) => route.abort());
    await openProject(page);
  },
  plantings: (page) => openProject(page, '/plantings'),
  area: (page) => openOldestRegistration(page, 'planted_area'),
  tree: (page) => openOldestRegistration(page, 'single_tree'),
};

async function findDefects(page: Page): Promise<string[]> {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>('axe.run()');
  const isOverflowing = await page.evaluate('document.documentElement.scrollWidth > innerWidth');
  return [
    ...violations.map(({ help, nodes }) => `${help}: ${nodes[0]?.html}`),
    ...(isOverflowing ? ['The page scrolls sideways'] : []),
  ];
}

async function captureScenes(browser: Browser, baseURL: string, scenes: PageScenes): Promise<void> {
  for (const [name, showScene] of Object.entries(scenes)) {
    for (const [variant, display] of Object.entries(VARIANTS)) {
      const page = await browser.newPage({ ...display, baseURL });
      const defects: string[] = [];
      page.on('pageerror', (error) => defects.push(error.message));
      await showScene(page);
      await page.waitForLoadState('networkidle');
      const filePath = path.join('screenshots', `pages-${name}-${variant}.png`);
      await page.screenshot({ path: path.join(ROOT_DIRECTORY, filePath), fullPage: true });
      console.log(filePath);
      defects.push(...(await findDefects(page)));
      for (const defect of defects) {
        console.error(`FAILED ${filePath}: ${defect}`);
        process.exitCode = 1;
      }
      await page.close();
    }
  }
}

async function capturePublicPages(): Promise<void> {
  const browser = await launchChromium();
  const { baseUrl, runAdmin, stop } = await startRealServer();
  try {
    await captureScenes(browser, baseUrl, EMPTY_SERVER_SCENES);
    await seedDemoOrganization({ apiBaseUrl: baseUrl, runAdmin });
    await runAdmin([
      'organization',
      'create',
      'highland',
      '--name',
      'Highland Growers Cooperative',
    ]);
    await captureScenes(browser, baseUrl, DEMO_SCENES);
  } finally {
    await Promise.all([browser.close(), stop()]);
  }
}

capturePublicPages().catch((error: unknown) => {
  console.error(error);
  process.exit(1);
});

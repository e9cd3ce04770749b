import type { Browser } from 'playwright-core';

import { auditPage } from '../../dev/screenshots/auditPage';
import { launchChromium } from '../support/browser/chromium';

let browser: Browser;

beforeAll(async () => {
  browser = await launchChromium();
});

afterAll(() => browser.close());

async function auditHtml(html: string): Promise<string[]> {
  const page = await browser.newPage({ viewport: { width: 320, height: 568 } });
  await page.setContent(`<body style="margin: 0"><div id="root">${html}</div></body>`);
  return auditPage(page);
}

it.each([
  ['a button without a name', '<button style="width: 48px; height: 48px"></button>', /discernible/],
  ['a small target', '<button style="width: 48px; height: 40px">Add</button>', /48 x 40 px: "Add"/],
  ['pale text', '<div dir="auto" style="color: #999">Height</div>', /contrast.*"Height"/],
  ['overflowing text', '<div dir="auto" style="width: 400px">Height</div>', /overflows.*"Height"/],
  [
    'a broken word',
    '<div dir="auto" style="width: 30px; overflow-wrap: break-word">Diameter</div>',
    /broken.*"Diameter"/,
  ],
])('reports %s', async (_name, html, expectedFinding) => {
  expect(await auditHtml(html)).toEqual([expect.stringMatching(expectedFinding)]);
});

it('ignores what is hidden behind a sheet', async () => {
  expect(await auditHtml('<div aria-hidden="true"><button></button></div>')).toEqual([]);
});

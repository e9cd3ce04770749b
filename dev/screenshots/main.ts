import { readdirSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { inspect, parseArgs } from 'node:util';

import pLimit from 'p-limit';

import { LANGUAGES } from '@/domain/settings';

import { launchChromium } from '../../test/support/browser/chromium';
import { exportPreview } from '../../test/support/browser/previewExport';
import { ROOT_DIRECTORY } from '../../test/support/commands';
import { captureScene, VARIANTS } from './captureScene';
import type { Scene } from './scene';

// Usage: npm run screenshots -- [name prefix...] [--variant light|dark|small|large]
//   [--language es|fr|pt] [--scale 2] [--concurrency 2] [--reuse-preview]

const SCENE_DIRECTORY = path.join(__dirname, 'scenes');

/** Returns the scenes whose `<file>-<name>` starts with one of `prefixes`, under that full name. */
async function loadScenes(prefixes: string[]): Promise<Scene[]> {
  const selectedScenes: Scene[] = [];
  for (const fileName of readdirSync(SCENE_DIRECTORY)) {
    const area = path.parse(fileName).name;
    if (!prefixes.some((prefix) => prefix.startsWith(area) || area.startsWith(prefix))) continue;
    const fileUrl = pathToFileURL(path.join(SCENE_DIRECTORY, fileName)).href;
    const { scenes } = (await import(fileUrl)) as { scenes: Scene[] };
    selectedScenes.push(...scenes.map((scene) => ({ ...scene, name: `${area}-${scene.name}` })));
  }
  return selectedScenes.filter(({ name }) => prefixes.some((prefix) => name.startsWith(prefix)));
}

async function captureScreenshots(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      variant: { type: 'string', multiple: true, default: Object.keys(VARIANTS) },
      language: { type: 'string' },
      scale: { type: 'string', default: '1' },
      concurrency: { type: 'string', default: '2' },
      'reuse-preview': { type: 'boolean' },
    },
  });
  const displays = values.variant.map((variant) => {
    const display = VARIANTS[variant];
    if (!display) throw new Error(`--variant must be one of ${Object.keys(VARIANTS).join(', ')}`);
    return { variant, display: { ...display, deviceScaleFactor: Number(values.scale) } };
  });
  const language = LANGUAGES.find((candidate) => candidate === values.language);
  if (values.language && !language)
    throw new Error(`--language must be one of ${LANGUAGES.join(', ')}`);
  const scenes = await loadScenes(positionals.length > 0 ? positionals : ['']);
  if (scenes.length === 0) throw new Error(`No scene name starts with ${positionals.join(', ')}`);

  if (!values['reuse-preview']) await exportPreview();
  const browser = await launchChromium();
  const limitConcurrency = pLimit(Number(values.concurrency));
  const captures = scenes.flatMap((scene) =>
    displays.map(({ variant, display }) =>
      limitConcurrency(async () => {
        const baseName = [scene.name, variant, language].filter(Boolean).join('-');
        const filePath = path.join('screenshots', `${baseName}.png`);
        const outputPath = path.join(ROOT_DIRECTORY, filePath);
        const failures = await captureScene(browser, scene, display, outputPath, language).catch(
          (error: unknown) => [inspect(error)],
        );
        console.log([filePath, ...failures].join('\n  FAILED '));
        if (failures.length > 0) process.exitCode = 1;
      }),
    ),
  );
  await Promise.all(captures);
  await browser.close();
}

captureScreenshots().catch((error: unknown) => {
  console.error(error);
  process.exit(1);
});

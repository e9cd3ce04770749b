import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { DEMO_ACCOUNTS, DEMO_ORGANIZATION } from '../../dev/demo/demoAccounts';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT, ROOT_DIRECTORY, runNode } from '../support/commands';
import { type NativeConfig, verifyMapKeys, verifyPermissions } from './nativeConfig';

// Exports the release bundles and checks them and the native configuration, without a phone SDK.

const RELEASE_ENVIRONMENT = {
  ...EXPO_ENVIRONMENT,
  NODE_ENV: 'production',
  API_BASE_URL: 'https://rootmark.invalid',
  GOOGLE_MAPS_ANDROID_API_KEY: 'android-key',
  GOOGLE_MAPS_IOS_API_KEY: 'ios-key',
};

const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|test|server)\/|sqlite-wasm|react-native-web/;
const DEVELOPMENT_TEXTS = [
  DEMO_ORGANIZATION.name,
  ...DEMO_ACCOUNTS.flatMap(({ email, password }) => [email, password]),
];

function runExpo(args: string[]): Promise<string> {
  return runNode([EXPO_CLI_PATH, ...args], { environment: RELEASE_ENVIRONMENT });
}

function verifyBundle(platform: string): void {
  const directory = path.join(ROOT_DIRECTORY, 'dist/_expo/static/js', platform);
  const fileName = readdirSync(directory).find((name) => !name.endsWith('.map'));
  assert(fileName, `${directory} holds no bundle`);
  const bundle = readFileSync(path.join(directory, fileName));
  const sourceMap = readFileSync(path.join(directory, `${fileName}.map`), 'utf8');
  const { sources } = JSON.parse(sourceMap) as { sources: string[] };

  // Proves that the source paths have the form that DEVELOPMENT_SOURCE_PATTERN expects.
  assert(sources.includes('/src/App.tsx'), `The ${platform} source map lacks /src/App.tsx`);
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
    [],
  );
  assert.deepEqual(
    DEVELOPMENT_TEXTS.filter((text) => bundle.includes(text)),
    [],
  );
  const sizeMb = (bundle.length / 1e6).toFixed(1);
  console.log(`${platform}: ${sizeMb} MB, with no stand-in, demo data or test login`);
}

async function verifyPhoneBuild(): Promise<void> {
  const introspection = await runExpo(['config', '--type', 'introspect', '--json']);
  const nativeConfig = JSON.parse(introspection)._internal.modResults as NativeConfig;
  verifyPermissions(nativeConfig);
  verifyMapKeys(
    nativeConfig,
    RELEASE_ENVIRONMENT.GOOGLE_MAPS_ANDROID_API_KEY,
    RELEASE_ENVIRONMENT.GOOGLE_MAPS_IOS_API_KEY,
  );
  console.log('The permissions and map keys are as expected');

  // The Hermes compiler ships for Linux on x64 only.
  const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';
  await runExpo(['export', '--source-maps', ...(hasHermesCompiler ? [] : ['--no-bytecode'])]);
  ['android', 'ios'].forEach(verifyBundle);
}

verifyPhoneBuild().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});

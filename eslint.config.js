const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];

/** The directories of src/ from the highest layer down. A layer imports only from those below. */
const LAYERS = [
  ['screens'],
  ['components'],
  ['hooks', 'stores'],
  ['services', 'sync'],
  ['database', 'api'],
  ['domain'],
];

const toSourcePath = (directory) => `./src/${directory}`;

const IMPORT_ZONES = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer.map(toSourcePath),
    from: LAYERS.slice(0, index + 1)
      .flat()
      .map(toSourcePath),
    message: 'A layer must not import from a higher layer.',
  })),
  {
    target: ['./src/screens', './src/components'],
    from: ['./src/api', './src/database'],
    message: 'Screens and components reach the server and the database through hooks.',
  },
  {
    target: ['./src', './common', './index.ts'],
    from: ['./dev', './test', './server'],
    message: 'The app must not import development or server code.',
  },
  { target: './common', from: ['./src', './node_modules'], message: 'common/ imports nothing.' },
  {
    target: ['./src/*.{ts,tsx}', './src/!(device)/**'],
    from: ['./src/device/expo', './src/components/map/GoogleMap.tsx'],
    message: 'Only index.ts imports the Expo adapters and GoogleMap.',
  },
];

const missingInHermes = (object, property) => ({ object, property, message: 'Hermes lacks it.' });

module.exports = defineConfig(
  globalIgnores(['server', '**/dist', '**/.expo', 'dev/public', 'src/api/schema.d.ts']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    // TypeScript checks these, and they parse every imported package.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  // Gesture builders store their callbacks. The rule assumes that they call them during render.
  { files: ['src/**/use*Gestures.ts'], rules: { 'react-hooks/refs': 'off' } },
  // The rule protects variables that Metro inlines. These files run in Node.
  {
    files: ['app.config.ts', 'dev/*.ts', 'test/**'],
    rules: { 'expo/no-env-var-destructuring': 'off' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error', 'max-lines': ['error', 300] },
  },
  {
    files: ['index.ts', '{src,common,bench,dev,test}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: {
      parser: typescriptEslint.parser,
      parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname },
    },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  {
    files: ['index.ts', '{src,common}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
      'no-restricted-globals': ['error', 'crypto', 'window', 'document', 'localStorage', 'Buffer'],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks it.' },
        { property: 'formatToParts', message: 'Hermes lacks it on iOS.' },
        missingInHermes('Object', 'groupBy'),
        missingInHermes('Map', 'groupBy'),
        missingInHermes('Array', 'fromAsync'),
        missingInHermes('Intl', 'RelativeTimeFormat'),
        missingInHermes('Intl', 'ListFormat'),
        missingInHermes('Intl', 'DisplayNames'),
        missingInHermes('Intl', 'Segmenter'),
        { object: 'Alert', property: 'alert', message: 'Use useDialogs.' },
      ],
    },
  },
);

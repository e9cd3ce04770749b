const expoPreset = require('jest-expo/jest-preset');

/** Tests whose result depends on the platform. They run for both iOS and Android. */
const PLATFORM_TESTS = [
  '<rootDir>/src/device/expo/**/*.test.ts?(x)',
  '<rootDir>/src/components/map/**/Google*.test.tsx',
  '<rootDir>/test/acceptance/**/*.test.tsx',
];

const commonOptions = {
  modulePathIgnorePatterns: ['<rootDir>/server/', '<rootDir>/(dev/)?dist/', '<rootDir>/.data/'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@common/(.*)$': '<rootDir>/common/$1',
  },
};

const nodeOptions = {
  ...commonOptions,
  testEnvironment: 'node',
  transform: {
    '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', platform: 'ios', isServer: true } }],
  },
};

const phoneOptions = {
  ...commonOptions,
  moduleNameMapper: {
    ...commonOptions.moduleNameMapper,
    // Metro resolves this package to its source. Its prebuilt code crashes Reanimated 4.
    '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src',
  },
  transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
    pattern.replace('|expo|', '|expo|@shopify/flash-list|'),
  ),
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/jest/setUpPhone.ts'],
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...nodeOptions,
      displayName: 'node',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/src/device/expo/', '<rootDir>/test/e2e/'],
    },
    {
      ...phoneOptions,
      displayName: 'ios',
      preset: 'jest-expo/ios',
      testMatch: ['**/*.test.tsx', ...PLATFORM_TESTS],
    },
    {
      ...phoneOptions,
      displayName: 'android',
      preset: 'jest-expo/android',
      testMatch: PLATFORM_TESTS,
    },
    {
      ...nodeOptions,
      displayName: 'e2e',
      globalSetup: '<rootDir>/test/support/jest/setUpE2e.ts',
      testMatch: ['<rootDir>/test/e2e/**/*.test.ts'],
    },
  ],
};

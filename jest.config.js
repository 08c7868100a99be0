const { availableParallelism } = require('node:os');

const { createPlatformTransform, createSwcTransform } = require('./test/setup/transform');

const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@(assets|dev|test)/(.*)$': '<rootDir>/$1/$2',
};

// Reading a global of Jest's sandbox is slow, so each module receives these as arguments.
const sandboxInjectedGlobals = ['Array', 'Error', 'JSON', 'Math', 'Object', 'String'];

const SEEDED_COPIES_SETUP = '<rootDir>/test/setup/seededCopies.ts';
const NATIVE_ADAPTER_DIRECTORY = '<rootDir>/src/services/native';
const UNCOMPILED_PACKAGE_PREFIXES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@sentry/react-native',
  '@shopify/flash-list',
  'standard-navigation',
  'victory',
];

/** Screen and native adapter tests run for each platform, unless named like `*.ios.test.tsx`. */
function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: {
      ...moduleNameMapper,
      '^@tabler/icons-react-native/Icon': '<rootDir>/test/setup/icon.ts',
    },
    testMatch: ['<rootDir>/(src|dev)/**/*.test.tsx', `${NATIVE_ADAPTER_DIRECTORY}/**/*.test.ts`],
    testPathIgnorePatterns: ['/node_modules/', `\\.(?!${platform})(ios|android)\\.test\\.`],
    sandboxInjectedGlobals,
    setupFiles: [
      '<rootDir>/test/setup/renderOverhead.ts',
      'react-native-gesture-handler/jestSetup',
    ],
    setupFilesAfterEnv: [
      SEEDED_COPIES_SETUP,
      '<rootDir>/test/setup/nativeLibraries.ts',
      '<rootDir>/test/setup/consoleProblems.ts',
    ],
    transform: createPlatformTransform(platform),
    transformIgnorePatterns: [
      `/node_modules/(?!${UNCOMPILED_PACKAGE_PREFIXES.join('|')})`,
      '/node_modules/react-native-(gesture-handler|screens|svg)/lib/commonjs/.*\\.js$',
      '/node_modules/react-native/Libraries/Renderer/implementations/',
      '/node_modules/victory-(?!native)[^/]+/lib',
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  globalSetup: '<rootDir>/test/setup/globalSetup.ts',
  // With an empty cache, a worker's first screen test also compiles the app and its libraries.
  testTimeout: 240_000,
  // A worker's heap grows with each test file, and Node's limit is 2 GB on a small machine.
  maxWorkers: Math.min(availableParallelism(), 4),
  workerIdleMemoryLimit: '1.5GB',
  projects: [
    {
      displayName: 'node',
      moduleNameMapper,
      sandboxInjectedGlobals,
      setupFilesAfterEnv: [SEEDED_COPIES_SETUP],
      testMatch: ['<rootDir>/(src|dev|scripts|config)/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', NATIVE_ADAPTER_DIRECTORY],
      transform: createSwcTransform(),
    },
    {
      displayName: 'server',
      moduleNameMapper,
      testMatch: ['<rootDir>/(server|e2e)/**/*.test.ts'],
      transform: createSwcTransform(),
      // node-pg-migrate is published only as an ES module.
      transformIgnorePatterns: ['/node_modules/(?!node-pg-migrate/dist/)'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};

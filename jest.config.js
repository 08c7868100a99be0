const { availableParallelism } = require('node:os');

const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@(assets|dev|test)/(.*)$': '<rootDir>/$1/$2',
};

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
    moduleNameMapper,
    testMatch: ['<rootDir>/(src|dev)/**/*.test.tsx', `${NATIVE_ADAPTER_DIRECTORY}/**/*.test.ts`],
    testPathIgnorePatterns: ['/node_modules/', `\\.(?!${platform})(ios|android)\\.test\\.`],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [
      '<rootDir>/test/setup/nativeLibraries.ts',
      '<rootDir>/test/setup/consoleProblems.ts',
    ],
    transformIgnorePatterns: [
      `/node_modules/(?!${UNCOMPILED_PACKAGE_PREFIXES.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  testTimeout: 60_000,
  // Screen tests take a worker's heap to 2 GB, which is Node's limit on a small machine.
  maxWorkers: Math.min(availableParallelism(), 4),
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      displayName: 'node',
      moduleNameMapper,
      testMatch: ['<rootDir>/(src|dev|scripts|config)/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', NATIVE_ADAPTER_DIRECTORY],
    },
    {
      displayName: 'server',
      moduleNameMapper,
      testMatch: ['<rootDir>/(server|e2e)/**/*.test.ts'],
      // node-pg-migrate is published only as an ES module.
      transformIgnorePatterns: ['/node_modules/(?!node-pg-migrate/dist/)'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};

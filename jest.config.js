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

/** Screen tests and native adapter tests run once for each platform. */
function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper,
    testMatch: ['<rootDir>/(src|dev)/**/*.test.tsx', `${NATIVE_ADAPTER_DIRECTORY}/**/*.test.ts`],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup/nativeLibraries.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!${UNCOMPILED_PACKAGE_PREFIXES.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  testTimeout: 60_000,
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

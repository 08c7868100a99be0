/** Jest's `transform` options. SWC compiles every file that needs no Babel plugin, and is faster. */
const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const SOURCE_DIRECTORY = path.join(__dirname, '../../src');

/** The first pattern that matches a file selects its parser. */
const PARSERS = {
  '/node_modules/@?react-native/.*\\.js$': {
    syntax: 'flow',
    all: true,
    jsx: true,
    components: true,
    enums: true,
    patternMatching: true,
  },
  '\\.js$': { syntax: 'ecmascript', jsx: true },
  '\\.ts$': { syntax: 'typescript' },
  '\\.tsx$': { syntax: 'typescript', tsx: true },
};

/** constants maps an expression to the source code that replaces it. */
function createSwcTransform(constants = {}) {
  const transform = {
    react: { runtime: 'automatic' },
    optimizer: { simplify: false, globals: { envs: [], vars: constants } },
    useDefineForClassFields: false,
  };
  // A test file loads only the modules that it runs, not the 3,000 that App can reach.
  const module = { lazy: { patterns: ['.*'] } };
  return Object.fromEntries(
    Object.entries(PARSERS).map(([pattern, parser]) => [
      pattern,
      ['@swc/jest', { jsc: { parser, target: 'es2022', transform }, module }],
    ]),
  );
}

/** Returns the paths, relative to src, of the components that can contain a worklet. */
function listAnimatedComponents() {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true }).filter(
    (filePath) =>
      filePath.endsWith('.tsx') &&
      readFileSync(path.join(SOURCE_DIRECTORY, filePath), 'utf8').includes(
        'react-native-reanimated',
      ),
  );
}

/** Adds what Expo's Babel preset does for platform: it compiles worklets, and inlines EXPO_OS. */
function createPlatformTransform(platform) {
  return {
    [`/src/(${listAnimatedComponents().join('|')})$`]: [
      'babel-jest',
      { caller: { name: 'metro', bundler: 'jest', platform } },
    ],
    ...createSwcTransform({ 'process.env.EXPO_OS': JSON.stringify(platform) }),
  };
}

module.exports = { createPlatformTransform, createSwcTransform };

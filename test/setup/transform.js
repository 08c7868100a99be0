/** Jest's `transform` options. SWC compiles every file that needs no Babel plugin, and is faster. */
const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const SOURCE_DIRECTORY = path.join(__dirname, '../../src');

function createSwcTransformer(parser) {
  return [
    '@swc/jest',
    {
      jsc: {
        parser,
        target: 'es2022',
        transform: { react: { runtime: 'automatic' }, useDefineForClassFields: false },
      },
      // A test file loads only the modules that it runs, not the 3,000 that App can reach.
      module: { lazy: { patterns: ['.*'] } },
    },
  ];
}

const nodeTransform = {
  '\\.ts$': createSwcTransformer({ syntax: 'typescript' }),
  '\\.tsx$': createSwcTransformer({ syntax: 'typescript', tsx: true }),
  '\\.js$': createSwcTransformer({ syntax: 'ecmascript', jsx: true }),
};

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

/** The first pattern that matches a file selects its transformer. */
function createPlatformTransform(platform) {
  const babelTransformer = ['babel-jest', { caller: { name: 'metro', bundler: 'jest', platform } }];
  return {
    // Expo's preset compiles worklets, and inlines the platform into Expo's packages.
    [`/src/(${listAnimatedComponents().join('|')})$`]: babelTransformer,
    '/node_modules/@?expo.*\\.[jt]sx?$': babelTransformer,
    '/node_modules/@?react-native/.*\\.js$': createSwcTransformer({
      syntax: 'flow',
      all: true,
      jsx: true,
      components: true,
      enums: true,
      patternMatching: true,
    }),
    ...nodeTransform,
  };
}

module.exports = { createPlatformTransform, nodeTransform };

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.*', '**/*.spec.*'];

/** For each directory of src/, the other directories from which it may import values. */
const ALLOWED_IMPORTS = {
  navigation: ['screens', 'components', 'hooks', 'domain', 'constants', 'locales'],
  screens: ['components', 'hooks', 'domain', 'constants', 'locales'],
  components: ['hooks', 'domain', 'constants', 'locales'],
  hooks: ['services', 'database', 'csv', 'import', 'domain', 'constants', 'locales'],
  services: ['domain', 'constants'],
  database: ['domain'],
  csv: ['domain'],
  import: ['domain'],
  domain: [],
  constants: [],
  locales: [],
};
/** These share even types only through domain. */
const ISOLATED_DIRECTORIES = ['services', 'database', 'csv', 'import'];
const PURE_DIRECTORIES = ['domain', 'csv', 'import', 'database'];

const PRODUCTION_PATTERNS = [
  { regex: '(^@|/)(dev|test)/', message: 'Production code must not import dev/ or test/.' },
  { regex: '^\\.\\./', message: 'Import from another directory through the @/ alias.' },
  {
    regex: '^(@tabler/icons-react-native|date-fns|date-fns/locale)$',
    allowTypeImports: true,
    message: 'Import by subpath: Metro bundles the whole index module.',
  },
];
const FRAMEWORK_PATTERN = {
  regex: '^@?(react|expo)',
  message: 'This directory runs in plain Node: it must not import React, React Native or Expo.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

function restrictDirectoryImports([directory, allowedDirectories]) {
  const importableDirectories = [directory, ...allowedDirectories];
  const allowTypeImports = !ISOLATED_DIRECTORIES.includes(directory);
  const importKinds = allowTypeImports ? 'values' : 'values and types';
  return restrictImports(
    [`src/${directory}/**/*.{ts,tsx}`],
    [
      ...PRODUCTION_PATTERNS,
      ...(PURE_DIRECTORIES.includes(directory) ? [FRAMEWORK_PATTERN] : []),
      {
        regex: `^@/(?!(${importableDirectories.join('|')})/)`,
        allowTypeImports,
        message: `src/${directory} may import ${importKinds} only from: ${importableDirectories.join(', ')}.`,
      },
    ],
  );
}

const HERMES_MESSAGE = 'Hermes does not implement this, although Node and Chromium do.';
const ITERATOR_HELPERS = 'map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find';

const phoneRuntimeRules = {
  'no-restricted-globals': [
    'error',
    'window',
    'document',
    'localStorage',
    'TextDecoder',
    'Iterator',
    'Buffer',
    '__DEV__',
  ],
  'no-restricted-properties': [
    'error',
    { property: 'toSorted', message: HERMES_MESSAGE },
    { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
    { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
    { object: 'Intl', property: 'PluralRules', message: HERMES_MESSAGE },
    { object: 'Intl', property: 'RelativeTimeFormat', message: HERMES_MESSAGE },
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector: `MemberExpression[property.name=/^(${ITERATOR_HELPERS})$/][object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!='Object']`,
      message: `Iterator helper. ${HERMES_MESSAGE} Spread the iterator into an array first.`,
    },
    {
      selector: 'Property[key.name=/^(signDisplay|notation)$/]',
      message: 'Intl.NumberFormat ignores signDisplay and notation on iOS.',
    },
    {
      selector: 'JSXAttribute[name.name=/^(adjustsFontSizeToFit|minimumFontScale)$/]',
      message: 'Phones ignore minimumFontScale, so text can shrink to 4 pt. Truncate or wrap it.',
    },
    {
      selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
      message: 'Production code has no browser branch: pass a stand-in from dev/.',
    },
  ],
};

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    'ios',
    'android',
    'coverage',
    'screenshots',
    'test-results',
  ]),
  expoConfig,
  {
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
        },
      ],
      // These rules repeat checks that TypeScript performs.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
    settings: { 'import/internal-regex': '^@(assets|dev|test)?/' },
  },
  {
    files: ['**/*.config.js', 'test/setup/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      // An adapter over a synchronous API is async so that an exception becomes a rejection.
      '@typescript-eslint/require-await': 'off',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  { files: ['src/**/*.{ts,tsx}'], ignores: TEST_FILES, rules: phoneRuntimeRules },
  restrictImports(['index.ts', 'src/*.{ts,tsx}'], PRODUCTION_PATTERNS),
  ...Object.entries(ALLOWED_IMPORTS).map(restrictDirectoryImports),
  restrictImports(
    ['server/**/*.ts'],
    [
      {
        regex: '^@(assets|dev|test)?/|\\.\\./\\.\\./(src|dev)/',
        message: 'The server imports nothing from the app.',
      },
    ],
  ),
]);

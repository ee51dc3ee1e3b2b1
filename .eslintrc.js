const hermesRules = require('./dev/tools/hermesLintRules.cjs');

const TEST_FILES = ['**/*.test.{js,jsx}'];
const PHONE_FILES = ['./index.js', 'src/**', 'rules/**'];
const NODE_FILES = ['server/**', 'dev/**', 'test/**', 'bench/**'];

const DEVELOPMENT_MODULES = {
  group: ['**/dev/**', '**/test/**'],
  message: 'Release code must not import from dev/ or test/.',
};
const HTTP_CLIENT_MODULES = {
  group: ['axios'],
  message: 'Screens and components call the server through query hooks.',
};

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native', 'plugin:react/jsx-runtime'],
  env: { es2024: true },
  parserOptions: { ecmaVersion: 'latest' },
  // Hermes and Expo define these, but @react-native/eslint-config omits them.
  globals: {
    TextDecoder: 'readonly',
    TextEncoder: 'readonly',
    structuredClone: 'readonly',
  },
  ignorePatterns: [
    'build/',
    'android/',
    'ios/',
    'test-results/',
    'playwright-report/',
  ],
  overrides: [
    { files: [...NODE_FILES, ...TEST_FILES], env: { node: true } },
    {
      files: ['{src,dev/app}/**/*.test.{js,jsx}', 'test/app/**'],
      env: { jest: true },
    },
    {
      files: [...PHONE_FILES, 'server/**'],
      excludedFiles: TEST_FILES,
      rules: {
        'no-restricted-imports': ['error', { patterns: [DEVELOPMENT_MODULES] }],
        'no-restricted-modules': [
          'error',
          { patterns: DEVELOPMENT_MODULES.group },
        ],
      },
    },
    {
      files: ['src/screens/**', 'src/components/**'],
      excludedFiles: TEST_FILES,
      rules: {
        'no-restricted-imports': [
          'error',
          { patterns: [DEVELOPMENT_MODULES, HTTP_CLIENT_MODULES] },
        ],
      },
    },
    { files: PHONE_FILES, excludedFiles: TEST_FILES, rules: hermesRules },
  ],
};

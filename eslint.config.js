const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const DEV_IMPORTS = {
  group: ['**/dev/**', '@tuckleaf/dev'],
  message: 'mobile/ ships without dev/.',
};
const UI_IMPORTS = {
  group: ['**/screens/**', '**/components/**', '**/hooks/**', 'react-native', 'expo*'],
  message: 'The store and the API client receive devices through `services`.',
};

module.exports = defineConfig([
  globalIgnores(['backend/', '**/dist/', '**/.expo/', '**/generated/', 'test-results/']),
  expoConfig,
  { rules: { 'no-unused-vars': ['error', { ignoreRestSiblings: true }] } },
  {
    files: ['mobile/**/*.js'],
    ignores: ['**/__tests__/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS] }],
    },
  },
  {
    files: ['mobile/src/{api,store,utils}/**/*.js'],
    ignores: ['**/__tests__/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, UI_IMPORTS] }] },
  },
  {
    files: ['*.js', 'dev/**', 'e2e/**', 'mobile/plugins/**', '**/__tests__/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['**/__tests__/**', 'dev/testing/**'], languageOptions: { globals: globals.jest } },
]);

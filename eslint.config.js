const reactNativeConfig = require('@react-native/eslint-config/flat');
const globals = require('globals');

module.exports = [
  { ignores: ['android', 'build', 'ios', 'server', 'src/api/generated'] },
  ...reactNativeConfig,
  {
    files: ['**/*.js', '**/*.mjs'],
    rules: { 'no-undef': 'error', 'no-unused-vars': 'error' },
  },
  {
    files: ['index.js', 'src/**'],
    ignores: ['**/*.test.js'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['**/dev/**'] }],
      'no-restricted-globals': ['error', 'document', 'localStorage', 'window'],
    },
  },
  {
    files: ['**/*.mjs', 'e2e/**', '*.config.js', 'dev/**', 'jest/**'],
    languageOptions: {
      ecmaVersion: 'latest',
      globals: { ...globals.node, ...globals.browser },
    },
  },
  { files: ['jest/**'], languageOptions: { globals: globals.jest } },
  // Playwright's fixtures receive a function named `use`.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
];

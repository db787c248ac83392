const reactNativeConfig = require('@react-native/eslint-config/flat');
const globals = require('globals');

const matchAny = names => `/^(${names.trim().split(/\s+/).join('|')})$/`;

// Jest and the browser preview accept all of these, so no test would show the failure on a phone.
const phoneRules = {
  'no-restricted-globals': [
    'error',
    ...['alert', 'document', 'localStorage', 'navigator', 'window'],
    ...['structuredClone', 'TextDecoder', 'MessageEvent'],
    { name: 'URL', message: "React Native's URL is not a full parser." },
  ],
  'no-restricted-syntax': [
    'error',
    ...[
      `MemberExpression[object.name='Intl']:not([property.name=${matchAny('Collator DateTimeFormat NumberFormat')}])`,
      `MemberExpression[object.name='AbortSignal']`,
      `CallExpression[callee.property.name=${matchAny(`
        toSorted groupBy fromAsync withResolvers formatRange formatToParts
        union intersection difference symmetricDifference isSubsetOf isSupersetOf isDisjointFrom
      `)}]`,
      // An iterator helper, such as `map.keys().filter(…)`.
      `CallExpression > MemberExpression.callee[property.name!='next'] > CallExpression.object[arguments.length=0][callee.property.name=${matchAny('keys values entries')}]`,
    ].map(selector => ({
      selector,
      message: 'Hermes does not guarantee this feature on both platforms.',
    })),
    {
      selector: `MemberExpression[property.name='canOpenURL']`,
      message: 'It is false for an undeclared scheme. Catch openURL instead.',
    },
    {
      selector: `MemberExpression[property.name='absoluteFillObject']`,
      message: 'React Native has only StyleSheet.absoluteFill.',
    },
    ...[
      `JSXAttribute[name.name=${matchAny('className dataSet onClick onKeyDown')}]`,
      `Property[key.name=${matchAny('overflowX overflowY textOverflow whiteSpace wordBreak')}]`,
      `Property[key.name='position'][value.value=${matchAny('fixed sticky')}]`,
    ].map(selector => ({ selector, message: 'This works only in a browser.' })),
  ],
};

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
      ...phoneRules,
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

const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');

const layerRules = require('./eslint.layers');

const HERMES_MESSAGE = 'Hermes lacks this API, or implements it differently on iOS and Android.';
const UNLABELLED = ':not(:has(> JSXAttribute[name.name="aria-label"])):not(:has(> JSXSpreadAttribute))';

/** Node and Chromium have these APIs, so no test would fail. */
const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...['Intl', 'crypto', 'Buffer', 'window', 'document', 'navigator', 'localStorage'].map((name) => ({
      name,
      message: HERMES_MESSAGE,
    })),
  ],
  'no-restricted-properties': [
    'error',
    ...['toSorted', 'fromAsync', 'toLocaleString', 'toLocaleDateString', 'toLocaleTimeString'].map(
      (property) => ({ property, message: HERMES_MESSAGE }),
    ),
  ],
};

const accessibilityRules = {
  'no-restricted-syntax': [
    'error',
    {
      selector: `JSXElement[openingElement.name.name="Touchable"]:not(:has(JSXOpeningElement[name.name="Text"])):not(:has(> JSXExpressionContainer[expression.type="Identifier"])) > JSXOpeningElement${UNLABELLED}`,
      message: 'A Touchable without a Text child requires aria-label.',
    },
    {
      selector: `JSXOpeningElement[name.name=/^(TextInput|Switch)$/]${UNLABELLED}`,
      message: 'TextInput and Switch require aria-label.',
    },
    {
      selector:
        'JSXOpeningElement[name.name=/^(Pressable|Touchable.+|Text)$/]:has(> JSXAttribute[name.name="onPress"]):not(:has(> JSXAttribute[name.name=/^(role|aria-hidden)$/]))',
      message: 'Use Touchable, which has a role and press feedback.',
    },
  ],
};

module.exports = defineConfig([
  { ignores: ['server/', 'dist/', '.expo/', 'ios/', 'android/', 'src/api/schema.ts'] },
  expoConfig,
  prettierConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
        },
      ],
      // These parse every imported package, and repeat what tsc checks.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly', __filename: 'readonly' } } },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}', 'dev/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: ['**/*.test.*'],
    rules: {
      ...layerRules,
      ...hermesRules,
      ...accessibilityRules,
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['**/dev/**', '**/tests/**'],
              message: 'Product code must not import development code.',
            },
          ],
        },
      ],
    },
  },
  {
    // These load a screen or an adapter on first use, and must do so synchronously.
    files: ['src/features/*/routes.ts', 'src/shell/tab-navigator.tsx', 'src/native/native-device.ts'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);

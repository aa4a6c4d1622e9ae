const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/__tests__/**', 'test/**'];

// A layer imports the layers after it and none before it.
const LAYERS = [
  ['app'],
  ['src/components'],
  ['src/hooks'],
  ['src/store'],
  ['src/services', 'src/api'],
  ['src/theme', 'src/i18n', 'src/utils'],
  ['src/domain', 'src/constants'],
  ['common'],
];

const importZones = [
  ...LAYERS.slice(1).map((target, index) => ({ target, from: LAYERS.slice(0, index + 1).flat() })),
  { target: ['index.tsx', 'app', 'src', 'common', 'server'], from: ['dev', 'test', 'bench'] },
  { target: ['index.tsx', 'app', 'src', 'common'], from: 'server' },
  { target: 'server', from: ['app', 'src'] },
];

module.exports = defineConfig([
  globalIgnores(['dist', '**/.expo', 'test-results', 'screenshots']),
  expoConfig,
  { files: ['**/*.{ts,tsx}'], extends: [typescriptEslint.configs.strict] },
  {
    files: ['**/*.{ts,tsx}'],
    // tsc checks these faster and understands package exports.
    rules: {
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(ttf|wav|png)$'] }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['src/domain/**', 'common/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo', 'expo-*', '@expo/*'] }],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);

import expoConfig from 'eslint-config-expo/flat.js';
import reactNative from 'eslint-plugin-react-native';
import { defineConfig, globalIgnores } from 'eslint/config';
import { configs as typescriptConfigs } from 'typescript-eslint';

const TEST_FILES = ['**/*.test.ts', 'test/**'];
const strictTypeRules = Object.assign(
  {},
  ...typescriptConfigs.strictTypeChecked.map((config) => config.rules),
);

export default defineConfig([
  globalIgnores(['android', 'ios', '**/dist', '**/.expo', 'test-results', 'playwright-report']),
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'max-lines': ['error', { max: 250, skipBlankLines: true }],
      'max-params': ['error', 4],
      'no-nested-ternary': 'error',
      // tsc, Metro and Vitest resolve imports; these rules would parse every dependency again.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['index.ts', '{src,modules,plugins,scripts}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      ...strictTypeRules,
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['index.ts', '{src,modules}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: { 'react-native': reactNative },
    rules: {
      // A log line could hold the text of a message.
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...['fetch', 'XMLHttpRequest', 'WebSocket'].map((name) => ({
          name,
          message: 'The app makes no network request.',
        })),
        ...['Buffer', 'Intl', 'crypto', 'document', 'localStorage', 'window'].map((name) => ({
          name,
          message: 'Hermes lacks this global or implements only part of it.',
        })),
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Use device.clock.' },
        { property: 'toSorted', message: 'Hermes lacks it. Use sortBy from es-toolkit.' },
        { property: 'toLocaleString', message: 'Use the formatters in src/model.' },
      ],
      // A string outside Text renders in a browser and crashes on a phone.
      'react-native/no-raw-text': 'error',
      'react/jsx-no-leaked-render': ['error', { validStrategies: ['ternary'] }],
    },
  },
  { files: ['**/data/**', ...TEST_FILES], rules: { 'max-lines': 'off' } },
]);

import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { configs as typescript } from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];
const missingOnHermes = 'Hermes, the JavaScript engine on phones, lacks this.';

const ban = (names, message) => names.map((name) => ({ name, message }));
const notInHermes = ban(['crypto', 'Temporal', 'WebAssembly'], missingOnHermes);
const onlyInBrowsers = ban(
  [
    'document',
    'getComputedStyle',
    'history',
    'localStorage',
    'location',
    'matchMedia',
    'navigator',
    'window',
    'Worker',
  ],
  'Phones lack this. Put it in device/web, behind a port.',
);

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/.cache/', 'test-results/']),
  expo,
  {
    settings: { react: { version: '19.3' } },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      // TypeScript and dependency-cruiser check imports, and much faster.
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
    files: ['{core,app,server,dev,bench,scripts}/**/*.{ts,tsx}'],
    ignores: tests,
    extends: [typescript.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: tests,
    languageOptions: { globals: { Buffer: 'readonly' } },
    rules: {
      // Tests are not type-checked, so this is what finds a missing import.
      'no-undef': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'ExpressionStatement > CallExpression:matches([callee.name=assert], [callee.property.name=assert])',
          message: 'fast-check’s assert returns a promise. Await it, or the test checks nothing.',
        },
      ],
    },
  },
  {
    files: ['{core,app}/src/**'],
    ignores: [...tests, 'app/src/device/web/**'],
    rules: {
      'no-restricted-globals': ['error', ...notInHermes, ...onlyInBrowsers],
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { object: 'Array', property: 'fromAsync' },
          { object: 'Uint8Array', property: 'fromBase64' },
          { object: 'RegExp', property: 'escape' },
          { property: 'formatToParts' },
          ...[
            'DisplayNames',
            'ListFormat',
            'Locale',
            'PluralRules',
            'RelativeTimeFormat',
            'Segmenter',
          ].map((property) => ({ object: 'Intl', property })),
        ].map((banned) => ({ ...banned, message: missingOnHermes })),
        {
          property: 'toLocaleString',
          message: 'A phone builds a slow formatter for each call. Use core/numbers or core/time.',
        },
        {
          property: 'incrementalUpsert',
          message:
            'After one failed write, RxDB fails every later one for that record. Use upsert.',
        },
      ],
    },
  },
  {
    // These ask a browser about its keyboard, focus and text size, once they know that it is one.
    files: ['app/src/**/{KeyHints,useFontScale,useKeys,useScreenFocus,useSheetFocus}.{ts,tsx}'],
    rules: { 'no-restricted-globals': ['error', ...notInHermes] },
  },
);

const path = require('node:path');

const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const UNSHIPPED_DIRECTORIES = ['dev', 'test', 'scripts', 'e2e', '__tests__', 'plugins'];
const UI_DIRECTORIES = ['navigation', 'screens', 'components', 'hooks', 'stores'];
const SHIPPED_FILES = [
  'index.ts',
  'App.tsx',
  `{${[...UI_DIRECTORIES, 'constants', 'domain', 'services', 'utils'].join(',')}}/**`,
];
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const NETWORK_MESSAGE = 'The app is offline: shipped code uses no network API.';

const DEVICE_MODULES = {
  regex:
    '^(expo-(file-system|sqlite|document-picker|sharing|asset)|react-native-webview|@react-native-async-storage)(/|$)',
  message: 'Only services/device/ imports device modules.',
};
const FRAMEWORK_MODULES = {
  regex: '^(react|expo|@react-|pdfjs-dist|pdf-lib)',
  message: 'This directory is independent of React, Expo and the PDF libraries.',
};
const ALWAYS_RESTRICTED = [
  { regex: '^(expo/fetch|axios|(node:)?(https?|net))$', message: NETWORK_MESSAGE },
  { regex: '^\\.\\./', message: 'Import from another directory through the @/ alias.' },
];

/** Forbids `files` to import the unshipped directories, `directories` and `patterns`. */
function restrictImports(files, directories, patterns = [DEVICE_MODULES]) {
  const directoryPattern = {
    regex: `^(@|\\.)/(${[...UNSHIPPED_DIRECTORIES, ...directories].join('|')})(/|$)`,
    message: 'Imports point one way: screens → components, hooks → services → domain.',
  };
  return {
    files,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [directoryPattern, ...ALWAYS_RESTRICTED, ...patterns] },
      ],
    },
  };
}

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'assets/generated/', 'test-results/', 'ios/', 'android/'] },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    settings: {
      'import/internal-regex': '^@/',
      // An absolute path, because dev/ has its own package.json but no packages.
      'import/external-module-folders': [path.join(__dirname, 'node_modules')],
    },
    rules: {
      ...typescriptEslint.configs.recommended.at(-1).rules,
      '@typescript-eslint/no-require-imports': 'off',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      'no-empty': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: SHIPPED_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...[...NETWORK_GLOBALS, 'sendBeacon', 'downloadFileAsync'].map((property) => ({
          property,
          message: NETWORK_MESSAGE,
        })),
      ],
    },
  },
  // `XRef.fetch` is pdf.js's object lookup.
  { files: ['services/pdf/repairingXref.ts'], rules: { 'no-restricted-properties': 'off' } },
  restrictImports(['index.ts'], []),
  restrictImports(['App.tsx', 'navigation/**', 'screens/**'], ['services/device']),
  restrictImports(['components/**'], ['screens', 'services/device']),
  restrictImports(['hooks/**', 'stores/**'], ['screens', 'components', 'services/device']),
  restrictImports(['services/**'], [...UI_DIRECTORIES, 'services/device']),
  restrictImports(['services/device/**'], UI_DIRECTORIES, []),
  restrictImports(['constants/**', 'utils/**'], [...UI_DIRECTORIES, 'services']),
  restrictImports(['domain/**'], [...UI_DIRECTORIES, 'services', 'constants'], [FRAMEWORK_MODULES]),
]);

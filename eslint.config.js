const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const SOURCE_FILES = ['index.tsx', '{app,src,domain,server,dev}/**/*.{ts,tsx}'];
const TEST_FILES = ['**/*.test.{ts,tsx}'];

/** Imports run one way: app → features → the rest of src → domain ← server. */
const IMPORT_ZONES = [
  { target: ['index.tsx', 'app', 'src', 'domain', 'server'], from: ['dev', 'test', 'bench'] },
  { target: ['src', 'domain', 'server'], from: 'app' },
  { target: 'src/!(features)/**', from: 'src/features' },
  { target: ['domain', 'server'], from: 'src' },
  { target: ['index.tsx', 'app', 'src', 'domain'], from: 'server' },
];

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', '**/expo-env.d.ts', 'android', 'ios'] },
  expoConfig,
  {
    rules: {
      // The type checker covers these, and they parse every imported package again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      // A Playwright fixture without dependencies must take an empty pattern.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } } },
  {
    files: SOURCE_FILES,
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: { project: ['tsconfig.node.json', 'tsconfig.json'], tsconfigRootDir: __dirname },
    },
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      // An implementation of an asynchronous interface is async so that a throw becomes a rejection.
      '@typescript-eslint/require-await': 'off',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/components/providers/PreferencesProvider.tsx'],
    rules: {
      'no-restricted-imports': [
        'error',
        { name: 'react-i18next', importNames: ['useTranslation'], message: 'useTranslate is faster to mount.' },
      ],
    },
  },
  {
    files: ['domain/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ regex: '^(node:|react|expo)', message: 'domain is pure.' }] }],
    },
  },
]);

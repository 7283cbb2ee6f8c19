const eslint = require('@eslint/js');
const { defineConfig, globalIgnores } = require('eslint/config');
const i18next = require('eslint-plugin-i18next');
const importPlugin = require('eslint-plugin-import');
const jestPlugin = require('eslint-plugin-jest');
const react = require('eslint-plugin-react');
const reactHooks = require('eslint-plugin-react-hooks');
const reactNative = require('eslint-plugin-react-native');
const globals = require('globals');
const typescript = require('typescript-eslint');

const { importBoundaryConfigs } = require('./scripts/eslint/importBoundaries');
const { phoneRuntimeRules } = require('./scripts/eslint/phoneRuntime');

const APP_FILES = ['App.tsx', 'src/**/*.{ts,tsx}'];
const PHONE_FILES = [...APP_FILES, 'contract/src/**/*.ts'];
const SHIPPED_FILES = [...PHONE_FILES, 'server/src/**/*.ts'];
const TOOLING_FILES = ['{bench,dev,scripts}/**/*.{ts,tsx}'];

module.exports = defineConfig(
  globalIgnores([
    'android/',
    'ios/',
    'coverage/',
    'dev/.data/',
    'playwright-report/',
    'test-results/',
    'vendor/',
  ]),
  eslint.configs.recommended,
  {
    plugins: { import: importPlugin },
    settings: {
      'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js'] } },
    },
    rules: { curly: 'error', eqeqeq: 'error' },
  },
  {
    files: ['*.config.js', '{scripts,test}/**/*.js'],
    languageOptions: { sourceType: 'commonjs', globals: globals.node },
  },
  {
    files: ['index.js'],
    plugins: { react },
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    rules: { 'react/jsx-uses-vars': 'error' },
  },
  {
    files: ['server/src/transferPage/**/*.js'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommended],
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: SHIPPED_FILES,
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: __dirname },
    },
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'error',
      // Fastify's plugins and handlers are async by convention.
      '@typescript-eslint/require-await': 'off',
    },
  },
  {
    files: [...SHIPPED_FILES, ...TOOLING_FILES],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
    },
  },
  {
    files: [...APP_FILES, 'dev/browser/**/*.{ts,tsx}'],
    plugins: { react, 'react-hooks': reactHooks },
    settings: { react: { version: 'detect' } },
    rules: {
      'react/jsx-key': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  {
    files: APP_FILES,
    plugins: { i18next, 'react-native': reactNative },
    rules: {
      'i18next/no-literal-string': 'error',
      'no-console': 'error',
      'react-native/no-color-literals': 'error',
      'react-native/no-inline-styles': 'error',
      'react-native/no-raw-text': 'error',
    },
  },
  { files: PHONE_FILES, rules: phoneRuntimeRules },
  importBoundaryConfigs,
  {
    files: ['**/*.test.{ts,tsx}'],
    extends: [jestPlugin.configs['flat/recommended']],
    rules: {
      'jest/expect-expect': [
        'error',
        { assertFunctionNames: ['expect*', '**.assert'] },
      ],
    },
  },
);

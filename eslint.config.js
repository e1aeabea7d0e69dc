const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescript = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.spec.ts', 'tests/**'];

// A layer imports only from the layers after it.
const LAYERS = ['screens', 'hooks', 'context', 'services', 'sync', 'domain', 'formula'];
const PURE_LAYERS = ['sync', 'domain', 'formula'];

const DEVELOPMENT_CODE = {
  regex: '^(\\.\\.?/)+(dev|tests|benchmarks)/|^hyperformula$',
  message: 'Production code must not import development code.',
};
const PLATFORM_PACKAGES = {
  regex: '^(react|expo|firebase|@react-|@expo/|@firebase/)',
  message: 'domain, sync and formula must not import React, Expo or Firebase.',
};
const CLIENT_CODE = {
  regex: '^(\\.\\./)+src/(?!domain|formula)',
  message: 'functions may import only src/domain and src/formula.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEVELOPMENT_CODE, ...patterns] }] },
  };
}

function restrictLayer(layer, layerIndex) {
  const higherLayers = [...LAYERS.slice(0, layerIndex), 'navigation/(?!routes)'];
  const upwardImports = {
    regex: `^(\\.\\./)+(${higherLayers.join('|')})(/|$|[A-Za-z]*$)`,
    message: `Imports run one way: ${LAYERS.join(' → ')}.`,
  };
  const patterns = PURE_LAYERS.includes(layer) ? [PLATFORM_PACKAGES] : [];
  return restrictImports([`src/${layer}/**`], [upwardImports, ...patterns]);
}

module.exports = defineConfig([
  globalIgnores([
    '**/.expo',
    '**/dist',
    '**/*.generated.ts',
    'functions/lib',
    'dev/.data',
    'test-results',
    'playwright-report',
  ]),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommended.filter((config) => !config.plugins)],
    rules: {
      // The compiler checks these, and much faster.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/export': 'off',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  { files: ['src/**', 'functions/src/**'], rules: { 'no-console': 'error', 'no-eval': 'error' } },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  restrictImports(['index.ts', 'App.tsx', 'src/**'], []),
  restrictImports(['functions/src/**'], [CLIENT_CODE]),
  ...LAYERS.map(restrictLayer),
]);

import javascript from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

import { DEVICE_LIBRARIES, IMPORT_ZONES } from './scripts/eslint/importBoundaries.js';
import { PHONE_RULES } from './scripts/eslint/phoneRules.js';

const PRODUCTION_FILES = ['apps/mobile/src/**', 'packages/*/src/**'];
const TEST_FILES = ['**/*.test.*', '**/test/**', 'e2e/**'];

export default defineConfig(
  globalIgnores([
    '**/dist',
    'apps/server',
    'apps/mobile/android',
    'apps/mobile/ios',
    'apps/mobile/src/api/schema.d.ts',
  ]),
  javascript.configs.recommended,
  typescript.configs.recommendedTypeChecked,
  {
    languageOptions: { parserOptions: { projectService: true } },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/resolver-next': [createTypeScriptImportResolver()],
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/external-module-folders': ['node_modules'],
    },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-definitions': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import-x/no-duplicates': ['error', { 'prefer-inline': true }],
      'import-x/order': [
        'error',
        {
          groups: ['builtin', ['external', 'internal'], ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['apps/mobile/**', 'packages/**'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: PRODUCTION_FILES,
    ignores: TEST_FILES,
    rules: {
      ...PHONE_RULES,
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
    },
  },
  {
    files: PRODUCTION_FILES,
    ignores: ['apps/mobile/src/native/adapters/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: DEVICE_LIBRARIES, message: 'Use it through NativeServices.' }] },
      ],
    },
  },
  {
    // React Navigation requires type aliases for its parameter lists.
    files: ['apps/mobile/src/navigation/routes.ts'],
    rules: { '@typescript-eslint/consistent-type-definitions': 'off' },
  },
  {
    files: [...TEST_FILES, '**/*.js'],
    extends: [typescript.configs.disableTypeChecked],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
  {
    // React Native's tools load their configuration as CommonJS.
    files: ['apps/mobile/*.config.js'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);

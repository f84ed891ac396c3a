import js from '@eslint/js';
import query from '@tanstack/eslint-plugin-query';
import reactHooks from 'eslint-plugin-react-hooks';
import {defineConfig, globalIgnores} from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const forbidImports = (files, group, message) => ({
  files,
  ignores: ['**/*.test.*', '**/testing/**'],
  rules: {'no-restricted-imports': ['error', {patterns: [{group, message}]}]},
});

export default defineConfig(
  globalIgnores(['**/dist', 'data', 'src/frontend/{android,ios,.expo}']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: {globals: globals.node},
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        {ignoreRestSiblings: true},
      ],
    },
  },
  {
    files: ['src/frontend/**/*.{ts,tsx}'],
    extends: [query.configs['flat/recommended']],
    plugins: {'react-hooks': reactHooks},
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    // Jest's mock factories and Expo's config files can only use require.
    files: ['src/frontend/**/*.{js,test.ts,test.tsx}', '**/testing/**'],
    languageOptions: {globals: globals.jest},
    rules: {'@typescript-eslint/no-require-imports': 'off'},
  },
  forbidImports(
    ['src/core/**'],
    ['**/backend/**', '**/frontend/**', 'node:*', 'react*', 'expo*'],
    'core imports neither side and does no I/O.',
  ),
  forbidImports(['src/backend/**'], ['**/frontend/**'], 'Share through core.'),
  forbidImports(['src/frontend/**'], ['**/backend/**'], 'Share through core.'),
);

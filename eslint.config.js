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

// The app's folders, from the bottom up. Each imports only from its own row and those before it.
const APP_LAYERS = [
  ['lib'],
  ['platform', 'wording'],
  ['stores'],
  ['services'],
  ['hooks', 'contexts'],
  ['components', 'background'],
  ['screens', 'navigation'],
];

const importsOf = folders =>
  folders.flatMap(name => [`**/${name}`, `**/${name}/**`]);
const outOfReach = layer => [
  '**/backend/**',
  ...importsOf(APP_LAYERS.slice(layer + 1).flat()),
];
const layerOf = folder => APP_LAYERS.findIndex(row => row.includes(folder));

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
  APP_LAYERS.map((folders, layer) =>
    forbidImports(
      folders.map(name => `src/frontend/${name}/**`),
      outOfReach(layer),
      'Imports run one way: see docs/architecture.md.',
    ),
  ),
  forbidImports(
    ['src/frontend/hooks/api/**'],
    [...outOfReach(layerOf('hooks')), '**/CityContext'],
    'CityContext is built on these hooks.',
  ),
  forbidImports(
    ['src/frontend/components/*.{ts,tsx}'],
    [
      ...outOfReach(layerOf('components')),
      '**/CityContext',
      ...importsOf(['api', 'city']),
    ],
    'What reads the city’s data belongs in components/city.',
  ),
);

import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import imports from 'eslint-plugin-import';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const forbidImports = (group, message, paths = []) => ({
  'no-restricted-imports': ['error', { patterns: [{ group, message }], paths }],
});

const APP = `${import.meta.dirname}/mobile/src`;
const foldersIn = (folder) => readdirSync(`${APP}/${folder}`).map((name) => `${folder}/${name}`);

const SHARED_COMPONENTS = ['turnovers', 'camera', 'photos', 'common'].map(
  (name) => `components/${name}`,
);

// From the top down. A folder imports only from the rows beneath its own.
const LAYERS = [
  ['App.js'],
  ['navigation'],
  foldersIn('screens'),
  foldersIn('components').filter((folder) => !SHARED_COMPONENTS.includes(folder)),
  ...SHARED_COMPONENTS.map((folder) => [folder]),
  ['store'],
  ['queries'],
  ['sync', 'services'],
  ['utils'],
  ['locales', 'theme.js'],
];

const layerZones = LAYERS.flatMap((layer, depth) =>
  layer.map((target) => ({
    target,
    from: '.',
    except: [target, ...LAYERS.slice(depth + 1).flat()],
    message: 'Imports run one way: see docs/architecture.md.',
  })),
);

export default [
  { ignores: ['**/dist/', 'data/', '**/.expo/', 'mobile/android/', 'mobile/ios/'] },
  js.configs.recommended,
  {
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  { ignores: ['core/**', 'mobile/src/**'], languageOptions: { globals: globals.node } },
  { files: ['e2e/**', 'bench/**'], languageOptions: { globals: globals.browser } },
  {
    files: ['core/**'],
    ignores: ['core/test/**'],
    rules: {
      ...forbidImports(
        ['**/server/**', '**/mobile/**', 'node:*', 'react*', 'expo*'],
        'core is pure: no React and no I/O.',
      ),
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'core has no clock: take the time as input.' },
      ],
    },
  },
  {
    files: ['server/**'],
    rules: forbidImports(['**/mobile/**'], 'Share code with the app through core.'),
  },
  {
    files: ['mobile/**'],
    plugins: { react, 'react-hooks': reactHooks },
    languageOptions: {
      parserOptions: { ecmaFeatures: { jsx: true } },
      globals: {
        ...globals.browser,
        __DEV__: 'readonly',
        require: 'readonly',
        process: 'readonly',
      },
    },
    settings: { react: { version: '19.2' } },
    rules: {
      ...forbidImports(['**/server/**'], 'Share code with the server through core.', [
        { name: '@expo/vector-icons', message: 'This bundles every icon font. Import /Ionicons.' },
      ]),
      'react/jsx-key': 'error',
      'react/jsx-no-undef': 'error',
      'react/jsx-uses-vars': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  {
    files: ['core/**', 'server/**', 'mobile/src/**'],
    ignores: ['*/test/**'],
    plugins: { import: imports },
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-cycle': 'error',
      'import/no-restricted-paths': ['error', { basePath: APP, zones: layerZones }],
    },
  },
  {
    files: ['mobile/src/**/*.web.js'],
    settings: { 'import/resolver': { node: { extensions: ['.web.js', '.js'] } } },
  },
  { files: ['mobile/test/**'], languageOptions: { globals: globals.jest } },
];

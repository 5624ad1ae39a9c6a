const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const layer = (name) => [`@/${name}`, `@/${name}/**`];

/** Imports run one way: app → components → store → lib. Parent paths would get around the check. */
const forbid = (files, group, message) => ({
  files,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        paths: [{ name: '@expo/vector-icons', message: 'It ships every icon font. Use components/ui/Icon.' }],
        patterns: [
          { group, message },
          { group: ['../*'], message: 'Use the @/ alias for anything outside this folder.' },
        ],
      },
    ],
  },
});

const aboveLib = [...layer('app'), ...layer('components'), ...layer('store'), ...layer('server')];

module.exports = defineConfig([
  { ignores: ['dist', '.expo', '.output', 'ios', 'android', 'public'] },
  expo,
  {
    // tsc already resolves every import, and these rules parse node_modules to do it again.
    rules: Object.fromEntries(
      [
        'namespace',
        'named',
        'default',
        'export',
        'no-unresolved',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  {
    files: ['index.ts', '{app,components,store,lib,server}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  forbid(
    ['app/**', 'components/**'],
    [...layer('app'), ...layer('server'), 'drizzle-orm'],
    'Screens reach data through the store.',
  ),
  forbid(
    ['store/**'],
    [...layer('app'), ...layer('components'), ...layer('server')],
    'The store imports only from lib.',
  ),
  forbid(['lib/**'], aboveLib, 'lib imports nothing from the layers above it.'),
  forbid(
    ['lib/domain/**'],
    [
      ...aboveLib,
      ...layer('lib/db'),
      ...layer('lib/device'),
      'react',
      'react-*',
      'expo',
      'expo-*',
      'drizzle-orm',
    ],
    'The domain is pure: no React, Expo or SQL.',
  ),
  {
    files: ['*.js', '{scripts,plugins,bin,bench,tests}/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    // Nothing here is bundled, and Jest's mock factories can only require.
    rules: { '@typescript-eslint/no-require-imports': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
]);

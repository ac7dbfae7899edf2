const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

// A layer may import from those below it, and from its own row.
const LAYERS = [
  ['app'],
  ['components'],
  ['lib/queries', 'lib/device'],
  ['lib/connections'],
  ['lib/services.ts'],
  ['lib/storage', 'lib/hosts', 'lib/push'],
  ['lib/logs', 'lib/diff', 'lib/markdown', 'lib/links'],
  ['lib/http', 'lib/model', 'lib/i18n', 'lib/theme'],
];
const APP = ['app', 'components', 'lib', 'index.ts', 'start.tsx'];

const zones = [
  ...LAYERS.slice(1).map((target, above) => ({ target, from: LAYERS.slice(0, above + 1).flat() })),
  { target: APP, from: ['dev', 'test', 'server'] },
  { target: 'server', from: [...APP, 'dev', 'test'] },
];

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'test-results', 'playwright-report'] },
  expo,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      // The compiler checks these, and they parse every imported package again.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/named': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  { files: ['{app,components,lib}/**'], rules: { 'no-console': 'error' } },
  {
    files: ['lib/{model,http,hosts,diff,logs,markdown,links}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^@?(react|expo)($|[-/])', message: 'This folder runs under plain Node.' }] },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);

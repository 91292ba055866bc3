const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const typescript = require('typescript-eslint');

const appFolders = ['app', 'components', 'constants', 'hooks', 'store', 'utils'];
const toolFolders = ['dev', 'test', 'bench'];
const tests = ['test/**', '**/*.test.{ts,tsx}'];

const zone = (targets, forbidden, message) => ({
  target: targets.map((folder) => `./${folder}`),
  from: forbidden.map((folder) => `./${folder}`),
  message,
});

const clockReads = [
  "NewExpression[callee.name='Date'][arguments.length=0]",
  "CallExpression[callee.object.name='Date'][callee.property.name='now']",
  "CallExpression[callee.name='moment'][arguments.length=0]",
  "CallExpression[callee.property.name='defaultNow']",
];

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', '**/.cache', 'test-results', '**/*-env.d.ts'] },
  expo,
  {
    // tsc checks these, and much faster.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...typescript.configs.strict.at(-1).rules,
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            zone(['domain'], [...appFolders, 'server', ...toolFolders], 'domain/ stands alone.'),
            zone(appFolders, ['server', ...toolFolders], 'The app imports only domain/.'),
            zone(['server'], [...appFolders, ...toolFolders], 'The server imports only domain/.'),
            zone(
              ['components/ui'],
              ['app', 'store', 'hooks/api', 'hooks/auth'],
              'The kit knows no feature.',
            ),
            {
              ...zone(['components/ui'], ['components'], 'The kit knows no feature.'),
              except: ['./ui'],
            },
          ],
        },
      ],
    },
  },
  {
    files: tests,
    rules: { '@typescript-eslint/no-non-null-assertion': 'off' },
  },
  {
    files: ['domain/**', 'server/**'],
    ignores: tests,
    rules: {
      'no-restricted-syntax': [
        'error',
        ...clockReads.map((selector) => ({ selector, message: 'Take the time from the caller.' })),
      ],
    },
  },
  {
    files: ['domain/**'],
    ignores: tests,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react*', 'expo*', 'node:*', 'drizzle-orm*', 'pg', 'express'] },
      ],
    },
  },
]);

const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-plugin-prettier/recommended');
const importSort = require('eslint-plugin-simple-import-sort');
const tailwind = require('eslint-plugin-tailwindcss');
const unusedImports = require('eslint-plugin-unused-imports');
const globals = require('globals');

// A layer may import only those after it.
const LAYERS = [
  'templates',
  'components',
  'hooks',
  'actions',
  'stores',
  'services',
  'helpers',
  'formats',
  'astro',
];
const PURE_LAYERS = ['helpers', 'formats', 'astro'];

const layerRules = LAYERS.slice(1).map((layer, index) => ({
  files: [`src/${layer}/**`],
  ignores: ['**/*.test.*'],
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            regex: `^(@/|(\\.\\./)+)(${LAYERS.slice(0, index + 1).join('|')})/`,
            message: `Imports point down: ${LAYERS.join(' > ')}.`,
          },
          ...(PURE_LAYERS.includes(layer)
            ? [
                {
                  regex: '^(react|expo|@expo|@react|@shopify)',
                  message: `src/${layer} must load in plain Node.`,
                },
              ]
            : []),
        ],
      },
    ],
  },
}));

module.exports = defineConfig([
  {
    ignores: [
      'dist',
      '.expo',
      '.cache',
      'ios',
      'android',
      'test-results',
      '**/*.gen.js',
      '*-env.d.ts',
    ],
  },
  expo,
  ...tailwind.configs['flat/recommended'],
  prettier,
  {
    plugins: {
      'simple-import-sort': importSort,
      'unused-imports': unusedImports,
    },
    rules: {
      'simple-import-sort/imports': 'error',
      'simple-import-sort/exports': 'error',
      'unused-imports/no-unused-imports': 'error',
      // tsc and the bundler already check these, far faster.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/services/clock.service.ts', '**/*.test.*'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[object.name="Date"][property.name="now"], NewExpression[callee.name="Date"][arguments.length=0]',
          message: 'Take the time from clock.service.',
        },
      ],
    },
  },
  {
    files: [
      '*.js',
      'scripts/**',
      'plugins/**',
      'bench/**',
      'test/**',
      '**/*.test.*',
    ],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  ...layerRules,
]);

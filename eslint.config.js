const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');
const typescriptEslint = require('typescript-eslint');

const { importDirectionConfigs, TEST_FILES } = require('./eslint.imports');

const HERMES_RESTRICTIONS = [
  {
    selector: 'MemberExpression[property.name="toSorted"]',
    message: 'Hermes has no toSorted. Use [...items].sort().',
  },
  {
    selector:
      'MemberExpression[object.name="Intl"][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]',
    message: "Hermes's only Intl constructors are Collator, DateTimeFormat and NumberFormat.",
  },
  {
    selector: 'MemberExpression[property.name=/^formatRange(ToParts)?$/]',
    message: "Hermes's Intl formatters have no formatRange.",
  },
  {
    selector: 'Property[key.name=/^(signDisplay|notation|compactDisplay)$/]',
    message: 'Hermes does not support this Intl.NumberFormat option on iOS.',
  },
];

const PRODUCTION_RESTRICTIONS = [
  { selector: 'Identifier[name="__DEV__"]', message: 'Development-only code belongs in dev/.' },
  {
    selector: [
      'BinaryExpression > Literal[value="web"]',
      'SwitchCase > Literal[value="web"]',
      'CallExpression[callee.object.name="Platform"] Property[key.name="web"]',
    ].join(),
    message: 'Browser-only code belongs in dev/.',
  },
];

module.exports = defineConfig([
  globalIgnores(['**/.expo', '**/android', '**/ios', 'dist', 'functions/lib', 'test-results']),
  expoConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    // TypeScript checks the exports of packages, so the import rules need not parse them again.
    settings: { 'import/ignore': ['node_modules'], 'import/internal-regex': '^@/' },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [
            { pattern: '@varco/**', group: 'external' },
            { pattern: './**', group: 'parent', position: 'after' },
          ],
          distinctGroup: false,
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      'no-restricted-syntax': ['error', ...HERMES_RESTRICTIONS],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // `async` without `await` is the plain way to implement an interface that returns a promise.
      '@typescript-eslint/require-await': 'off',
    },
  },
  {
    ignores: ['dev/**', ...TEST_FILES],
    rules: {
      'no-restricted-syntax': ['error', ...HERMES_RESTRICTIONS, ...PRODUCTION_RESTRICTIONS],
    },
  },
  {
    // Functions read their environment at run time, so nothing is inlined.
    files: ['functions/**'],
    rules: { 'expo/no-env-var-destructuring': 'off' },
  },
  importDirectionConfigs,
  {
    files: TEST_FILES,
    ignores: ['tests/browser/**'],
    plugins: { jest: jestPlugin },
    rules: {
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect*', 'assert*', 'fc.assert'] }],
      'jest/no-disabled-tests': 'error',
      'jest/no-focused-tests': 'error',
      'jest/no-identical-title': 'error',
      'jest/valid-expect': 'error',
    },
  },
]);

const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['test/**', '**/*.test.{ts,tsx}'];
const PRODUCTION_FILES = ['index.ts', '{app,components,constants,lib}/**/*.{ts,tsx}'];
const PURE_DIRECTORIES = [
  'constants',
  'lib/calculation',
  'lib/coefficients',
  'lib/drawing',
  'lib/forms',
  'lib/geo',
  'lib/model',
  'lib/report',
];
// A layer may import only from itself and the layers after it.
const LAYERS = [
  ['dev', 'test', 'scripts'],
  ['index.ts', 'app'],
  ['components'],
  ['lib/data'],
  ['lib/db', 'lib/services'],
  PURE_DIRECTORIES,
];
const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
}));

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'coverage/', 'test-results/'] },
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    rules: {
      'import/no-named-as-default': 'off',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false } },
      ],
    },
  },
  {
    files: PRODUCTION_FILES,
    ignores: TEST_FILES,
    rules: { 'import/no-restricted-paths': ['error', { zones: layerZones }] },
  },
  {
    files: PURE_DIRECTORIES.map((directory) => `${directory}/**/*.ts`),
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '^@?(react|expo)\\b', message: 'Pure modules import neither React nor Expo.' },
          ],
        },
      ],
    },
  },
]);

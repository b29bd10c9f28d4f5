const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

/** Each layer imports only from those after it. */
const LAYERS = ['app', 'components', 'hooks', 'store', 'utils', 'constants', 'types'];
const SHIPPED = [...LAYERS, 'services', 'index.tsx', 'LoupebookApp.tsx'];

/** The same inside utils/. */
const SUBJECTS = [
  'print',
  'spreadsheet',
  'export',
  'storage',
  'collection',
  'sessions',
  'matching',
  'reference',
  'readings',
  'drawing',
  'library',
  'numbers',
  'text',
].map((folder) => `utils/${folder}`);

const oneWay = (folders) =>
  folders.slice(1).map((target, index) => ({
    target,
    from: folders.slice(0, index + 1),
    message: `Imports run one way: ${folders.join(' → ')}.`,
  }));

const zones = [
  ...oneWay(LAYERS),
  ...oneWay(SUBJECTS),
  {
    target: [...LAYERS, 'LoupebookApp.tsx'],
    from: 'services',
    message: 'Only an entry point imports services.',
  },
  { target: 'services', from: LAYERS.slice(0, 4), message: 'Services know nothing of the app.' },
  { target: SHIPPED, from: ['dev', 'test', 'bench'], message: 'This code does not ship.' },
];

const barrels = [
  { name: 'lucide-react-native', allowTypeImports: true, message: 'Import one icon at a time.' },
  { name: 'date-fns', message: 'Import one function at a time.' },
  { name: 'zod', message: 'Import zod/v3, which is a fifth of the size.' },
];

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'android', 'ios', 'test-results', 'playwright-report'] },
  expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'no-restricted-imports': ['error', { paths: barrels }],
      'no-restricted-properties': ['error', { property: 'toSorted', message: 'Hermes lacks it.' }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['utils/**', 'constants/**', 'types/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: barrels,
          patterns: [
            { regex: '^(react|expo($|[-/])|@expo|@react|@reduxjs)', message: 'Keep this pure.' },
          ],
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
]);

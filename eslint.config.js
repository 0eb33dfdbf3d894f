const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/__tests__/**', 'test/**', 'e2e/**', 'benchmark/**', 'playwright.config.ts'];

// A directory under src may import only from the directories after it.
const LAYERS = [
  'app',
  'navigation',
  'screens',
  'hooks',
  'stores',
  'services',
  'widget',
  'report',
  'components',
  'content',
  'theme',
  'domain',
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map(higherLayer => `./src/${higherLayer}`),
}));

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'coverage', 'test-results']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '{assets,dev,src,test}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: {
      parser: typescriptEslint.parser,
      parserOptions: { project: 'tsconfig.json' },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
      'import/no-restricted-paths': [
        'error',
        { zones: [{ target: ['./src', './index.ts'], from: ['./dev', './test'] }, ...layerZones] },
      ],
      'no-empty': 'error',
      'no-restricted-imports': [
        'error',
        ...[
          'lucide-react-native',
          'date-fns',
          'zod',
          '@expo-google-fonts/inter',
          '@expo-google-fonts/playfair-display',
        ].map(name => ({
          name,
          allowTypeImports: true,
          message: 'Import a subpath: Metro bundles every module that the package index exports.',
        })),
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/theme/**', ...TEST_FILES],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Define colors in src/theme.',
        },
      ],
    },
  },
]);

import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'server/test/**', 'app/test/**', 'e2e/**', '*.config.ts'];

/** Server features, lowest layer first. A feature may import its own layer and those below. */
const FEATURE_LAYERS = [
  ['auth', 'directory', 'files', 'notifications'],
  ['chat', 'profiles', 'salons', 'teams'],
  ['applications', 'contracts', 'interviews'],
  ['bookings'],
  ['billing', 'calendar', 'roster', 'schedule', 'search'],
  ['account', 'moderation'],
];

const toFeaturePaths = (names) => names.map((name) => `./server/src/features/${name}`);

const IMPORT_BOUNDARIES = [
  {
    target: ['./domain/src', './server/src', './app/src', './app/index.ts'],
    from: ['./dev', './e2e', './bench', './server/test', './server/tools', './app/test'],
  },
  { target: ['./domain', './app/src', './app/index.ts'], from: './server' },
  { target: ['./domain', './server'], from: './app' },
  { target: './server/src/core', from: './server/src/features' },
  { target: ['./server/src/core', './server/src/features'], from: './server/src/adapters' },
  ...FEATURE_LAYERS.slice(0, -1).map((layer, index) => ({
    target: toFeaturePaths(layer),
    from: toFeaturePaths(FEATURE_LAYERS.slice(index + 1).flat()),
  })),
  { target: ['./app/src/core', './app/src/ui'], from: './app/src/features' },
  {
    target: ['./app/src/app', './app/src/core', './app/src/features', './app/src/ui'],
    from: './app/src/adapters',
  },
];

// TypeScript's libraries declare these and browsers have them, so only a phone would report them.
const BROWSER_ONLY_GLOBALS = [
  'crypto',
  'document',
  'Intl',
  'localStorage',
  'location',
  'navigator',
];
const METHODS_MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
];
const HERMES_MESSAGE = 'It is missing or incomplete in Hermes, the JavaScript engine on phones.';

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/.cache', '**/test-results', '**/*.gen.ts']),
  expoConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: IMPORT_BOUNDARIES },
      ],
      'import/order': ['error', { alphabetize: { order: 'asc' }, 'newlines-between': 'never' }],
      // TypeScript and the test runners report these, without parsing every dependency again.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      'no-restricted-syntax': [
        'error',
        {
          selector: 'ExportAllDeclaration, ExportNamedDeclaration[source]',
          message: 'Import from the defining module instead of re-exporting.',
        },
      ],
      'no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: 'Import lucide-react-native/icons/NAME: the index doubles the bundle size.',
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      // Only the rules are taken, because eslint-config-expo has registered the plugin already.
      ...Object.assign({}, ...tseslint.configs.strictTypeChecked.map((config) => config.rules)),
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      // A schema and its inferred type share one name.
      '@typescript-eslint/no-redeclare': 'off',
    },
  },
  {
    files: ['app/src/**', 'domain/src/**'],
    ignores: ['**/*.web.*', ...TEST_FILES],
    rules: {
      'no-restricted-globals': [
        'error',
        ...BROWSER_ONLY_GLOBALS.map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...METHODS_MISSING_IN_HERMES.map((method) => ({ ...method, message: HERMES_MESSAGE })),
      ],
    },
  },
  {
    // These rules exist for Metro's inlining of environment variables.
    ignores: ['app/**', 'dev/app/**'],
    rules: { 'expo/no-dynamic-env-var': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
  {
    // A test beside its module is not product code, and may import builders from app/test.
    files: ['app/src/**/*.test.ts'],
    rules: { 'import/no-restricted-paths': 'off' },
  },
  {
    files: ['server/test/**', 'e2e/**'],
    rules: {
      // Vitest and Playwright fixtures must destructure their first parameter, and call `use`.
      'no-empty-pattern': 'off',
      'react-hooks/rules-of-hooks': 'off',
    },
  },
);

const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const { existsSync, readdirSync } = require('node:fs');
const { join } = require('node:path');

const MOBILE_DIRECTORY = join(__dirname, 'apps/mobile');
const FEATURES_DIRECTORY = join(MOBILE_DIRECTORY, 'src/features');

const featureNames = existsSync(FEATURES_DIRECTORY) ? readdirSync(FEATURES_DIRECTORY) : [];

/** Imports point one way: app → features → shared and services. */
const importZones = [
  {
    target: ['./src', './index.ts'],
    from: ['./dev', './test'],
    message: 'Production code must not import dev/ or test/.',
  },
  {
    target: ['./src/features', './src/shared', './src/services'],
    from: './src/app',
    message: 'Route files must not be imported.',
  },
  {
    // The i18n resource index lists every feature's locale files.
    target: ['./src/shared/!(i18n)/**', './src/services/**'],
    from: './src/features',
    message: 'shared/ and services/ must not import a feature.',
  },
  ...featureNames.map((featureName) => ({
    target: `./src/features/${featureName}`,
    from: './src/features',
    except: [`./${featureName}`],
    message: 'Features must not import each other: navigate by route, or move the code to shared/.',
  })),
];

module.exports = defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '**/.venv/',
    '**/*.generated.*',
    'apps/mobile/{android,ios}/',
    'playwright-report/',
    'test-results/',
  ]),
  expoConfig,
  prettierConfig,
  {
    settings: {
      'import/resolver': { typescript: { project: join(MOBILE_DIRECTORY, 'tsconfig.json') } },
    },
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'Import from lucide-react-native/icons/<name>: the package root adds 2 MB to the bundle.',
            },
          ],
        },
      ],
      // These rules parse every imported package, and tsc reports the same errors.
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['apps/mobile/src/**', 'apps/mobile/index.ts'],
    ignores: ['**/__tests__/**'],
    rules: {
      'import/no-restricted-paths': ['error', { basePath: MOBILE_DIRECTORY, zones: importZones }],
      'no-console': 'error',
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage'],
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    // Playwright fixtures call a function named `use`, and must destructure their first parameter.
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' },
  },
]);

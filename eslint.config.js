const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

/** The directories of `src/` that each layer must not import. Imports point one way. */
const USER_INTERFACE = ['screens', 'components', 'navigation', 'hooks'];
const FORBIDDEN_IMPORTS = {
  domain: [...USER_INTERFACE, 'services', 'store', 'database', 'platform', 'constants', 'theme'],
  database: [...USER_INTERFACE, 'services', 'store', 'platform', 'constants', 'theme'],
  store: [...USER_INTERFACE, 'database', 'platform'],
  services: USER_INTERFACE,
  hooks: ['screens', 'database', 'platform/device'],
  components: ['screens', 'database', 'platform/device'],
  screens: ['database', 'platform/device'],
};

const layerZones = Object.entries(FORBIDDEN_IMPORTS).map(([layer, directories]) => ({
  target: `./src/${layer}`,
  from: directories.map((directory) => `./src/${directory}`),
}));

const MISSING_ON_HERMES = 'Hermes lacks this, and tests on Node would not notice.';

module.exports = defineConfig(
  globalIgnores(['**/build/', '**/.expo/', 'android/', 'ios/', 'screenshots/', 'test-results/']),
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommendedTypeChecked.slice(1)],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.png$'] }],
      'import/order': [
        'error',
        { 'newlines-between': 'always', groups: ['builtin', 'external', ['parent', 'sibling']] },
      ],
    },
  },
  {
    files: ['src/**', 'index.ts'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: './src', from: ['./dev', './test'] }] },
      ],
      'no-restricted-globals': [
        'error',
        'fetch',
        'XMLHttpRequest',
        'WebSocket',
        'window',
        'document',
      ],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'groupBy'].map((property) => ({ property, message: MISSING_ON_HERMES })),
      ],
    },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', '@expo*', 'zustand'] }],
    },
  },
  {
    // Tests carry no annotations, so their values may be untyped.
    files: ['test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-unsafe-argument': 'off',
      '@typescript-eslint/no-unsafe-assignment': 'off',
      '@typescript-eslint/no-unsafe-call': 'off',
      '@typescript-eslint/no-unsafe-member-access': 'off',
      '@typescript-eslint/no-unsafe-return': 'off',
      '@typescript-eslint/require-await': 'off',
    },
  },
);

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// A directory may import from its own layer and from the layers after it.
const LAYERS = [['app'], ['components', 'hooks'], ['services'], ['lib'], ['constants']];
const DEVELOPMENT_DIRECTORIES = ['dev', 'e2e', 'test'];

const SERVER_IMPORT = {
  regex: '^(@/|\\./|(\\.\\./)+)server/(src|dashboard|dev|test)/',
  message: 'Clients use the server through its API and the generated types only.',
};
const DEVELOPMENT_IMPORT = {
  regex: `^(@/|\\./|(\\.\\./)+)(${DEVELOPMENT_DIRECTORIES.join('|')})/`,
  message: 'Production code must not import development or test code.',
};
const E2E_IMPORT = {
  regex: '^(@/|(\\.\\./)+)e2e/',
  message: 'e2e/ imports dev/, never the reverse.',
};

function restrictImports(files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

function restrictLayerImports(directories, layerIndex) {
  const upwardImports = LAYERS.slice(0, layerIndex)
    .flat()
    .map((upperDirectory) => ({
      regex: `^(@/|(\\.\\./)+)${upperDirectory}/`,
      message: `Imports point one way: ${LAYERS.map((layer) => layer.join(', ')).join(' → ')}.`,
    }));

  return restrictImports(
    directories.map((directory) => `${directory}/**`),
    [SERVER_IMPORT, DEVELOPMENT_IMPORT, ...upwardImports],
  );
}

module.exports = defineConfig([
  globalIgnores([
    'server/',
    'android/',
    'ios/',
    '.data/',
    '.output/',
    '**/.expo/',
    '**/dist/',
    'lib/api/schema.d.ts',
  ]),
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      // React Navigation's parameter lists must be type aliases, so all object types are.
      '@typescript-eslint/consistent-type-definitions': ['error', 'type'],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**', '**/*.spec.ts', '**/*.scenario.ts'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    // These run in Node, where Metro inlines no variables. Playwright fixtures require `({})`.
    files: ['dev/*.ts', 'e2e/**'],
    rules: {
      'expo/no-env-var-destructuring': 'off',
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
    },
  },
  restrictImports(['index.tsx'], [SERVER_IMPORT, DEVELOPMENT_IMPORT]),
  restrictImports(
    DEVELOPMENT_DIRECTORIES.map((directory) => `${directory}/**`),
    [SERVER_IMPORT],
  ),
  restrictImports(['dev/**'], [SERVER_IMPORT, E2E_IMPORT]),
  LAYERS.map(restrictLayerImports),
]);

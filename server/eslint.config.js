import javascript from '@eslint/js';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const DEVELOPMENT_IMPORTS = {
  regex: '^\\..*/(dev|test|bench)/',
  message: 'Production code must not import development or test code.',
};

function restrictImports(files, ...patterns) {
  return {
    files,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEVELOPMENT_IMPORTS, ...patterns] }] },
  };
}

const OTHER_FEATURE_INTERNALS = {
  regex: '^\\.\\./[\\w-]+/(?!(service|schemas)\\.ts$)',
  message: 'Use another feature through its service.ts or schemas.ts.',
};

export default defineConfig(
  globalIgnores(['**/dist/', '**/schema.d.ts']),
  javascript.configs.recommended,
  typescript.configs.recommended,
  {
    plugins: { 'import-x': importX },
    languageOptions: { parserOptions: { tsconfigRootDir: import.meta.dirname } },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createNodeResolver({ extensions: ['.ts', '.tsx', '.js'] })],
    },
    rules: {
      // An undeclared package would resolve from the app's node_modules and fail once deployed.
      'import-x/no-extraneous-dependencies': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_' }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/test/**', '**/*.test.*'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['src/**/*.ts'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      'import-x/no-extraneous-dependencies': ['error', { devDependencies: false }],
    },
  },
  { files: ['dashboard/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  // TypeScript checks the browser's globals in these files; see public/tsconfig.json.
  { files: ['public/**/*.js'], rules: { 'no-undef': 'off' } },
  restrictImports(['src/**']),
  restrictImports(['src/{adapters,database,http,lib}/**'], {
    regex: '/features/',
    message: 'Shared code must not depend on a feature.',
  }),
  restrictImports(['src/features/**'], OTHER_FEATURE_INTERNALS),
  restrictImports(['src/features/*/routes.ts'], OTHER_FEATURE_INTERNALS, {
    regex: 'queries\\.ts$',
    message: 'A route calls a service, not a query.',
  }),
  restrictImports(['src/features/*/*{q,Q}ueries.ts'], OTHER_FEATURE_INTERNALS, {
    regex: '(service|routes)\\.ts$',
    message: 'A query must not depend on a service or a route.',
  }),
  restrictImports(['dashboard/src/**'], {
    regex: '^(\\.\\./)+src/',
    message: 'The dashboard uses the server through its generated API types only.',
  }),
);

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

const FEATURE_IMPORTS = {
  regex: '/features/',
  message: 'Code that every feature uses must not depend on one.',
};
const HTTP_IMPORTS = {
  regex: '/http/',
  message: 'Only route files and the check pages import http/.',
};
const ROUTE_IMPORTS = {
  regex: '/routes\\.ts$',
  message: 'Import a function from the file that defines it. Only the app imports routes.',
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
      'no-restricted-syntax': [
        'error',
        {
          selector: 'ExportSpecifier, ExportAllDeclaration',
          message: 'Export a name only where it is defined.',
        },
      ],
      'import-x/no-extraneous-dependencies': ['error', { devDependencies: false }],
    },
  },
  { files: ['dashboard/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  restrictImports(['src/**']),
  restrictImports(['src/http/**'], FEATURE_IMPORTS),
  restrictImports(['src/{adapters,database,lib}/**'], FEATURE_IMPORTS, HTTP_IMPORTS),
  restrictImports(['src/features/**'], ROUTE_IMPORTS, HTTP_IMPORTS),
  restrictImports(['src/features/**/routes.ts', 'src/features/*/check-page/**'], ROUTE_IMPORTS),
  restrictImports(['dashboard/src/**', 'shared/**'], {
    regex: '^(\\.\\./)+src/',
    message: 'Browser code uses the server through shared/ and the generated API types only.',
  }),
);

import { defineConfig } from 'vite';

// Compiles src/ to dist/ and shared/ to dist/shared/, one output file for each source file.
export default defineConfig({
  publicDir: false,
  build: {
    ssr: true,
    target: 'node20.19',
    sourcemap: true,
    rolldownOptions: {
      input: ['src/main.ts', 'src/migrate.ts', 'src/operator.ts'],
      output: { preserveModules: true, preserveModulesRoot: 'src' },
    },
  },
});

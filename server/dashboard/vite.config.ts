import react from '@vitejs/plugin-react';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  base: '/dashboard/',
  plugins: [react()],
  // The server replaces this placeholder with the nonce of each response.
  html: { cspNonce: '__CSP_NONCE__' },
  build: {
    // The Content-Security-Policy refuses fonts that are inlined as data: URLs.
    assetsInlineLimit: 0,
    rolldownOptions: {
      output: {
        codeSplitting: {
          groups: [
            // React changes less often than the dashboard, so its chunk stays cached across releases.
            { name: 'react', test: /node_modules[\\/]react-dom/ },
            // Every page loads these modules, and they compress better as one chunk.
            { name: 'initial', tags: ['$initial'] },
          ],
        },
      },
    },
  },
  test: { include: ['test/**/*.test.ts'], unstubEnvs: true, unstubGlobals: true },
});

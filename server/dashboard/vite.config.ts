import react from '@vitejs/plugin-react';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  base: '/dashboard/',
  plugins: [react()],
  // The server replaces this placeholder with the nonce of each response.
  html: { cspNonce: '__CSP_NONCE__' },
  // The Content-Security-Policy refuses fonts that are inlined as data: URLs.
  build: { assetsInlineLimit: 0 },
  test: { include: ['test/**/*.test.ts'], unstubEnvs: true, unstubGlobals: true },
});

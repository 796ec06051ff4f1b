import { defineConfig } from 'vite';

// The server finds the output through the manifest; see check-page/assets.ts.
export default defineConfig({
  build: {
    manifest: true,
    // The Content-Security-Policy refuses data: URLs.
    assetsInlineLimit: 0,
    // Verifiers' phones can be much older than Vite's default target.
    target: ['chrome90', 'firefox90', 'safari14'],
    rolldownOptions: { input: ['scripts/main.ts', 'styles/main.css', 'logo.svg'] },
  },
});

import { build } from 'vite';
import { resolveServerPath } from '../src/paths.ts';

/** Builds public/, which the server needs in order to start. */
export async function buildCheckPageAssets(): Promise<void> {
  await build({
    root: resolveServerPath('public'),
    logLevel: 'warn',
    // Another test run or the development server may be serving the previous build.
    build: { emptyOutDir: false },
  });
}

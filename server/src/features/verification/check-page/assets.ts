import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { resolveServerPath } from '../../../paths.ts';

export interface PageAssets {
  /** Inlined, so that on a weak signal one response shows the whole result. */
  style: string;
  /** Allows `style` in a Content-Security-Policy directive. */
  styleHashSource: string;
  scriptUrl: string;
  logoUrl: string;
}

const BUILD_DIRECTORY = resolveServerPath('public/dist');

export const ASSET_DIRECTORY = path.join(BUILD_DIRECTORY, 'assets');

function readBuildFile(fileName: string): string {
  return readFileSync(path.join(BUILD_DIRECTORY, fileName), 'utf8');
}

/** Reads what Vite built from public/. */
export function loadPageAssets(): PageAssets {
  const manifest = JSON.parse(readBuildFile('.vite/manifest.json'));
  const style = readBuildFile(manifest['styles/main.css'].file);
  return {
    style,
    styleHashSource: `'sha256-${createHash('sha256').update(style).digest('base64')}'`,
    scriptUrl: `/${manifest['scripts/main.ts'].file}`,
    logoUrl: `/${manifest['logo.svg'].file}`,
  };
}

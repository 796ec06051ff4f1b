import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { resolveServerPath } from '../../../paths.ts';

interface InlineAsset {
  content: string;
  /** Admits `content` in a Content-Security-Policy directive. */
  hashSource: string;
}

/** Drops indentation, and carriage returns, which a browser removes before it checks a hash. */
function readPublicFile(fileName: string): string {
  return readFileSync(resolveServerPath(`public/${fileName}`), 'utf8').replace(/\s*\n\s*/g, '\n');
}

// Styles and scripts are inlined, so that on a weak signal one response is the whole page.
function loadInlineAsset(...fileNames: string[]): InlineAsset {
  const content = fileNames.map(readPublicFile).join('');
  const hash = createHash('sha256').update(content).digest('base64');
  return { content, hashSource: `'sha256-${hash}'` };
}

const COMMON_STYLES = ['styles/base.css', 'styles/controls.css'];

export const STYLES = {
  home: loadInlineAsset(...COMMON_STYLES, 'styles/home.css'),
  failure: loadInlineAsset(...COMMON_STYLES, 'styles/failure.css'),
  result: loadInlineAsset(
    ...COMMON_STYLES,
    'styles/failure.css',
    'styles/result.css',
    'styles/cards.css',
  ),
};

export const SCRIPT = loadInlineAsset(
  'scripts/forms.js',
  'scripts/outOfDate.js',
  'scripts/localTimes.js',
  'scripts/failedImages.js',
);

export const LOGO_URL = `data:image/svg+xml;base64,${btoa(readPublicFile('logo.svg'))}`;

export const FONT_DIRECTORY = path.dirname(
  createRequire(import.meta.url).resolve(
    '@fontsource/poppins/files/poppins-latin-400-normal.woff2',
  ),
);

import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const require = createRequire(import.meta.url);

const ICON_DIRECTORY = path.join(require.resolve('ionicons'), '../svg');

const svgByName = new Map<string, string>();

/** Returns decorative markup for the Ionicon `name`, such as `eye-outline`. */
export function renderIcon(name: string): string {
  const svg = svgByName.get(name) ?? readFileSync(path.join(ICON_DIRECTORY, `${name}.svg`), 'utf8');
  svgByName.set(name, svg);
  return `<span class="icon" aria-hidden="true">${svg}</span>`;
}

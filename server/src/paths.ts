import path from 'node:path';

/** Resolves a path inside server/, whether this module runs from src/ or from dist/. */
export function resolveServerPath(relativePath: string): string {
  return path.join(import.meta.dirname, '..', relativePath);
}

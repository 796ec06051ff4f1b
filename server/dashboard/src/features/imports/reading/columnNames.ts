import type { ImportResult } from '../../../api/types';

/** Names the columns by their headings, and by position where a heading is absent or repeated. */
export function formatColumns({ columns }: ImportResult, indexes: number[]): string {
  const names = indexes.map((index) => {
    const heading = columns.find((column) => column.index === index)?.heading;
    if (!heading) return `Column ${index + 1}`;
    const isRepeated = columns.some((other) => other.heading === heading && other.index !== index);
    return isRepeated ? `${heading} (column ${index + 1})` : heading;
  });
  return names.join(' + ');
}

/**
 * Matches a value that needs an apostrophe in front to stay text in a spreadsheet. A value that
 * already looks escaped gets one too, so that `unescapeFormula` restores every value exactly.
 */
export const FORMULA_PATTERN = /^'*[=+\-@]/;

export function unescapeFormula(cell: string): string {
  return FORMULA_PATTERN.test(cell) ? cell.replace(/^'/, '') : cell;
}

import type { DateEvidence, DateOrder } from '../schemas.ts';
import type { ParsedDate } from './dates.ts';

export interface DateCell extends ParsedDate {
  rowNumber: number;
  text: string;
}

interface DateOrderInference {
  /** Undefined when the dates fit day first and month first equally. */
  dateOrder: DateOrder | undefined;
  evidence: DateEvidence | null;
}

function listReadings({ day_first, month_first, year_first }: DateCell): string[] {
  return [day_first, month_first, year_first].filter((date) => date !== null);
}

function dependsOnOrder({ day_first, month_first, year_first }: DateCell): boolean {
  return day_first !== month_first || (year_first !== null && year_first !== day_first);
}

/**
 * A date such as 25/03/2035 determines the order for the file, unless another contradicts it.
 * `pastDate` is the latest ISO date that is over in every time zone.
 */
export function inferDateOrder(cells: DateCell[], pastDate: string): DateOrderInference {
  const dependentCells = cells.filter(dependsOnOrder);
  const dayFirstCells = dependentCells.filter((cell) => cell.day_first && !cell.month_first);
  const monthFirstCells = dependentCells.filter((cell) => cell.month_first && !cell.day_first);
  const decidingCells = [...dayFirstCells, ...monthFirstCells];
  const likelyOrder = monthFirstCells.length > dayFirstCells.length ? 'month_first' : 'day_first';

  // A date that is past in every order gives the same result in each.
  const relevantCells = dependentCells.filter((cell) =>
    listReadings(cell).some((date) => date > pastDate),
  );
  const swappableCell = relevantCells.find(
    ({ day_first, month_first }) => day_first && month_first && day_first !== month_first,
  );
  const example = swappableCell ?? relevantCells[0];
  if (!example) return { dateOrder: likelyOrder, evidence: null };

  const isContradictory = dayFirstCells.length > 0 && monthFirstCells.length > 0;
  const isAmbiguous = isContradictory || (Boolean(swappableCell) && decidingCells.length === 0);
  const decidingCell = swappableCell && decidingCells.length === 1 ? decidingCells[0] : undefined;
  const fitsYearFirst = dependentCells.every((cell) => cell.year_first);
  return {
    dateOrder: isAmbiguous ? undefined : likelyOrder,
    evidence: {
      is_conclusive: !isAmbiguous && !decidingCell && !fitsYearFirst,
      deciding_row: decidingCell
        ? { row_number: decidingCell.rowNumber, text: decidingCell.text }
        : null,
      example,
    },
  };
}

import { mapInBatches } from '../batches.ts';
import type { StatusMeaning, StatusValue } from '../schemas.ts';
import { HEADINGS } from './headings.ts';
import { hasHeading, hasMajority, readCell, type Column, type Table } from './table.ts';

const MAX_LISTED_VALUE_COUNT = 50;

const CURRENT_PATTERN =
  /^(active|current|employed|enabled|pending|permanent|probation|contractor|(full|part).?time|aktiv|actif|activ[oa]|actief|attivo)$/i;
const LEFT_PATTERN =
  /^(terminated|termed|inactive|not active|left|leaver|former|ex.employee|resigned|retired|dismissed|laid off|separated|deceased|disabled|deactivated|deprovisioned|deleted|offboarded|suspended|archived|blocked|revoked|rejected|inaktiv|inactif|inactiv[oa])\b/i;
const YES_PATTERN = /^(true|yes|y|1|ja|wahr|oui|vrai|s[ií])$/i;
const NO_PATTERN = /^(false|no|n|0|nein|falsch|non|faux)$/i;

export type Meaning = StatusMeaning['meaning'];

interface EmploymentStatuses {
  meaningsByRowNumber: Map<number, Meaning>;
  statusValues: StatusValue[];
}

/** Under an unknown heading, a column counts when it mixes current people with leavers. */
export function isStatusColumn(column: Column): boolean {
  const { status, enabled, disabled } = HEADINGS;
  if (hasHeading(column, [...status, ...enabled, ...disabled])) return column.sample.length > 0;

  const patterns = [CURRENT_PATTERN, LEFT_PATTERN];
  return (
    patterns.every((pattern) => column.sample.some((value) => pattern.test(value))) &&
    hasMajority(column, (value) => patterns.some((pattern) => pattern.test(value)))
  );
}

function guessMeaning(column: Column, text: string, hasExpiryColumn: boolean): Meaning {
  const value = text.normalize('NFKC').replace(/\.$/, '');
  if (LEFT_PATTERN.test(value)) return 'left';
  if (CURRENT_PATTERN.test(value)) return 'current';
  // In Sentby's export the expiry decides, so that a row with a new expiry can be issued.
  if (value === 'expired' && hasExpiryColumn) return 'current';

  if (hasHeading(column, HEADINGS.enabled)) {
    if (YES_PATTERN.test(value)) return 'current';
    return NO_PATTERN.test(value) ? 'left' : 'unknown';
  }
  if (hasHeading(column, HEADINGS.disabled)) {
    if (YES_PATTERN.test(value)) return 'left';
    if (NO_PATTERN.test(value)) return 'current';
  }
  return value ? 'unknown' : 'current';
}

function combineMeanings(meanings: Meaning[]): Meaning {
  if (meanings.includes('left')) return 'left';
  return meanings.includes('unknown') ? 'unknown' : 'current';
}

function getValueKey(columnIndex: number, value: string): string {
  return `${columnIndex} ${value.toLowerCase()}`;
}

/** `decisions` replace the guessed meaning of their values. */
export async function readEmploymentStatuses(
  table: Table,
  columnIndexes: number[],
  decisions: StatusMeaning[],
  hasExpiryColumn: boolean,
): Promise<EmploymentStatuses> {
  const columns = table.columns.filter(({ index }) => columnIndexes.includes(index));
  const decidedMeanings = new Map(
    decisions.map(({ column, value, meaning }) => [getValueKey(column, value), meaning]),
  );
  const statusValues = new Map<string, StatusValue>();

  function countValue(column: Column, value: string): StatusValue {
    const key = getValueKey(column.index, value);
    const statusValue = statusValues.get(key) ?? {
      column: column.index,
      value,
      meaning: decidedMeanings.get(key) ?? guessMeaning(column, value, hasExpiryColumn),
      row_count: 0,
    };
    statusValue.row_count++;
    statusValues.set(key, statusValue);
    return statusValue;
  }

  const entries = await mapInBatches(table.rows, (row) => {
    const rowValues = columns.map((column) => countValue(column, readCell(row, column.index)));
    return [row.rowNumber, combineMeanings(rowValues.map(({ meaning }) => meaning))] as const;
  });
  return {
    meaningsByRowNumber: new Map(entries),
    statusValues: [...statusValues.values()]
      .slice(0, MAX_LISTED_VALUE_COUNT)
      .sort((first, second) => first.column - second.column),
  };
}

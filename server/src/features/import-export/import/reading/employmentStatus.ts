import { mapInBatches } from '../batches.ts';
import type { StatusMeaning, StatusValue } from '../schemas.ts';
import type { CsvRow } from './csv.ts';
import { HEADINGS, isUnrelatedHeading } from './headings.ts';
import { hasHeading, hasMajority, readCell, type Column, type Table } from './table.ts';

const MAX_LISTED_VALUE_COUNT = 50;

const CURRENT_PATTERN =
  /^(active|current|employed|enabled|pending|permanent|probation|contractor|(full|part).?time|aktiv|actif|activ[oa]|actief|attivo)$/i;
const LEFT_PATTERN =
  /^(terminated|termed|left|leaver|former|ex.employee|resigned|retired|dismissed|laid off|deceased|offboarded)\b/i;
// These also describe things other than a job, such as a licence or a second factor.
const INACTIVE_PATTERN =
  /^(inactive|not active|separated|disabled|deactivated|deprovisioned|deleted|suspended|archived|blocked|revoked|rejected|inaktiv|inactif|inactiv[oa])\b/i;
const YES_PATTERN = /^(true|yes|y|1|ja|wahr|oui|vrai|s[ií])$/i;
const NO_PATTERN = /^(false|no|n|0|nein|falsch|non|faux)$/i;

const STATUS_HEADINGS = [...HEADINGS.status, ...HEADINGS.enabled, ...HEADINGS.disabled];
const STATUS_HEADING_PATTERN = /status|state|stage|account.?type/i;
const OTHER_STATUS_HEADING_PATTERN =
  /marital|civil|family|visa|permit|(?<!sus)pension|benefit|insurance|veteran|military|disability|mfa|2fa|2sv/i;

export type Meaning = StatusMeaning['meaning'];

interface EmploymentStatuses {
  meaningsByRowNumber: Map<number, Meaning>;
  statusValues: StatusValue[];
}

/** Under an unknown heading, a column counts when it looks like statuses and may mark a leaver. */
export function isStatusColumn(column: Column, rows: CsvRow[]): boolean {
  const { heading, index, sample } = column;
  if (isUnrelatedHeading(heading) || OTHER_STATUS_HEADING_PATTERN.test(heading)) return false;
  if (hasHeading(column, STATUS_HEADINGS)) return sample.length > 0;

  const canMeanLeft = (value = ''): boolean =>
    LEFT_PATTERN.test(value) || INACTIVE_PATTERN.test(value);
  const holdsStatuses =
    STATUS_HEADING_PATTERN.test(heading) ||
    hasMajority(column, (value) => CURRENT_PATTERN.test(value) || canMeanLeft(value));
  return holdsStatuses && rows.some(({ cells }) => canMeanLeft(cells[index]));
}

function guessMeaning(column: Column, text: string, hasExpiryColumn: boolean): Meaning {
  const value = text.normalize('NFKC').replace(/\.$/, '');
  if (LEFT_PATTERN.test(value)) return 'left';
  if (INACTIVE_PATTERN.test(value)) return hasHeading(column, STATUS_HEADINGS) ? 'left' : 'unknown';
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

import type { StaffField } from '../schemas.ts';
import { isStatusColumn } from './employmentStatus.ts';
import { HEADINGS, isUnrelatedHeading } from './headings.ts';
import { hasHeading, hasMajority, type Column } from './table.ts';
import { isEmail, isHonorificOrNumber } from './values.ts';

// Every row is tried against every candidate, and a file can repeat one heading hundreds of times.
const MAX_CANDIDATE_COUNT = 5;
const ACCESS_ROLE_PATTERN =
  /^(\w+ )?(admin|administrator|user|owner|editor|viewer)$|^(member|guest|employee|staff|standard|basic|read.only)$/i;
const DATE_PATTERN = /\d[-./ ]\w+[-./ ]\d/;

/** The indexes of the columns that together hold one value, such as a first and a last name. */
export type Source = number[];

/** Each field's sources in order of preference; empty when the file has none. */
export type FieldSources = Record<StaffField, Source[]>;

function findColumns(columns: Column[], ...headingLists: string[][]): Column[] {
  const matches = headingLists
    .flat()
    .flatMap((key) => columns.filter((column) => column.headingKeys.includes(key)));
  return [...new Set(matches)].slice(0, MAX_CANDIDATE_COUNT);
}

function createSources(columns: Column[]): Source[] {
  return columns.map(({ index }) => [index]);
}

function guessName(columns: Column[]): Source[] {
  const firstNames = findColumns(columns, HEADINGS.firstName, HEADINGS.genericName);
  const lastNames = findColumns(columns, HEADINGS.lastName, HEADINGS.genericName);
  const pairs = firstNames.flatMap((first) =>
    lastNames.filter((last) => last !== first).map((last) => [first.index, last.index]),
  );
  // A name written as "Quill, Nora" ranks below its two parts.
  const fullNames = findColumns(columns, HEADINGS.fullName).filter(
    (column) => !hasMajority(column, (value) => value.includes(',')),
  );
  const otherNames = findColumns(
    columns,
    HEADINGS.fullName,
    HEADINGS.genericName,
    HEADINGS.otherName,
  );
  return [...createSources(fullNames), ...pairs, ...createSources(otherNames)];
}

function guessEmail(columns: Column[]): Column[] {
  const namedColumns = findColumns(columns, HEADINGS.email);
  if (namedColumns.length > 0) return namedColumns;

  const emailColumns = columns.filter(
    (column) => !isUnrelatedHeading(column.heading) && hasMajority(column, isEmail),
  );
  return emailColumns.length === 1 ? emailColumns : [];
}

function holdsAccessRoles(column: Column): boolean {
  return (
    hasHeading(column, ['role']) && hasMajority(column, (value) => ACCESS_ROLE_PATTERN.test(value))
  );
}

/** A column of access roles is used only when the file has no job titles. */
function guessRole(columns: Column[]): Column[] {
  const roleColumns = findColumns(columns, HEADINGS.role);
  const jobColumns = roleColumns.filter(
    (column) => column.sample.length > 0 && !holdsAccessRoles(column),
  );
  return jobColumns.length > 0 ? jobColumns : roleColumns;
}

export function guessSources(columns: Column[]): FieldSources {
  const textColumns = columns.filter(
    (column) => !hasMajority(column, (value) => isHonorificOrNumber(value) || isEmail(value)),
  );
  // A column such as "Terminated" holds either a date or a flag.
  const dateColumns = columns.filter((column) =>
    hasMajority(column, (value) => DATE_PATTERN.test(value)),
  );
  const statusColumns = columns.filter(
    (column) => !dateColumns.includes(column) && isStatusColumn(column),
  );
  return {
    name: guessName(textColumns),
    email: createSources(guessEmail(columns)),
    role: createSources(guessRole(textColumns)),
    expiry: createSources(findColumns(columns, HEADINGS.expiry)),
    status: [statusColumns.map(({ index }) => index)],
    leaving_date: createSources([
      ...findColumns(columns, HEADINGS.leavingDate),
      ...findColumns(dateColumns, HEADINGS.disabled),
    ]),
  };
}

import type { StaffField } from '../schemas.ts';
import { isStatusColumn } from './employmentStatus.ts';
import { HEADINGS, isUnrelatedHeading } from './headings.ts';
import { hasHeading, hasMajority, type Column, type Table } from './table.ts';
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

function createPairs(firstNames: Column[], lastNames: Column[]): Source[] {
  return firstNames.flatMap((first) =>
    lastNames.filter((last) => last !== first).map((last) => [first.index, last.index]),
  );
}

function guessName(columns: Column[]): Source[] {
  const { fullName, firstName, preferredName, lastName, genericName, otherName } = HEADINGS;
  const pairs = [
    ...createPairs(
      findColumns(columns, firstName, genericName),
      findColumns(columns, lastName, genericName),
    ),
    // Beside a preferred name, "Name" is the whole name.
    ...createPairs(findColumns(columns, preferredName), findColumns(columns, lastName)),
  ];
  // A name written as "Quill, Nora" ranks below its two parts.
  const fullNames = findColumns(columns, fullName).filter(
    (column) => !hasMajority(column, (value) => value.includes(',')),
  );
  // Beside two parts, a column of single words is a part too.
  const otherNames = findColumns(columns, fullName, genericName, otherName).filter(
    (column) => pairs.length === 0 || hasMajority(column, (value) => value.includes(' ')),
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

export function guessSources({ columns, rows }: Table): FieldSources {
  const textColumns = columns.filter(
    (column) => !hasMajority(column, (value) => isHonorificOrNumber(value) || isEmail(value)),
  );
  // A column such as "Terminated" holds either a date or a flag.
  const dateColumns = columns.filter((column) =>
    hasMajority(column, (value) => DATE_PATTERN.test(value)),
  );
  const statusColumns = columns.filter(
    (column) => !dateColumns.includes(column) && isStatusColumn(column, rows),
  );
  const expiryColumns = findColumns(columns, HEADINGS.expiry);
  return {
    name: guessName(textColumns),
    email: createSources(guessEmail(columns)),
    role: createSources(guessRole(textColumns)),
    expiry: createSources(expiryColumns),
    status: [statusColumns.map(({ index }) => index)],
    leaving_date: createSources([
      ...findColumns(columns, HEADINGS.leavingDate),
      ...findColumns(dateColumns, HEADINGS.disabled),
      // Beside another expiry, the end of a contract is a leaving date.
      ...expiryColumns.slice(1).filter(({ heading }) => /contract/i.test(heading)),
    ]),
  };
}

import { ApiError } from '../../../../lib/errors.ts';
import type { ImportInput, ImportResult } from '../schemas.ts';
import { readDateColumns, type DateValue } from './dateColumns.ts';
import { readEmploymentStatuses, type Meaning } from './employmentStatus.ts';
import { readRecords, type StaffRecord } from './records.ts';
import { listSpellings } from './spellings.ts';
import { readTable } from './table.ts';

const REQUIRED_FIELDS = ['name', 'email', 'role'] as const;

export interface StaffMember {
  record: StaffRecord;
  expiry: DateValue;
  leavingDate: DateValue;
  employmentStatus: Meaning;
}

interface StaffList {
  members: StaffMember[];
  /** How the file was read. */
  description: Omit<ImportResult, 'rows' | 'comparison' | 'daily_email_limit'>;
}

export async function readStaffList(input: ImportInput, now: Date): Promise<StaffList> {
  const table = await readTable(input.file, input.encoding);
  const { records, fields } = await readRecords(table, input);

  const missingFields = REQUIRED_FIELDS.filter(
    (field) => fields[field].columns.length === 0 && !(field === 'role' && input.default_role),
  );
  if (missingFields.length > 0 && !input.allow_incomplete) {
    throw new ApiError('missing_columns', `file has no column for ${missingFields.join(', ')}`, {
      details: { columns: missingFields },
    });
  }

  const hasExpiryColumn = fields.expiry.columns.length > 0;
  const { valuesByText, dateOrder, evidence } = await readDateColumns(records, input, now);
  const { meaningsByRowNumber, statusValues } = await readEmploymentStatuses(
    table,
    fields.status.columns,
    input.status_meanings ?? [],
    hasExpiryColumn,
  );
  const usedIndexes = Object.values(fields).flatMap((field) => [
    ...field.columns,
    ...field.fallback_columns,
  ]);

  return {
    members: records.map((record) => ({
      record,
      expiry: valuesByText.get(record.expiry) ?? null,
      leavingDate: valuesByText.get(record.leavingDate) ?? null,
      employmentStatus: meaningsByRowNumber.get(record.rowNumber) ?? 'unknown',
    })),
    description: {
      columns: table.columns,
      fields,
      missing_fields: missingFields,
      has_expiry_column: hasExpiryColumn,
      ignored_columns: table.columns
        .filter(({ index, heading }) => heading && !usedIndexes.includes(index))
        .map(({ heading }) => heading),
      encoding: table.encoding,
      spellings: await listSpellings(input.file, table, fields.name.columns),
      date_order: dateOrder,
      date_evidence: evidence,
      status_values: statusValues,
    },
  };
}

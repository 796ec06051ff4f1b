import Papa from 'papaparse';
import { downloadFile } from '../../lib/downloads';
import type { ReviewRow } from './rows/reviewRows';
import { listReasons } from './rows/rowMessages';

export const COLUMN_NAMES = ['Name', 'Email', 'Role', 'Expires'];

const NEXT_YEAR = new Date().getFullYear() + 1;

export const EXAMPLE_ROWS = [
  ['Alex Morgan', 'alex@company.example', 'Field Technician', `${NEXT_YEAR}-03-31`],
  ['Sam Rivera', 'sam@company.example', 'Installer', `${NEXT_YEAR}-12-31`],
  ['Noor Rahman', 'noor@company.example', 'Meter Reader', ''],
];

function downloadCsv(fileName: string, rows: string[][]): void {
  // Excel reads a file without a byte order mark in the system's legacy encoding.
  const parts = [Papa.BYTE_ORDER_MARK, Papa.unparse(rows, { escapeFormulae: true })];
  downloadFile(fileName, new Blob(parts, { type: 'text/csv' }));
}

export function downloadExample(): void {
  downloadCsv('staff-list-example.csv', [COLUMN_NAMES, ...EXAMPLE_ROWS]);
}

function formatStatus({ row_status, status }: ReviewRow): string {
  if (row_status !== 'inactive_employee') return '';
  return status === 'unknown_status' ? 'Unknown' : 'Left';
}

/**
 * The file can be corrected and imported again. Until a row is corrected it is skipped again, since
 * it keeps its status, its leaving date, and any values after the last heading.
 */
export function downloadSkippedRows(sourceFileName: string, rows: ReviewRow[]): void {
  downloadCsv(`${sourceFileName.replace(/\.\w+$/, '')}-skipped.csv`, [
    [...COLUMN_NAMES, 'Original row', 'Reason', 'Status', 'Leaving date'],
    ...rows.map((row) => [
      row.rep_name,
      row.rep_email,
      row.role,
      row.expiry_text,
      String(row.row_number),
      listReasons(row).join(' '),
      formatStatus(row),
      row.leaving_date_text,
      ...row.extra_cells,
    ]),
  ]);
}

import { ApiError } from '../../api/apiError';
import { formatCount, formatNumber } from '../../lib/counts';
import { MAX_FILE_MEGABYTES } from './importService';

interface FileProblem {
  /** Follows the file name to form a sentence. */
  title: string;
  advice: string;
}

const HEADING_EXAMPLES: Record<string, string> = {
  name: '“Name” (or “First name” and “Last name”)',
  email: '“Email”',
  role: '“Role”',
};

function formatList(items: string[], type: Intl.ListFormatType): string {
  return new Intl.ListFormat('en', { type }).format(items);
}

/** Returns null when the file is not the cause of `error`, so that sending it again may work. */
export function describeFileProblem(error: unknown): FileProblem | null {
  if (!(error instanceof ApiError)) return null;
  const { columns = [], limit = 0, remaining = 0, row_number = 0 } = error.details;

  switch (error.code) {
    case 'missing_columns': {
      const headings = columns.map((column) => HEADING_EXAMPLES[column] ?? column);
      return {
        title: `has no ${formatList(columns, 'disjunction')} column`,
        advice: `Put ${formatList(headings, 'conjunction')} in the row of headings above your list, save it as CSV and choose it again.`,
      };
    }
    case 'unsupported_spreadsheet':
      return {
        title: 'needs to be saved as CSV',
        advice:
          'In Excel, choose File › Save As › CSV UTF-8. In Google Sheets, File › Download › CSV. In Numbers, File › Export To › CSV.',
      };
    case 'empty_file':
      return {
        title: 'has nobody in it',
        advice:
          'Add one row for each person. A CSV file holds only the sheet that was open when you saved it.',
      };
    case 'malformed_csv':
      return {
        title: `has a stray quotation mark in row ${row_number}`,
        advice: 'Remove it, or open the file in your spreadsheet app and save it as CSV again.',
      };
    case 'too_many_rows':
      return {
        title: `has more than ${formatCount(limit, 'row')}`,
        advice:
          'Nothing was issued. Delete any empty rows at its end, or split the list into smaller files.',
      };
    case 'payload_too_large':
      return {
        title: `is over ${MAX_FILE_MEGABYTES} MB`,
        advice:
          'Nothing was issued. Save it as CSV without the columns you don’t need, or split the list.',
      };
    case 'daily_email_limit':
      return {
        title: 'has more people than you can email today',
        advice: `You can send ${formatCount(limit, 'email')} a day and have ${formatNumber(remaining)} left, so nothing was issued. Split the list over several days.`,
      };
    default:
      return null;
  }
}

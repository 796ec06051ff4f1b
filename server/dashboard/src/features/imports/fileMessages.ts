import { ApiError } from '../../api/apiError';
import { formatCount } from '../../lib/counts';
import { MAX_FILE_MEGABYTES } from './importService';
import { WorkbookError } from './upload/workbook';

interface FileProblem {
  /** Follows the file name to form a sentence. */
  title: string;
  advice: string;
}

const WORKBOOK_PROBLEMS: Record<WorkbookError['problem'], FileProblem> = {
  damaged: {
    title: 'is damaged or protected by a password',
    advice: 'Open it in your spreadsheet app, save a copy without a password, and choose the copy.',
  },
  oversized: {
    title: 'holds too much to open here',
    advice: 'Copy only the staff list into a new workbook, or save that sheet as CSV.',
  },
};

/** Returns null when the file is not the cause of `error`, so that sending it again may work. */
export function describeFileProblem(error: unknown): FileProblem | null {
  if (error instanceof WorkbookError) return WORKBOOK_PROBLEMS[error.problem];
  if (!(error instanceof ApiError)) return null;
  const { limit = 0, row_number = 0 } = error.details;

  switch (error.code) {
    case 'unsupported_spreadsheet':
      return {
        title: 'needs to be saved as .xlsx or CSV',
        advice:
          'In Excel or LibreOffice, choose File › Save As › .xlsx. In Numbers, File › Export To › Excel.',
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
    default:
      return null;
  }
}

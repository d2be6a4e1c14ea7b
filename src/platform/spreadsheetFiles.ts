import type {SpreadsheetMimeType} from './documentPicker';

export const MAX_SPREADSHEET_BYTES = 20 * 1024 * 1024;

/**
 * Returns the MIME type for the extension of `fileName`, or `null` if it is
 * unsupported. Providers report a CSV file under many different MIME types.
 */
export function getSpreadsheetMimeType(
  fileName: string,
): SpreadsheetMimeType | null {
  if (/\.xlsx$/i.test(fileName)) {
    return 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
  }
  return /\.(csv|tsv|txt)$/i.test(fileName) ? 'text/csv' : null;
}

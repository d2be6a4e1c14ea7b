import writeXlsxFile, {type Cell} from 'write-excel-file/node';
import type {ExportSheet} from '../../../schemas/workbookExport.js';

/** With this number format, a cell stays text after the user edits it. */
const TEXT_FORMAT = '@';
const MIN_COLUMN_WIDTH = 10;
const MAX_COLUMN_WIDTH = 50;
const MEASURED_ROW_COUNT = 200;

function createCell(value: string | number | null): Cell {
  return typeof value === 'string'
    ? {value, type: String, format: TEXT_FORMAT}
    : value;
}

/** The UTF-8 length approximates the display width: a Chinese character is wider than a Latin one. */
function calculateColumnWidths({headers, rows}: ExportSheet): number[] {
  const measuredRows = [headers, ...rows.slice(0, MEASURED_ROW_COUNT)];
  return headers.map((_, columnIndex) => {
    const widths = measuredRows.map(
      row => Buffer.byteLength(String(row[columnIndex] ?? '')) + 2,
    );
    return Math.min(MAX_COLUMN_WIDTH, Math.max(MIN_COLUMN_WIDTH, ...widths));
  });
}

export default function writeWorkbook(sheets: ExportSheet[]): Promise<Buffer> {
  return writeXlsxFile(
    sheets.map(sheet => ({
      sheet: sheet.name,
      stickyRowsCount: 1,
      columns: calculateColumnWidths(sheet).map(width => ({width})),
      data: [
        sheet.headers.map((value): Cell => ({
          value,
          type: String,
          format: TEXT_FORMAT,
          fontWeight: 'bold',
        })),
        ...sheet.rows.map(row => row.map(createCell)),
      ],
    })),
  ).toBuffer();
}

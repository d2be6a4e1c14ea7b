import {getMinorDigits} from '../../../currency.js';
import {ApiError} from '../../../errors.js';
import type {
  ImportQuery,
  PreviewSummary,
} from '../../../schemas/importPreview.js';
import type {ImportKind} from '../../../schemas/importRows.js';
import {readCsv} from '../files/readCsv.js';
import {hasWorkbookSignature, readXlsx} from '../files/readXlsx.js';
import type {CellValue, Sheet} from '../files/sheet.js';
import {createMappedColumns, describeColumns} from './columns.js';
import {fillMergedCells} from './fillMergedCells.js';
import {findTable} from './findTable.js';
import {
  countMappedColumns,
  createMappingDetector,
  parseMapping,
} from './mapping.js';
import {type ParsedTable, parseTable} from './parseTable.js';

export interface PreviewRequest extends ImportQuery {
  format: 'csv' | 'xlsx';
  content: Uint8Array;
  currency: string;
}

type Preview = PreviewSummary & ParsedTable & {kind: ImportKind};

function selectSheets(sheets: Sheet[], sheetName?: string): Sheet[] {
  if (!sheetName) {
    return sheets;
  }
  const sheet = sheets.find(({name}) => name === sheetName);
  if (!sheet) {
    throw new ApiError(
      'invalidRequest',
      `sheetName: file has no sheet "${sheetName}"`,
      {field: 'sheetName'},
    );
  }
  return [sheet];
}

export async function createPreview(request: PreviewRequest): Promise<Preview> {
  const {kind, format, content, encoding} = request;
  const detectMapping = createMappingDetector(kind);
  const countHeaders = (cells: CellValue[]): number =>
    countMappedColumns(detectMapping(cells));
  // application/vnd.ms-excel is the content type of CSV, XLS and XLSX files alike.
  const sheets =
    format === 'xlsx' || hasWorkbookSignature(content)
      ? await readXlsx(content)
      : [readCsv(content, encoding, countHeaders)];
  const table = findTable(
    selectSheets(sheets, request.sheetName),
    countHeaders,
  );
  const headers = table.headerRow.cells;
  const mapping =
    request.mapping === undefined
      ? detectMapping(headers)
      : parseMapping(request.mapping, kind, headers.length);
  fillMergedCells(table, mapping);
  return {
    kind,
    ...parseTable(table, {
      kind,
      columns: createMappedColumns(table, mapping, request.decimalMark),
      minorDigits: getMinorDigits(request.currency),
    }),
    skippedRowNumbers: table.skippedRowNumbers,
    headerRowNumber: table.headerRow.rowNumber,
    columns: describeColumns(table),
    mapping,
    sheetName: table.sheetName,
    sheetNames: sheets.flatMap(sheet => sheet.name ?? []),
  };
}

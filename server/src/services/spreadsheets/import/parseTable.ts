import type {RowError} from '../../../schemas/importPreview.js';
import {
  type ImportRow,
  getRequiredFields,
} from '../../../schemas/importRows.js';
import {
  type SheetRow,
  formatCell,
  formatColumnLetters,
  hasValue,
} from '../files/sheet.js';
import {DuplicateIndex} from './duplicateIndex.js';
import type {Table} from './findTable.js';
import {type FieldError, type RowFormat, parseRow} from './parseRow.js';

const MAX_REPORTED_ROW_COUNT = 1000;

export interface ParsedTable {
  rows: (ImportRow & {rowNumber: number})[];
  errors: RowError[];
  invalidRowCount: number;
}

function findMissingColumns(
  {headerRow}: Table,
  {kind, columns}: RowFormat,
): RowError[] {
  return getRequiredFields(kind)
    .filter(field => !columns.some(column => column.field === field))
    .map(field => ({
      rowNumber: headerRow.rowNumber,
      column: field,
      code: 'missingColumn',
      field,
      cell: null,
      value: '',
    }));
}

/** Finds the CSV rows whose cells an unquoted delimiter, as in 24,50, has shifted. A delimiter that ends every row shifts nothing. */
function findShiftedRows({headerRow, dataRows}: Table): Set<SheetRow> {
  const headerLength = headerRow.cells.length;
  const minRowLength = dataRows.reduce(
    (min, {cells}) => Math.min(min, cells.length),
    Infinity,
  );
  const expectedLength = Math.max(headerLength, minRowLength);
  return new Set(
    dataRows.filter(
      ({cells}) =>
        cells.length > expectedLength ||
        cells.slice(headerLength).some(hasValue),
    ),
  );
}

/** Whether a row holds only what a blank form does: numbers, such as a serial number, in columns that are ignored. */
function isUnusedRow({cells}: SheetRow, {columns}: RowFormat): boolean {
  return (
    !columns.some(({index}) => hasValue(cells[index] ?? '')) &&
    cells.every(cell => Number.isFinite(Number(cell)))
  );
}

/** An error without a field points at the first cell past the header. */
function locateError(
  error: FieldError,
  {rowNumber, cells}: SheetRow,
  {headerRow}: Table,
  {columns}: RowFormat,
): RowError {
  const index =
    columns.find(({field}) => field === error.field)?.index ??
    headerRow.cells.length;
  const letters = formatColumnLetters(index);
  return {
    rowNumber,
    column: formatCell(headerRow.cells[index]) || letters,
    ...error,
    cell: `${letters}${rowNumber}`,
    value: formatCell(cells[index]),
  };
}

export function parseTable(table: Table, format: RowFormat): ParsedTable {
  const errors = findMissingColumns(table, format);
  if (errors.length > 0) {
    return {rows: [], errors, invalidRowCount: table.dataRows.length};
  }
  const rows: ParsedTable['rows'] = [];
  const shiftedRows = findShiftedRows(table);
  const duplicateIndex = new DuplicateIndex();
  let invalidRowCount = 0;
  const rejectRow = (sheetRow: SheetRow, fieldErrors: FieldError[]): void => {
    invalidRowCount += 1;
    if (invalidRowCount <= MAX_REPORTED_ROW_COUNT) {
      errors.push(
        ...fieldErrors.map(error =>
          locateError(error, sheetRow, table, format),
        ),
      );
    }
  };

  for (const sheetRow of table.dataRows) {
    if (shiftedRows.has(sheetRow)) {
      rejectRow(sheetRow, [{field: null, code: 'extraCells'}]);
      continue;
    }
    if (isUnusedRow(sheetRow, format)) {
      continue;
    }
    const result = parseRow(sheetRow.cells, format);
    if (Array.isArray(result)) {
      rejectRow(sheetRow, result);
      continue;
    }
    const duplicateErrors = duplicateIndex.addRow(result);
    if (duplicateErrors.length > 0) {
      rejectRow(sheetRow, duplicateErrors);
      continue;
    }
    rows.push({rowNumber: sheetRow.rowNumber, ...result});
  }
  return {rows, errors, invalidRowCount};
}
